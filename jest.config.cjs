// What the release entry is built for. Tests that need a server start their own.
process.env.EXPO_PUBLIC_SERVER_URL = 'https://stepwell.test';
// Expo's fetch is native, so Node's stays in its place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Away from UTC, so that a day which shifts with the zone shows.
process.env.TZ = 'America/Los_Angeles';

// Packages that ship JSX or ES modules, by the start of their names.
const uncompiled = [
  '@?react-native',
  '@?expo',
  '@noble',
  '@openspacelabs',
  '@react-navigation',
  '@reduxjs',
  '@rneui',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${uncompiled.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
