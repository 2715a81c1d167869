const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/**/testing/**', 'e2e/**'];

// A layer imports only from the layers after it.
const LAYERS = [
  'app',
  'src/navigation',
  'src/features',
  'src/components',
  'src/api',
  'src/services',
  'src/lib',
  'src/theme',
];

// A feature imports only from the features before it, so that they form no cycle.
const FEATURES = [
  'media',
  'documents',
  'notifications',
  'accounts',
  'directory',
  'confirmations',
  'messages',
  'bookings',
  'knowledge',
  'escalations',
  'drafts',
  'assistant',
  'training',
  'streams',
  'toolbox',
  'analytics',
  'search',
  'licenses',
  'compliance',
  'feed',
  'home',
].map((name) => `src/features/${name}`);

const importZones = [
  ...FEATURES.slice(0, -1).map((feature, index) => ({
    target: feature,
    from: FEATURES.slice(index + 1),
    message: 'A feature imports only from those before it in FEATURES (eslint.config.js).',
  })),
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports go one way: ${LAYERS.join(' -> ')}.`,
  })),
  {
    target: ['app', 'src', 'index.tsx'],
    from: ['dev', 'e2e', 'src/testing'],
    message: 'Product code imports nothing from dev/ or the tests.',
  },
  {
    target: ['app', 'src/navigation', 'src/features', 'src/components', 'src/api'],
    from: 'src/services/native',
    message: 'Get device services from useServices().',
  },
];

const COLOR_PATTERN = '/^(#([0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'src/api/schema.ts', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      curly: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and each one parses every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/**', 'src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'fetch', message: 'Use api from @/api/client.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}]`,
          message: 'Take colors from @/theme/tokens.',
        },
        {
          selector:
            'Property[key.name=/[cC]olor$/] > Literal.value, JSXAttribute[name.name=/^(fill|stroke|.*[cC]olor)$/] > Literal[value!=/^(none|url)/]',
          message: 'Take colors from @/theme/tokens.',
        },
        {
          selector:
            'Property[key.name=/^font(Size|Family)$/] > Literal.value, JSXAttribute[name.name="fontSize"] Literal',
          message: 'Use a variant of Text, or @/theme/typography.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
