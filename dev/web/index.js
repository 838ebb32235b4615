import {createBrowserDevice} from '../../web/device/index.js';
import {mount} from '../../web/mount.js';
import {devCall} from '../app/devCall.js';
import {withDevClock} from '../app/devClock.js';
import {createPushRecorder} from '../app/pushRecorder.js';
import TestLogins from '../app/TestLogins.js';

const device = await withDevClock(
  createBrowserDevice({push: createPushRecorder(location.origin)}),
);

// Links from the /dev page name an account: #login=<email> switches to it, and
// #defaultLogin=<email> uses it if nobody is signed in.
async function signInFromFragment() {
  const params = new URLSearchParams(location.hash.slice(1));
  history.replaceState(null, '', location.pathname + location.search);
  const {user} = await (await fetch('/auth/session')).json();
  const email =
    params.get('login') ?? (user ? null : params.get('defaultLogin'));
  if (email)
    await devCall(device, 'login', {
      email,
      session: 'cookie',
      deviceName: device.name,
    });
}

// A deleted account can't sign in, so the app then opens on Welcome.
if (/^#(login|defaultLogin)=/.test(location.hash))
  await signInFromFragment().catch(console.warn);

mount({device, welcomeExtra: TestLogins});
