import {hash} from 'node:crypto';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {Refusal} from './errors.js';

function formatDelay(delayMs) {
  const minutes = Math.ceil(delayMs / 60_000);
  if (minutes <= 1) return 'a minute';
  return minutes <= 90
    ? `${minutes} minutes`
    : `${Math.ceil(minutes / 60)} hours`;
}

export function tooMany(message, msBeforeNext) {
  const delay = formatDelay(msBeforeNext);
  return new Refusal(429, 'too_many', `${message} Try again in ${delay}.`);
}

/**
 * A limit of `points` for each key in `seconds` of real time, shared by every
 * server process. `message` is a sentence that names the limit. Counts are kept
 * outside any transaction, so a refusal that rolls one back still counts.
 */
export function rateLimit({name, points, seconds, message}) {
  const counter = ({queuePool}) =>
    new RateLimiterPostgres({
      storeClient: queuePool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: seconds,
    });
  // Keys are email and IP addresses, which the table has no need to show.
  const hidden = (key) => hash('sha256', key, 'base64url');
  const add = (services, key, cost) =>
    counter(services).penalty(hidden(key), cost);

  return {
    add,
    async spend(services, key, cost = 1) {
      const {consumedPoints, msBeforeNext} = await add(services, key, cost);
      if (consumedPoints > points) throw tooMany(message, msBeforeNext);
    },
    refund: (services, key, cost = 1) =>
      counter(services).reward(hidden(key), cost),
  };
}

export const forgetOldCounts = ({queuePool}) =>
  queuePool.query(
    'delete from rate_limits where expire < extract(epoch from now()) * 1000',
  );
