const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'android build',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/android/*.test.ts'],
  testPathIgnorePatterns: [],
  // Metro transforms every module when its cache is cold.
  testTimeout: 900_000,
};
