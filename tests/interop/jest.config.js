const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'interop',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/interop/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 60_000,
};
