import groupBy from 'lodash/groupBy.js';
import times from 'lodash/times.js';
import {
  decide,
  isMeantFor,
  mayGetMessage,
} from '../../domain/engagement/decide.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {addSchedules, selectClients, selectRules} from './facts.js';
import {noteRun} from './runState.js';
import {sendAll} from './sending.js';

const BATCH_SIZE = 500;

// PostgreSQL works on one batch while this process evaluates another.
const CONCURRENT_BATCH_COUNT = 3;

const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

const findEnabledRules = selectRules('r.enabled');
const findClients = selectClients('select * from clients where id = any($2)');
const findNextIds = prepared(`
  select id from clients where id > $1 and status = 'active' order by id limit ${BATCH_SIZE}`);

// Overlapping runs lock the same clients in the same order, so each reads what the
// other has sent. The locks end with the transaction, also when its process dies.
const lockClientsForSweep = prepared(`
  select pg_advisory_xact_lock(hashtextextended('sweep ' || id, 0))
  from unnest($1::uuid[]) id order by id`);

const markRules = prepared(`
  update rules set last_run_at = $2
  where id in (select id from rules where id = any($1) order by id for no key update)`);

/** The `{client, rules}` pairs, among `clientIds`, that may get a message in this run. */
const findCandidates = async (db, {rulesByPro, now}, clientIds) =>
  (await findClients(db, now, clientIds))
    .map((client) => ({
      client,
      rules: (client.proIds ?? [])
        .flatMap((proId) => rulesByPro[proId] ?? [])
        .filter((rule) => isMeantFor(rule, client)),
    }))
    .filter(({client, rules}) => mayGetMessage(rules, client, now));

const sendDueMessages = (outer, run, clientIds) =>
  inTransaction(outer, async (services) => {
    const {db} = services;
    const {now} = run;
    await lockClientsForSweep(db, clientIds);
    const candidates = await findCandidates(db, run, clientIds);
    const messages = (await addSchedules(db, candidates, now)).flatMap(
      ({client, rules}) =>
        decide(rules, client, now).map((message) => ({...message, client})),
    );
    if (messages.length > 0) await sendAll(services, messages, now);
  });

/** Rules out most clients without the lock. The rest are read again under it. */
async function sweepBatch(services, run, clientIds) {
  const candidates = await findCandidates(services.db, run, clientIds);
  const candidateIds = candidates.map(({client}) => client.id);
  if (candidateIds.length > 0)
    await sendDueMessages(services, run, candidateIds);
}

/** Halves a batch that fails until only the clients at fault are left, and returns their ids. */
async function sweepAround(services, run, clientIds) {
  try {
    await sweepBatch(services, run, clientIds);
    return [];
  } catch (err) {
    // With the database gone no client is at fault, and this ends the run.
    await services.pool.query('select 1');
    if (clientIds.length === 1) {
      services.log.error(
        {err, clientId: clientIds[0]},
        'The rules failed for one client',
      );
      return clientIds;
    }
    const half = Math.ceil(clientIds.length / 2);
    return [
      ...(await sweepAround(services, run, clientIds.slice(0, half))),
      ...(await sweepAround(services, run, clientIds.slice(half))),
    ];
  }
}

async function* generateIdBatches(db) {
  let rows = await findNextIds(db, BEFORE_EVERY_ID);
  while (rows.length > 0) {
    yield rows.map(({id}) => id);
    rows = await findNextIds(db, rows.at(-1).id);
  }
}

const findPros = prepared(
  'select distinct pro_id from care_team where client_id = any($1)',
);

/** Runs every rule for every active client, a batch at a time. */
export async function sweepRules(services) {
  const {db, clock} = services;
  const now = clock.now();
  const rules = await findEnabledRules(db);
  const run = {now, rulesByPro: groupBy(rules, 'proId')};

  const failedIds = [];
  const batches = rules.length > 0 ? generateIdBatches(db) : [];
  async function consumeBatches() {
    for await (const clientIds of batches)
      failedIds.push(...(await sweepAround(services, run, clientIds)));
  }
  await Promise.all(times(CONCURRENT_BATCH_COUNT, consumeBatches));

  // A rule that missed a client hasn't had its run, so the next one catches up.
  const behind = new Set(
    (await findPros(db, failedIds)).map(({proId}) => proId),
  );
  const doneIds = rules
    .filter(({proId}) => !behind.has(proId))
    .map(({id}) => id);
  await inTransaction(services, async ({db: transaction}) => {
    await markRules(transaction, doneIds, now);
    await noteRun(transaction, now);
  });
}
