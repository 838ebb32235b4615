import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import range from 'lodash/range.js';
import {Pdf} from '../../../server/pdf/document.js';
import {uploadPhoto} from '../../support/media.js';
import {pagesOf} from '../../support/pdf.js';
import {addExercise, addProgramme, editOf} from '../../support/records.js';
import {startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

let pro, client;
beforeEach(async () => {
  pro = await server.addPro({name: 'Łukasz Żak'});
  client = await server.addClient(pro, {name: 'Дарья Иванова'});
});

const pathOf = ({id}, query = '') => `/programmes/${id}/handout${query}`;
const textAt = async (person, path) =>
  (await pagesOf(await person.get(path))).join(' ');

function assertSays(text, ...phrases) {
  for (const phrase of phrases)
    assert.ok(text.includes(phrase), `“${phrase}” isn’t in: ${text}`);
}

test('it has the names, picture, instructions, doses in the client’s units, and a tick sheet', async () => {
  await client.patch('/me', {units: 'lb'});
  const {id: exerciseId} = await addExercise(pro, {
    mediaUrl: await uploadPhoto(server, pro),
  });
  const programme = await addProgramme(pro, client, {
    weekdays: [1, 1, 7, 7],
    items: [
      {
        exerciseId,
        sets: 3,
        targetReps: 10,
        targetLoadKg: 25 * 0.45359237,
        side: 'right',
        notes: 'Low step',
        steps: [{fromWeek: 3, targetReps: 12}],
      },
    ],
  });
  assertSays(
    await textAt(pro, pathOf(programme)),
    'Дарья Иванова',
    'Łukasz Żak',
    'Monday and Sunday · twice a day',
    'Note: Low step',
    'Put your whole foot on the step',
    'Weeks 1–2 3 sets of 10 · 25 lb · right side',
    'Weeks 3–4 3 sets of 12',
    'Tick sheet',
    'Sun 28 Mar',
  );
  assert.ok((await client.get(pathOf(programme))).includes('/Subtype /Image'));
});

test('a client never gets a draft, and the care team’s is marked as one', async () => {
  const programme = await addProgramme(pro, client);
  await pro.put(
    `/programmes/${programme.id}`,
    editOf(programme, {sets: 5}, {publish: false}),
  );
  const draft = pathOf(programme, '?version=2');
  const unpublished = pathOf(await addProgramme(pro, client, {publish: false}));

  assertSays(await textAt(client, pathOf(programme)), '3 sets of 10');
  assertSays(await textAt(pro, draft), '5 sets of 10', 'This is a draft');
  assertSays(await textAt(pro, unpublished), 'This is a draft');
  for (const [person, path] of [
    [client, draft],
    [client, unpublished],
    [await server.addPro(), pathOf(programme)],
  ]) {
    assert.equal((await person.call('GET', path)).status, 403);
  }
});

test('the longest instructions run over the page whole', async () => {
  const lines = range(200).map((line) => `Step ${line}.`);
  const {id: exerciseId} = await addExercise(pro, {
    instructions: lines.join('\n'),
    mediaUrl: await uploadPhoto(server, pro),
  });
  const programme = await addProgramme(pro, client, {
    items: [{exerciseId, sets: 2, targetReps: 7}],
  });
  assertSays(await textAt(client, pathOf(programme)), ...lines, '2 sets of 7');
});

test('a programme too long to print is refused with the limit', async () => {
  const {id: exerciseId} = await addExercise(pro);
  const steps = range(1, 53).map((week) => ({
    fromWeek: week,
    targetReps: week,
  }));
  const items = range(40).map(() => ({exerciseId, sets: 1, steps}));
  const workouts = [1, 2, 3].map((weekday) => ({
    name: `Day ${weekday}`,
    weekday,
    items,
  }));
  const programme = await addProgramme(pro, client, {weeks: 52, workouts});
  const {status, body} = await client.call('GET', pathOf(programme));
  assert.equal(status, 413);
  assert.match(body.message, /5,000 doses/);
});

const printed = async (title) =>
  (await pagesOf(await new Pdf({title, subtitle: ''}).finish()))[0];

test('characters that no font has print as boxes, with a note', async () => {
  assertSays(await printed('深蹲 Squat'), '□□ Squat', 'can’t be printed here');
  assert.doesNotMatch(await printed('Արամ, Νίκος, Nguyễn'), /□/);
});
