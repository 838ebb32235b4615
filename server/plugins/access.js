import plugin from 'fastify-plugin';
import {authenticate} from '../accounts/sessions.js';
import {getRequestToken} from '../accounts/sessionTransport.js';
import {requireClient, requireWritable} from '../clients/access.js';
import {forbidden} from '../errors.js';
import {onlyViews} from '../policies.js';

/** Holds every route to the policy that it declares. */
export default plugin(async function access(app) {
  const {services} = app;
  app.decorateRequest('user', null);
  app.decorateRequest('client', null);

  app.addHook('onRoute', ({method, url, config}) => {
    if (!config?.access?.name || typeof config.access === 'function') {
      throw new Error(`${method} ${url} doesn’t say who may call it.`);
    }
  });

  // Before the body is read, so a stranger's upload costs nothing.
  app.addHook('onRequest', async (request) => {
    const roles = request.routeOptions.config.access?.roles;
    if (!roles) return;
    request.user = await authenticate(
      services,
      getRequestToken(request),
      request.headers['x-stepwell-user'],
    );
    if (!roles.includes(request.user.role)) throw forbidden();
  });

  app.addHook('preValidation', async (request) => {
    const locator = request.routeOptions.config.access?.locator;
    const id = locator?.idIn(request);
    // A missing id is left for the schema to name.
    if (typeof id !== 'string') return;
    request.client = await requireClient(
      services,
      request.user,
      id,
      locator.table,
    );
    if (!onlyViews(request)) requireWritable(request.client);
  });

  app.addHook('preHandler', async (request) => {
    if (request.routeOptions.config.access?.locator && !request.client)
      throw forbidden();
  });
});
