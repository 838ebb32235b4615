import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import range from 'lodash/range.js';
import {actAs} from '../../../dev/server/people.js';
import {LIMITS} from '../../../domain/limits.js';
import {CLOSE_CODES} from '../../../domain/messages/socket.js';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, startServer} from '../../support/server.js';
import {connect, say, socketTo} from '../../support/sockets.js';

const server = await startServer();
after(() => server.stop());

async function conversation() {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const [atDesk, onPhone] = await Promise.all([
    connect(server.url, pro),
    connect(server.url, client),
  ]);
  const write = (socket, clientMsgId, text = clientMsgId) =>
    socket.send({
      type: 'message.send',
      threadId: client.threadId,
      clientMsgId,
      text,
    });
  return {pro, client, threadId: client.threadId, atDesk, onPhone, write};
}

test('the handshake needs a sign-in', async () => {
  for (const token of [undefined, 'not-a-token']) {
    const [error] = await once(socketTo(server.url, {token}), 'error');
    assert.match(error.message, /401/);
  }
});

test('messages arrive in order, once each however often they are sent', async () => {
  const {client, threadId, atDesk, onPhone, write} = await conversation();
  const otherTab = await connect(server.url, client);
  for (const id of ['one', 'two', 'one', 'three']) {
    write(onPhone, id);
    write(otherTab, id);
  }
  for (const socket of [onPhone, otherTab]) {
    for (const seq of [1, 2, 1, 3])
      assert.equal((await socket.next('message.sent')).message.seq, seq);
  }
  for (const text of ['one', 'two', 'three'])
    assert.equal((await atDesk.next('message.new')).message.text, text);
  assert.equal(
    (await client.get(`/threads/${threadId}/messages`)).items.length,
    3,
  );
});

test('4,000 characters of any script arrive whole, and one more is refused', async () => {
  const {atDesk, onPhone, write} = await conversation();
  for (const unit of ['🦵', '膝', 'ड', '"', '\\', '<']) {
    write(onPhone, unit, unit.repeat(4000));
    assert.equal(
      (await atDesk.next('message.new')).message.text,
      unit.repeat(4000),
    );
  }
  write(onPhone, 'long', '🦵'.repeat(4001));
  const {status, clientMsgId, fields} = await onPhone.next('error');
  assert.deepEqual(
    [status, clientMsgId, fields],
    [400, 'long', {text: 'Use at most 4,000 characters.'}],
  );
});

test('typing and reading reach the others', async () => {
  const {pro, client, threadId, atDesk, onPhone} = await conversation();
  onPhone.send({type: 'typing', threadId});
  assert.equal((await atDesk.next('typing')).name, 'Sam Rivera');

  const first = await say(client, client, 'Hello');
  await say(client, client, 'Are you there?');
  for (const [upTo, seq] of [
    [first.id, 1],
    [99, 2],
  ]) {
    atDesk.send({type: 'read', threadId, upTo});
    const read = await onPhone.next('read');
    assert.deepEqual([read.userId, read.upTo], [pro.id, seq]);
  }
  assert.ok(!onPhone.frames.some(({type}) => type === 'typing'));
});

test('a published programme and a pain flag are announced', async () => {
  const {pro, client, atDesk, onPhone} = await conversation();
  const programme = await addProgramme(pro, client);
  assert.equal(
    (await onPhone.next('record.changed')).clientId,
    client.clientId,
  );
  const log = await client.post('/logs', logOf(programme, MONDAY, {pain: 8}));
  assert.equal((await atDesk.next('flag.pain')).logId, log.id);
});

test('someone removed from the care team can neither act nor hear on their open socket', async () => {
  const {pro, client, threadId, atDesk} = await conversation();
  const another = await server.addClient(pro);
  await server.db
    .deleteFrom('careTeam')
    .where('clientId', '=', client.clientId)
    .execute();
  for (const type of ['message.send', 'typing', 'read']) {
    atDesk.send({type, threadId, clientMsgId: 'late', text: 'Hello', upTo: 1});
    assert.equal((await atDesk.next('error')).status, 403);
  }
  await say(client, client, 'Private');
  await say(another, another, 'Still yours');
  assert.equal((await atDesk.next('message.new')).message.text, 'Still yours');
});

test('signing out closes that sign-in’s socket and no other', async () => {
  const {client, onPhone} = await conversation();
  const onTablet = await connect(
    server.url,
    await actAs(server.app, client.id),
  );
  await client.post('/auth/signout');
  assert.equal(await onPhone.closed, CLOSE_CODES.signedOut);
  onTablet.send({type: 'ping'});
  assert.equal((await onTablet.next('pong')).userId, client.id);
});

test('a malformed frame gets an error, and the socket carries on', async () => {
  const {threadId, onPhone, write} = await conversation();
  const sending = {type: 'message.send', threadId, clientMsgId: 'x'};
  const malformed = [
    null,
    [],
    7,
    {},
    {type: 'constructor'},
    {type: 'typing'},
    {type: 'read', threadId, upTo: -1},
    sending,
    {...sending, text: 'a\0b'},
  ];
  for (const data of [
    '{',
    Buffer.from([255, 0]),
    ...malformed.map((frame) => JSON.stringify(frame)),
  ]) {
    onPhone.socket.send(data);
    assert.equal((await onPhone.next('error')).status, 400, String(data));
  }
  write(onPhone, 'fine');
  assert.equal((await onPhone.next('message.sent')).message.seq, 1);
});

test('an oversized frame or a flood closes that socket alone', async () => {
  const {client, threadId, atDesk, onPhone, write} = await conversation();
  const oversized = await connect(server.url, client);
  oversized.socket.send('x'.repeat(LIMITS.frameBytes + 1));
  assert.equal(await oversized.closed, 1009);

  const flooding = await connect(server.url, client);
  range(3000).forEach(() => flooding.send({type: 'typing', threadId}));
  assert.equal(await flooding.closed, CLOSE_CODES.flooding);

  write(onPhone, 'calm');
  assert.equal((await atDesk.next('message.new')).message.text, 'calm');
});

test('after the database connection drops, sockets are told to catch up and events flow again', async () => {
  const {atDesk, onPhone, write} = await conversation();
  await server.services.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen stepwell_live'`);
  await atDesk.next('resync');
  write(onPhone, 'back');
  assert.equal((await atDesk.next('message.new')).message.text, 'back');
});
