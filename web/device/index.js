import {ChatInput} from './ChatInput.js';
import {ChatList} from './ChatList.js';
import {DateInput, TimeInput} from './DateTimeInputs.js';
import {files} from './files.js';
import {FormScroll, KeyboardAvoider, Root} from './layout.js';
import {readLocale} from './locale.js';
import {media} from './media.js';
import {Image, Video} from './MediaViews.js';
import {nameBrowser} from './name.js';
import {Modal, SlideIn} from './overlays.js';
import {passkeys} from './passkeys.js';
import {permissions} from './permissions.js';
import {foreground, network, warnBeforeClosing} from './presence.js';
import {copyText, shareText} from './sharing.js';
import {storage} from './storage.js';
import {
  enableTimerSignal,
  keepAwake,
  signalTimerEnd,
  speech,
} from './workoutAids.js';

// The server sets and clears an HttpOnly cookie, which scripts never see.
const credentials = {
  kind: 'cookie',
  load: async () => null,
  save: async () => {},
  clear: async () => {},
};

/** The browser's Device, as src/services/device.js describes it. */
export function createBrowserDevice({push = null} = {}) {
  const serverUrl = location.origin;
  return {
    platform: 'web',
    name: nameBrowser(navigator.userAgent),
    serverUrl,
    clock: {now: () => new Date().toISOString()},
    locale: readLocale(),
    network,
    foreground,
    credentials,
    storage,
    openSocket: (path) => new WebSocket(serverUrl.replace('http', 'ws') + path),
    passkeys,
    files,
    media,
    permissions,
    shareText,
    copyText,
    speech,
    keepAwake,
    enableTimerSignal,
    signalTimerEnd,
    warnBeforeClosing,
    reload: () => location.reload(),
    push,
    Root,
    KeyboardAvoider,
    FormScroll,
    Modal,
    SlideIn,
    ChatInput,
    ChatList,
    DateInput,
    TimeInput,
    Image,
    Video,
  };
}
