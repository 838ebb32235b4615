import {createBrowserDevice} from '../../web/device/index.js';
import {mount} from '../../web/mount.js';
import {devCall} from '../app/devCall.js';
import {withDevClock} from '../app/devClock.js';
import {createPushRecorder} from '../app/pushRecorder.js';
import TestLogins from '../app/TestLogins.js';

const device = await withDevClock(
  createBrowserDevice({push: createPushRecorder(location.origin)}),
);

// The /dev page names each of its frames after the account to open in it.
if (window.name.includes('@')) {
  const {user} = await (await fetch('/auth/session')).json();
  if (!user)
    await devCall(device, 'login', {
      email: window.name,
      session: 'cookie',
      deviceName: device.name,
    }).catch(console.warn);
  window.name = '';
}

mount({device, welcomeExtra: TestLogins});
