import {once} from 'node:events';
import WebSocket, {WebSocketServer} from 'ws';

/** Stands in for the server's socket, with no database: it echoes one user's frames as events. */
export async function startEchoServer(userId) {
  const server = new WebSocketServer({port: 0, host: '127.0.0.1'});
  await once(server, 'listening');
  const messages = [];

  const echoes = {
    ping: () => [{type: 'pong', userId}],
    typing: (frame) => [{...frame, userId}],
    read: (frame) => [{...frame, userId}],
    'message.send'({threadId, clientMsgId, text}) {
      const message = {
        threadId,
        clientMsgId,
        text,
        senderId: userId,
        seq: messages.length + 1,
      };
      messages.push(message);
      return [
        {type: 'message.new', threadId, message},
        {type: 'message.sent', clientMsgId, message},
      ];
    },
  };

  const echo = {
    /** While true, connections stay open and nothing is answered. */
    silent: false,
    open: () => new WebSocket(`ws://127.0.0.1:${server.address().port}`),
    hangUp: (code) => server.clients.forEach((socket) => socket.close(code)),
    close() {
      echo.hangUp();
      server.close();
    },
  };
  server.on('connection', (socket) =>
    socket.on('message', (data) => {
      if (echo.silent) return;
      const frame = JSON.parse(data);
      for (const event of echoes[frame.type](frame))
        socket.send(JSON.stringify(event));
    }),
  );
  return echo;
}
