const path = require('node:path');

// These ship as ES modules or as uncompiled source.
const COMPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@reduxjs',
  'standard-navigation',
  'immer',
  'react-redux',
  'idb-keyval',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  resolver: require.resolve('react-native-worklets/jest/resolver.js'),
  transformIgnorePatterns: [`/node_modules/(?!(${COMPILED.join('|')})/)`],
  // Its phone build needs XMLHttpRequest, which the preset stubs: calls would "succeed" with no data.
  moduleNameMapper: {
    '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
  },
  setupFiles: [require.resolve('react-native-gesture-handler/jestSetup')],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
