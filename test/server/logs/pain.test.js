import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

let pro, client, programme;
beforeEach(async () => {
  server.clock.moveTo(START);
  pro = await server.addPro();
  client = await server.addClient(pro);
  programme = await addProgramme(pro, client);
});

const logPain = (pain, by = client) =>
  by.post('/logs', logOf(programme, MONDAY, {pain}));
const read = ({id}) => pro.get(`/logs/${id}`);
const isFlagged = async (log) => (await read(log)).flag?.openedAt === null;
const correct = (log, fields, by = client) =>
  by.call('POST', `/logs/${log.id}/corrections`, {
    ...log,
    id: randomUUID(),
    correctedAt: server.clock.now(),
    ...fields,
  });
const sore = (fields) => ({
  id: randomUUID(),
  clientId: client.clientId,
  pain: 6,
  reportedAt: START,
  ...fields,
});
const thread = async () =>
  (await pro.get(`/threads/${client.threadId}/messages`)).items.map(
    ({text}) => text,
  );

test('pain is flagged from 7, until a professional opens the log', async () => {
  assert.equal((await logPain(6)).flag, null);
  const log = await logPain(7);
  assert.equal((await client.call('POST', `/logs/${log.id}/open`)).status, 403);
  await read(log);
  assert.ok(await isFlagged(log));

  await pro.post(`/logs/${log.id}/open`);
  const {flag} = await read(log);
  assert.equal(flag.openedByName, 'Maya Chen');
  await pro.post(`/logs/${log.id}/open`);
  assert.deepEqual((await read(log)).flag, flag);
});

test('the care team is told of high pain once, and not of a log they made', async () => {
  await client.post('/logs', await logPain(8));
  await logPain(9, pro);
  await server.runJobs();
  assert.equal(
    server.push.items.filter(({userId}) => userId === pro.id).length,
    1,
  );
});

test('a correction never clears a flag, and flags again only when pain goes up', async () => {
  const log = await logPain(8);
  await correct(log, {pain: 3});
  assert.ok(await isFlagged(log));
  await pro.post(`/logs/${log.id}/open`);
  await correct(log, {pain: 7});
  assert.ok(await isFlagged(log));
  await pro.post(`/logs/${log.id}/open`);
  await correct(log, {pain: 7, comment: 'On the last set'});
  assert.equal(await isFlagged(log), false);
});

test('the last correction made stands, whatever arrives late or twice', async () => {
  const log = await logPain(2);
  const first = {
    id: randomUUID(),
    effort: 7,
    correctedAt: '2027-03-02T08:00:00Z',
  };
  server.clock.moveTo('2027-03-12T09:00:00Z');
  await correct(log, {
    effort: 9,
    entries: log.entries.slice(1),
    correctedAt: '2027-03-03T08:00:00Z',
  });
  assert.equal((await correct(log, first)).status, 201);
  assert.equal((await correct(log, first)).status, 200);
  const {effort, partial, completedAt} = await read(log);
  assert.deepEqual([effort, partial, completedAt], [9, true, log.completedAt]);
});

test('each side corrects only its own logs', async () => {
  const [own, inClinic] = [await logPain(2), await logPain(2, pro)];
  assert.equal((await correct(own, {}, pro)).status, 403);
  assert.equal((await correct(inClinic, {})).status, 403);
  assert.equal((await correct(inClinic, {}, pro)).status, 201);
});

test('“Too sore today” reaches the thread once and completes nothing', async () => {
  const report = sore({comment: 'Swollen since last night'});
  assert.equal(
    (await client.call('POST', '/sore-reports', report)).status,
    201,
  );
  assert.equal(
    (await client.call('POST', '/sore-reports', report)).status,
    200,
  );
  assert.deepEqual(await thread(), [
    'Too sore today: pain 6 out of 10.\nSwollen since last night',
  ]);
  const {logs, soreReport} = await client.get('/today');
  assert.deepEqual([logs, soreReport.id], [[], report.id]);
});

test('a report that waited offline names its day', async () => {
  server.clock.moveTo('2027-03-03T09:00:00Z');
  await client.post('/sore-reports', sore());
  assert.deepEqual(await thread(), [
    'Too sore on Monday 1 March: pain 6 out of 10.',
  ]);
});
