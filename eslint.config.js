const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**'];

const DEV_IMPORT = {
  group: ['**/dev/**', '@macrocycle/dev', '@macrocycle/dev/**'],
  message: 'Stand-ins are passed in by a dev entry point.',
};

/** Metro does not tree-shake, so a package's index would bundle the whole package. */
const PACKAGE_INDEX_IMPORTS = ['lodash', 'date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: `Import from ${name}/<member>.`,
}));

const BUILT_INS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'throwIfAborted' },
  { object: 'crypto' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((builtIn) => ({ ...builtIn, message: 'Not available on Hermes on both platforms.' }));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: PACKAGE_INDEX_IMPORTS, patterns: [DEV_IMPORT, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The type check covers these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['app/core/**', 'app/frontend/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...BUILT_INS_MISSING_FROM_HERMES],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
    },
  },
  restrictImports(
    ['app/core/**/*.ts'],
    [
      {
        group: ['@macrocycle/*', '**/frontend/**', '**/functions/**', 'react*', 'expo*', 'node:*'],
        message: 'core is pure TypeScript: no other workspace, no React, no I/O.',
      },
    ],
  ),
  restrictImports(
    ['app/functions/**/*.ts'],
    [{ group: ['@/*', '**/frontend/**'], message: 'Share code with the app through core.' }],
  ),
  restrictImports(['app/frontend/**/*.{ts,tsx}'], []),
  restrictImports(
    ['app/frontend/src/{app,components}/**/*.{ts,tsx}'],
    [
      {
        group: ['@/db/*', '@/actions/*'],
        allowTypeImports: true,
        message: 'Screens reach the database through the hooks in src/queries.',
      },
    ],
  ),
  restrictImports(
    ['app/frontend/src/{actions,db}/**/*.ts'],
    [
      {
        group: ['react*', 'expo*', '@/components/*', '@/queries/*'],
        message: 'Actions and repositories also run in Node, in benchmarks.',
      },
    ],
  ),
]);
