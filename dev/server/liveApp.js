import {createServer as createHttpServer} from 'node:http';
import path from 'node:path';
import {createServer} from 'vite';
import {openPage} from '../../server/browserApp.js';

/** Serves dev/web under /app through Vite, on the API's own port. */
export default async function liveApp(app) {
  // Fastify routes every socket, so Vite's is passed on through a server that never listens.
  const reloads = createHttpServer();
  const vite = await createServer({
    configFile: path.join(import.meta.dirname, '../../vite.config.js'),
    root: path.join(import.meta.dirname, '../web'),
    logLevel: 'warn',
    server: {middlewareMode: true, ws: {server: reloads}},
  });
  app.addHook('preClose', () => vite.close());

  function handOver({raw, headers}, reply) {
    reply.hijack();
    if (headers.upgrade)
      reloads.emit('upgrade', raw, raw.socket, Buffer.alloc(0));
    else vite.middlewares(raw, reply.raw);
  }

  app.get('/', openPage, (request, reply) => reply.redirect('/app/'));
  app.get('/app', openPage, (request, reply) => reply.redirect('/app/'));
  app.get('/app/*', {...openPage, preHandler: handOver}, handOver);
}
