const path = require('node:path');
const expoPreset = require('jest-expo/jest-preset');

const folderOf = (name) => path.dirname(require.resolve(`${name}/package.json`));

/** Packages that ship JSX, Flow or ES modules only. The last line is msw's dependencies. */
const UNCOMPILED = [
  'react-native|@react-native|@react-navigation|standard-navigation|expo|@expo',
  '@op-engineering|@maplibre|@stripe',
  'until-async|rettime|@open-draft',
].join('|');

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/src/testing/device.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  // The first test of a file also pays for compiling React Native.
  testTimeout: 120_000,
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^msw/node$': `${folderOf('msw')}/lib/node/index.js`,
    '^@op-engineering/op-sqlite$': `${folderOf('@op-engineering/op-sqlite')}/node/dist/index.js`,
    '^lucide-react-native/icons/(.*)$': `${path.dirname(require.resolve('lucide-react-native'))}/icons/$1.js`,
  },
};
