import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';
import countBy from 'lodash/countBy.js';
import {SEED} from '../../support/property.js';
import {waitUntil} from '../../support/waitUntil.js';
import * as assertions from './assertions.js';
import {startCluster} from './cluster.js';
import {backdateJobs, countUnfinishedWork, startTicks} from './jobs.js';
import {createSchedule} from './schedule.js';
import {createWorkload} from './workload.js';

const ITEM_INTERVAL_MS = 10;
// On a slow machine, a fixed rate would overload the servers between faults too.
const MAX_PENDING_REQUESTS = 50;

const FINAL_CHECKS = {
  'every item exists exactly once': assertions.assertNoItemLost,
  'logs kept their values and pain flags': assertions.assertLogsIntact,
  'messages kept their order': assertions.assertMessagesInOrder,
  'every photo can be read': assertions.assertPhotosReadable,
  'each rule fired once for each client': assertions.assertRulesFiredOnce,
  'every message was pushed': assertions.assertPushesDelivered,
  'every queued email arrived': assertions.assertEmailsDelivered,
  'both servers are healthy': assertions.assertServersHealthy,
};

async function submitItems(cluster, workload, items) {
  for (const item of items) {
    await setTimeout(ITEM_INTERVAL_MS);
    await waitUntil(
      'the servers have capacity',
      () => cluster.countPendingRequests() < MAX_PENDING_REQUESTS,
    );
    await workload.submitItem(item);
  }
}

/** Submits a third of the items before the fault, and the rest while it lasts. */
async function runStep(cluster, workload, {fault, items}) {
  const faultIndex = Math.floor(items.length / 3);
  let unconfirmedItems;
  async function sendItems() {
    await submitItems(cluster, workload, items.slice(faultIndex));
    unconfirmedItems = await assertions.assertNoItemLost(cluster, workload);
  }

  await submitItems(cluster, workload, items.slice(0, faultIndex));
  const counts = await fault({cluster, workload, sendItems});
  for (const [name, count] of Object.entries(counts))
    assert.ok(count > 0, `${fault.name} had no effect: ${name} is ${count}.`);
  await workload.waitForRules();
  return {...counts, unconfirmedItems};
}

async function waitForRecovery(cluster, workload, {skipsDelays}) {
  if (skipsDelays)
    workload.getDevices().forEach((device) => device.reconnectNetwork());
  await waitUntil(
    'every outbox is empty',
    async () => (await workload.readStoredItems()).length === 0,
  );
  await waitUntil('every job and push is finished', async () => {
    if (skipsDelays) await backdateJobs(cluster);
    return (await countUnfinishedWork(cluster)) === 0;
  });
}

function printErrorCounts({servers}, {history}) {
  const errors = servers.flatMap((server) => server.errors);
  console.log('Errors that the servers logged:', countBy(errors));
  console.log('Sends that failed:', countBy(history.errorCodes));
}

/**
 * Runs every fault `roundCount` times within the test `t`. With `skipsDelays`,
 * recovery doesn't wait for locks to expire or for retry timers.
 */
export async function runFaults(t, options) {
  const cleanups = [];
  const addCleanup = (cleanup) => cleanups.unshift(cleanup);
  t.after(async () => {
    for (const cleanup of cleanups) await cleanup();
  });
  const cluster = await startCluster(addCleanup);
  addCleanup(startTicks(cluster, options.tickIntervalMs));
  const workload = createWorkload(cluster);
  addCleanup(workload.close);
  addCleanup(() => printErrorCounts(cluster, workload));
  await workload.startDevices(options);

  console.log(`SEED=${SEED}`);
  const clientCount = workload.records.length;
  for (const step of createSchedule({...options, seed: SEED, clientCount})) {
    const counts = await runStep(cluster, workload, step);
    console.log(step.fault.name, JSON.stringify(counts));
  }
  await waitForRecovery(cluster, workload, options);

  assert.equal(workload.history.confirmedIds.size, options.itemCount);
  for (const [title, check] of Object.entries(FINAL_CHECKS))
    await t.test(title, () => check(cluster, workload));
}
