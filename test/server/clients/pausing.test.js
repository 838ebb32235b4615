import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {itemInWeek} from '../../../domain/doses.js';
import {weekOn} from '../../../domain/schedule.js';
import {
  addExercise,
  addProgramme,
  addTeam,
  addToCareTeam,
  editOf,
} from '../../support/records.js';
import {START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);
beforeEach(() => server.clock.moveTo(START));

const WEEKS_2_AND_3 = {from: '2027-03-08', to: '2027-03-21'};

/** Four weeks whose load is the week's number. */
async function inTraining() {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const item = {
    exerciseId: (await addExercise(pro)).id,
    sets: 3,
    targetLoadKg: 1,
    steps: [2, 3, 4].map((week) => ({fromWeek: week, targetLoadKg: week})),
  };
  const programme = await addProgramme(pro, client, {items: [item]});
  const pause = `/clients/${client.clientId}/pause`;
  const seenBy = (user, {id} = programme) => user.get(`/programmes/${id}`);
  return {pro, client, programme, pause, seenBy};
}

const doseOn = (programme, date) =>
  itemInWeek(programme.workouts[0].items[0], weekOn(programme, date));

test('after two weeks away the client resumes at the dose where they stopped', async () => {
  const {pro, client, pause, seenBy} = await inTraining();
  await pro.post(pause, WEEKS_2_AND_3);
  assert.deepEqual((await pro.post(pause, WEEKS_2_AND_3)).pause, WEEKS_2_AND_3);
  const resumed = await seenBy(client);
  assert.deepEqual([resumed.version, resumed.weeks], [2, 6]);
  assert.deepEqual(
    ['2027-03-01', '2027-03-22', '2027-03-29'].map(
      (date) => doseOn(resumed, date).targetLoadKg,
    ),
    [1, 2, 3],
  );
});

test('nothing is published for a short pause, or when it is declined', async () => {
  for (const change of [{to: '2027-03-13'}, {resumeWhereStopped: false}]) {
    const {pro, pause, seenBy} = await inTraining();
    await pro.post(pause, {...WEEKS_2_AND_3, ...change});
    assert.equal((await seenBy(pro)).version, 1);
  }
});

test('an unpublished draft stays unpublished and stays the latest, with the same delay', async () => {
  const {pro, client, programme, pause, seenBy} = await inTraining();
  await pro.put(
    `/programmes/${programme.id}`,
    editOf(programme, {notes: 'Unfinished thought'}, {publish: false}),
  );
  await pro.post(pause, WEEKS_2_AND_3);
  const back = async (user) => {
    const {notes, targetLoadKg} = doseOn(await seenBy(user), '2027-03-22');
    return [notes, targetLoadKg];
  };
  assert.deepEqual(await back(client), ['', 2]);
  assert.deepEqual(await back(pro), ['Unfinished thought', 2]);
});

test('the next phase waits as long as the present one', async () => {
  const {pro, client, pause, seenBy} = await inTraining();
  const next = await addProgramme(pro, client, {
    startDate: '2027-03-29',
    publish: 'onStart',
  });
  await pro.post(pause, WEEKS_2_AND_3);
  assert.deepEqual((await seenBy(pro, next)).scheduled, {
    version: 2,
    startDate: '2027-04-12',
  });
});

test('a scheduled message keeps its author when a colleague pauses the client', async () => {
  const {pro, client, pause} = await inTraining();
  const colleague = await server.addPro({name: 'Jonas Berg'});
  await addTeam(pro, colleague);
  await addToCareTeam(pro, client, colleague);
  await addProgramme(pro, client, {
    startDate: '2027-03-29',
    publish: 'onStart',
    message: 'Your next phase starts today.',
  });
  await colleague.post(pause, WEEKS_2_AND_3);
  server.clock.moveTo('2027-04-12T09:00:00Z');
  await server.runJobs();

  const {items} = await client.get(`/threads/${client.threadId}/messages`);
  assert.equal(items[0].senderId, pro.id);
});

for (const {restoredOn, expectedStatus} of [
  {restoredOn: '2027-03-08', expectedStatus: 'published'},
  {restoredOn: '2027-03-09', expectedStatus: 'draft'},
]) {
  test(`a programme scheduled for 8 March is ${expectedStatus} after a restore on ${restoredOn}`, async () => {
    const {pro, client, seenBy} = await inTraining();
    const recordUrl = `/clients/${client.clientId}`;
    const nextPhase = await addProgramme(pro, client, {
      startDate: '2027-03-08',
      publish: 'onStart',
    });
    await pro.post(`${recordUrl}/archive`, {outcome: 'stopped'});
    server.clock.moveTo(`${restoredOn}T09:00:00Z`);
    await pro.post(`${recordUrl}/restore`);
    await server.runJobs();

    assert.equal((await seenBy(pro, nextPhase)).status, expectedStatus);
  });
}

test('a pause can be ended early, and its days stay excused', async () => {
  const {pro, pause} = await inTraining();
  const paused = await pro.post(pause, {from: '2027-03-01', to: '2027-03-21'});
  assert.deepEqual([paused.adherence, paused.dueToday], [null, false]);
  assert.equal((await pro.call('POST', pause, WEEKS_2_AND_3)).status, 409);
  server.clock.moveTo('2027-03-04T09:00:00Z');
  const back = await pro.delete(pause);
  assert.deepEqual([back.pause, back.adherence], [null, null]);
});

test('dates in the wrong order, or that don’t exist, are refused by field', async () => {
  const {pro, pause} = await inTraining();
  for (const to of ['2027-03-07', '2027-02-30', '2029-01-01']) {
    const {body} = await pro.call('POST', pause, {from: '2027-03-08', to});
    assert.deepEqual(Object.keys(body.fields), ['to']);
  }
});
