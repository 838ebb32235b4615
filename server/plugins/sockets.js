import websocket from '@fastify/websocket';
import plugin from 'fastify-plugin';
import {LIMITS} from '../../domain/limits.js';

/** Sends handshakes through the same hooks and policies as any other call. */
export default plugin(async function sockets(app) {
  await app.register(websocket, {
    options: {maxPayload: LIMITS.frameBytes, closeTimeout: 2_000},
    // The library is already closing that socket, with a code that says why.
    errorHandler: (err, socket, request) =>
      request.log.info({err}, 'A socket broke the protocol'),
  });
});
