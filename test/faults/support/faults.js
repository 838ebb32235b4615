// Each fault starts with items in flight, makes a new rule due, calls `sendItems()`
// while it lasts, and ends only once it has had an effect, which it returns as counts.
import {waitUntil} from '../../support/waitUntil.js';

/** Returns a function that counts the sends that have failed with `code` from now on. */
function watchSendErrors({history: {errorCodes}}, code) {
  const startIndex = errorCodes.length;
  return () =>
    errorCodes.slice(startIndex).filter((each) => each === code).length;
}

const waitForConnection = (description, fault) =>
  waitUntil(description, () => fault.connectionCount);

const FIND_BLOCKED_SWEEP = `
  select application_name from pg_locks join pg_stat_activity using (pid)
  where datname = current_database() and wait_event_type = 'Lock'
    and relation = 'engagement_events'::regclass and mode = 'RowExclusiveLock'`;

/** A lock on one thread blocks a rule sweep between its events and its messages. */
async function killServerDuringSweep({cluster, workload, sendItems}) {
  const connection = await cluster.api.pool.connect();
  let server;
  try {
    await connection.query('begin');
    await connection.query('select from threads where id = $1 for update', [
      workload.records[0].client.threadId,
    ]);
    await workload.addRule();
    server = await waitUntil('a sweep has uncommitted events', async () => {
      const [row] = await cluster.queryRows(FIND_BLOCKED_SWEEP);
      return cluster.servers.find(({name}) => name === row?.application_name);
    });
    await server.kill();
  } finally {
    await connection.query('rollback');
    connection.release();
  }
  await Promise.all([sendItems(), server.restart()]);
  return {interruptedSweeps: 1};
}

async function killServersDuringJobs({cluster, workload, sendItems}) {
  const {smtp, push} = cluster.proxies;
  const stalledSmtp = smtp.stall();
  await workload.queueInviteEmail();
  await waitForConnection('an email job is running', stalledSmtp);
  const stalledPush = push.stall();
  await workload.addRule();
  await sendItems();
  await waitForConnection('a push job is running', stalledPush);
  await Promise.all(cluster.servers.map((server) => server.kill()));
  const [counts] = await cluster.queryRows(`
    select
      (select count(*) from graphile_worker.jobs where locked_at is not null) as "lockedJobs",
      (select count(*) from notifications where claimed_until is not null) as "claimedPushes"`);
  smtp.restore();
  push.restore();
  await Promise.all(cluster.servers.map((server) => server.restart()));
  return counts;
}

/** PostgreSQL terminates one server's connections, and then neither server can reach it. */
async function disconnectDatabase({cluster, workload, sendItems}) {
  const countErrors = watchSendErrors(workload, 'server_error');
  await workload.addRule();
  await cluster.queryRows(
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = $1`,
    [cluster.servers[0].name],
  );
  const fault = cluster.proxies.database.disconnect();
  await sendItems();
  await waitUntil('a send fails with status 500', countErrors);
  cluster.proxies.database.restore();
  return {closedConnections: fault.connectionCount, failedSends: countErrors()};
}

/** PostgreSQL commits, and the server sees only a lost connection. */
async function dropDatabaseResponses({cluster, workload, sendItems}) {
  await workload.addRule();
  const fault = cluster.proxies.database.dropResponses(/COMMIT\0|DELETE 1\0/);
  await sendItems();
  await workload.waitForRules();
  await waitForConnection('a response to a commit is dropped', fault);
  cluster.proxies.database.restore();
  return {droppedResponses: fault.connectionCount};
}

/** The server commits, and the device sees only a lost connection. */
async function dropServerResponses(pattern, {cluster, workload, sendItems}) {
  await workload.addRule();
  const fault = cluster.proxies.network.dropResponses(pattern);
  await sendItems();
  await waitForConnection('a confirmation is dropped', fault);
  cluster.proxies.network.restore();
  return {droppedResponses: fault.connectionCount};
}

const dropLogResponses = (step) =>
  dropServerResponses(/^HTTP\/1.1 201 .*"workoutId"/s, step);

const dropMessageResponses = (step) =>
  dropServerResponses(/"type":"message\.sent"/, step);

async function stopSmtp({cluster, workload, sendItems}) {
  const fault = cluster.proxies.smtp.disconnect();
  await workload.queueInviteEmail();
  await workload.addRule();
  await sendItems();
  await waitForConnection('an email fails', fault);
  cluster.proxies.smtp.restore();
  return {closedConnections: fault.connectionCount};
}

async function stopPushService({cluster, workload, sendItems}) {
  const [{lastId}] = await cluster.queryRows(
    'select coalesce(max(id), 0) as "lastId" from notifications',
  );
  cluster.proxies.push.disconnect();
  await workload.addRule();
  await sendItems();
  const failedPushes = await waitUntil('a push fails', async () => {
    const rows = await cluster.queryRows(
      'select from notifications where push_failed and id > $1',
      [lastId],
    );
    return rows.length;
  });
  cluster.proxies.push.restore();
  return {failedPushes};
}

async function breakMediaDirectory({cluster, workload, sendItems}) {
  const {mediaDirectory} = cluster;
  const countErrors = watchSendErrors(workload, 'media_unavailable');
  await mediaDirectory.break();
  await workload.addRule();
  await sendItems();
  await waitUntil('an upload fails', countErrors);
  await mediaDirectory.restore();
  return {failedUploads: countErrors()};
}

async function restartAppsOffline({cluster, workload, sendItems}) {
  cluster.proxies.network.disconnect();
  await workload.addRule();
  await sendItems();
  await Promise.all(workload.getDevices().map((device) => device.restartApp()));
  const storedItems = await workload.readStoredItems();
  cluster.proxies.network.restore();
  return {reloadedItems: storedItems.length};
}

export const FAULTS = [
  killServerDuringSweep,
  killServersDuringJobs,
  disconnectDatabase,
  dropDatabaseResponses,
  dropLogResponses,
  dropMessageResponses,
  stopSmtp,
  stopPushService,
  breakMediaDirectory,
  restartAppsOffline,
];
