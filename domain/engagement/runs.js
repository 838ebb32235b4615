import {HOUR, MINUTE, timeBetween} from '../dates.js';

const RUN_INTERVAL = 15 * MINUTE;
const CATCH_UP = 2 * HOUR;
const LATE_AFTER = 45 * MINUTE;

const onGrid = (instant, step, round) =>
  new Date(round(Date.parse(instant) / step) * step).toISOString();

export const runAtOrAfter = (instant) =>
  onGrid(instant, RUN_INTERVAL, Math.ceil);

export const runAfter = (instant) =>
  onGrid(instant, RUN_INTERVAL, (runs) => Math.floor(runs) + 1);

/** A run starts a moment after its quarter hour, which mustn't delay the next send. */
export const toTheMinute = (instant) => onGrid(instant, MINUTE, Math.floor);

/** When a run last looked at this rule as it now is, or null if none has. */
export const lastLookAt = ({lastRunAt, activeSince}, now) =>
  lastRunAt && lastRunAt >= activeSince && lastRunAt <= now ? lastRunAt : null;

/** Whether a message meant for `at` may go now. */
export const isTimeFor = (rule, at, now) =>
  at >= rule.activeSince &&
  at <= now &&
  timeBetween(at, now) < CATCH_UP + MINUTE;

export const areRunsLate = (lastRunAt, now) =>
  timeBetween(lastRunAt, now) >= LATE_AFTER;
