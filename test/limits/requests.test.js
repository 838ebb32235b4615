import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import times from 'lodash/times.js';
import WebSocket from 'ws';
import {addExercise} from '../support/records.js';
import {MONDAY} from '../support/server.js';
import {
  assertAccepted,
  assertRefused,
  postFile,
  startCappedServer,
} from './support/cappedServer.js';
import {KB, MB} from './support/files.js';

const server = await startCappedServer({memoryCapMb: 512});
const pro = await server.addPro();
const client = await server.addClient(pro);
const exercise = await addExercise(pro);

const padJson = (value, byteCount) => JSON.stringify(value).padEnd(byteCount);

function buildProgramme({
  workouts = 1,
  items = 1,
  steps = 0,
  weeks = 52,
  sets = 3,
}) {
  const buildItem = () => ({
    exerciseId: exercise.id,
    sets,
    targetReps: 10,
    steps: times(steps, (index) => ({
      fromWeek: index + 2,
      targetReps: index + 11,
    })),
  });
  return {
    clientId: client.clientId,
    title: 'Knee rehab',
    startDate: MONDAY,
    weeks,
    publish: true,
    workouts: times(workouts, (index) => ({
      name: `Workout ${index}`,
      weekday: (index % 7) + 1,
      items: times(items, buildItem),
    })),
  };
}

const postProgramme = (body) => pro.call('POST', '/programmes', body);

test('a JSON body may have 1 MB', async () => {
  const post = (byteCount) =>
    pro.call(
      'POST',
      '/exercises',
      padJson({name: 'Plank', measure: 'time'}, byteCount),
    );
  assertAccepted(await post(MB));
  assertRefused(await post(MB + 1), 413, /limit of 1 MB/);
});

test('a programme’s body may have 8 MB', async () => {
  const programme = buildProgramme({workouts: 400, items: 40});
  for (const item of programme.workouts.flatMap(({items}) => items))
    item.notes = 'x'.repeat(400);
  assertAccepted(await postProgramme(padJson(programme, 8 * MB)));
  assertRefused(
    await postProgramme(padJson(programme, 8 * MB + 1)),
    413,
    /limit of 8 MB/,
  );
});

for (const [field, limit, expectedMessage] of [
  ['workouts', 400, /at most 400 workouts/],
  ['items', 40, /at most 40 exercises/],
  ['weeks', 52, /weeks: Enter 52 or less/],
  ['sets', 20, /sets: Enter 20 or less/],
]) {
  test(`the limit for ${field} is ${limit}`, async () => {
    const post = (count) => postProgramme(buildProgramme({[field]: count}));
    assertAccepted(await post(limit));
    assertRefused(await post(limit + 1), 400, expectedMessage);
  });
}

test('a programme may have 60,000 steps', async () => {
  const programme = buildProgramme({workouts: 30, items: 40, steps: 50});
  assertAccepted(await postProgramme(programme));
  programme.workouts[0].items[0].steps.push({fromWeek: 52});
  assertRefused(await postProgramme(programme), 400, /at most 60,000/);
});

test('a socket frame may have 64 KB', async () => {
  const user = await server.addPro();
  const socket = new WebSocket(`${server.url.replace('https', 'wss')}/ws`, {
    headers: {authorization: `Bearer ${user.token}`},
    ca: server.certificate,
    family: 4,
  });
  await once(socket, 'open');

  socket.send(padJson({type: 'ping'}, 64 * KB));
  const [frame] = await once(socket, 'message');
  assert.equal(JSON.parse(frame).type, 'pong');

  socket.send(padJson({type: 'ping'}, 64 * KB + 1));
  const [closeCode] = await once(socket, 'close');
  assert.equal(closeCode, 1009);
});

test('a CSV file of a million rows is refused within the memory cap', async () => {
  const file = new Blob(['Name,Email\n', 'a,b\n'.repeat(1_000_000)]);
  const response = await postFile(pro, '/imports/preview', file, 'clients.csv');
  assertRefused(response, 400, /2,000 clients.* 400,000 cells/);
});
