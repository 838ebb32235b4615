import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {after, test} from 'node:test';
import {addTime, DAY, HOUR} from '../../../domain/dates.js';
import {
  CLIENT_MARK,
  PRO_MARK,
  useEveryFeature,
} from '../../support/everyFeature.js';
import {startServer} from '../../support/server.js';
import {proveEmail} from '../../support/signIn.js';
import {readEveryTable} from '../../support/tables.js';

const server = await startServer();
after(server.stop);
const {clock, services} = server;

const ABOUT_NOBODY =
  /^(migrations|sweep_state|rate_limits|graphile_worker\.(?!_private_jobs))/;

const idOfUpload = (url) => path.parse(url).name;

/** The tables that hold any of these texts, and 'MEDIA_DIR' if a file's name does. */
async function placesWith(...traces) {
  const pattern = new RegExp(traces.join('|'), 'i');
  const places = {
    ...(await readEveryTable(server)),
    MEDIA_DIR: await readdir(server.env.MEDIA_DIR, {recursive: true}),
  };
  return Object.keys(places).filter((name) =>
    places[name].some((row) => pattern.test(row)),
  );
}

async function runJobsAfter(ms) {
  clock.moveTo(addTime(clock.now(), ms));
  // Those who stay keep using the app meanwhile.
  await server.db
    .updateTable('sessions')
    .set({lastUsedAt: clock.now()})
    .execute();
  await server.runJobs();
}

/** Leaves emails waiting in the job queue. */
function stopMail(context) {
  context.mock.method(services.log, 'error', () => {});
  return context.mock.method(services.mailer, 'send', async () => {
    throw new Error('The mail server is away');
  });
}

const tracesOfClient = ({client, programme, log, photos, codeForClient}) => [
  `"${codeForClient}"`,
  CLIENT_MARK,
  client.id,
  client.clientId,
  client.threadId,
  programme.id,
  log.id,
  ...Object.values(photos).map(idOfUpload),
];

const tracesOfPro = ({pro, unused, photos, codeFromPro}) => [
  `"${codeFromPro}"`,
  PRO_MARK,
  pro.id,
  unused.id,
  ...[unused.mediaUrl, photos.pro].map(idOfUpload),
];

test('a client is erased whole, 28 days after asking', async (context) => {
  const made = await useEveryFeature(server);
  const {pro, client, exercise} = made;
  const traces = tracesOfClient(made);
  const filled = await placesWith(...traces, ...tracesOfPro(made));
  assert.deepEqual(
    [...Object.keys(await readEveryTable(server)), 'MEDIA_DIR'].filter(
      (name) => !filled.includes(name) && !ABOUT_NOBODY.test(name),
    ),
    [],
    'Fill these in test/support/everyFeature.js, so that their erasure is tested.',
  );

  const outage = stopMail(context);
  await client.post('/me/deletion');
  await runJobsAfter(28 * DAY - HOUR);
  assert.equal(
    (await pro.get(`/clients/${client.clientId}`)).goals,
    CLIENT_MARK,
  );

  await runJobsAfter(HOUR);
  assert.deepEqual(await placesWith(...traces), []);
  assert.equal((await pro.call('GET', exercise.mediaUrl)).status, 200);

  // Nothing holds the professional's exercise now, so it goes when they do.
  await pro.post('/me/deletion');
  await runJobsAfter(28 * DAY);
  assert.deepEqual(
    await placesWith(exercise.id, idOfUpload(exercise.mediaUrl)),
    [],
  );

  outage.mock.restore();
  assert.ok((await proveEmail(server, client.email)).body.signupToken);
});

test('a professional is erased, and their client keeps programme, logs and exercises', async (context) => {
  const made = await useEveryFeature(server);
  const {pro, client, programme, log, exercise} = made;
  stopMail(context);
  await pro.post('/me/deletion');
  await runJobsAfter(28 * DAY);
  assert.deepEqual(await placesWith(...tracesOfPro(made)), []);

  const {items} = await client.get(`/threads/${client.threadId}/messages`);
  assert.deepEqual(
    items.map(({senderName, text, imageUrl}) => [senderName, text, imageUrl]),
    [
      ['Deleted user', '', null],
      [client.name, CLIENT_MARK, made.photos.client],
      ['Deleted user', '', null],
    ],
  );
  const kept = await client.get(`/programmes/${programme.id}`);
  assert.deepEqual(kept.workouts, programme.workouts);
  assert.equal((await client.get(`/logs/${log.id}`)).pain, 8);
  for (const url of [
    exercise.mediaUrl,
    '/today',
    `/programmes/${programme.id}/handout`,
  ])
    assert.equal((await client.call('GET', url)).status, 200, url);
});
