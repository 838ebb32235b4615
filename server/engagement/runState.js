import {areRunsLate} from '../../domain/engagement/runs.js';
import {prepared} from '../database/prepared.js';

export const noteRun = prepared(`
  insert into sweep_state (ran_at) values ($1)
  on conflict (only_row) do update set ran_at = $1`);

/** Starts the count on a new database, so that a job that never runs is noticed too. */
export const expectRuns = ({db, clock}) =>
  db
    .insertInto('sweepState')
    .values({ranAt: clock.now()})
    .onConflict((row) => row.doNothing())
    .execute();

/** When the rules last ran if that is too long ago, and otherwise null. */
export async function rulesStalledSince({db, clock}) {
  const state = await db
    .selectFrom('sweepState')
    .select('ranAt')
    .executeTakeFirst();
  return state && areRunsLate(state.ranAt, clock.now()) ? state.ranAt : null;
}
