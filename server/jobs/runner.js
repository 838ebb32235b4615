import {run, runOnce} from 'graphile-worker';
import mapValues from 'lodash/mapValues.js';
import {expectRuns} from '../engagement/runState.js';
import {workerOptions} from './queue.js';
import {queuedTasks, scheduledSteps} from './tasks.js';

// A failed tick isn't retried, as the next one does the same work.
const CRONTAB = '*/15 * * * * tick ?fill=15m&max=1';

/** Runs every scheduled step, also after one fails. */
export async function tick(services) {
  const failed = [];
  for (const [step, runStep] of Object.entries(scheduledSteps)) {
    try {
      await runStep(services);
    } catch (err) {
      services.log.error({err, step}, 'A scheduled step failed');
      failed.push(step);
    }
  }
  if (failed.length > 0)
    throw new Error(`These steps failed: ${failed.join(', ')}`);
}

const withTasks = (services) => ({
  ...workerOptions(services),
  taskList: mapValues(
    {tick, ...queuedTasks},
    (task) => (payload) => task(services, payload),
  ),
});

/** Works the queue and the quarter hours until `stop()`. */
export async function startJobs(services) {
  await expectRuns(services);
  return run({...withTasks(services), crontab: CRONTAB, concurrency: 3});
}

/** Works the queue until nothing in it is due. */
export const drainJobs = (services) => runOnce(withTasks(services));
