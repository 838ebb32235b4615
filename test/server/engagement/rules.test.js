import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {copyRules} from '../../../server/engagement/handOver.js';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, START, startServer} from '../../support/server.js';

const server = await startServer({env: {LOG_LEVEL: 'silent'}});
after(server.stop);

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const INACTIVITY = {
  type: 'inactivity',
  thresholdDays: 3,
  messageTemplate: 'Hi {firstName}, {days} days.',
};
const REMINDER = {
  type: 'due_reminder',
  timeOfDay: '08:00',
  messageTemplate: '{workout} today',
};
const STREAK = {
  type: 'streak_praise',
  thresholdDays: 2,
  messageTemplate: '{days} in a row',
};

let pro, client, programme;
beforeEach(async () => {
  server.clock.moveTo(START);
  pro = await server.addPro();
  client = await server.addClient(pro);
  programme = await addProgramme(pro, client, {weekdays: EVERY_DAY});
});

const march = (dayAndTime) => `2027-03-${dayAndTime}:00.000Z`;

async function runAt(...times) {
  for (const time of times) {
    server.clock.moveTo(march(time));
    await server.runJobs();
  }
}

const automatic = async (person = client) =>
  (await person.get(`/threads/${person.threadId}/messages`)).items
    .filter(({automated}) => automated)
    .reverse();
const texts = async (person) => (await automatic(person)).map(({text}) => text);

test('Case: a reminder at 08:00 in Berlin goes at 07:00Z, then at 06:00Z after the clocks change', async () => {
  const inBerlin = await server.addClient(pro, {tz: 'Europe/Berlin'});
  await addProgramme(pro, inBerlin, {weekdays: [6, 7]});
  await pro.post('/rules', REMINDER);
  await runAt(
    '27T06:00',
    '27T07:00',
    '27T07:15',
    '28T05:45',
    '28T06:00',
    '28T07:00',
  );
  assert.deepEqual(
    (await automatic(inBerlin)).map(({sentAt}) => sentAt.slice(8, 16)),
    ['27T07:00', '28T06:00'],
  );
});

test('a time that passed before the rule was switched on waits for the next day', async () => {
  await pro.post('/rules', REMINDER);
  await runAt('01T09:15');
  assert.deepEqual(await texts(), []);
  await runAt('02T08:00');
  assert.deepEqual(await texts(), ['Knee strength today']);
});

test('moving a reminder later doesn’t send it twice that day', async () => {
  const rule = await pro.post('/rules', REMINDER);
  await runAt('02T08:00');
  await pro.patch(`/rules/${rule.id}`, {timeOfDay: '10:00'});
  await runAt('02T10:00');
  assert.equal((await texts()).length, 1);
});

test('a check-in isn’t repeated early by editing, toggling or remaking its rule', async () => {
  const rule = await pro.post('/rules', INACTIVITY);
  await runAt('04T09:15');
  for (const change of [{enabled: false}, {enabled: true}, {thresholdDays: 2}])
    await pro.patch(`/rules/${rule.id}`, change);
  await runAt('04T09:30');
  await pro.delete(`/rules/${rule.id}`);
  await pro.post('/rules', INACTIVITY);
  await runAt('07T09:00');
  assert.deepEqual(await texts(), ['Hi Sam, 3 days.']);
  await runAt('07T09:15');
  assert.deepEqual(await texts(), ['Hi Sam, 3 days.', 'Hi Sam, 6 days.']);
});

test('logs that arrive together are praised once, though they pass the milestone', async () => {
  await pro.post('/rules', STREAK);
  await runAt('03T09:00');
  for (const date of [MONDAY, '2027-03-02', '2027-03-03'])
    await client.post('/logs', logOf(programme, date));
  await runAt('03T09:15', '03T09:30');
  assert.deepEqual(await texts(), ['2 in a row']);
});

test('"Too sore today" with a high score gets the next morning’s check-in', async () => {
  await pro.post('/rules', {
    type: 'pain_check_in',
    timeOfDay: '09:00',
    messageTemplate: 'How is it? {proName}',
  });
  await client.post('/sore-reports', {
    id: randomUUID(),
    clientId: client.clientId,
    pain: 8,
    comment: '',
    reportedAt: START,
  });
  await runAt('02T08:45', '02T09:00', '03T09:00');
  assert.deepEqual(await texts(), ['How is it? Maya Chen']);
});

test('a rule reaches only its chosen clients or stage, and never one who is left out', async () => {
  const other = await server.addClient(pro);
  await addProgramme(pro, other, {weekdays: EVERY_DAY});
  await pro.post('/rules', {...REMINDER, clientIds: [other.clientId]});
  await pro.post('/rules', {...INACTIVITY, stage: 'performance'});
  await runAt('05T08:00');
  const {silence} = await pro.patch(`/clients/${other.clientId}/rules`, {
    leftOut: true,
  });
  await runAt('06T08:00');
  assert.deepEqual(
    [await texts(), await texts(other), silence],
    [[], ['Knee strength today'], {reason: 'left_out'}],
  );
});

