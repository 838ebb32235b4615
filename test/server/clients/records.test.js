import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {postMessages} from '../../../server/messages/posting.js';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);
beforeEach(() => server.clock.moveTo(START));

async function inCare(fields) {
  const pro = await server.addPro();
  const client = await server.addClient(pro, fields);
  const listed = async () => (await pro.get('/clients')).items[0];
  const reasons = async () => (await listed()).attention.map(({type}) => type);
  return {pro, client, listed, reasons, record: `/clients/${client.clientId}`};
}

const write = (sender, {clientId}) =>
  postMessages(server.services, [{clientId, senderId: sender.id, text: 'Hi'}]);

test('adherence and today’s workout follow the client’s zone', async () => {
  const {pro, client, listed} = await inCare({tz: 'Pacific/Auckland'});
  assert.equal((await listed()).adherence, null);
  const programme = await addProgramme(pro, client, {weekdays: [1, 2, 3, 4]});
  // Wednesday for the professional, and already Thursday in Auckland.
  server.clock.moveTo('2027-03-03T12:00:00Z');
  for (const date of [MONDAY, '2027-03-02', '2027-03-03'])
    await client.post('/logs', logOf(programme, date));
  const {adherence, dueToday, lastActivityAt} = await listed();
  assert.deepEqual(
    [adherence, dueToday, lastActivityAt],
    [75, true, '2027-03-03T07:30:00.000Z'],
  );
});

test('a pain flag can’t be dismissed or archived away, only opened', async () => {
  const {pro, client, listed, record} = await inCare();
  const programme = await addProgramme(pro, client);
  const log = await client.post('/logs', logOf(programme, MONDAY, {pain: 8}));
  const [flag] = (await listed()).attention;
  assert.deepEqual([flag.logId, flag.pain], [log.id, 8]);
  const {status} = await pro.call('POST', `${record}/dismissals`, flag);
  assert.equal(status, 400);
  await pro.post(`${record}/archive`, {outcome: 'stopped'});
  assert.equal((await listed()).painFlag, true);
  await pro.post(`/logs/${log.id}/open`);
  assert.equal((await listed()).painFlag, false);
});

test('three missed weekly workouts count, but none from before joining', async () => {
  const {pro, client, reasons} = await inCare();
  await addProgramme(pro, client, {startDate: '2027-02-01', weeks: 12});
  server.clock.moveTo('2027-03-14T09:00:00Z');
  assert.deepEqual(await reasons(), []);
  server.clock.moveTo('2027-03-16T09:00:00Z');
  assert.deepEqual(await reasons(), ['missed_days']);
  await write(pro, client);
  assert.deepEqual(await reasons(), []);
});

test('a reply clears “too sore” and a message that has waited a day', async () => {
  const {pro, client, listed, reasons} = await inCare();
  await addProgramme(pro, client);
  await client.post('/sore-reports', {
    id: randomUUID(),
    clientId: client.clientId,
    pain: 6,
    comment: 'Swollen',
    reportedAt: START,
  });
  await write(client, client);
  assert.equal((await listed()).unreadCount, 2);
  assert.deepEqual(await reasons(), ['too_sore']);
  server.clock.moveTo('2027-03-02T10:00:00Z');
  assert.deepEqual(await reasons(), ['too_sore', 'unanswered']);
  await write(pro, client);
  assert.deepEqual(await reasons(), []);
});

const scheduleNextPhase = (pro, client) =>
  addProgramme(pro, client, {
    startDate: '2027-03-04',
    publish: 'onStart',
    message: 'Your next phase starts today.',
  });

async function publishNextPhase() {
  server.clock.moveTo('2027-03-04T00:00:00Z');
  await server.runJobs();
}

test('a scheduled programme’s message is not a reply to what the client wrote since', async () => {
  const {pro, client, reasons} = await inCare();
  await scheduleNextPhase(pro, client);
  await client.post('/sore-reports', {
    id: randomUUID(),
    clientId: client.clientId,
    pain: 6,
    reportedAt: START,
  });
  await publishNextPhase();
  assert.deepEqual(await reasons(), ['too_sore', 'unanswered']);
});

