import {File, Paths} from 'expo-file-system';
import {AppState, Dimensions} from 'react-native';

export const WINDOWS = {
  phone: {width: 390, height: 844, scale: 3, fontScale: 1},
  tablet: {width: 1366, height: 1024, scale: 2, fontScale: 1},
};

const fresh = () => ({
  keychain: new Map(),
  /** The system's permission statuses by name, and what the user answers if asked. */
  permissions: {camera: 'denied', photos: 'denied', notifications: 'denied'},
  answer: 'granted',
  /** What a picker or the camera gives next, {name, type, content}; null cancels. */
  nextFile: null,
  cameras: {back: {hasFlash: true}, front: {hasFlash: false}},
  /** What went to the share sheet, as {name, bytes}. */
  sharedFiles: [],
  clipboard: '',
  online: true,
  networkListeners: new Set(),
  appStateListeners: new Set(),
});

/** The phone behind the mocked native modules, for tests to arrange and inspect. */
export const phone = {
  ...fresh(),

  reset() {
    Object.assign(phone, fresh());
    phone.setWindow(WINDOWS.phone);
    [Paths.cache, Paths.document]
      .flatMap((folder) => folder.list())
      .forEach((entry) => entry.delete());
  },

  networkState: () => ({
    isConnected: phone.online,
    isInternetReachable: phone.online,
  }),

  /** Offline, calls fail and open sockets drop. */
  setOnline(online) {
    phone.online = online;
    phone.networkListeners.forEach((hear) => hear(phone.networkState()));
  },

  setWindow: (window) => Dimensions.set({window, screen: window}),

  setAppState(state) {
    AppState.currentState = state;
    phone.appStateListeners.forEach((hear) => hear(state));
  },

  /** Leaves `nextFile` in the cache folder, as pickers and the camera do. */
  writeNextFile() {
    const file = new File(Paths.cache, phone.nextFile.name);
    file.write(phone.nextFile.content);
    return file.uri;
  },
};
