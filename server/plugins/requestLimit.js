import {normalizeIP} from '@fastify/rate-limit';
import plugin from 'fastify-plugin';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {anyone} from '../policies.js';
import {rateLimit, tooMany} from '../rateLimits.js';

const SETTLE_EVERY_MS = 1000;

// A stranger's POST sends an email or tries a secret.
const STRANGERS_POST_COST = 50;

const costOf = ({method, routeOptions}) =>
  method === 'POST' && routeOptions.config.access === anyone
    ? STRANGERS_POST_COST
    : 1;

/**
 * Limits requests from one IP address. They are counted in memory, so that none
 * waits for the database, and added each second to the count that processes share.
 */
export default plugin(async function requestLimit(app) {
  const {services} = app;
  const points = services.settings.requestsPerMinute;
  const message = `Your network is over the limit of ${points.toLocaleString('en-GB')} requests a minute.`;
  const here = new RateLimiterMemory({points, duration: 60});
  const everywhere = rateLimit({name: 'requests', points, seconds: 60});
  let unsettled = new Map();
  let settling = null;

  app.addHook('onRequest', async (request, reply) => {
    const address = normalizeIP(request.ip ?? '');
    const cost = costOf(request);
    const {consumedPoints, msBeforeNext} = await here.penalty(address, cost);
    if (consumedPoints > points) {
      reply.header('retry-after', Math.ceil(msBeforeNext / 1000));
      throw tooMany(message, msBeforeNext);
    }
    unsettled.set(address, (unsettled.get(address) ?? 0) + cost);
  });

  async function settle() {
    const batch = unsettled;
    unsettled = new Map();
    for (const [address, cost] of batch) {
      const total = await everywhere.add(services, address, cost);
      if (total.remainingPoints === 0 && total.msBeforeNext > 0)
        await here.block(address, total.msBeforeNext / 1000);
    }
  }

  const timer = setInterval(() => {
    settling ??= settle()
      .catch((err) => app.log.warn({err}, 'Request counts weren’t shared'))
      .finally(() => (settling = null));
  }, SETTLE_EVERY_MS).unref();

  app.addHook('onClose', async () => {
    clearInterval(timer);
    await settling;
  });
});
