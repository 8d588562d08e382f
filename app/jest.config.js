const path = require('node:path');

const packageFolder = (name) => path.dirname(require.resolve(`${name}/package.json`));

function project(platform) {
  const { watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/phone.js'],
    setupFilesAfterEnv: ['<rootDir>/test/each-test.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation|thumbhash|any-ascii))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      // The phone's builds of these two need a phone's networking.
      '^axios$': path.join(packageFolder('axios'), 'dist/node/axios.cjs'),
      '^ws$': path.join(packageFolder('ws'), 'index.js'),
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  testTimeout: 120_000,
};
