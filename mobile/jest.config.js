const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These publish ES modules or TypeScript, which Jest cannot run as they are.
const UNCOMPILED = ['@reduxjs', 'immer', 'react-redux', '@shopify', '@gorhom', 'toastify'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>', '<rootDir>/../test/phones'],
  setupFilesAfterEnv: ['<rootDir>/../test/phones/support/native-modules.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // There is no XMLHttpRequest here, and the tests call a real server.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  // A file's first test also compiles the app.
  testTimeout: 180_000,
  // The last toast's timer outlives the test that showed it.
  forceExit: true,
};
