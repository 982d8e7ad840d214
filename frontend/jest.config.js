/** The starts of the names of packages that ship ES modules, Flow or TypeScript. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  'color',
  '@dagsro',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
