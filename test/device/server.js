import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import {TOKEN} from './contract.js';

function signedInRoutes(app) {
  app.addHook('onRequest', async ({headers}, reply) => {
    const isSignedIn =
      headers.authorization === `Bearer ${TOKEN}` ||
      headers.cookie === `session=${TOKEN}`;
    if (!isSignedIn) return reply.code(401).send({code: 'unauthorised'});
  });
  app.get('/ws', {websocket: true}, (socket, {url}) => socket.send(url));
  app.post('/uploads', async (request) => {
    const part = await request.file();
    return {
      field: part.fieldname,
      name: part.filename,
      text: String(await part.toBuffer()),
      note: part.fields.note?.value,
    };
  });
  app.post('/silent', (request, reply) => reply.hijack());
  app.all('/refused', (request, reply) =>
    reply.code(413).send({code: 'too_large', message: 'That is too large.'}),
  );
  app.all('/proxy', (request, reply) => reply.code(502).send('Bad gateway'));
  app.all('/dropped', ({socket}) => void socket.destroy());
  app.get('/export', async () => 'date,pain');
  app.get('/media/squat.jpg', async () => 'picture');
}

/** A small server that echoes, refuses and fails in the ways that the contract needs. */
export async function startDeviceServer(addRoutes) {
  const app = Fastify({forceCloseConnections: true});
  await app.register(multipart).register(websocket);
  await app.register(async (scope) => signedInRoutes(scope));
  addRoutes?.(app);
  await app.listen({host: '127.0.0.1', port: 0});
  return {
    url: `http://localhost:${app.server.address().port}`,
    close: () => app.close(),
  };
}
