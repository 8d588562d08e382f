const TESTS = '\\.test\\.tsx?$|/test/';

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'contract-is-pure',
      comment: 'Both sides run the contract, so it has no I/O and knows neither of them.',
      from: { path: '^contract/', pathNot: TESTS },
      to: { pathNot: '^contract/|^node_modules/(zod|unicode-segmenter|currency-codes)/' },
    },
    {
      name: 'app-does-not-import-server',
      from: { path: '^app/', pathNot: TESTS },
      to: { path: '^server/' },
    },
    {
      name: 'server-does-not-import-app',
      from: { path: '^server/' },
      to: { path: '^app/' },
    },
    {
      name: 'features-meet-at-their-index',
      from: { path: '^app/src/features/([^/]+)/', pathNot: TESTS },
      to: { path: '^app/src/features/', pathNot: '^app/src/features/($1/|[^/]+/index\\.ts$)' },
    },
    {
      name: 'shared-components-know-no-features',
      from: { path: '^app/src/(shared/(components|device)|styles)/', pathNot: TESTS },
      to: { path: '^app/src/features/' },
    },
    {
      name: 'platform-knows-no-product',
      from: { path: '^server/src/platform/', pathNot: TESTS },
      to: { path: '^server/src/(modules|access|socket|identity|tasks)/', dependencyTypesNot: ['type-only'] },
    },
    {
      name: 'only-routes-see-requests',
      from: { path: '^server/src/(access/|modules/.*(service|repository)\\.ts$)' },
      to: { path: '^node_modules/(fastify|@fastify)/' },
    },
    {
      name: 'source-does-not-import-tests',
      from: { path: '^(app|server|contract)/src/', pathNot: TESTS },
      to: { path: TESTS, pathNot: '^node_modules/' },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.base.json' },
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
