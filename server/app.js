import autoload from '@fastify/autoload';
import cookie from '@fastify/cookie';
import Fastify, {LogController} from 'fastify';
import {LIMITS} from '../domain/limits.js';
import access from './plugins/access.js';
import accessHistory from './plugins/accessHistory.js';
import errors from './plugins/errors.js';
import jsonBodies from './plugins/jsonBodies.js';
import openapi from './plugins/openapi.js';
import privateAnswers from './plugins/privateAnswers.js';
import requestLimit from './plugins/requestLimit.js';
import requestLog from './plugins/requestLog.js';
import sameOrigin from './plugins/sameOrigin.js';
import schemas from './plugins/schemas.js';
import sockets from './plugins/sockets.js';

/**
 * Builds the API from the services it is handed, without listening. `guards`
 * are the entry's own plugins, which see each request before it can be refused.
 */
export async function buildApp(
  services,
  {guards = [], ...fastifyOptions} = {},
) {
  const app = Fastify({
    loggerInstance: services.log,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: LIMITS.bodyBytes,
    // Importing every route can exceed the default of 10 s on a busy machine.
    pluginTimeout: 60_000,
    ...fastifyOptions,
  });
  app.decorate('services', services);

  for (const plugin of [
    sockets,
    requestLog,
    jsonBodies,
    schemas,
    errors,
    privateAnswers,
    ...guards,
    requestLimit,
    sameOrigin,
    cookie,
    access,
    accessHistory,
    openapi,
  ]) {
    await app.register(plugin);
  }
  await app.register(autoload, {
    dir: import.meta.dirname,
    matchFilter: /routes\.js$/i,
    // Otherwise the entry, index.js, would stand for the whole folder.
    indexPattern: /^$/,
    dirNameRoutePrefix: false,
  });
  return app;
}
