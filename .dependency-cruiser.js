// Each layer of src/ may import the ones after it.
const layers = [
  '(app|phone)\\.tsx?',
  'navigation/',
  'screens/',
  'components/',
  'core/',
  'store/',
  'plugins/',
  '(config|theme|lang|utils|resources)/',
  'types/',
]

// Each part of src/core/ may import the parts on later lines, and the types in context.ts.
const coreParts = [
  'index',
  'effects',
  'boot|listeners',
  'backup',
  'transfer|localLibrary|playlists|purchases|library|search|artist|sharing',
  'reactions',
  'deck',
  'recommendations|ads',
  'feeds|playback',
  'history|reactionStore|guardMusic',
  'storage|auth|network|remoteLists',
  'log|notices|names|arrangeSongs|lateWrites',
]

const forbid = (name, from, to) => ({ name, severity: 'error', from, to })

const layerOrder = layers.slice(1).map((layer, index) => {
  const above = layers.slice(0, index + 1).join('|')
  return forbid('no-upward-import', { path: `^src/${layer}` }, { path: `^src/(${above})` })
})

const coreOrder = coreParts.map((parts, index) => {
  const allowed = ['$1', 'context', ...coreParts.slice(index + 1)].join('|')
  return forbid(
    'no-upward-import-in-core',
    { path: `^src/core/(${parts})[/.]` },
    { path: '^src/core/', pathNot: `^src/core/(${allowed})[/.]` },
  )
})

module.exports = {
  forbidden: [
    ...layerOrder,
    ...coreOrder,
    forbid('no-cycle', {}, { circular: true }),
    forbid('src-stands-alone', { path: '^src/' }, { path: '^(dev|test|bench|scripts|server)/' }),
    forbid('common-takes-only-types', { path: '^common/' }, { path: '^(src/(?!types/)|server/|dev/)' }),
    forbid('server-takes-only-types', { path: '^server/(?!client/)' }, { path: '^src/(?!types/)' }),
    forbid('release-has-no-dev-code', { path: '^(index\\.js|server/)' }, { path: '^(dev|test|bench)/' }),
    forbid(
      'core-has-no-react-native',
      { path: '^src/(core|store)/' },
      { path: ['^src/plugins/', 'node_modules/.*(react-native|expo)'] },
    ),
    forbid(
      'screens-call-core',
      { path: '^src/(screens|components)/' },
      { path: ['^src/store/[^/]+/slice', '^src/plugins/'], dependencyTypesNot: ['type-only'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
}
