import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {addExercise, addProgramme, editOf} from '../../support/records.js';
import {START, startServer} from '../../support/server.js';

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
const statuses = async ({clientId} = client) => {
  const {items} = await pro.get(`/programmes?clientId=${clientId}`);
  return Object.fromEntries(items.map(({title, status}) => [title, status]));
};

test('a change adds one version and leaves the earlier one as it was', async () => {
  const first = await addProgramme(pro, client);
  const second = await save(first, {sets: 5});
  assert.deepEqual([first.version, second.version], [1, 2]);
  assert.equal(second.workouts[0].id, first.workouts[0].id);
  assert.deepEqual(await pro.get(`/programmes/${first.id}`), second);
  assert.deepEqual(
    (await pro.get(`/programmes/${first.id}?version=1`)).workouts,
    first.workouts,
  );
});

test('publishing a draft unchanged adds no version', async () => {
  const draft = await addProgramme(pro, client, {publish: false});
  const {version, status} = await save(draft);
  assert.deepEqual({version, status}, {version: 1, status: 'published'});
});

test('a client sees no draft, only what was last published', async () => {
  const published = await addProgramme(pro, client);
  await save(published, {sets: 5}, {publish: false});
  const draft = await addProgramme(pro, client, {publish: false});
  assert.equal((await client.get(`/programmes/${published.id}`)).version, 1);
  assert.equal(
    (await client.call('GET', `/programmes/${published.id}?version=2`)).status,
    403,
  );
  assert.equal(
    (await client.call('GET', `/programmes/${draft.id}`)).status,
    403,
  );
  assert.equal(
    (await client.get(`/programmes?clientId=${client.clientId}`)).items.length,
    1,
  );
});

test('of two saves from one version, the second is told', async () => {
  const programme = await addProgramme(pro, client);
  const answers = await Promise.all(
    [4, 5].map((sets) =>
      pro.call('PUT', `/programmes/${programme.id}`, editOf(programme, {sets})),
    ),
  );
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 409]);
  assert.equal((await pro.get(`/programmes/${programme.id}`)).version, 2);
});

test('a save whose answer was lost can be sent again', async () => {
  const fields = {
    id: randomUUID(),
    items: [{exerciseId: (await addExercise(pro)).id, sets: 3}],
  };
  await addProgramme(pro, client, fields);
  const programme = await addProgramme(pro, client, fields);
  await save(programme, {sets: 4});
  assert.equal((await save(programme, {sets: 4})).version, 2);
});

test('publishing archives the old programme, and copied workouts get their own ids', async () => {
  const first = await addProgramme(pro, client, {title: 'One'});
  const second = await addProgramme(pro, client, {
    title: 'Two',
    workouts: first.workouts,
  });
  assert.deepEqual(await statuses(), {One: 'archived', Two: 'published'});
  assert.notEqual(second.workouts[0].id, first.workouts[0].id);
});

test('a step keeps the targets that it leaves out', async () => {
  const {id} = await addExercise(pro);
  const steps = [
    {fromWeek: 3, sets: 4},
    {fromWeek: 2, targetLoadKg: 9},
  ];
  const {workouts} = await addProgramme(pro, client, {
    items: [{exerciseId: id, sets: 3, targetReps: 10, steps}],
  });
  assert.deepEqual(
    workouts[0].items[0].steps.map((step) => [
      step.fromWeek,
      step.sets,
      step.targetReps,
      step.targetLoadKg,
    ]),
    [
      [2, 3, 10, 9],
      [3, 4, 10, 9],
    ],
  );
});

test('the next phase is published at midnight on its start date, in the client’s zone', async () => {
  const inAuckland = await server.addClient(pro, {tz: 'Pacific/Auckland'});
  await addProgramme(pro, inAuckland, {title: 'One'});
  await addProgramme(pro, inAuckland, {
    title: 'Two',
    startDate: '2027-03-08',
    publish: 'onStart',
  });
  server.clock.moveTo('2027-03-07T10:45:00Z');
  await server.runJobs();
  assert.deepEqual(await statuses(inAuckland), {
    One: 'published',
    Two: 'draft',
  });
  server.clock.moveTo('2027-03-07T11:00:00Z');
  await Promise.all([server.runJobs(), server.runJobs()]);
  assert.deepEqual(await statuses(inAuckland), {
    One: 'archived',
    Two: 'published',
  });
});

test('a cancelled schedule publishes nothing', async () => {
  const next = await addProgramme(pro, client, {
    startDate: '2027-03-08',
    publish: 'onStart',
  });
  await pro.delete(`/programmes/${next.id}/schedule`);
  server.clock.moveTo('2027-03-08T01:00:00Z');
  await server.runJobs();
  assert.deepEqual(await statuses(), {'Knee rehab': 'draft'});
});

test('an empty workout can be a draft, but publishing it saves nothing and names it', async () => {
  const draft = await addProgramme(pro, client, {items: [], publish: false});
  const {status, body} = await pro.call(
    'PUT',
    `/programmes/${draft.id}`,
    editOf(draft, {}, {weeks: 6}),
  );
  assert.equal(status, 400);
  assert.match(body.fields['workouts.0.items'], /Knee strength/);
  assert.equal((await pro.get(`/programmes/${draft.id}`)).version, 1);
});

test('bad input names each field', async () => {
  const programme = await addProgramme(pro, client);
  const {body} = await pro.call(
    'PUT',
    `/programmes/${programme.id}`,
    editOf(programme, {sets: 21}, {startDate: '2027-02-30'}),
  );
  assert.deepEqual(body.fields, {
    startDate: 'Enter a real date.',
    'workouts.0.items.0.sets': 'Enter 20 or less.',
  });
});

test('someone else’s exercise is refused like one that doesn’t exist', async () => {
  const programme = await addProgramme(pro, client);
  const theirs = await addExercise(await server.addPro());
  for (const exerciseId of [theirs.id, randomUUID(), 'nonsense']) {
    assert.equal(
      (
        await pro.call(
          'PUT',
          `/programmes/${programme.id}`,
          editOf(programme, {exerciseId}),
        )
      ).status,
      403,
    );
  }
});

test('only a programme that was never published can be deleted', async () => {
  const published = await addProgramme(pro, client);
  const draft = await addProgramme(pro, client, {
    title: 'Draft',
    publish: false,
  });
  await pro.delete(`/programmes/${draft.id}`);
  assert.equal(
    (await pro.call('DELETE', `/programmes/${published.id}`)).status,
    409,
  );
  assert.deepEqual(await statuses(), {'Knee rehab': 'published'});
});
