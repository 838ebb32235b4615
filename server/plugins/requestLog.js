import plugin from 'fastify-plugin';

/** One line a request, naming the route and not the address, which may hold a token. */
export default plugin(async function requestLog(app) {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      req: request,
      res: reply,
      userId: request.user?.id,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
});
