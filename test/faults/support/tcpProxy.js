import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/**
 * A loopback proxy to `target` (options for `net.connect`). It forwards until
 * a fault is set, and again after `restore()`. Each fault returns a live
 * `{connectionCount}` of the connections that it has affected.
 */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let fault = null;

  function forward(downstream) {
    const upstream = connect({...target, noDelay: true});
    upstream.on('data', (chunk) => {
      if (fault?.type === 'drop' && fault.pattern.test(chunk)) {
        fault.connectionCount += 1;
        downstream.destroy();
      } else {
        downstream.write(chunk);
      }
    });
    upstream.on('end', () => downstream.end());
    upstream.on('error', () => downstream.destroy());
    downstream.on('close', () => upstream.destroy());
    downstream.pipe(upstream);
  }

  const server = createServer({noDelay: true}, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    if (!fault || fault.type === 'drop') {
      forward(socket);
      return;
    }
    fault.connectionCount += 1;
    if (fault.type === 'disconnect') socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  return {
    port: server.address().port,

    /** Closes every open connection, and each new one. */
    disconnect() {
      fault = {type: 'disconnect', connectionCount: sockets.size};
      destroySockets();
      return fault;
    },
    /** Closes every open connection, then accepts new ones and never responds. */
    stall() {
      fault = {type: 'stall', connectionCount: 0};
      destroySockets();
      return fault;
    },
    /** Closes a connection instead of delivering a response that matches `pattern`. */
    dropResponses(pattern) {
      fault = {type: 'drop', pattern, connectionCount: 0};
      return fault;
    },
    restore() {
      fault = null;
    },
    async close() {
      destroySockets();
      await once(server.close(), 'close');
    },
  };
}
