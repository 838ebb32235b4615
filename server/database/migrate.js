import path from 'node:path';
import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import {workerOptions} from '../jobs/queue.js';

/** Brings the tables up to date. A second process waits for the first. */
export async function migrate(services) {
  const {settings, log} = services;
  await runner({
    databaseUrl: settings.databaseUrl,
    dir: path.join(import.meta.dirname, '../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
  await runMigrations(workerOptions(services));
}
