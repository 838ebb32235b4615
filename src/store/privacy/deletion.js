import {endSession} from '../session/thunks.js';

/** Asks the server, then clears this device, unsent work included. Welcome shows `message`. */
export const requestDeletion =
  (message) =>
  async (dispatch, _, {http}) => {
    await http.request({url: '/me/deletion', method: 'POST'});
    await dispatch(endSession({reason: 'deleted', message}));
  };
