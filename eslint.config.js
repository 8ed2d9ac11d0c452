import expo from 'eslint-config-expo/flat.js';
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

/** The app's folders, each of which imports only those before it. */
const APP_LAYERS = ['theme', 'services', 'state', 'components', 'screens', 'app'].map(
  (layer) => `mobile/src/${layer}`,
);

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
  {
    files: ['mobile/src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: APP_LAYERS.slice(1).map((from, index) => ({
            from,
            target: APP_LAYERS.slice(0, index + 1),
          })),
        },
      ],
    },
  },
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
