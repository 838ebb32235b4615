import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import Papa from 'papaparse';
import {toKg} from '../../../domain/numbers.js';
import {
  addExercise,
  addProgramme,
  editOf,
  logOf,
} from '../../support/records.js';
import {MONDAY, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

/** A client whose Monday workout is 2 × 10 step-ups at `targetLoadKg`, then one wall squat. */
async function setUpClient({targetLoadKg = 7.5, tz = 'UTC'} = {}) {
  const pro = await server.addPro();
  const client = await server.addClient(pro, {tz});
  const stepUp = await addExercise(pro);
  const wallSquat = await addExercise(pro, {
    name: 'Wall squat',
    measure: 'time',
  });
  const programme = await addProgramme(pro, client, {
    items: [
      {exerciseId: stepUp.id, sets: 2, targetReps: 10, targetLoadKg},
      {exerciseId: wallSquat.id, sets: 1, targetSeconds: 30},
    ],
  });
  const path = `/clients/${client.clientId}/progress/export`;
  const getCsv = async (query = '') => String(await pro.get(path + query));
  return {
    pro,
    client,
    programme,
    path,
    getCsv,
    addLog: (fields) => client.post('/logs', logOf(programme, MONDAY, fields)),
    getRows: async () =>
      Papa.parse(await getCsv(), {header: true, skipEmptyLines: true}).data,
  };
}

test('each set is a row, with times in the client’s time zone', async () => {
  const {addLog, getRows} = await setUpClient({tz: 'Europe/Berlin'});
  const log = await addLog({pain: 0});
  const rows = await getRows();
  assert.equal(rows.length, 3);
  assert.deepEqual(rows[1], {
    Date: MONDAY,
    Completed: '2027-03-01 08:30',
    Programme: 'Knee rehab',
    Version: '1',
    Workout: 'Knee strength',
    Exercise: 'Step-up',
    Side: '',
    Resistance: '',
    Set: '2',
    Reps: '10',
    Seconds: '',
    Metres: '',
    'Load (kg)': '7.5',
    'Target sets': '2',
    'Target reps': '10',
    'Target seconds': '',
    'Target metres': '',
    'Target load (kg)': '7.5',
    Skipped: '',
    Effort: '5',
    Pain: '0',
    Comment: '',
    'Logged in clinic by': '',
    Corrected: '',
    'Log ID': log.id,
  });
});

test('a row keeps the targets of its log’s version', async () => {
  const {pro, programme, addLog, getRows} = await setUpClient();
  await addLog();
  await pro.put(`/programmes/${programme.id}`, editOf(programme, {sets: 5}));
  assert.equal((await getRows())[0]['Target sets'], '2');
});

test('a skipped exercise is one row with its reason', async () => {
  const {programme, addLog, getRows} = await setUpClient();
  const [firstSet, secondSet, wallSquatSet] = logOf(programme, MONDAY).entries;
  await addLog({
    entries: [firstSet, secondSet],
    skips: [{order: wallSquatSet.order, reason: 'pain'}],
  });
  const row = (await getRows()).at(-1);
  assert.deepEqual(
    [row.Exercise, row.Set, row.Skipped],
    ['Wall squat', '', 'pain'],
  );
});

test('loads are in the professional’s unit', async () => {
  const {pro, addLog, getRows} = await setUpClient({
    targetLoadKg: toKg(25, 'lb'),
  });
  await pro.patch('/me', {units: 'lb'});
  await addLog();
  assert.equal((await getRows())[0]['Load (lb)'], '25');
});

test('a comment that starts like a formula is escaped', async () => {
  const {addLog, getRows} = await setUpClient();
  await addLog({comment: '=1+1'});
  assert.equal((await getRows())[0].Comment, "'=1+1");
});

test('a comment with quotes, separators and line breaks stays in one cell', async () => {
  const {addLog, getRows} = await setUpClient();
  const comment = 'Łódź, "sharp"; then\nлучше 膝';
  await addLog({comment});
  assert.equal((await getRows())[0].Comment, comment);
});

test('without logs, the file is a byte order mark and the header', async () => {
  const {getCsv} = await setUpClient();
  assert.match(await getCsv(), /^\uFEFF"Date",.*,"Log ID"\r\n$/);
});

test('decimal=comma writes decimal commas between semicolons', async () => {
  const {addLog, getCsv} = await setUpClient();
  await addLog();
  assert.match(await getCsv('?decimal=comma'), /;1;10;;;7,5;2;10;/);
});

test('the client and another professional are refused', async () => {
  const {client, path} = await setUpClient();
  for (const caller of [client, await server.addPro()]) {
    assert.equal((await caller.call('GET', path)).status, 403);
  }
});
