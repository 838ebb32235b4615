import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {uploadPhoto} from '../../support/media.js';
import {addExercise, addProgramme, editOf} from '../../support/records.js';
import {startServer} from '../../support/server.js';
import {connect} from '../../support/sockets.js';

const server = await startServer();
after(server.stop);

let pro, client;
beforeEach(async () => {
  pro = await server.addPro();
  client = await server.addClient(pro);
});

const names = async () =>
  (await pro.get('/exercises')).items.map(({name}) => name);
const prescribe = ({id}, to = client) =>
  addProgramme(pro, to, {items: [{exerciseId: id, sets: 3, targetReps: 10}]});

test('the library is in alphabetical order, whatever the case or accents', async () => {
  for (const name of ['Zercher squat', 'élévation', 'Bridge'])
    await addExercise(pro, {name});
  await addExercise(await server.addPro());
  assert.deepEqual(await names(), ['Bridge', 'élévation', 'Zercher squat']);
});

test('a change leaves the other fields alone', async () => {
  const mediaUrl = await uploadPhoto(server, pro);
  const exercise = await addExercise(pro, {
    mediaUrl,
    equipment: ['Mat', ' mat ', 'step'],
    defaultDose: {sets: 2, targetReps: 12},
  });
  assert.deepEqual(
    [exercise.mediaType, exercise.equipment],
    ['image', ['Mat', 'step']],
  );
  const path = `/exercises/${exercise.id}`;
  assert.deepEqual(await pro.patch(path, {name: 'High step'}), {
    ...exercise,
    name: 'High step',
  });

  const timed = await pro.patch(path, {measure: 'time', mediaUrl: null});
  assert.deepEqual([timed.defaultDose, timed.mediaType], [null, null]);
});

test('each bad field is named', async () => {
  const {status, body} = await pro.call('POST', '/exercises', {
    name: ' ',
    instructions: 'x'.repeat(2001),
    measure: 'laps',
    equipment: [7],
  });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields), [
    'name',
    'instructions',
    'measure',
    'equipment.0',
  ]);
});

test('an unused exercise is deleted outright', async () => {
  const {id} = await addExercise(pro);
  await pro.delete(`/exercises/${id}`);
  assert.equal((await pro.call('GET', `/exercises/${id}`)).status, 403);
});

test('a prescribed exercise is only hidden, and the programme keeps the name it had', async () => {
  const exercise = await addExercise(pro);
  const programme = await prescribe(exercise);
  const path = `/exercises/${exercise.id}`;
  await pro.patch(path, {name: 'Box step'});
  await pro.delete(path);

  assert.deepEqual(await names(), []);
  const {workouts} = await client.get(`/programmes/${programme.id}`);
  assert.equal(workouts[0].items[0].name, 'Step-up');
  const corrected = await pro.patch(path, {instructions: 'Hold the rail.'});
  assert.equal(corrected.instructions, 'Hold the rail.');
  assert.ok(corrected.deletedAt);
});

test('usage tells present programmes from past ones', async () => {
  const exercise = await addExercise(pro);
  await prescribe(exercise);
  const earlier = await prescribe(
    exercise,
    await server.addClient(pro, {name: 'Aiko Mori'}),
  );
  await pro.put(
    `/programmes/${earlier.id}`,
    editOf(earlier, {exerciseId: (await addExercise(pro)).id}),
  );

  const {programmes} = await pro.get(`/exercises/${exercise.id}/usage`);
  assert.deepEqual(
    programmes.map(({clientName, current}) => [clientName, current]),
    [
      ['Sam Rivera', true],
      ['Aiko Mori', false],
    ],
  );
});

test('another professional’s exercise can’t be read, changed or deleted', async () => {
  const path = `/exercises/${(await addExercise(pro)).id}`;
  const other = await server.addPro();
  for (const call of [
    ['GET', path],
    ['GET', `${path}/usage`],
    ['PATCH', path, {name: 'Mine'}],
    ['DELETE', path],
  ]) {
    assert.equal((await other.call(...call)).status, 403);
  }
  assert.deepEqual(await names(), ['Step-up']);
});

test('a corrected instruction reaches the client’s open app', async (t) => {
  const exercise = await addExercise(pro);
  await prescribe(exercise);
  const app = await connect(server.url, client);
  t.after(() => app.socket.close());

  await pro.patch(`/exercises/${exercise.id}`, {
    instructions: 'Hold the rail.',
  });
  assert.equal((await app.next('record.changed')).clientId, client.clientId);
  assert.match(JSON.stringify(await client.get('/today')), /Hold the rail/);
});
