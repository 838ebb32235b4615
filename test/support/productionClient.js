import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {createMovableClock} from '../../dev/movableClock.js';
import {addClient, addPro, callerOf} from '../../dev/server/people.js';
import {openServices} from '../../server/services.js';
import {readSettings} from '../../server/settings.js';
import {uniqueEmail} from './server.js';

/** FormData becomes multipart, a string is taken as JSON text, and anything else is serialised. */
function encodePayload(payload) {
  if (payload === undefined) return {headers: {}, stream: Readable.from([])};
  if (payload instanceof FormData) {
    const {headers, body} = new Response(payload);
    return {
      headers: Object.fromEntries(headers),
      stream: Readable.fromWeb(body),
    };
  }
  const json = typeof payload === 'string' ? payload : JSON.stringify(payload);
  return {
    headers: {
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(json),
    },
    stream: Readable.from([json]),
  };
}

/** Takes and returns the same shapes as Fastify's `inject`, over a real connection. */
async function sendRequest(origin, ca, {method, url, payload, headers}) {
  const encoded = encodePayload(payload);
  const protocol = origin.startsWith('https:') ? https : http;
  const request = protocol.request(origin + url, {
    method,
    headers: {...encoded.headers, ...headers},
    family: 4,
    ca,
  });
  encoded.stream.pipe(request);
  const [response] = await once(request, 'response');
  const rawPayload = await buffer(response);
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    rawPayload,
    body: rawPayload.toString(),
    json: () => JSON.parse(rawPayload),
  };
}

/**
 * Creates accounts in the database of `site` (from `deploy`). Their API calls
 * go to the production server at `origin`.
 */
export async function openProductionClient(site, origin) {
  const services = await openServices({
    settings: readSettings(site.env),
    clock: createMovableClock(),
  });
  const app = {
    services,
    inject: (options) => sendRequest(origin, site.certificate, options),
  };
  return {
    pool: services.pool,
    inbox: site.inbox,
    stranger: callerOf(app),
    addPro: () =>
      addPro(app, {name: 'Maya Chen', email: uniqueEmail('pro'), tz: 'UTC'}),
    addClient: (pro, tz = 'UTC') =>
      addClient(app, pro, {
        name: 'Sam Rivera',
        email: uniqueEmail('client'),
        tz,
      }),
    close: services.close,
  };
}
