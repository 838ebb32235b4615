import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import times from 'lodash/times.js';
import {pagesOf} from '../../support/pdf.js';
import {
  addExercise,
  addMeasure,
  addProgramme,
  editOf,
  logOf,
} from '../../support/records.js';
import {MONDAY, START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);
beforeEach(() => server.clock.moveTo(START));

async function setUpClient(clientFields) {
  const pro = await server.addPro();
  const client = await server.addClient(pro, clientFields);
  const path = `/clients/${client.clientId}/progress/report?weeks=4`;
  return {
    pro,
    client,
    path,
    getPages: async () => pagesOf(await pro.get(path)),
  };
}

test('the report gives the period’s adherence, scores and loads', async () => {
  const {pro, client, getPages} = await setUpClient();
  const programme = await addProgramme(pro, client, {weekdays: [1, 2, 3]});
  await client.post('/logs', logOf(programme, MONDAY, {pain: 6}));
  server.clock.moveTo('2027-03-03T12:00:00Z');
  const edited = await pro.put(
    `/programmes/${programme.id}`,
    editOf(programme, {targetLoadKg: 10}),
  );
  await client.post('/logs', logOf(edited, '2027-03-03', {pain: 0}));

  const [page] = await getPages();
  assert.match(page, /Sam Rivera 8 February 2027 to 3 March 2027/);
  assert.match(page, /66% Adherence, 2 of 3/);
  assert.match(page, /6 → 0 Pain/);
  assert.match(page, /Step-up Heaviest set 8 kg 10 kg 10 kg/);
});

test('the report lists the measures recorded in the period', async () => {
  const {pro, client, getPages} = await setUpClient();
  await addMeasure(pro, client, {
    name: 'Knee flexion',
    unit: '°',
    target: 120,
    firstValue: 125,
  });
  const [page] = await getPages();
  assert.match(page, /Knee flexion 1 Mar 2027 125° 125° 120° \(met\)/);
});

test('a report without logs says so', async () => {
  const {getPages} = await setUpClient();
  const [page] = await getPages();
  assert.match(page, /No workouts were logged in this period/);
});

test('a name outside the Latin-1 range is printed unchanged', async () => {
  const {getPages} = await setUpClient({name: 'Łucja Ковальська'});
  const [page] = await getPages();
  assert.match(page, /Łucja Ковальська/);
});

test('long texts and 30 exercises still make one page', async () => {
  const {pro, client, getPages} = await setUpClient({name: 'W'.repeat(80)});
  await pro.patch(`/clients/${client.clientId}`, {
    goals: 'Run again.\n'.repeat(40),
  });
  const exercises = await Promise.all(
    times(30, (index) =>
      addExercise(pro, {name: `${index} ${'long '.repeat(15)}`}),
    ),
  );
  const programme = await addProgramme(pro, client, {
    items: exercises.map(({id}) => ({exerciseId: id, sets: 1, targetReps: 10})),
  });
  await client.post('/logs', logOf(programme, MONDAY));

  const pages = await getPages();
  assert.equal(pages.length, 1);
  assert.match(pages[0], /And \d+ more in the app/);
});

test('the client and another professional are refused', async () => {
  const {client, path} = await setUpClient();
  for (const caller of [client, await server.addPro()]) {
    assert.equal((await caller.call('GET', path)).status, 403);
  }
});
