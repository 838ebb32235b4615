import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import texts from '../src/assets/texts/device.js';
import {DeviceError} from '../src/services/device.js';

const system = (permission) => ({
  check: () => check(permission),
  request: () => request(permission),
});
const granted = async () => RESULTS.GRANTED;

const KINDS = {
  ...Platform.select({
    ios: {
      camera: system(PERMISSIONS.IOS.CAMERA),
      photos: system(PERMISSIONS.IOS.PHOTO_LIBRARY),
    },
    android: {
      camera: system(PERMISSIONS.ANDROID.CAMERA),
      // Android's photo picker needs no permission.
      photos: {check: granted, request: granted},
    },
  }),
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () => (await requestNotifications()).status,
  },
};

// The library's DENIED is missing here: it means "not granted, may be asked".
const STATES = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.BLOCKED]: 'denied',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

// Android's check can't tell "refused" from "never asked", so refusals are noted.
const refusalKey = (name) => `refused/${name}`;

export const permissions = {
  async check(name) {
    const state = STATES[await KINDS[name].check()];
    if (state === 'granted') await AsyncStorage.removeItem(refusalKey(name));
    return (
      state ?? (await AsyncStorage.getItem(refusalKey(name))) ?? 'undecided'
    );
  },
  async request(name) {
    const state = STATES[await KINDS[name].request()] ?? 'denied';
    if (state === 'denied' && Platform.OS === 'android') {
      await AsyncStorage.setItem(refusalKey(name), state);
    }
    return state;
  },
  openSettings: (name) =>
    openSettings(name === 'notifications' ? name : 'application'),
};

export async function requireCamera() {
  const state = await permissions.request('camera');
  if (state === 'granted') return;
  throw new DeviceError({
    code: 'permission_denied',
    message: texts.camera[state],
  });
}
