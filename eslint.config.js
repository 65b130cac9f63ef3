const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** Each app layer may import only the layers after it. */
const APP_LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'hooks'],
  ['contexts'],
  ['services'],
  ['stores'],
  ['config', 'styles', 'locales', 'utils'],
];

function prefixWithSource(directoryNames) {
  return directoryNames.map((directoryName) => `./src/${directoryName}`);
}

const layerZones = APP_LAYERS.map((layer, index) => ({
  target: prefixWithSource(layer),
  from: prefixWithSource(['adapters', ...APP_LAYERS.slice(0, index).flat()]),
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'dev/public/',
    'assets/generated/',
    'src/services/apiTypes.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
    },
  },
  {
    files: ['src/**', 'server/src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test'] },
            { target: './server/src', from: './server/dev' },
          ],
        },
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'e2e/**', 'test/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['server/**', 'e2e/**'],
    // The resolver of eslint-plugin-import does not read the "exports" field of packages.
    rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] },
  },
  {
    files: ['**/__tests__/**', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
