import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {addProgramme, editOf, logOf} from '../../support/records.js';
import {MONDAY, START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);
beforeEach(() => server.clock.moveTo(START));

/** A client whose programme has workouts on Monday, Wednesday and Friday. */
async function setUpClient(clientFields) {
  const pro = await server.addPro();
  const client = await server.addClient(pro, clientFields);
  const programme = await addProgramme(pro, client, {weekdays: [1, 3, 5]});
  const path = `/clients/${client.clientId}/progress`;
  return {
    pro,
    client,
    programme,
    path,
    addLog: (date, fields) =>
      client.post('/logs', logOf(programme, date, fields)),
    getProgress: () => client.get(`${path}?weeks=4`),
  };
}

const moveToDate = (date) => server.clock.moveTo(`${date}T12:00:00Z`);

test('a client without a programme has empty progress', async () => {
  const client = await server.addClient(await server.addPro());
  const progress = await client.get(`/clients/${client.clientId}/progress`);
  assert.equal(progress.weeks.length, 52);
  assert.ok(progress.weeks.every(({adherence}) => adherence === null));
  assert.deepEqual(progress.logs, []);
  assert.equal(progress.lastLogDate, null);
});

test('the client and the care team get the same progress', async () => {
  const {pro, client, path, addLog} = await setUpClient();
  await addLog(MONDAY);
  assert.deepEqual(await pro.get(path), await client.get(path));
});

test('another professional and another client are refused', async () => {
  const {pro, path} = await setUpClient();
  for (const caller of [await server.addPro(), await server.addClient(pro)]) {
    assert.equal((await caller.call('GET', path)).status, 403);
  }
});

test('the current week counts only the days so far', async () => {
  const {addLog, getProgress} = await setUpClient();
  moveToDate('2027-03-10');
  for (const date of ['2027-03-01', '2027-03-05', '2027-03-08'])
    await addLog(date);
  assert.deepEqual((await getProgress()).weeks, [
    {date: '2027-02-15', dueCount: 0, doneCount: 0, adherence: null},
    {date: '2027-02-22', dueCount: 0, doneCount: 0, adherence: null},
    {date: '2027-03-01', dueCount: 3, doneCount: 2, adherence: 66},
    {date: '2027-03-08', dueCount: 2, doneCount: 1, adherence: 50},
  ]);
});

test('adherence over the last 7 days equals the client list’s', async () => {
  const {pro, addLog, getProgress} = await setUpClient();
  moveToDate('2027-03-10');
  await addLog('2027-03-05');
  const [listed] = (await pro.get('/clients')).items;
  assert.equal((await getProgress()).recentAdherence, 33);
  assert.equal(listed.adherence, 33);
});

test('a repeated workout is charted twice and counts once towards adherence', async () => {
  const {addLog, getProgress} = await setUpClient();
  await addLog(MONDAY);
  await addLog(MONDAY);
  const {logs, weeks} = await getProgress();
  assert.equal(logs.length, 2);
  assert.equal(weeks.at(-1).doneCount, 1);
});

test('weeks span an archived programme and its successor', async () => {
  const {pro, client, addLog, getProgress} = await setUpClient();
  await addLog(MONDAY);
  moveToDate('2027-03-04');
  await addProgramme(pro, client, {startDate: '2027-03-04', weekdays: [4]});
  assert.deepEqual((await getProgress()).weeks.at(-1), {
    date: MONDAY,
    dueCount: 3,
    doneCount: 1,
    adherence: 33,
  });
});

test('a new week starts at midnight in the client’s time zone', async () => {
  const {pro, path, addLog} = await setUpClient({tz: 'Asia/Kolkata'});
  const mondayAt0055InKolkata = '2027-03-07T19:25:00.000Z';
  server.clock.moveTo(mondayAt0055InKolkata);
  await addLog('2027-03-08', {completedAt: mondayAt0055InKolkata});
  assert.deepEqual((await pro.get(path)).weeks.at(-1), {
    date: '2027-03-08',
    dueCount: 1,
    doneCount: 1,
    adherence: 100,
  });
});

test('a correction replaces the log’s scores and totals', async () => {
  const {client, addLog, getProgress} = await setUpClient();
  const log = await addLog(MONDAY);
  await client.post(`/logs/${log.id}/corrections`, {
    id: randomUUID(),
    correctedAt: START,
    entries: log.entries.map((entry) => ({...entry, loadKg: 6})),
    effort: 3,
    pain: 0,
  });
  const {logs, exercises} = await getProgress();
  assert.deepEqual(logs, [
    {
      id: log.id,
      date: MONDAY,
      workoutName: 'Knee strength',
      pain: 0,
      effort: 3,
    },
  ]);
  assert.deepEqual(exercises[0].totals, [
    {logIndex: 0, loadKg: 6, volumeKg: 180, reps: 30},
  ]);
});

test('Case: an exercise that is renamed, then deleted, stays one series', async () => {
  const {pro, client, programme, addLog, getProgress} = await setUpClient();
  const {exerciseId} = programme.workouts[0].items[0];
  await addLog(MONDAY);
  moveToDate('2027-03-03');
  await pro.patch(`/exercises/${exerciseId}`, {name: 'Box step'});
  const edited = await pro.put(
    `/programmes/${programme.id}`,
    editOf(programme, {targetLoadKg: 10}),
  );
  await client.post('/logs', logOf(edited, '2027-03-03'));
  await pro.delete(`/exercises/${exerciseId}`);

  assert.deepEqual((await getProgress()).exercises, [
    {
      id: exerciseId,
      name: 'Box step',
      measure: 'reps',
      totals: [
        {logIndex: 0, loadKg: 8, volumeKg: 240, reps: 30},
        {logIndex: 1, loadKg: 10, volumeKg: 300, reps: 30},
      ],
    },
  ]);
});

test('version changes are the published versions, dated by their first day', async () => {
  const {pro, programme, getProgress} = await setUpClient();
  const programmePath = `/programmes/${programme.id}`;
  moveToDate('2027-03-04');
  const edited = await pro.put(programmePath, editOf(programme, {sets: 4}));
  moveToDate('2027-03-06');
  await pro.put(programmePath, editOf(edited, {sets: 5}, {publish: false}));
  assert.deepEqual((await getProgress()).versionChanges, [
    {date: MONDAY, title: 'Knee rehab', version: 1},
    {date: '2027-03-04', title: 'Knee rehab', version: 2},
  ]);
});

test('a stage change is dated in the client’s time zone', async () => {
  const {pro, client, getProgress} = await setUpClient({tz: 'Asia/Kolkata'});
  server.clock.moveTo('2027-03-02T20:00:00Z');
  await pro.patch(`/clients/${client.clientId}`, {stage: 'performance'});
  assert.deepEqual((await getProgress()).stageChanges, [
    {date: '2027-03-03', stage: 'performance'},
  ]);
});

test('a log before the period is reported only by lastLogDate', async () => {
  const {addLog, getProgress} = await setUpClient();
  await addLog(MONDAY);
  moveToDate('2027-03-29');
  const {logs, lastLogDate} = await getProgress();
  assert.deepEqual(logs, []);
  assert.equal(lastLogDate, MONDAY);
});
