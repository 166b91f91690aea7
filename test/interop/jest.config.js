const nodeJestConfig = require('../support/nodeJestConfig');

module.exports = {
  ...nodeJestConfig,
  testMatch: ['<rootDir>/test/interop/**/*.test.ts'],
  testTimeout: 600_000,
};
