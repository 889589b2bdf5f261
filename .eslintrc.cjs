const preset = require('@satoshi-ltd/eslint');

const RANDOM = {
  name: 'expo-crypto',
  importNames: ['getRandomBytes', 'getRandomBytesAsync'],
  message: 'It uses Math.random in development builds. Use getRandomValues.',
};
const PLATFORM = {
  group: ['react', 'react-*', '@react-*/**', 'expo', 'expo-*', '@expo/**'],
  message: 'It runs in Node.',
};
const NODE = { group: ['node:*'], message: 'It runs on phones and in browsers.' };

// Imports point one way: a folder imports from itself, from packages and from those listed here, with `import()` too.
const MAY_IMPORT = {
  protocol: [],
  server: ['protocol'],
  'src/modules': ['protocol'],
  'src/vault': ['protocol', 'src/modules'],
  'src/services': ['protocol', 'src/modules'],
  'src/theme': [],
  'src/store': ['protocol', 'src/modules', 'src/services', 'src/vault'],
  'src/components': ['assets', 'protocol', 'src/modules', 'src/services', 'src/store', 'src/theme'],
  'src/screens': ['protocol', 'src/components', 'src/modules', 'src/services', 'src/store', 'src/theme'],
};

const zones = Object.entries(MAY_IMPORT).map(([target, others]) => ({
  target,
  from: '.',
  except: [target, 'node_modules', ...others],
  message: `${target} may import only from: ${[target, ...others].join(', ')}.`,
}));

const without = (files, ...patterns) => ({
  files,
  excludedFiles: ['**/__tests__/**', 'src/vault/testing/**'],
  rules: { 'no-restricted-imports': ['error', { paths: [RANDOM], patterns }] },
});

module.exports = {
  ...preset,
  root: true,
  env: { ...preset.env, es2022: true },
  ignorePatterns: ['/android', '/data', '/dist', '/ios', '/test-results', 'node_modules'],
  settings: {
    ...preset.settings,
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
  },
  rules: {
    ...preset.rules,
    // With no type checker, nothing else notices a wrong path or name until its screen is opened.
    'import/named': 'error',
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    'no-restricted-imports': ['error', { paths: [RANDOM] }],
  },
  overrides: [
    { ...preset.overrides[0], files: ['*.js', '*.jsx', '*.cjs'] },
    { files: ['*.js', '*.jsx'], rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
    { files: ['bench/**', 'scripts/**'], rules: { 'no-console': 'off' } },
    { files: ['**/__tests__/**'], rules: { 'import/no-restricted-paths': 'off' } },
    without(['src/**'], NODE),
    without(['server/**'], PLATFORM),
    without(['protocol/**', 'src/modules/**', 'src/vault/**'], NODE, PLATFORM),
  ],
};
