import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {addExercise, addProgramme, editOf} from '../../support/records.js';
import {MONDAY, START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

let pro, programme;
beforeEach(async () => {
  pro = await server.addPro();
  const item = {
    exerciseId: (await addExercise(pro)).id,
    sets: 3,
    targetReps: 10,
    targetLoadKg: 8,
    side: 'right',
    notes: 'Mind the graft',
    steps: [{fromWeek: 2, targetReps: 12, targetLoadKg: 9}],
  };
  programme = await addProgramme(pro, await server.addClient(pro), {
    items: [item],
  });
});

const personalIn = ({
  workouts: [
    {
      items: [item],
    },
  ],
}) => [item.targetLoadKg, item.steps[0].targetLoadKg, item.side, item.notes];
const programmesOf = async ({clientId}) =>
  (await pro.get(`/programmes?clientId=${clientId}`)).items;
const applying = (clients, fields) => ({
  clientIds: clients.map(({clientId}) => clientId),
  startDate: MONDAY,
  ...fields,
});

test('a template leaves out loads, sides and notes unless asked', async () => {
  assert.deepEqual(personalIn(await pro.post('/templates', programme)), [
    null,
    null,
    null,
    '',
  ]);
  assert.deepEqual(
    personalIn(
      await pro.post('/templates', {...programme, keepPersonal: true}),
    ),
    [8, 9, 'right', 'Mind the graft'],
  );
});

test('each client gets a copy of their own, once however often the request is repeated', async () => {
  const template = await pro.post('/templates', programme);
  const clients = [await server.addClient(pro), await server.addClient(pro)];
  const request = applying(clients, {publish: true, requestId: randomUUID()});
  await pro.post(`/templates/${template.id}/apply`, request);
  const {
    items: [first, second],
  } = await pro.post(`/templates/${template.id}/apply`, request);
  await pro.put(
    `/programmes/${first.id}`,
    editOf(await pro.get(`/programmes/${first.id}`), {sets: 1}),
  );
  await pro.delete(`/templates/${template.id}`);

  assert.equal(
    (await pro.get(`/programmes/${second.id}`)).workouts[0].items[0].sets,
    3,
  );
  for (const client of clients)
    assert.deepEqual(
      (await programmesOf(client)).map(({status}) => status),
      ['published'],
    );
});

test('one client outside the professional’s care means nobody gets a copy', async () => {
  const template = await pro.post('/templates', programme);
  const own = await server.addClient(pro);
  const outsider = await server.addClient(await server.addPro());
  assert.equal(
    (
      await pro.call(
        'POST',
        `/templates/${template.id}/apply`,
        applying([own, outsider]),
      )
    ).status,
    403,
  );
  assert.deepEqual(await programmesOf(own), []);
});

test('a teammate can use a shared template and its exercises, but not change it', async () => {
  const teammate = await server.addPro();
  const team = await server.db
    .insertInto('teams')
    .values({name: 'Clinic', ownerId: pro.id, createdAt: START})
    .returning('id')
    .executeTakeFirst();
  await server.db
    .updateTable('users')
    .set({teamId: team.id})
    .where('id', 'in', [pro.id, teammate.id])
    .execute();
  const address = `/templates/${(await pro.post('/templates', programme)).id}`;
  assert.equal((await teammate.call('GET', address)).status, 403);

  await pro.patch(address, {shared: true});
  const {items} = await teammate.post(
    `${address}/apply`,
    applying([await server.addClient(teammate)]),
  );
  assert.equal(items[0].status, 'draft');
  assert.equal(
    (await teammate.call('PATCH', address, {title: 'Mine'})).status,
    403,
  );
  assert.equal(
    (await (await server.addPro()).call('GET', address)).status,
    403,
  );
});

test('with a later start date, only a client who has a programme waits for the copy', async () => {
  const template = await pro.post('/templates', programme);
  const newClient = await server.addClient(pro);
  await pro.post(
    `/templates/${template.id}/apply`,
    applying([programme, newClient], {publish: true, startDate: '2027-03-15'}),
  );

  assert.equal(
    (await pro.get(`/programmes/${programme.id}`)).status,
    'published',
  );
  const scheduledCopy = (await programmesOf(programme)).find(
    ({id}) => id !== programme.id,
  );
  assert.equal(scheduledCopy.scheduled.startDate, '2027-03-15');
  assert.equal((await programmesOf(newClient))[0].status, 'published');
});
