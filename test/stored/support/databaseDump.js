// A dump holds a release's migrations, rows, sequences, queued jobs and media
// files. Neither direction needs pg_dump or a superuser.
import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pickBy from 'lodash/pickBy.js';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import {enqueue} from '../../../server/jobs/queue.js';
import {createSurroundings, startServer} from '../../support/server.js';
import {readEveryTable} from '../../support/tables.js';

const MIGRATIONS_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../server/migrations',
);

const isApplicationTable = (name) =>
  name !== 'migrations' && !name.startsWith('graphile_worker.');

async function readFiles(directory, encoding) {
  const files = {};
  const names = await readdir(directory, {recursive: true});
  for (const name of names.filter((each) => path.extname(each)).sort())
    files[name] = await readFile(path.join(directory, name), encoding);
  return files;
}

async function writeFiles(directory, files, encoding) {
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(directory, name);
    await mkdir(path.dirname(file), {recursive: true});
    await writeFile(file, content, encoding);
  }
}

export async function dumpDatabase(server) {
  const queryRows = async (sql) => (await server.services.pool.query(sql)).rows;
  return {
    dumpedAt: server.clock.now(),
    migrations: await readFiles(MIGRATIONS_DIRECTORY, 'utf8'),
    tables: pickBy(await readEveryTable(server), (rows, name) =>
      isApplicationTable(name),
    ),
    sequences: await queryRows(`
      select sequencename as name, last_value as value from pg_sequences
      where schemaname = 'public' and last_value is not null order by 1`),
    jobs: await queryRows(`
      select task_identifier as task, payload, jobs.key
      from graphile_worker.jobs join graphile_worker._private_jobs using (id) order by id`),
    mediaFiles: await readFiles(server.env.MEDIA_DIR, 'base64'),
  };
}

async function restoreSchema(dbClient, {migrations}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'stepwell-migrations-'));
  try {
    await writeFiles(directory, migrations, 'utf8');
    await runner({
      dbClient,
      dir: directory,
      migrationsTable: 'migrations',
      direction: 'up',
      log() {},
    });
  } finally {
    await rm(directory, {recursive: true});
  }
}

async function restoreRows(client, {tables, sequences}) {
  const names = Object.keys(tables);
  const setTriggers = (state) =>
    client.query(
      names
        .map((name) => `alter table ${name} ${state} trigger user;`)
        .join(''),
    );
  const inserts = names.map(
    (name, index) => `insert_${index} as (
      insert into ${name} overriding system value
      select * from json_populate_recordset(null::${name}, $${index + 1}))`,
  );

  await setTriggers('disable');
  // One statement, because foreign keys are checked at its end and some form cycles.
  await client.query(
    `with ${inserts.join()} select`,
    names.map((name) => `[${tables[name].join()}]`),
  );
  await setTriggers('enable');
  for (const {name, value} of sequences)
    await client.query('select setval($1, $2)', [name, value]);
}

/** Another server on the database that `env` names, with its clock stopped at `instant`. */
export const startFrozenServer = ({DATABASE_URL, MEDIA_DIR}, instant) =>
  startServer({env: {DATABASE_URL, MEDIA_DIR}, clock: {now: () => instant}});

/** Restores `dump` into a new database and starts the current server on it, which migrates it. */
export async function startRestoredServer(dump) {
  const {env, remove} = await createSurroundings();
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  try {
    await restoreSchema(client, dump);
    await restoreRows(client, dump);
    await client.end();
    await writeFiles(env.MEDIA_DIR, dump.mediaFiles, 'base64');

    const server = await startFrozenServer(env, dump.dumpedAt);
    for (const {task, payload, key} of dump.jobs)
      await enqueue(server.services, task, payload, {key});
    return {...server, stop: () => server.stop().then(remove)};
  } catch (error) {
    await client.end();
    await remove();
    throw error;
  }
}
