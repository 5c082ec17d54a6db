const esm = [
  'react-native', '@react-native', 'expo', '@expo', '@gorhom', '@shopify', '@dr\\.pogodin', 'react-redux',
  '@reduxjs', 'immer', 'music-metadata', 'strtok3', 'token-types', 'file-type', 'uint8array-extras', '@tokenizer',
  '@borewit', 'win-guid', 'media-typer', 'cookie', 'fastify-type-provider-zod', 'p-map', 'lrc-file-parser',
]

const gestures = '<rootDir>/node_modules/react-native-gesture-handler/src'

// No fakes here: each mapping points Jest at the same real file that Metro picks.
const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^music-metadata$': '<rootDir>/node_modules/music-metadata/lib/core.js',
    '^file-type$': '<rootDir>/node_modules/file-type/core.js',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$': `${gestures}/components/ReanimatedSwipeable`,
    '^react-native-gesture-handler/jest-utils$': `${gestures}/jestUtils`,
    '^react-native-gesture-handler$': gestures,
  },
  modulePathIgnorePatterns: ['<rootDir>/out/'],
  transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${esm.join('|')}))`],
}

const inNode = name => ({
  ...shared,
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
})

module.exports = {
  // The first test of a file pays for a cold Babel cache.
  testTimeout: 180000,
  projects: [
    inNode('unit'),
    inNode('server'),
    {
      ...shared,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/native/**/*.test.ts?(x)'],
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: [
        '@shopify/flash-list/jestSetup',
        '<rootDir>/node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/native/setup.js',
      ],
    },
  ],
}
