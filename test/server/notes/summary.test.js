import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

const pro = await server.addPro();
const client = await server.addClient(pro);
const programme = await addProgramme(pro, client, {weekdays: [1, 2, 3, 4]});
const notesUrl = `/clients/${client.clientId}/notes`;

async function logWorkout(date, {loadKg, ...fields}) {
  server.clock.moveTo(`${date}T10:00:00Z`);
  const log = logOf(programme, date, fields);
  const entries = log.entries.map((entry) => ({...entry, loadKg}));
  await client.post('/logs', {...log, entries});
}

// Monday is logged before the note, Tuesday and Thursday after it. Wednesday is missed.
await logWorkout(MONDAY, {loadKg: 8, pain: 5, comment: 'Before the note'});
const summaryWithoutNote = await pro.get(`${notesUrl}/summary`);
await pro.post(notesUrl, {text: 'First visit'});
await logWorkout('2027-03-02', {loadKg: 9, pain: 4});
server.clock.moveTo('2027-03-03T10:00:00Z');
await client.post('/sore-reports', {
  id: randomUUID(),
  clientId: client.clientId,
  pain: 6,
  comment: 'Stiff today',
  reportedAt: server.clock.now(),
});
await logWorkout('2027-03-04', {loadKg: 10, pain: 0, comment: 'Much easier'});
const summary = await pro.get(`${notesUrl}/summary`);

test('adherence excludes the workout logged before the note', () => {
  const {adherence, doneCount, dueCount} = summary;
  assert.deepEqual(
    {adherence, doneCount, dueCount},
    {adherence: 66, doneCount: 2, dueCount: 3},
  );
});

test('the pain trend starts from the last score before the note', () => {
  assert.deepEqual(summary.pain, {from: 5, to: 0, max: 6});
});

test('load gains start from the last load before the note', () => {
  assert.deepEqual(
    summary.loadGains.map(({name, fromKg, toKg}) => [name, fromKg, toKg]),
    [['Step-up', 8, 10]],
  );
});

test('comments include sore reports, newest first', () => {
  assert.deepEqual(
    summary.comments.map(({text}) => text),
    ['Much easier', 'Stiff today'],
  );
});

test('without a note, the summary covers recent activity', () => {
  assert.equal(summaryWithoutNote.lastNoteAt, null);
  assert.equal(summaryWithoutNote.doneCount, 1);
});
