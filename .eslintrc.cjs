const preset = require('@satoshi-ltd/eslint');

const RANDOM = {
  name: 'expo-crypto',
  importNames: ['getRandomBytes', 'getRandomBytesAsync'],
  message: 'It uses Math.random in development builds. Use getRandomValues.',
};
const PLATFORM = ['react', 'react-*', '@react-*/**', 'expo', 'expo-*', '@expo/**'];

const folders = (...names) => names.flatMap((name) => [`../**/${name}`, `../**/${name}/**`]);

// Imports point one way: screens → store → vault → protocol ← server.
const layer = (files, group) => ({
  files,
  excludedFiles: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { paths: [RANDOM], patterns: [{ group }] }] },
});

module.exports = {
  ...preset,
  root: true,
  env: { ...preset.env, es2022: true },
  ignorePatterns: ['/android', '/data', '/dist', '/ios', '/test-results', 'node_modules'],
  rules: { ...preset.rules, 'no-restricted-imports': ['error', { paths: [RANDOM] }] },
  overrides: [
    { ...preset.overrides[0], files: ['*.js', '*.jsx', '*.cjs'] },
    { files: ['*.js', '*.jsx'], rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
    { files: ['bench/**', 'scripts/**'], rules: { 'no-console': 'off' } },
    layer(['protocol/**'], [...folders('src', 'server'), ...PLATFORM]),
    layer(['server/**'], [...folders('src'), ...PLATFORM]),
    layer(['src/modules/**'], [...folders('screens', 'components', 'store', 'vault', 'server'), ...PLATFORM]),
    layer(['src/vault/**'], [...folders('screens', 'components', 'store', 'services', 'server'), ...PLATFORM]),
    layer(['src/services/**'], folders('screens', 'components', 'store', 'vault', 'server')),
    layer(['src/store/**'], folders('screens', 'components', 'server')),
    layer(['src/screens/**', 'src/components/**'], folders('vault', 'server')),
  ],
};
