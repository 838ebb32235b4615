import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {todayIn} from '../../../domain/today/days.js';
import {lastTimeOf} from '../../../domain/today/plan.js';
import {prescriptionOn} from '../../../domain/today/prescription.js';
import {
  addExercise,
  addProgramme,
  editOf,
  logOf,
} from '../../support/records.js';
import {MONDAY, START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

let pro, client;
beforeEach(async () => {
  server.clock.moveTo(START);
  pro = await server.addPro();
  client = await server.addClient(pro);
});

const save = (programme, ...changes) =>
  pro.put(`/programmes/${programme.id}`, editOf(programme, ...changes));
const moveTo = (date) => server.clock.moveTo(`${date}T09:00:00Z`);

test('nothing of a draft reaches the client', async () => {
  const draft = await addProgramme(pro, client, {publish: false});
  assert.equal(todayIn(await client.get('/today'), MONDAY).kind, 'none');

  const published = await save(draft);
  const {id: exerciseId} = await addExercise(pro, {name: 'Box jump'});
  await save(published, {exerciseId}, {publish: false});
  const plan = await client.get('/today');
  assert.equal(todayIn(plan, MONDAY).kind, 'training');
  assert.ok(!JSON.stringify(plan).includes(exerciseId));
});

test('a missed day keeps its own version: held for a week, and on request after that', async () => {
  const programme = await addProgramme(pro, client);
  const setsOn = (plan, date) =>
    prescriptionOn(plan, programme.workouts[0].id, date)?.targets[0].sets;
  moveTo('2027-03-03');
  await save(programme, {sets: 5});
  const plan = await client.get('/today');
  assert.deepEqual([setsOn(plan, MONDAY), setsOn(plan, '2027-03-08')], [3, 5]);

  moveTo('2027-03-13');
  assert.equal(setsOn(await client.get('/today'), MONDAY), undefined);
  assert.equal(setsOn(await client.get(`/today?date=${MONDAY}`), MONDAY), 3);
});

test('a workout on several weekdays is sent once', async () => {
  await addProgramme(pro, client, {weekdays: [1, 3, 5]});
  const [{workouts, itemLists}] = (await client.get('/today')).versions;
  assert.deepEqual([workouts.length, itemLists.length], [3, 1]);
});

test('a corrected instruction arrives at once, also from a deleted exercise', async () => {
  const programme = await addProgramme(pro, client);
  const {exerciseId} = programme.workouts[0].items[0];
  await pro.patch(`/exercises/${exerciseId}`, {
    name: 'Stair step',
    instructions: 'Hold the rail.',
  });
  await pro.delete(`/exercises/${exerciseId}`);
  const {exercises, versions} = await client.get('/today');
  assert.equal(exercises[0].instructions, 'Hold the rail.');
  assert.equal(versions[0].itemLists[0][0].name, 'Step-up');
});

test('last time’s values are there however long ago that was', async () => {
  const programme = await addProgramme(pro, client, {weeks: 12});
  moveTo('2027-03-08');
  const latest = logOf(programme, '2027-03-08');
  latest.entries[1].loadKg = 7;
  await client.post('/logs', latest);
  await client.post('/logs', logOf(programme, MONDAY));

  moveTo('2027-05-03');
  const plan = await client.get('/today');
  const {targets} = prescriptionOn(plan, latest.workoutId, '2027-05-03');
  assert.deepEqual(
    lastTimeOf(plan, targets[0], targets).map(({loadKg}) => loadKg),
    [8, 7, 8],
  );
  assert.equal(plan.logs.length, 2);
});

test('the care team sees what the client’s device gets, and nobody else does', async () => {
  await addProgramme(pro, client);
  await pro.patch('/me', {
    clinicName: 'Riverside Physio',
    clinicPhone: '020 7946 0000',
  });
  const plan = await client.get('/today');
  assert.deepEqual(plan.careTeam, [
    {
      name: 'Maya Chen',
      clinicName: 'Riverside Physio',
      clinicPhone: '020 7946 0000',
    },
  ]);
  const address = `/clients/${client.clientId}/today`;
  assert.deepEqual(await pro.get(address), plan);
  assert.equal(
    (await (await server.addPro()).call('GET', address)).status,
    403,
  );
});
