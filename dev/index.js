// `npm run dev`: the real server, handed a movable clock, a local inbox and a
// push recorder, with the app compiled on the fly.
import path from 'node:path';
import {buildApp} from '../server/app.js';
import {startJobs} from '../server/jobs/runner.js';
import {listen, runServer} from '../server/lifecycle.js';
import {openServices} from '../server/services.js';
import {readSettings} from '../server/settings.js';
import {createMovableClock} from './movableClock.js';
import {databaseUrl, ensureDatabase} from './server/databases.js';
import {openDemo} from './server/demoDatabase.js';
import devRoutes from './server/devRoutes.js';
import {startInbox} from './server/inbox.js';
import liveApp from './server/liveApp.js';
import {createPushRecorder, pushRelay} from './server/pushRecorder.js';
import testLogins from './server/testLogins.js';

const {DEV_HOST, PORT} = process.env;

function printMail({to, subject, text}) {
  const code = text.match(/\b\d{6}\b/)?.[0];
  console.log(code ? `Code for ${to}: ${code}` : `Email to ${to}: ${subject}`);
}

await runServer(async () => {
  const inbox = await startInbox({onMail: printMail});
  const settings = readSettings({
    DATABASE_URL: databaseUrl('stepwell_dev'),
    PUBLIC_URL: `http://localhost:${PORT || 3000}`,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Stepwell <hello@stepwell.example>',
    MEDIA_DIR: path.join(import.meta.dirname, '../.data/media'),
    LOG_LEVEL: 'warn',
    // Vite serves each source file as a request of its own.
    REQUESTS_PER_MINUTE: '1000000',
    ...process.env,
  });
  await ensureDatabase(settings.databaseUrl);
  const services = await openServices({
    settings,
    clock: createMovableClock(),
    push: createPushRecorder(),
  });

  const app = await buildApp(services);
  await app.register(testLogins);
  await app.register(devRoutes, {inbox});
  await app.register(pushRelay);
  await app.register(liveApp);
  await openDemo(app);
  await listen(app, {
    port: settings.port,
    host: DEV_HOST ? '0.0.0.0' : '127.0.0.1',
  });
  const jobs = await startJobs(services);

  console.log(`\nStepwell is running at http://localhost:${settings.port}/app`);
  console.log(
    `Test logins, inbox and clock: http://localhost:${settings.port}/dev`,
  );
  if (DEV_HOST)
    console.log(`Your phone reaches it at http://${DEV_HOST}:${settings.port}`);

  return {
    log: services.log,
    async stop() {
      await Promise.all([jobs.stop(), app.close()]);
      await Promise.all([services.close(), inbox.close()]);
    },
  };
});