test('a scheduled publication does not clear pain that rose since it was scheduled', async () => {
  const {pro, client, reasons} = await inCare();
  const programme = await addProgramme(pro, client, {weekdays: [1, 2, 3]});
  await scheduleNextPhase(pro, client);
  server.clock.moveTo('2027-03-03T09:00:00Z');
  await client.post('/logs', logOf(programme, MONDAY, {pain: 1}));
  await client.post('/logs', logOf(programme, '2027-03-02', {pain: 3}));
  await client.post('/logs', logOf(programme, '2027-03-03', {pain: 5}));
  await publishNextPhase();
  assert.deepEqual(await reasons(), ['pain_rising']);
});

test('a dismissal can be taken back, and a next phase answers an ending programme', async () => {
  const {pro, client, listed, reasons, record} = await inCare();
  const [reason] = (await listed()).attention;
  await pro.post(`${record}/dismissals`, reason);
  assert.deepEqual(await reasons(), []);
  await pro.post(`${record}/dismissals`, {...reason, occasion: null});
  assert.deepEqual(await reasons(), ['no_programme']);
  assert.deepEqual((await client.get(record)).attention, []);

  await addProgramme(pro, client, {weeks: 1});
  assert.deepEqual(await reasons(), ['programme_ending']);
  await addProgramme(pro, client, {
    startDate: '2027-03-08',
    publish: 'onStart',
  });
  assert.deepEqual(await reasons(), []);
});

test('a change leaves the other details alone, and each new stage is kept', async () => {
  const {pro, record} = await inCare();
  await pro.patch(record, {
    goals: 'Run 5 km',
    onsetDate: '2027-01-20',
    conditionTags: [{code: ' m54.2', title: 'Neck pain'}],
  });
  for (const stage of ['performance', 'performance', 'rehab'])
    await pro.patch(record, {stage});
  const client = await pro.patch(record, {});
  assert.deepEqual(
    [client.goals, client.onsetDate, client.conditionTags],
    ['Run 5 km', '2027-01-20', [{code: 'M54.2', title: 'Neck pain'}]],
  );
  assert.deepEqual(
    client.stageHistory.map((each) => `${each.stage} ${each.changedByName}`),
    ['rehab Maya Chen', 'performance Maya Chen'],
  );
  const {body} = await pro.call('PATCH', record, {phone: 'ask reception'});
  assert.match(body.fields.phone, /phone number/);
});

test('nothing was due while archived, and the client could still read', async () => {
  const {pro, client, record} = await inCare();
  const programme = await addProgramme(pro, client, {
    weekdays: [1, 2, 3, 4, 5],
  });
  await client.post('/logs', logOf(programme, MONDAY));
  server.clock.moveTo('2027-03-02T09:00:00Z');
  const archived = await pro.post(`${record}/archive`, {outcome: 'goals_met'});
  assert.deepEqual([archived.status, archived.dueToday], ['archived', false]);
  assert.equal((await client.get(`/programmes/${programme.id}`)).version, 1);

  server.clock.moveTo('2027-03-05T09:00:00Z');
  const {status, outcome, adherence, attention} = await pro.post(
    `${record}/restore`,
  );
  assert.deepEqual(
    [status, outcome, adherence, attention],
    ['active', null, 50, []],
  );
});

test('the access history names who opened and who changed a record', async () => {
  const {pro, client, record} = await inCare();
  await pro.get(record);
  await client.get(record);
  await pro.patch(record, {goals: 'Swim'});
  const {items} = await pro.get(`${record}/access-history`);
  assert.deepEqual(
    items.map(({proName, action}) => `${proName} ${action}`),
    ['Maya Chen changed', 'Maya Chen opened'],
  );
  const older = await pro.get(`${record}/access-history?cursor=${items[0].id}`);
  assert.deepEqual(older, {items: items.slice(1), nextCursor: null});
});
