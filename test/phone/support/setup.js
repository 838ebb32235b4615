import 'react-native-gesture-handler/jestSetup.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {AppState, Platform, ReactNativeVersion} from 'react-native';
import {installNetwork} from './network.js';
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

installNetwork();
configure({asyncUtilTimeout: 20_000});

Object.assign(Platform.constants, {
  Brand: 'google',
  Model: 'Pixel 9',
  reactNativeVersion: ReactNativeVersion,
});

AppState.addEventListener = (type, listener) => {
  if (type === 'change') phone.appStateListeners.add(listener);
  return {remove: () => phone.appStateListeners.delete(listener)};
};

beforeEach(async () => {
  phone.reset();
  phone.setAppState('active');
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
