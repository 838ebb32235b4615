import {clientsApi} from './api.js';

export default {
  // Each fetch of the list evicts cached records that the professional can no
  // longer access, so it stays subscribed whichever screen is open.
  start({dispatch, user}) {
    if (user.role !== 'pro') return undefined;
    const subscription = dispatch(clientsApi.endpoints.listClients.initiate());
    return subscription.unsubscribe;
  },
};
