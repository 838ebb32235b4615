import background from '../../../src/store/background.js';
import {api} from '../../../src/store/api.js';
// These two add their endpoints to `api`.
import '../../../src/store/clients/api.js';
import '../../../src/store/programmes/api.js';
import {getServices, openStore} from '../../../src/store/index.js';

export async function openApp(device) {
  const {store, close} = await openStore(device, background);
  return {
    store,
    close,
    services: store.dispatch(getServices),
    /** Resolves to the data that a screen would show: the server's, or else the cached copy. */
    loadQuery: async (endpointName, argument) =>
      (await store.dispatch(api.endpoints[endpointName].initiate(argument)))
        .data,
  };
}

/** The same device with a socket that never opens. Use it with `cutNetwork`. */
export const disconnectSocket = (device) => ({
  ...device,
  openSocket: () => ({close() {}}),
});
