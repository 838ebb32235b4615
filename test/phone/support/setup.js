import 'react-native-gesture-handler/jestSetup.js';
import {format} from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {
  AppState,
  Linking,
  Platform,
  ReactNativeVersion,
  View,
} from 'react-native';
import {installNetwork, network} from './network.js';
import {phone} from './phone.js';

function mockOf(name) {
  return require('./nativeModules.js')[name];
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  ...mockOf('permissions'),
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  ...mockOf('imagePicker'),
}));
jest.mock('@react-native-community/datetimepicker', () =>
  mockOf('dateTimePicker'),
);
jest.mock('@react-native-community/netinfo', () => mockOf('netInfo'));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-clipboard', () => mockOf('clipboard'));
jest.mock('expo-crypto', () => mockOf('crypto'));
jest.mock('expo-document-picker', () => mockOf('documentPicker'));
jest.mock('expo-keep-awake', () => mockOf('keepAwake'));
jest.mock('expo-sharing', () => mockOf('sharing'));
jest.mock('expo-speech', () => mockOf('speech'));
jest.mock('react-native-keychain', () => mockOf('keychain'));
jest.mock('react-native-passkey', () => mockOf('passkey'));
jest.mock('react-native-video', () => mockOf('video'));
jest.mock('react-native-vision-camera', () => mockOf('visionCamera'));

// Hermes doesn't reliably have these, so the app and its libraries must work without them.
const HERMES_INTL = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];
for (const name of Object.getOwnPropertyNames(Intl))
  if (!HERMES_INTL.includes(name)) delete Intl[name];
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;

// React captures a stack trace for each element, and Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 5;

installNetwork();
configure({asyncUtilTimeout: 20_000});

Object.assign(Platform.constants, {
  Brand: 'google',
  Model: 'Pixel 9',
  reactNativeVersion: ReactNativeVersion,
});

// React Native's elements have this method, but its View mock doesn't.
View.prototype.getBoundingClientRect = () => ({top: 0, bottom: 0, height: 0});
AppState.addEventListener = (type, listener) => {
  if (type === 'change') phone.appStateListeners.add(listener);
  return {remove: () => phone.appStateListeners.delete(listener)};
};

const consoleMessages = [];
for (const level of ['error', 'warn'])
  console[level] = (...args) => consoleMessages.push(format(...args));

beforeEach(async () => {
  // A real server's responses arrive at any time, so act() can't wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  network.fault = null;
  Linking.getInitialURL.mockResolvedValue(null);
  phone.reset();
  phone.setAppState('active');
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(async () => {
  await cleanupAsync();
  expect(consoleMessages.splice(0)).toEqual([]);
});
