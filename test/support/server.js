import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createMovableClock} from '../../dev/movableClock.js';
import {
  databaseUrl,
  dropDatabase,
  ensureDatabase,
} from '../../dev/server/databases.js';
import {startInbox} from '../../dev/server/inbox.js';
import {addClient, addPro, callerOf} from '../../dev/server/people.js';
import {createPushRecorder} from '../../dev/server/pushRecorder.js';
import {runJobs} from '../../dev/server/runJobs.js';
import {buildApp} from '../../server/app.js';
import {openServices} from '../../server/services.js';
import {readSettings} from '../../server/settings.js';

/** Where every test's clock starts: a Monday morning. */
export const MONDAY = '2027-03-01';
export const START = `${MONDAY}T09:00:00.000Z`;

const uniqueName = () => randomUUID().replaceAll('-', '').slice(0, 12);

export const uniqueEmail = (who = 'someone') =>
  `${who}.${uniqueName()}@example.com`;

/** An empty database, a media folder and an inbox, as the variables that name them. */
export async function createSurroundings() {
  const inbox = await startInbox();
  const env = {
    DATABASE_URL: databaseUrl(`stepwell_test_${uniqueName()}`),
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Stepwell <hello@example.com>',
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'stepwell-media-')),
    LOG_LEVEL: 'error',
    REQUESTS_PER_MINUTE: '1000000000',
  };
  async function remove() {
    await inbox.close();
    await rm(env.MEDIA_DIR, {recursive: true, force: true});
    await dropDatabase(env.DATABASE_URL);
  }
  try {
    await ensureDatabase(env.DATABASE_URL);
  } catch (error) {
    await inbox.close();
    throw error;
  }
  return {env, inbox, remove};
}

/**
 * The real server on a database of its own, listening on loopback. Jobs run
 * only on `runJobs()`. `plugins` are registered before it listens.
 */
export async function startServer({env, plugins = [], ...handedIn} = {}) {
  const surroundings = await createSurroundings();
  const settings = readSettings({...surroundings.env, ...env});
  const clock = createMovableClock();
  clock.moveTo(START);
  const services = await openServices({
    settings,
    clock,
    push: createPushRecorder(),
    ...handedIn,
  });
  const app = await buildApp(services);
  for (const plugin of plugins) await app.register(plugin);
  await app.listen({port: 0, host: '127.0.0.1'});
  settings.publicUrl = `http://localhost:${app.server.address().port}`;

  return {
    app,
    services,
    url: settings.publicUrl,
    db: services.db,
    clock: services.clock,
    push: services.push,
    inbox: surroundings.inbox,
    env: surroundings.env,
    stranger: callerOf(app),
    addPro: (fields) =>
      addPro(app, {
        name: 'Maya Chen',
        email: uniqueEmail('pro'),
        tz: 'UTC',
        ...fields,
      }),
    addClient: (pro, fields) =>
      addClient(app, pro, {
        name: 'Sam Rivera',
        email: uniqueEmail('client'),
        tz: 'UTC',
        ...fields,
      }),
    runJobs: () => runJobs(services),
    async stop() {
      await app.close();
      await services.close();
      await surroundings.remove();
    },
  };
}
