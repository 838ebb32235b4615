import {endSession} from '../session/thunks.js';

/** Asks the server, then clears this device, unsent work included. Welcome shows `message`. */
export const requestDeletion =
  (message) =>
  async (dispatch, _, {http, outbox, drafts}) => {
    await http.request({url: '/me/deletion', method: 'POST'});
    await Promise.all([
      ...outbox.items().map(({id}) => outbox.discard(id)),
      drafts.clear(),
    ]);
    await dispatch(endSession({reason: 'deleted', message}));
  };
