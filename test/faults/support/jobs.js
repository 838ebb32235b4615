// A production server runs on the real clock, so the run works on its job queue.

const QUEUE_TICKS = `
  select graphile_worker.add_job('tick', max_attempts => 1)
  from generate_series(1, 2)
  where not exists (
    select from graphile_worker.jobs where task_identifier = 'tick' and attempts = 0)`;

/** Queues the 15-minute job in pairs, so that its runs overlap. Returns the function that stops this. */
export function startTicks(cluster, intervalMs) {
  const timer = setInterval(() => cluster.queryRows(QUEUE_TICKS), intervalMs);
  return () => clearInterval(timer);
}

/** In place of waiting: makes retries due, ends push claims, and makes job locks 15 minutes old. */
export async function backdateJobs(cluster) {
  await cluster.queryRows(`
    update graphile_worker._private_jobs
    set run_at = least(run_at, now()),
      locked_at = case when locked_at is not null then now() - interval '15 minutes' end
    where id in (select id from graphile_worker._private_jobs for update skip locked)`);
  await cluster.queryRows(`
    update notifications set claimed_until = now()
    where id in (
      select id from notifications where claimed_until is not null for update skip locked)`);
}

/** Leaves out the 15-minute job, which isn't retried. */
export async function countUnfinishedWork(cluster) {
  const [{count}] = await cluster.queryRows(`
    select (select count(*) from graphile_worker.jobs where task_identifier <> 'tick')
      + (select count(*) from notifications where push_at is not null) as count`);
  return count;
}
