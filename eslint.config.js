const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const DEV_AND_TEST = {
  regex: '^\\.{1,2}/(.*/)?(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const CLIENT_SDK = { regex: '^@?firebase(/|$)', message: 'Only src/api may import firebase.' };
const SERVER_CODE = {
  regex: '^firebase-(admin|functions)|/functions/src/',
  message: 'Only functions/ and scripts/ may import server code.',
};
const APP_CODE = { regex: '^(\\.\\./)+src/', message: 'Only the app may import src/.' };
const UI_PACKAGES = {
  regex: '^(react$|react-native|@react-n|expo|@expo/)',
  message: 'This directory must run in Node: pass platform features in as services.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', 'test-results']),
  expoConfig,
  {
    // tsc resolves imports; these rules repeat that work by parsing every dependency.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '*.config.ts', 'dev/app/*.config.ts'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: ['./tsconfig.json', './tsconfig.node.json'] },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['index.ts', 'App.tsx', 'src/**'], [DEV_AND_TEST, SERVER_CODE, CLIENT_SDK]),
  restrictImports(['src/store/**'], [DEV_AND_TEST, SERVER_CODE, CLIENT_SDK, UI_PACKAGES]),
  restrictImports(['src/api/**'], [DEV_AND_TEST, SERVER_CODE, UI_PACKAGES]),
  restrictImports(['domain/**'], [DEV_AND_TEST, SERVER_CODE, CLIENT_SDK, APP_CODE, UI_PACKAGES]),
  restrictImports(['functions/**', 'scripts/**'], [DEV_AND_TEST, CLIENT_SDK, APP_CODE]),
]);
