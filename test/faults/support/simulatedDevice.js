import mapValues from 'lodash/mapValues.js';
import {createMovableClock} from '../../../dev/movableClock.js';
import {createStorage} from '../../../src/services/storage.js';
import background from '../../../src/store/background.js';
import {getServices, openStore} from '../../../src/store/index.js';
import {signIn} from '../../../src/store/session/thunks.js';
import {createConnectedDevice} from '../../app/support/connectedDevice.js';

/** Wraps an outbox kind, so that `history` records the result of each send. */
const recordSends = (kind, history) => ({
  ...kind,
  async send(item, ...args) {
    try {
      const response = await kind.send(item, ...args);
      history.confirmedIds.add(item.id);
      return response;
    } catch (error) {
      history.errorCodes.push(error.code ?? error.message);
      throw error;
    }
  },
});

/** The app's store, outbox, socket and senders, signed in as `user`. */
export async function startSimulatedDevice(serverUrl, user, history) {
  const device = createConnectedDevice(
    {url: serverUrl, clock: createMovableClock()},
    user.token,
  );
  const recordedBackground = background.map((subject) => ({
    ...subject,
    outbox: mapValues(subject.outbox, (kind) => recordSends(kind, history)),
  }));
  let app = await openStore(device, recordedBackground);
  await app.store.dispatch(
    signIn({token: user.token, user: await user.get('/me')}),
  );

  return {
    addItem: (item) => app.store.dispatch(getServices).outbox.add(item),

    /** Reads the device's storage, not the outbox's memory. */
    readStoredItems: async () =>
      Object.values(await createStorage(device.storage).readAll('outbox/')),

    async restartApp() {
      await app.close();
      app = await openStore(device, recordedBackground);
    },
    reconnectNetwork() {
      device.network.emit(false);
      device.network.emit(true);
    },
    close: () => app.close(),
  };
}
