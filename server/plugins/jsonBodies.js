import plugin from 'fastify-plugin';

/** Reads an empty JSON body as none, because many HTTP clients set the content type on every request. */
export default plugin(async function jsonBodies(app) {
  const {onProtoPoisoning, onConstructorPoisoning} = app.initialConfig;
  const parseJson = app.getDefaultJsonParser(
    onProtoPoisoning,
    onConstructorPoisoning,
  );
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
});
