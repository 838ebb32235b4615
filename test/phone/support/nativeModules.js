import {webcrypto} from 'node:crypto';
import {File} from 'expo-file-system';
import {useEffect} from 'react';
import {Platform, View} from 'react-native';
import {phone} from './phone.js';

// Stand-ins for the libraries that ship no mock, or one that remembers nothing.
// Their results have the shapes that the libraries' own source gives.

export const keychain = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(
    async ({service}) => phone.keychain.get(service) ?? false,
  ),
  async setGenericPassword(username, password, options) {
    phone.keychain.set(options.service, {username, password, ...options});
    return options;
  },
  resetGenericPassword: async ({service}) => phone.keychain.delete(service),
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    phone.networkListeners.add(listener);
    listener(phone.networkState());
    return () => phone.networkListeners.delete(listener);
  },
};

const nameOf = (permission) =>
  /CAMERA/.test(permission) ? 'camera' : 'photos';

function statusOf(name) {
  const status = phone.permissions[name];
  return status === 'blocked' && Platform.OS === 'android' ? 'denied' : status;
}

function ask(name) {
  if (phone.permissions[name] === 'denied')
    phone.permissions[name] = phone.answer;
  return phone.permissions[name];
}

export const permissions = {
  check: async (permission) => statusOf(nameOf(permission)),
  request: async (permission) => ask(nameOf(permission)),
  checkNotifications: async () => ({status: statusOf('notifications')}),
  requestNotifications: async () => ({status: ask('notifications')}),
};

const picker = (nameField) =>
  jest.fn(async () => {
    if (!phone.nextFile) return {canceled: true, assets: null};
    const {name, type: mimeType} = phone.nextFile;
    const asset = {uri: phone.writeNextFile(), [nameField]: name, mimeType};
    return {canceled: false, assets: [asset]};
  });

export const imagePicker = {
  launchCameraAsync: picker('fileName'),
  launchImageLibraryAsync: picker('fileName'),
};

export const documentPicker = {getDocumentAsync: picker('name')};

export const photoOutput = {
  capturePhotoToFile: jest.fn(async () => ({
    filePath: phone.writeNextFile().replace('file://', ''),
  })),
};

export const visionCamera = {
  useCameraDevice: (position) => phone.cameras[position],
  usePhotoOutput: () => photoOutput,
  Camera({isActive, onStarted}) {
    useEffect(() => {
      if (isActive) onStarted();
    }, [isActive, onStarted]);
    return <View testID="viewfinder" />;
  },
};

export const sharing = {
  async shareAsync(uri) {
    const file = new File(uri);
    phone.sharedFiles.push({name: file.name, bytes: await file.bytes()});
  },
};

export const clipboard = {
  async setStringAsync(text) {
    phone.clipboard = text;
    return true;
  },
};

export const crypto = {
  getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
};

export const speech = {speak: jest.fn(), stop: jest.fn(async () => {})};

export const keepAwake = {
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
  useKeepAwake: jest.fn(),
};

export const passkey = {
  Passkey: {isSupported: () => true, create: jest.fn(), get: jest.fn()},
};

export const video = (props) => <View accessible {...props} />;

export const dateTimePicker = {
  __esModule: true,
  default: (props) => <View {...props} />,
  DateTimePickerAndroid: {open: jest.fn()},
};
