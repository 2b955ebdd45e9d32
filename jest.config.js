/** Packages whose React Native build is not CommonJS. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase/(?!firestore/dist/[^/]+$)',
  '@reduxjs',
  'immer',
  'react-redux',
  'html-element-attributes',
];

function defineProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/native'],
    testEnvironment: '<rootDir>/test/native/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/nativeMocks.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
      '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // The React Native build needs XMLHttpRequest, so the Node build talks to the emulator.
      '^@firebase/firestore$': require.resolve('@firebase/firestore'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  globalSetup: '<rootDir>/test/native/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/native/support/globalTeardown.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
