// What the dev entry keeps beside the product's tables: whether the demo
// clinic is whole, and how far the clock has been moved.
import {StartError} from '../../server/errors.js';
import {seedDemo} from '../demo/seed.js';

const CREATE_STATE = `
  create schema dev;
  create table dev.state as select false as seeded, 0::bigint as clock_offset_ms`;

const EMPTY_EVERY_TABLE = `
  do $$ begin execute (
    select 'truncate ' || string_agg(quote_ident(tablename), ', ')
    from pg_tables where schemaname = 'public' and tablename <> 'migrations'
  ); end $$`;

export async function resetDemo(app) {
  const {clock, pool, push} = app.services;
  clock.offsetMs = 0;
  await pool.query('update dev.state set seeded = false, clock_offset_ms = 0');
  await pool.query(EMPTY_EVERY_TABLE);
  await seedDemo(app);
  push.items.length = 0;
  await pool.query('update dev.state set seeded = true');
}

export async function moveClock({clock, pool}, instant) {
  clock.moveTo(instant);
  await pool.query('update dev.state set clock_offset_ms = $1', [
    clock.offsetMs,
  ]);
}

export async function openDemo(app) {
  const {pool, clock} = app.services;
  const one = async (query) => (await pool.query(query)).rows[0];

  if (!(await one(`select from pg_namespace where nspname = 'dev'`))) {
    // Test logins and "Reset demo" must never meet real records.
    if (await one('select from users limit 1')) {
      throw new StartError(
        'This database holds accounts that `npm run dev` didn’t make: point DATABASE_URL at an empty one.',
      );
    }
    await pool.query(CREATE_STATE);
  }

  const state = await one('select * from dev.state');
  clock.offsetMs = state.clock_offset_ms;
  if (state.seeded) return;
  console.log('Making the demo clinic…');
  await resetDemo(app);
}
