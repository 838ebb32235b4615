import {createPool, openDatabase} from './database/connection.js';
import {migrate} from './database/migrate.js';
import {createLog} from './log.js';
import {createMailer} from './mail/mailer.js';

/**
 * Opens what routes and jobs work with. An entry hands in its settings, its
 * clock and its PushGateway, if it has one.
 */
export async function openServices({
  settings,
  clock,
  push = null,
  log = createLog(settings.logLevel),
}) {
  const {pool, db} = await openDatabase(settings.databaseUrl, log);
  // Apart from `pool`, as the job runner needs pg's own reading of types.
  const queuePool = createPool(settings.databaseUrl, log, {max: 4});
  const services = {
    settings,
    clock,
    push,
    log,
    pool,
    queuePool,
    db,
    mailer: createMailer(settings),
    close: () => Promise.all([pool.end(), queuePool.end()]),
  };
  await migrate(services);
  return services;
}
