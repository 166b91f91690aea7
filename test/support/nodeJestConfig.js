const path = require('node:path');

/** Jest settings for tests that need neither React Native nor Expo. */
module.exports = {
  rootDir: path.resolve(__dirname, '../..'),
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        presets: [['@babel/preset-typescript', { allowDeclareFields: true }]],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!(@audio|nanoevents))'],
  // A lookup of a global inside Jest's sandbox is slow enough to dominate signal processing.
  sandboxInjectedGlobals: ['Math'],
};
