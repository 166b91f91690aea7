const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'app'),
  rootDir: '../..',
  testMatch: ['<rootDir>/test/profile/*.profile.tsx'],
  testTimeout,
};
