import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig } from 'eslint/config';

const TESTS = ['**/__tests__/**', '**/testing/**', 'e2e/**'];

const forbidImports = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'data/', 'data-demo/', 'test-results/'] },
  expo,
  {
    // TypeScript and the bundlers resolve imports; these rules would parse every dependency again to do the same.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] },
  },
  {
    files: ['{domain,backend,frontend}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(['@aquafarm/*', '**/backend/**', '**/frontend/**', 'node:*', 'react*'], 'domain is pure.'),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['backend/src/**'],
    rules: forbidImports(['**/frontend/**', '@aquafarm/frontend'], 'Share it through domain.'),
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      ...forbidImports(['**/backend/**', '@aquafarm/backend'], 'Share it through domain.'),
      'i18next/no-literal-string': 'error',
    },
  },
  { files: ['frontend/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  { files: ['frontend/public/*.js'], languageOptions: { globals: { self: 'readonly', caches: 'readonly' } } },
  // Playwright's fixtures call a function named `use`, and must destructure their first argument.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
