import plugin from 'fastify-plugin';

/** Keeps answers out of HTTP caches, unless their route says otherwise. */
export default plugin(async function privateAnswers(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
});
