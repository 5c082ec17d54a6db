module.exports = {
  // This preset adds react-native-worklets/plugin by itself.
  presets: ['babel-preset-expo'],
  // Jest can't run import(), which loads the tag reader.
  env: { test: { plugins: ['dynamic-import-node'] } },
}
