const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const mayImport = {
  core: [],
  constants: ['core'],
  stores: ['core'],
  server: ['core', 'constants'],
  widgets: ['core', 'constants'],
  adapters: ['core', 'constants', 'widgets'],
  helpers: ['core', 'constants', 'stores'],
  components: ['core', 'constants', 'stores', 'helpers'],
  app: ['core', 'constants', 'stores', 'helpers', 'components'],
};
const folders = [...Object.keys(mayImport), 'dev', 'test'];
const zones = [
  ...Object.entries(mayImport).map(([target, allowed]) => ({
    target,
    from: folders.filter((folder) => folder !== target && !allowed.includes(folder)),
  })),
  { target: ['index.ts', 'scripts'], from: ['dev', 'test'] },
  { target: 'dev', from: 'test' },
];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', 'test-results', '**/.expo'] },
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*', '@legendapp/*'] }],
      'no-restricted-globals': ['error', 'Date', 'setTimeout', 'fetch'],
    },
  },
]);
