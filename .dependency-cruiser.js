// Each layer may import the ones after it.
const layers = ['(app|phone)\\.tsx?', 'navigation/', 'screens/', 'components/', 'core/', 'store/', 'plugins/', '(config|theme|lang|utils|resources)/', 'types/']

const upward = layers.slice(1).map((layer, index) => ({
  name: 'no-upward-import',
  severity: 'error',
  from: { path: `^src/${layer}` },
  to: { path: `^src/(${layers.slice(0, index + 1).join('|')})` },
}))

const forbid = (name, from, to) => ({ name, severity: 'error', from, to })

module.exports = {
  forbidden: [
    ...upward,
    forbid('no-cycle', {}, { circular: true }),
    forbid('src-stands-alone', { path: '^src/' }, { path: '^(dev|test|bench|scripts|server)/' }),
    forbid('common-takes-only-types', { path: '^common/' }, { path: '^(src/(?!types/)|server/|dev/)' }),
    forbid('release-has-no-dev-code', { path: '^(index\\.js|server/)' }, { path: '^(dev|test|bench)/' }),
    forbid('core-has-no-react-native', { path: '^src/(core|store)/' }, { path: ['^src/plugins/', 'node_modules/.*(react-native|expo)'] }),
    forbid('screens-call-core', { path: '^src/(screens|components)/' }, { path: ['^src/store/[^/]+/slice', '^src/plugins/'], dependencyTypesNot: ['type-only'] }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
}
