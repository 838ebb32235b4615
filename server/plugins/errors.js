import plugin from 'fastify-plugin';
import {sizeText} from '../../domain/limits.js';
import {Refusal, serverFault} from '../errors.js';

function refusalFor(error, request) {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = sizeText(request.routeOptions.bodyLimit);
    return new Refusal(413, 'too_large', `This is over the limit of ${limit}.`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', error.message);
  }
  request.log.error({err: error, req: request}, 'A request failed');
  return serverFault();
}

/** Gives every failure the shape `{code, message, fields?}`. */
export default plugin(async function errors(app) {
  app.setErrorHandler((error, request, reply) => {
    const refusal = refusalFor(error, request);
    // Fastify would close the connection mid-upload, and the sender would see a
    // network error instead of the 413. Left open, Node discards the rest of the body.
    if (refusal.statusCode === 413) reply.removeHeader('connection');
    return reply
      .code(refusal.statusCode)
      .type('application/json')
      .send(JSON.stringify(refusal));
  });
  app.setNotFoundHandler((request, reply) =>
    reply
      .code(404)
      .send({code: 'not_found', message: 'There is nothing at this address.'}),
  );
});
