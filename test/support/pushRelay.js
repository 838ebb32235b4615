import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {WebSocketServer} from 'ws';

/**
 * A stand-in push vendor on loopback. It forwards each POSTed `{token, push}` to
 * the WebSocket open at `/<token>`, and answers 410 for an unknown token.
 */
export async function startPushRelay() {
  const socketsByToken = new Map();
  const server = createServer(async (request, response) => {
    const {token, push} = await json(request);
    const socket = socketsByToken.get(token);
    socket?.send(JSON.stringify(push));
    response.writeHead(socket ? 204 : 410).end();
  });
  const socketServer = new WebSocketServer({server});
  socketServer.on('connection', (socket, request) =>
    socketsByToken.set(request.url.slice(1), socket),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    hasToken: (token) => socketsByToken.has(token),
    async close() {
      socketServer.clients.forEach((socket) => socket.terminate());
      await once(server.close(), 'close');
    },
  };
}
