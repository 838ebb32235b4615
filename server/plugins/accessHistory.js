import plugin from 'fastify-plugin';
import {MINUTE} from '../../domain/dates.js';
import {prepared} from '../database/prepared.js';
import {onlyViews} from '../policies.js';

// One visit makes many calls.
const PERIODS = {opened: 15 * MINUTE, changed: MINUTE};

const insertEntries = prepared(`
  insert into access_history (client_id, pro_id, area, action, at, period)
  select id, $2, $3, $4, $5, $6 from clients where id = any($1)
  on conflict do nothing`);

/** For calls that reach several records at once; a route on one record needs nothing. */
export function recordAccess({db, clock}, {clientIds, proId, area, action}) {
  const at = clock.now();
  const period = Math.floor(Date.parse(at) / PERIODS[action]);
  return insertEntries(db, clientIds, proId, area, action, at, period);
}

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
