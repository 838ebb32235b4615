import plugin from 'fastify-plugin';
import {recordAccess} from '../clients/accessHistory.js';
import {onlyViews} from '../policies.js';

/** Notes each professional's call on a client's record, under the route's tag. */
export default plugin(async function accessHistory(app) {
  app.addHook('onSend', async (request, reply) => {
    const {client, user} = request;
    if (!client || user.role !== 'pro' || reply.statusCode >= 400) return;
    await recordAccess(app.services, {
      clientIds: [client.id],
      proId: user.id,
      area: request.routeOptions.schema.tags[0],
      action: onlyViews(request) ? 'opened' : 'changed',
    });
  });
});
