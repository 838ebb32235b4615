// Sockets connect to a production process, and changes are made in this one.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {dateIn, weekdayOf} from '../../../domain/dates.js';
import {deploy} from '../../support/production.js';
import {addProgramme, logOf} from '../../support/records.js';
import {startServer} from '../../support/server.js';
import {connect, say} from '../../support/sockets.js';

// Identifies the other process's connections in pg_stat_activity.
const PGAPPNAME = 'stepwell-other-process';

const server = await startServer();
const release = await deploy();
after(async () => {
  await release.remove();
  await server.stop();
});
server.clock.moveTo(new Date().toISOString());
const today = dateIn(server.clock.now(), 'UTC');
const {DATABASE_URL, MEDIA_DIR} = server.env;
const {url} = await release.start({DATABASE_URL, MEDIA_DIR, PGAPPNAME});

const openRemoteSocket = (user) =>
  connect(url, user, {ca: release.certificate});

const publishProgramme = (pro, client) =>
  addProgramme(pro, client, {startDate: today, weekdays: [weekdayOf(today)]});

async function createUsers() {
  const pro = await server.addPro();
  return {pro, client: await server.addClient(pro)};
}

test('a message reaches the recipient and the sender’s other devices', async () => {
  const {pro, client} = await createUsers();
  const sockets = await Promise.all([pro, client].map(openRemoteSocket));
  const message = await say(client, client, 'Hello');
  for (const socket of sockets)
    assert.deepEqual((await socket.next('message.new')).message, message);
});

test('a read mark reaches the sender and the reader’s other devices', async () => {
  const {pro, client} = await createUsers();
  const sockets = await Promise.all([pro, client].map(openRemoteSocket));
  const {seq} = await say(client, client, 'Hello');
  await pro.post(`/threads/${client.threadId}/read`, {upTo: seq});
  for (const socket of sockets)
    assert.equal((await socket.next('read')).upTo, seq);
});

test('a published programme reaches the client', async () => {
  const {pro, client} = await createUsers();
  const socket = await openRemoteSocket(client);
  await publishProgramme(pro, client);
  assert.equal((await socket.next('record.changed')).clientId, client.clientId);
});

test('a new log and its pain flag reach the care team', async () => {
  const {pro, client} = await createUsers();
  const programme = await publishProgramme(pro, client);
  const socket = await openRemoteSocket(pro);
  const log = await client.post('/logs', logOf(programme, today, {pain: 8}));
  assert.equal((await socket.next('record.changed')).clientId, client.clientId);
  assert.equal((await socket.next('flag.pain')).logId, log.id);
});

test('events resume after the process loses every database connection', async () => {
  const {pro, client} = await createUsers();
  const socket = await openRemoteSocket(pro);
  await server.services.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = $1`,
    [PGAPPNAME],
  );
  await socket.next('resync');
  await say(client, client, 'Still there?');
  assert.equal((await socket.next('message.new')).message.text, 'Still there?');
});
