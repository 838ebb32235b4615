import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {
  addExercise,
  addProgramme,
  editOf,
  logOf,
} from '../../support/records.js';
import {START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

const FIRST_DAYS = ['2027-03-01', '2027-03-02', '2027-03-03'];

let pro, client;
beforeEach(async () => {
  server.clock.moveTo(START);
  pro = await server.addPro();
  client = await server.addClient(pro);
});

const prescribing = ({clientId} = client) =>
  pro.get(`/clients/${clientId}/prescribing`);

async function logThreeDays() {
  const programme = await addProgramme(pro, client, {weekdays: [1, 2, 3, 4]});
  server.clock.moveTo('2027-03-04T09:00:00Z');
  for (const date of FIRST_DAYS)
    await client.post('/logs', logOf(programme, date));
  return programme;
}

test('three easy logs make a workout ready, judged by the targets they were made against', async () => {
  const programme = await logThreeDays();
  await pro.put(`/programmes/${programme.id}`, editOf(programme, {sets: 5}));
  const {readiness, logCount} = await prescribing();
  assert.deepEqual(readiness, [
    {groupId: 'knee-strength', ready: true, highPain: null},
  ]);
  assert.equal(logCount, 3);
});

test('the latest log gives what was last done, with its pain', async () => {
  const log = logOf(await logThreeDays(), '2027-03-04', {pain: 8});
  log.entries[2].reps = 6;
  await client.post('/logs', log);
  const {readiness, lastLogged} = await prescribing();
  assert.deepEqual(readiness, [
    {groupId: 'knee-strength', ready: false, highPain: 8},
  ]);
  assert.deepEqual(
    lastLogged.map(({pain, entries}) => [pain, entries.map(({reps}) => reps)]),
    [[8, [10, 10, 6]]],
  );
});

test('a last dose is the week that the client reached, and is theirs alone', async () => {
  const {id: exerciseId} = await addExercise(pro);
  const steps = [2, 3].map((week) => ({
    fromWeek: week,
    targetLoadKg: 4 * week,
  }));
  const items = [
    {exerciseId, sets: 2, targetReps: 8, targetLoadKg: 4, side: 'left', steps},
  ];
  await addProgramme(pro, client, {items});
  server.clock.moveTo('2027-03-09T09:00:00Z');
  await addProgramme(pro, client, {title: 'Without it'});
  await addProgramme(pro, client, {
    items: [{exerciseId, sets: 9}],
    publish: false,
  });
  server.clock.moveTo('2027-03-18T09:00:00Z');

  const {dose} = (await prescribing()).lastDoses.find(
    (last) => last.exerciseId === exerciseId,
  );
  assert.deepEqual([dose.sets, dose.targetLoadKg, dose.side], [2, 8, 'left']);
  assert.deepEqual(
    (await prescribing(await server.addClient(pro))).lastDoses,
    [],
  );
});
