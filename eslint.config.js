const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** Builds `import/no-restricted-paths` zones from a map of directory to forbidden siblings. */
function createImportZones(baseDirectory, forbiddenImports) {
  return Object.entries(forbiddenImports).map(([directory, siblings]) => ({
    target: `${baseDirectory}/${directory}`,
    from: siblings.map((sibling) => `${baseDirectory}/${sibling}`),
    message: 'Imports run one way; see docs/architecture.md.',
  }));
}

const importZones = [
  {
    target: ['index.js', 'App.js', 'src', 'server/src'],
    from: ['dev', 'test', 'e2e', 'server/dev', 'server/test', 'server/bench'],
    message: 'Production code receives fakes from a dev entry and never imports them.',
  },
  { target: 'src', from: 'server', message: 'The app reaches the server over HTTP only.' },
  ...createImportZones('src', {
    constants: ['utils', 'api', 'adapters', 'store', 'components', 'screens', 'navigation'],
    utils: ['api', 'adapters', 'store', 'components', 'screens', 'navigation'],
    api: ['adapters', 'components', 'screens', 'navigation'],
    store: ['adapters', 'screens', 'navigation'],
    components: ['adapters', 'screens', 'navigation'],
    screens: ['adapters', 'navigation'],
  }),
  ...createImportZones('server/src', {
    domain: ['adapters', 'repositories', 'services', 'jobs', 'middleware', 'routes'],
    adapters: ['repositories', 'services', 'jobs', 'middleware', 'routes'],
    repositories: ['adapters', 'services', 'jobs', 'middleware', 'routes'],
    services: ['jobs', 'middleware', 'routes'],
    jobs: ['domain', 'repositories', 'middleware', 'routes'],
    routes: ['domain', 'repositories', 'adapters', 'jobs'],
  }),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**', 'server/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['server/**', 'e2e/**', 'test/**', '**/*.mjs', '**/*.config.js'],
    languageOptions: { globals: globals.node, ecmaVersion: 'latest' },
    // This resolver, unlike the default, reads the "imports" and "exports" of a package.json.
    settings: { 'import/resolver': { typescript: true } },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
