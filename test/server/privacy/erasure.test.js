import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {after, before, describe, test} from 'node:test';
import {addTime, DAY, HOUR} from '../../../domain/dates.js';
import {
  CLIENT_MARK,
  PRO_MARK,
  useEveryFeature,
} from '../../support/everyFeature.js';
import {startServer} from '../../support/server.js';
import {proveEmail} from '../../support/signIn.js';
import {readEveryTable} from '../../support/tables.js';

const TABLES_WITHOUT_USER_DATA =
  /^(migrations|erased_sessions|sweep_state|rate_limits|graphile_worker\.(?!_private_jobs))/;

const getUploadId = (url) => path.parse(url).name;

const readAllStores = async (server) => ({
  ...(await readEveryTable(server)),
  MEDIA_DIR: await readdir(server.env.MEDIA_DIR, {recursive: true}),
});

/** Returns each table with a row that contains one of `traces`, and 'MEDIA_DIR' for a file name. */
async function findStoresContaining(server, traces) {
  const pattern = new RegExp(traces.join('|'), 'i');
  const stores = await readAllStores(server);
  return Object.keys(stores).filter((name) =>
    stores[name].some((row) => pattern.test(row)),
  );
}

async function runJobsAfter({clock, db, runJobs}, durationMs) {
  clock.moveTo(addTime(clock.now(), durationMs));
  // Keeps the remaining users' sessions within the idle timeout.
  await db.updateTable('sessions').set({lastUsedAt: clock.now()}).execute();
  await runJobs();
}

/** Makes every send fail, so that emails remain in the job queue. */
function disableMailer({services}) {
  services.log.level = 'silent';
  services.mailer.send = () => Promise.reject(new Error('SMTP is unavailable'));
}

const getClientTraces = ({client, programme, log, photos, codeForClient}) => [
  `"${codeForClient}"`,
  CLIENT_MARK,
  client.id,
  client.clientId,
  client.threadId,
  programme.id,
  log.id,
  ...Object.values(photos).map(getUploadId),
];

const getProTraces = ({pro, unused, template, photos, codeFromPro}) => [
  `"${codeFromPro}"`,
  PRO_MARK,
  pro.id,
  unused.id,
  template.id,
  ...[unused.mediaUrl, photos.pro].map(getUploadId),
];

// The markers are constants, so each suite needs its own database.
describe('after a client is erased', () => {
  let server, records, populatedStores;
  before(async () => {
    server = await startServer();
    records = await useEveryFeature(server);
    populatedStores = await findStoresContaining(server, [
      ...getClientTraces(records),
      ...getProTraces(records),
    ]);
    disableMailer(server);
    await records.client.post('/me/deletion');
    await runJobsAfter(server, 28 * DAY);
  });
  after(() => server.stop());

  test('the fixture had populated every store', async () => {
    const unpopulatedStores = Object.keys(await readAllStores(server)).filter(
      (name) =>
        !populatedStores.includes(name) && !TABLES_WITHOUT_USER_DATA.test(name),
    );
    assert.deepEqual(
      unpopulatedStores,
      [],
      'Populate these tables in test/support/everyFeature.js, so that their erasure is tested.',
    );
  });

  test('no table, job or file holds a trace of the client', async () => {
    const traces = getClientTraces(records);
    assert.deepEqual(await findStoresContaining(server, traces), []);
  });

  test('the prescribed exercise remains until its owner is erased too', async () => {
    const {pro, exercise} = records;
    assert.equal((await pro.call('GET', exercise.mediaUrl)).status, 200);

    await pro.post('/me/deletion');
    await runJobsAfter(server, 28 * DAY);
    const traces = [exercise.id, getUploadId(exercise.mediaUrl)];
    assert.deepEqual(await findStoresContaining(server, traces), []);
  });
});

describe('after a professional is erased', () => {
  let server, records;
  before(async () => {
    server = await startServer();
    records = await useEveryFeature(server);
    disableMailer(server);
    await records.pro.post('/me/deletion');
    await runJobsAfter(server, 28 * DAY);
  });
  after(() => server.stop());

  test('no table, job or file holds a trace of the professional', async () => {
    const traces = getProTraces(records);
    assert.deepEqual(await findStoresContaining(server, traces), []);
  });

  test('their messages remain as empty “Deleted user” lines', async () => {
    const {client} = records;
    const {items} = await client.get(`/threads/${client.threadId}/messages`);
    const proMessages = items
      .filter(({senderId}) => senderId !== client.id)
      .map(({senderName, text, imageUrl}) => ({senderName, text, imageUrl}));
    const expected = {senderName: 'Deleted user', text: '', imageUrl: null};
    // One was typed, and one was sent by a rule.
    assert.deepEqual(proMessages, [expected, expected]);
  });

  test('their client keeps the programme, logs, exercises and own photos', async () => {
    const {client, programme, log, exercise, photos} = records;
    const {workouts} = await client.get(`/programmes/${programme.id}`);
    assert.deepEqual(workouts, programme.workouts);
    assert.equal((await client.get(`/logs/${log.id}`)).pain, 8);
    for (const url of [
      exercise.mediaUrl,
      photos.client,
      '/today',
      `/programmes/${programme.id}/handout`,
    ])
      assert.equal((await client.call('GET', url)).status, 200, url);
  });
});

describe('28 days after a deletion request', () => {
  let server;
  before(async () => (server = await startServer()));
  after(() => server.stop());

  test('the record is erased, and not an hour earlier', async () => {
    const pro = await server.addPro();
    const client = await server.addClient(pro);
    const getRecordStatus = async () =>
      (await pro.call('GET', `/clients/${client.clientId}`)).status;
    await client.post('/me/deletion');

    await runJobsAfter(server, 28 * DAY - HOUR);
    assert.equal(await getRecordStatus(), 200);
    await runJobsAfter(server, HOUR);
    assert.equal(await getRecordStatus(), 403);
  });

  test('the email address can sign up again', async () => {
    const pro = await server.addPro();
    await pro.post('/me/deletion');
    await runJobsAfter(server, 28 * DAY);
    assert.ok((await proveEmail(server, pro.email)).body.signupToken);
  });
});