test('one client’s bad data doesn’t stop the rest, and they are caught up once it is mended', async () => {
  const broken = await server.addClient(pro);
  await addProgramme(pro, broken, {weekdays: EVERY_DAY});
  await pro.post('/rules', REMINDER);
  const setZone = (tz) =>
    server.db
      .updateTable('clients')
      .set({tz})
      .where('id', '=', broken.clientId)
      .execute();
  await setZone('Mars/Olympus');
  await runAt('02T08:00');
  await setZone('UTC');
  assert.deepEqual(
    [(await texts()).length, (await texts(broken)).length],
    [1, 0],
  );
  await runAt('02T08:15');
  assert.deepEqual(
    [(await texts()).length, (await texts(broken)).length],
    [1, 1],
  );
});

test('the record counts logs within 48 hours, and outlasts the rule', async () => {
  const rule = await pro.post('/rules', REMINDER);
  await runAt('02T08:00', '05T08:00');
  server.clock.moveTo(march('05T12:00'));
  await client.post(
    '/logs',
    logOf(programme, '2027-03-05', {completedAt: march('05T11:00')}),
  );
  assert.deepEqual((await pro.get('/rules')).items[0].effect, {
    sent: 2,
    logged: 1,
  });
  await pro.delete(`/rules/${rule.id}`);
  const {items} = await pro.get('/rules/events');
  assert.deepEqual(
    items.map(({ruleId, clientName, logged, channel}) => [
      ruleId,
      clientName,
      logged,
      channel,
    ]),
    [
      [rule.id, 'Sam Rivera', true, 'push'],
      [rule.id, 'Sam Rivera', false, 'push'],
    ],
  );
});

test('a preview says who is messaged at the next run, and saves nothing', async () => {
  server.clock.moveTo(march('05T10:05'));
  const preview = await pro.post('/rules/preview', INACTIVITY);
  assert.equal(preview.nextRunCount, 1);
  assert.deepEqual(
    preview.upcoming.map(({at, text}) => [at, text]),
    [[march('05T10:15'), 'Hi Sam, 4 days.']],
  );
  assert.deepEqual((await pro.get('/rules')).items, []);
});

test('a preview reports a duplicate only for the same type and setting', async () => {
  await pro.post('/rules', INACTIVITY);
  const hasDuplicate = async (rule) =>
    (await pro.post('/rules/preview', rule)).hasDuplicate;
  assert.equal(await hasDuplicate(INACTIVITY), true);
  assert.equal(await hasDuplicate({...INACTIVITY, thresholdDays: 5}), false);
  assert.equal(await hasDuplicate({...STREAK, thresholdDays: 3}), false);
});

test('bad rules are refused with the reason', async () => {
  const outsider = await server.addClient(await server.addPro());
  const cases = [
    [
      {...INACTIVITY, messageTemplate: 'Hi {surname}'},
      400,
      'messageTemplate',
      /\{surname\} can’t be filled in/,
    ],
    [{...INACTIVITY, thresholdDays: 0}, 400, 'thresholdDays', /1 or more/],
    [
      {...INACTIVITY, thresholdDays: null},
      400,
      'thresholdDays',
      /number of days/,
    ],
    [{...REMINDER, timeOfDay: '24:30'}, 400, 'timeOfDay', /00:00 to 23:59/],
    [{...REMINDER, clientIds: []}, 400, 'clientIds', /at least one client/],
    [
      {...REMINDER, clientIds: [outsider.clientId]},
      403,
      'clientIds',
      /care team/,
    ],
  ];
  for (const [rule, expectedStatus, field, reason] of cases) {
    const {status, body} = await pro.call('POST', '/rules', rule);
    assert.equal(status, expectedStatus, field);
    assert.match(body.fields[field], reason);
  }
  assert.deepEqual((await pro.get('/rules')).items, []);
});

test('starter rules are added once', async () => {
  await Promise.all([pro.post('/rules/starter'), pro.post('/rules/starter')]);
  assert.equal((await pro.get('/rules')).items.length, 4);
});

test('copied rules reach only the clients handed over, and don’t repeat what was sent', async () => {
  const colleague = await server.addPro();
  await pro.post('/rules', INACTIVITY);
  await runAt('04T09:15');
  await server.db
    .insertInto('careTeam')
    .values({clientId: client.clientId, proId: colleague.id, addedAt: START})
    .execute();
  const copy = () =>
    copyRules(server.services, pro, colleague, [
      {id: client.clientId, stage: 'rehab'},
    ]);
  await copy().then(copy);
  await runAt('04T09:30');
  assert.deepEqual(
    (await colleague.get('/rules')).items.map(({clientIds}) => clientIds),
    [[client.clientId]],
  );
  assert.equal((await texts()).length, 1);
});

test('after 45 minutes without a run, health and the rules say so', async () => {
  await runAt('01T10:00');
  server.clock.moveTo(march('01T10:44'));
  assert.equal((await server.stranger.get('/health')).status, 'ok');
  server.clock.moveTo(march('01T10:46'));
  assert.equal((await server.stranger.get('/health')).status, 'rules_late');
  assert.match((await pro.get('/rules')).stalledSince, /^2027-03-01T10:00/);
});
