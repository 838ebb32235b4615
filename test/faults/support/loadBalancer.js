import {once} from 'node:events';
import http from 'node:http';

/**
 * The TLS-terminating proxy that TRUST_PROXY names. It forwards requests and
 * WebSockets round-robin to the loopback ports that `getPorts()` returns.
 */
export async function startLoadBalancer(getPorts) {
  let requestCount = 0;
  let pendingCount = 0;

  function createUpstreamRequest({method, url, headers}) {
    const ports = getPorts();
    return http.request({
      host: '127.0.0.1',
      port: ports[requestCount++ % ports.length],
      method,
      path: url,
      headers: {...headers, 'x-forwarded-proto': 'https'},
    });
  }

  function forwardRequest(request, response) {
    pendingCount += 1;
    response.on('close', () => (pendingCount -= 1));
    const upstream = createUpstreamRequest(request);
    upstream.on('response', (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      upstreamResponse.on('error', () => response.destroy());
      upstreamResponse.pipe(response);
    });
    upstream.on('error', () => {
      if (response.headersSent) response.destroy();
      else response.writeHead(502).end('Bad Gateway');
    });
    request.on('error', () => upstream.destroy());
    request.pipe(upstream);
  }

  function forwardUpgrade(request, socket) {
    const upstream = createUpstreamRequest(request);
    const destroySocket = () => socket.destroy();
    upstream.on('upgrade', ({headers}, upstreamSocket, head) => {
      const headerLines = Object.entries(headers)
        .map(([name, value]) => `${name}: ${value}\r\n`)
        .join('');
      socket.write(`HTTP/1.1 101 Switching Protocols\r\n${headerLines}\r\n`);
      socket.write(head);
      upstreamSocket.on('error', destroySocket);
      socket.on('close', () => upstreamSocket.destroy());
      socket.pipe(upstreamSocket).pipe(socket);
    });
    upstream.on('response', destroySocket);
    upstream.on('error', destroySocket);
    socket.on('error', destroySocket);
    socket.on('close', () => upstream.destroy());
    upstream.end();
  }

  const server = http.createServer({keepAliveTimeout: 60_000}, forwardRequest);
  server.on('upgrade', forwardUpgrade);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    countPendingRequests: () => pendingCount,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
