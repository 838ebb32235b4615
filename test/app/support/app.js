import {EventEmitter, once} from 'node:events';
import {getServices, openStore} from '../../../src/store/index.js';
import {signIn} from '../../../src/store/session/thunks.js';

const sendsLogs = {
  outbox: {
    log: {
      send: ({payload}, {http}) =>
        http.request({url: '/logs', method: 'POST', body: payload}),
    },
  },
};

/** Starts the app's real store on a device, until the test ends. */
export async function launch(t, device, background = [sendsLogs]) {
  const {store, close} = await openStore(device, background);
  t.after(close);
  return {
    close,
    dispatch: store.dispatch,
    state: store.getState,
    services: store.dispatch(getServices),
    signIn: async (person) =>
      store.dispatch(
        signIn({token: person.token, user: await person.get('/me')}),
      ),

    /** Resolves once the state passes the check. */
    until: (check) =>
      new Promise((resolve) => {
        const look = () => check(store.getState()) && resolve();
        store.subscribe(look);
        look();
      }),
  };
}

/** Makes every request fail, with no word to the app. Returns the way back. */
export function cutNetwork(t) {
  const {mock} = t.mock.method(globalThis, 'fetch', async () => {
    throw new TypeError('Network request failed');
  });
  return () => mock.restore();
}

/** Withholds the next fetch's response, once it is `received`, until `release()`. */
export function delayNextResponse(t) {
  const {fetch} = globalThis;
  const events = new EventEmitter();
  async function fetchWithDelay(...args) {
    const response = await fetch(...args);
    events.emit('received');
    await once(events, 'release');
    return response;
  }
  t.mock.method(globalThis, 'fetch', fetchWithDelay, {times: 1});
  return {
    received: once(events, 'received'),
    release: () => events.emit('release'),
  };
}
