// A push stays in the notifications table until the gateway has taken it, so
// whatever a failure or a crash interrupts is found by a later run.
import pTimeout from 'p-timeout';
import {
  quietUntil,
  wants,
  withDefaults,
  wordingOf,
} from '../../domain/messages/notifications.js';
import {prepared} from '../database/prepared.js';
import {enqueue} from '../jobs/queue.js';
import {forgetTokens} from './deviceTokens.js';
import {factsOf} from './facts.js';

const BATCH = 100;
const SEND_TIMEOUT_MS = 20_000;

const claimDue = prepared(`
  with claimed as (
    update notifications set claimed_until = now() + interval '30 seconds'
    where id = any(array(
      select id from notifications
      where push_at <= $1 and id > $2 and ($3 or not push_failed)
        and ($4::bigint[] is null or id = any($4))
        and (claimed_until is null or claimed_until < now())
      order by id limit ${BATCH} for update skip locked))
    returning *)
  ${factsOf(
    'claimed',
    `n.push_at, n.push_held, n.push_failed,
    (select coalesce(json_agg(json_build_object('token', token, 'platform', platform)), '[]')
      from device_tokens where user_id = n.user_id) as tokens`,
  )}`);

const recordOutcomes = prepared(`
  update notifications n
  set claimed_until = null, push_at = o."pushAt",
    push_held = n.push_held or o.held is true, push_failed = o.failed is true,
    email_at = case when o.delivered is not true then n.email_at end
  from json_to_recordset($2)
    as o(id bigint, "pushAt" timestamptz, held boolean, failed boolean, delivered boolean)
  where n.id = any($1) and n.id = o.id`);

async function tryPush(services, notification) {
  const {push, clock, log} = services;
  const {userId, kind, tz, tokens, pushAt} = notification;
  const settings = withDefaults(notification.settings);
  const isStale =
    !notification.stillConcerned ||
    (notification.pushHeld && !notification.unread);
  if (!push || isStale || !wants(settings, 'push', kind)) return {};
  try {
    const heldUntil = quietUntil(clock.now(), tz, settings.quietHours);
    if (heldUntil) return {held: true, pushAt: heldUntil};

    const {title, body, link} = wordingOf(notification);
    const answer = await pTimeout(
      Promise.resolve(push.send(userId, title, body, {tokens, link})),
      {milliseconds: SEND_TIMEOUT_MS},
    );
    const invalid = answer?.invalidTokens ?? [];
    if (invalid.length > 0) await forgetTokens(services, userId, invalid);
    return {delivered: tokens.some(({token}) => !invalid.includes(token))};
  } catch (err) {
    log.warn({err, userId}, 'A push failed, and will be tried again');
    return {failed: true, pushAt};
  }
}

/** Tries each due push once, and says whether all of them went. */
async function sendPushes(services, {failedToo, ids = null}) {
  const {db, clock} = services;
  let allWent = true;
  let batch = [];
  do {
    const after = batch.at(-1)?.id ?? 0;
    batch = await claimDue(db, clock.now(), after, failedToo, ids);
    if (batch.length === 0) break;
    const outcomes = await Promise.all(
      batch.map(async (notification) => ({
        id: notification.id,
        failedBefore: notification.pushFailed,
        ...(await tryPush(services, notification)),
      })),
    );
    const idsOf = (some) => some.map(({id}) => id);
    await recordOutcomes(db, idsOf(outcomes), JSON.stringify(outcomes));

    const failures = outcomes.filter(({failed}) => failed);
    const firstFailures = failures.filter(({failedBefore}) => !failedBefore);
    if (firstFailures.length > 0)
      await enqueue(services, 'retryPushes', {ids: idsOf(firstFailures)});
    allWent &&= failures.length === 0;
  } while (batch.length === BATCH);
  return allWent;
}

export const sendNewPushes = (services) =>
  sendPushes(services, {failedToo: false});

/** Fails while any of these does, so that the queue backs off and comes again. */
export async function retryPushes(services, {ids}) {
  if (!(await sendPushes(services, {failedToo: true, ids})))
    throw new Error('The push gateway is still failing.');
}

/** Also what quiet hours held, what keeps failing, and what a crash left behind. */
export const sendWaitingPushes = (services) =>
  sendPushes(services, {failedToo: true});
