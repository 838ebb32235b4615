import {render} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';
import {Linking} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import '../../../index.js';
import {openStore} from '../../../src/store/index.js';
import {signIn} from '../../../src/store/session/thunks.js';

const [ReleaseRoot] = registerRootComponent.mock.lastCall;

/** The Device that the release entry created. */
export const {device} = ReleaseRoot().props;

async function storeSession(session) {
  const {store, close} = await openStore(device, []);
  await store.dispatch(signIn(session));
  await close();
}

/**
 * Mounts the release entry, as a cold start. `session` is a stored `{token, user}`,
 * `path` a launch link's address under /app, and `push` a PushGateway.
 */
export async function launchApp({session, path, push = null} = {}) {
  device.push = push;
  getTimeZone.mockReturnValue(session?.user.tz ?? 'UTC');
  if (path)
    Linking.getInitialURL.mockResolvedValue(`${device.serverUrl}/app/${path}`);
  await (session ? storeSession(session) : device.credentials.clear());
  render(<ReleaseRoot />);
}
