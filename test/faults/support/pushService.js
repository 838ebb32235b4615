import Fastify from 'fastify';

/** Stands in for a push vendor, and records each `{userId, title, link}` that it accepts. */
export async function startPushService() {
  const pushes = [];
  const app = Fastify({forceCloseConnections: true});
  app.post('/', (request, reply) => {
    pushes.push(JSON.parse(request.body));
    return reply.code(204).send();
  });
  await app.listen({port: 0, host: '127.0.0.1'});
  return {port: app.server.address().port, pushes, close: () => app.close()};
}
