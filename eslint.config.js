import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const REACT = ['react', 'react-*', 'expo', 'expo-*'];
const workspaces = (...names) => names.map((name) => `@tracker/${name}/*`);

/** Imports point one way: mobile uses client, client and server use domain. */
const mayNotImport = (folder, group) => ({
  files: [`${folder}/src/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group: [...group, '../**/src/**'] }] }],
  },
});

/** A workspace's parts in rows. Each imports only from rows above its own. */
const layered = (workspace, rows) => {
  const paths = (parts) => parts.map((part) => `${workspace}/src/${part}`);
  const zones = rows.flatMap((row, index) =>
    row.map((part) => ({
      target: paths([part]),
      from: paths(rows.slice(index).flatMap((own) => own.filter((other) => other !== part))),
    })),
  );
  return {
    files: [`${workspace}/src/**`],
    ignores: TESTS,
    plugins: imports.flatConfigs.recommended.plugins,
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx'] } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: zones.filter(({ from }) => from.length) },
      ],
    },
  };
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    '.data',
    'mobile/{ios,android}',
    '**/test-results',
  ]),
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile' } } },
  },
  layered('mobile', [['theme'], ['services'], ['state'], ['components'], ['screens'], ['app']]),
  layered('server', [['db', 'http'], ['auth'], ['sync'], ['reports', 'local']]),
  layered('domain', [
    ['schema'],
    ['loads'],
    ['logbook'],
    ['catalog'],
    ['prescription'],
    ['analysis'],
    ['wording'],
    ['program', 'nutrition'],
    ['coach'],
    ['goals'],
    ['session', 'today', 'reports', 'transfer'],
  ]),
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    plugins: { '@typescript-eslint': typescript.plugin },
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wav)$'] }],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
    },
  },
  {
    files: ['mobile/*.js', 'mobile/plugins/**', 'mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport('domain', [
    ...workspaces('client', 'server', 'mobile', 'tools'),
    ...REACT,
    'node:*',
  ]),
  mayNotImport('client', [...workspaces('server', 'mobile', 'tools'), ...REACT, 'node:*']),
  mayNotImport('server', [...workspaces('client', 'mobile', 'tools'), ...REACT]),
  mayNotImport('mobile', [...workspaces('server', 'tools'), 'node:*']),
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The time is an argument.' },
        { object: 'Math', property: 'random', message: 'Rules are pure.' },
      ],
    },
  },
);
