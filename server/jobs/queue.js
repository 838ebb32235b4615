import {Logger} from 'graphile-worker';
import {prepared} from '../database/prepared.js';

const addJob = prepared(
  'select from graphile_worker.add_job($1, $2, job_key => $3)',
);

/**
 * Queues a task from jobs/tasks.js, in the transaction under way if there is
 * one. It is retried until it succeeds. Waiting jobs with one `key` are one job.
 */
export const enqueue = ({db}, task, payload = {}, {key = null} = {}) =>
  addJob(db, task, JSON.stringify(payload), key);

const unlockStalledWorkers = prepared(`
  select from graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < now() - interval '1 minute'))`);

/**
 * A killed process or a lost connection leaves jobs locked, and the queue would
 * wait four hours to retry them. This unlocks all jobs of such a process, so one
 * that is still running may run twice.
 */
export const unlockStalledJobs = ({db}) => unlockStalledWorkers(db);

export const workerOptions = ({queuePool, log}) => ({
  pgPool: queuePool,
  noHandleSignals: true,
  logger: new Logger(() => (level, message, meta) => {
    // The runner's own sentence quotes the error, which may quote a user's data.
    if (meta?.error)
      log.error(
        {err: meta.error, task: meta.job?.task_identifier},
        'A job failed',
      );
    else if (level === 'error') log.error(message);
    else log.debug(message);
  }),
});
