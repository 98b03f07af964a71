const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Top layer first. A layer imports only from itself and from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['api', 'services', 'styles', 'types', 'utils'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.map((layer, index) => ({
  target: toPaths(layer),
  from: ['./dev', './src/testing', ...toPaths(LAYERS.slice(0, index).flat())],
  message: 'Imports run one way: navigation, screens, components, hooks, stores, then api and services.',
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/api/generated', 'playwright-report', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/order': ['error', { groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']] }],
      // TypeScript reports these, and each rule parses every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['App.tsx', 'index.ts', 'src/**'],
    ignores: ['**/*.test.*', '**/__tests__/**', 'src/testing/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./App.tsx', './index.ts'], from: './dev' }] },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use confirmAction or showToast.' },
        { name: '@expo/vector-icons', message: 'The package root bundles every icon font. Use Icon.' },
      ],
    },
  },
  {
    files: ['e2e/**'],
    // Playwright's fixture callback `use` is not a React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
