import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import imports from 'eslint-plugin-import-x';
import hooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// Each row imports only from the rows below it.
const PROJECT_ROWS = [['dev', 'test', 'bench'], ['server/src', 'app/src'], ['core/src']];
const SERVER_ROWS = [
  ['main.ts', 'server.ts', 'cli', 'operations'],
  ['ecpay', 'setup', 'doctor'],
  ['buyer', 'linking', 'sellers'],
  ['transmission', 'periods', 'takings', 'alerts', 'notices'],
  ['proofs', 'allowances', 'winners', 'drafts', 'imports'],
  ['invoices', 'products', 'customers', 'order-files'],
  ['tracks', 'keys'],
  ['outbox', 'events', 'filing', 'http', 'idempotency', 'scheduler'],
  ['context.ts', 'installation.ts', 'features.ts', 'seller-settings.ts', 'encryption.ts'],
  ['mig', 'turnkey', 'spreadsheets', 'html'],
  ['store'],
  ['db', 'settings.ts'],
].map((row) => row.map((name) => `server/src/${name}`));
const APP_ROWS = [
  ['App.tsx', 'shell'],
  ['screens'],
  ['components'],
  ['queries', 'keyboard'],
  ['state'],
  ['navigation', 'demo'],
  ['ui'],
  ['i18n'],
  ['backend'],
  ['device'],
].map((row) => row.map((name) => `app/src/${name}`));

const TESTS = ['**/*.test.*', '**/test/**'];

const oneWay = (rows) =>
  rows.slice(1).map((row, index) => ({ target: row, from: rows.slice(0, index + 1).flat() }));

export default defineConfig(
  globalIgnores(['**/dist', 'app/ios']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': imports },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay(PROJECT_ROWS),
            ...oneWay(SERVER_ROWS),
            { target: 'app', from: 'server' },
            { target: 'server', from: 'app' },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    extends: [hooks.configs.flat.recommended],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(ScrollView|FlatList|LegendList)$/]:not(:has(> JSXAttribute[name.name=keyboardShouldPersistTaps]))',
          message:
            "Set keyboardShouldPersistTaps, or iOS swallows taps while the scanner's input has the focus.",
        },
      ],
    },
  },
  {
    files: ['{app/src,app/web,core/src,server/src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/require-await': 'off',
      // It cannot tell that the functions of our plain objects have no `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: [...TESTS, 'server/src/{store,db}/**', 'server/src/turnkey/tables.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(knex|pg)$', message: "Add the query to its table's module in store/." },
          ],
        },
      ],
    },
  },
  {
    files: ['app/{src,web}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [...oneWay(PROJECT_ROWS), ...oneWay(APP_ROWS), { target: 'app', from: 'server' }],
        },
      ],
    },
  },
  {
    files: ['app/src/{shell,screens,components,ui}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'backend', message: 'Use a hook from queries/.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/(react-query|query-client|server-query)$|/backend/(?!errors)',
              allowTypeImports: true,
              message: 'Use a hook from queries/.',
            },
          ],
        },
      ],
    },
  },
  // Another feature is one step up from a feature's folder, and two from a folder inside it.
  ...[1, 2].map((depth) => ({
    files: [`app/src/screens/${'*/'.repeat(depth)}*.{ts,tsx}`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(\\.\\./){${depth}}[^.]`,
              message: 'Move what screens share to components/.',
            },
          ],
        },
      ],
    },
  })),
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
