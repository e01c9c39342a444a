const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const UI_PATHS = ['./src/App.tsx', './src/components', './src/contexts', './src/hooks'];
/** Everything that must also run in Node or in the browser. */
const PORTABLE_FILES = [
  './src/*',
  './src/!(platform)/**',
  './src/platform/*',
  './{bench,dev,scripts}/**',
];

// Each zone forbids the files in `target` to import those in `from`.
const importBoundaries = [
  {
    target: ['./src', './index.ts', './modules'],
    from: ['./bench', './dev', './e2e', './scripts', './tests'],
    message: 'Phone code must not import development code.',
  },
  {
    target: [...PORTABLE_FILES, './modules'],
    from: './src/platform/android',
    message: 'Only index.ts imports the Android adapters.',
  },
  {
    target: [...PORTABLE_FILES, './index.ts'],
    from: './modules',
    message: 'Only the Android adapters import native modules.',
  },
  {
    target: './modules',
    from: './src',
    except: ['./platform'],
    message: 'Native modules import only the platform interfaces.',
  },
  {
    target: ['./src/contexts', './src/hooks'],
    from: ['./src/App.tsx', './src/components'],
    message: 'Contexts and hooks must not import components.',
  },
  {
    target: './src/services',
    from: UI_PATHS,
    message: 'Services must not import the UI.',
  },
  {
    target: ['./src/platform', './src/models', './src/utils', './src/constants'],
    from: [...UI_PATHS, './src/services'],
    message: 'Platform, models, utils and constants must not import services or the UI.',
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
    files: ['index.ts', '{modules,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'import/no-nodejs-modules': 'error' },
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
