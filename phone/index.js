import {Platform} from 'react-native';
import {createCamera} from './camera/index.js';
import {ChatInput} from './ChatInput.js';
import {ChatList} from './ChatList.js';
import {createCredentials} from './credentials.js';
import {DateInput, TimeInput} from './DateTimeInputs.js';
import {namePhone, readLocale} from './facts.js';
import {createRoot, FormScroll, KeyboardAvoider} from './layout.js';
import {keep, release} from './localFiles.js';
import {createMedia} from './media.js';
import {createMediaViews} from './MediaViews.js';
import {Modal} from './Modal.js';
import {passkeys} from './passkeys.js';
import {permissions} from './permissions.js';
import {pickers} from './pickers.js';
import {createNetwork, foreground} from './presence.js';
import {releaseServerUrl} from './serverUrl.js';
import {copyText, shareText} from './sharing.js';
import {SlideIn} from './SlideIn.js';
import {createStorage} from './storage.js';
import {createTransfers} from './transfers.js';
import {
  enableTimerSignal,
  keepAwake,
  signalTimerEnd,
  speech,
} from './workoutAids.js';

/** The Device of iOS and Android, as src/services/device.js describes it. */
export function createPhoneDevice({
  push = null,
  serverUrl = releaseServerUrl(),
} = {}) {
  const {credentials, headers} = createCredentials();
  const server = {url: serverUrl, headers};
  const {takePhoto, CameraHost} = createCamera();
  return {
    platform: Platform.OS,
    name: namePhone(),
    serverUrl,
    clock: {now: () => new Date().toISOString()},
    locale: readLocale(),
    network: createNetwork(serverUrl),
    foreground,
    credentials,
    storage: createStorage(),
    openSocket: (path) =>
      new WebSocket(serverUrl.replace('http', 'ws') + path, [], {
        headers: headers(),
      }),
    passkeys,
    files: {
      hasCamera: true,
      ...pickers,
      takePhoto,
      keep,
      release,
      ...createTransfers(server),
    },
    media: createMedia(server),
    permissions,
    shareText,
    copyText,
    speech,
    keepAwake,
    enableTimerSignal,
    signalTimerEnd,
    // A phone closes an app without asking it.
    warnBeforeClosing: () => () => {},
    reload: null,
    push,
    Root: createRoot(CameraHost),
    KeyboardAvoider,
    FormScroll,
    Modal,
    SlideIn,
    ChatInput,
    ChatList,
    DateInput,
    TimeInput,
    ...createMediaViews(server),
  };
}
