const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const UI_DIRECTORIES = ['./src/components', './src/contexts', './src/hooks'];

const importBoundaries = [
  {
    target: ['./src', './index.ts', './modules'],
    from: ['./dev', './tests', './bench', './e2e'],
    message: 'Phone code must not import development code.',
  },
  {
    target: [
      './src/!(platform)/**',
      './src/*.tsx',
      './src/platform/*.ts',
      './dev/**',
      './bench/**',
    ],
    from: './src/platform/android',
    message: 'Only index.ts imports the Android adapters.',
  },
  {
    target: ['./src/!(platform)/**', './src/*.tsx', './src/platform/*.ts', './dev/**'],
    from: './modules',
    message: 'Only the Android adapters import native modules.',
  },
  { target: ['./src/contexts', './src/hooks'], from: './src/components' },
  { target: './src/services', from: UI_DIRECTORIES },
  {
    target: ['./src/platform', './src/models', './src/utils', './src/constants'],
    from: [...UI_DIRECTORIES, './src/services'],
  },
];

module.exports = defineConfig([
  { ignores: ['android/', 'artifacts/', '**/dist/', '**/.expo/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: importBoundaries }],
    },
  },
  {
    files: ['src/{services,models,utils}/**', 'src/platform/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|shopify)',
              message: 'Services run in plain Node: no React and no native packages.',
            },
          ],
        },
      ],
    },
  },
]);
