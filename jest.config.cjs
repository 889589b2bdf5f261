const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const PLAIN_FOLDERS = ['protocol', 'server', 'src/vault', 'src/modules', 'scripts', 'simulator', 'bench', 'plugins'];
const ESM_ONLY = ['@exodus', '@noble', '@scure'];
const NEEDS_METRO = ['react-native', '@react-native', '@react-navigation', 'standard-navigation', 'expo', '@expo'];
const SHIPS_SOURCE = ['@satoshi-ltd/nano-design', '@reduxjs', 'immer', 'react-redux'];

const transformOnly = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const common = {
  modulePathIgnorePatterns: ['<rootDir>/(android|bench/node_modules|data|dist|ios|test-results)/'],
  // Reading a global through Jest's sandbox is slow, and tweetnacl does it in its inner loops.
  sandboxInjectedGlobals: ['Float64Array', 'Math', 'Uint8Array'],
};

const node = {
  ...common,
  displayName: 'node',
  testMatch: PLAIN_FOLDERS.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          require.resolve('./test/importMeta.cjs'),
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: transformOnly(ESM_ONLY),
};

const mocks = readdirSync(join(__dirname, 'test/mocks')).map((file) => `<rootDir>/test/mocks/${file}`);

const phone = (displayName, preset) => ({
  ...common,
  displayName,
  haste: preset.haste,
  moduleFileExtensions: preset.moduleFileExtensions,
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    '^@satoshi-ltd/nano-design$': '<rootDir>/node_modules/@satoshi-ltd/nano-design/src',
  },
  resolver: preset.resolver,
  setupFiles: [...preset.setupFiles, ...mocks],
  setupFilesAfterEnv: ['<rootDir>/test/afterEnv.js'],
  testEnvironment: preset.testEnvironment,
  testMatch: ['<rootDir>/src/**/*.test.js?(x)'],
  testPathIgnorePatterns: PLAIN_FOLDERS.map((folder) => `<rootDir>/${folder}/`),
  transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    ...transformOnly([...ESM_ONLY, ...NEEDS_METRO, ...SHIPS_SOURCE]),
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [node, phone('ios', getIOSPreset()), phone('android', getAndroidPreset())],
  testTimeout: 120_000,
};
