import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {
  addExercise,
  addProgramme,
  editOf,
  logOf,
} from '../../support/records.js';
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

const republish = (...changes) =>
  pro.put(`/programmes/${programme.id}`, editOf(programme, ...changes));
const listed = (query = '') =>
  pro.get(`/logs?clientId=${client.clientId}${query}`);

test('a log sent many times at once is stored once', async () => {
  const log = logOf(programme, MONDAY, {pain: 8, syncState: 'pending'});
  const answers = await Promise.all(
    [1, 2, 3].map(() => client.call('POST', '/logs', log)),
  );
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 200, 201]);
  const {items} = await listed();
  assert.equal(items.length, 1);
  assert.equal(items[0].syncState, 'synced');
  for (const {body} of answers) assert.deepEqual(body, items[0]);
});

test('a log keeps the targets of its own version and week', async () => {
  programme = await republish({steps: [{fromWeek: 2, targetLoadKg: 10}]});
  server.clock.moveTo('2027-03-08T09:00:00Z');
  const {id} = await client.post('/logs', logOf(programme, '2027-03-08'));
  await republish({sets: 5, steps: []});
  const {targets, week, programmeVersion} = await pro.get(`/logs/${id}`);
  assert.deepEqual(
    [programmeVersion, week, targets[0].sets, targets[0].targetLoadKg],
    [2, 2, 3, 10],
  );
});

test('a log is taken against an archived programme, but not against a draft', async () => {
  const draft = await republish({sets: 4}, {publish: false});
  await addProgramme(pro, client, {title: 'Phase 2'});
  assert.equal(
    (await client.call('POST', '/logs', logOf(draft, MONDAY))).status,
    403,
  );
  assert.equal(
    (await client.call('POST', '/logs', logOf(programme, MONDAY))).status,
    201,
  );
});

test('another client’s workout, exercise or log id is refused', async () => {
  const other = await server.addClient(pro);
  const theirs = logOf(await addProgramme(pro, other), MONDAY);
  await other.post('/logs', theirs);
  for (const field of ['id', 'clientId', 'workoutId', 'entries']) {
    const {status} = await client.call(
      'POST',
      '/logs',
      logOf(programme, MONDAY, {[field]: theirs[field]}),
    );
    assert.equal(status, 403, field);
  }
  assert.deepEqual((await listed()).items, []);
});

test('sets counted from 1 and without an order find their items', async () => {
  const {id: exerciseId} = await addExercise(pro);
  const items = [
    {exerciseId, sets: 2, targetReps: 10},
    {exerciseId, sets: 2, targetReps: 5},
  ];
  const log = logOf(await addProgramme(pro, client, {items}), MONDAY);
  log.entries = log.entries.map(({setIndex, reps}) => ({
    exerciseId,
    setIndex: setIndex + 1,
    reps,
  }));
  const {entries, partial} = await client.post('/logs', log);
  assert.deepEqual(
    entries.map(({order, reps}) => [order, reps]),
    [
      [0, 10],
      [0, 10],
      [1, 5],
      [1, 5],
    ],
  );
  assert.equal(partial, false);
});

test('a log says whether it was scheduled and whether sets were left out', async () => {
  const log = logOf(programme, '2027-02-28', {
    skips: [{order: 0, reason: 'pain'}],
  });
  log.entries.pop();
  await client.post('/logs', log);
  const {scheduled, partial, skips} = await client.get(`/logs/${log.id}`);
  assert.deepEqual(
    {scheduled, partial, skips},
    {scheduled: false, partial: true, skips: log.skips},
  );
});

test('a load of 0 and a pain of 0 are kept as 0', async () => {
  const log = logOf(programme, MONDAY, {pain: 0});
  log.entries[0].loadKg = 0;
  await client.post('/logs', log);
  const {pain, entries} = await pro.get(`/logs/${log.id}`);
  assert.deepEqual([pain, entries[0].loadKg], [0, 0]);
});

test('a completion in the future becomes the arrival time', async () => {
  const {completedAt} = await client.post(
    '/logs',
    logOf(programme, MONDAY, {completedAt: '2031-01-01T00:00:00Z'}),
  );
  assert.ok(START <= completedAt && completedAt <= server.clock.now());
});

test('bad values are named', async () => {
  const {status, body} = await client.call(
    'POST',
    '/logs',
    logOf(programme, MONDAY, {
      entries: [],
      effort: 0,
      pain: null,
      comment: 'x'.repeat(501),
    }),
  );
  assert.equal(status, 400);
  assert.deepEqual(body.fields, {
    effort: 'Choose a number from 1 to 10.',
    pain: 'Choose a number from 0 to 10.',
    comment: 'Use at most 500 characters.',
    entries: 'Log at least one set.',
  });
});

test('a professional’s log is marked with their name', async () => {
  const {id} = await pro.post(
    '/logs',
    logOf(programme, MONDAY, {comment: null}),
  );
  const {inClinic, loggedByName, comment} = await client.get(`/logs/${id}`);
  assert.deepEqual([inClinic, loggedByName, comment], [true, 'Maya Chen', '']);
});

test('pages hold every log once, also those completed at one instant', async () => {
  const ids = Array.from({length: 5}, () => randomUUID())
    .sort()
    .reverse();
  for (const id of ids)
    await client.post('/logs', logOf(programme, MONDAY, {id}));
  const first = await listed('&limit=3');
  const second = await listed(`&limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({id}) => id),
    ids,
  );
  assert.equal(second.nextCursor, null);
});
