import {createHttp} from '../../src/services/http.js';

/** Calls one of the dev entry's own routes: GET, or POST with a body. */
export const devCall = ({serverUrl}, name, body) =>
  createHttp({serverUrl}).request({
    url: `/dev/${name}`,
    method: body ? 'POST' : 'GET',
    body,
  });
