const nodeJestConfig = require('../support/nodeJestConfig');

module.exports = {
  ...nodeJestConfig,
  testMatch: ['<rootDir>/test/native/**/*.test.ts'],
  testTimeout: 600_000,
};
