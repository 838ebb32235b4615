import {setTimeout} from 'node:timers/promises';
import {drainJobs, tick} from '../../server/jobs/runner.js';

// A killed process leaves its locks behind, so old ones aren't waited for.
const JOBS_UNDER_WAY = `
  select from graphile_worker.jobs where locked_at > now() - interval '30 seconds'`;

/** Runs the scheduled steps once, then waits for all the work that they queued. */
export async function runJobs(services) {
  await tick(services);
  await drainJobs(services);
  while ((await services.pool.query(JOBS_UNDER_WAY)).rowCount > 0)
    await setTimeout(20);
}
