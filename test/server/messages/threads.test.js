import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import range from 'lodash/range.js';
import {postMessages} from '../../../server/messages/posting.js';
import {uploadPhoto} from '../../support/media.js';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, START, startServer} from '../../support/server.js';
import {say} from '../../support/sockets.js';

const server = await startServer();
after(() => server.stop());

async function pair() {
  server.clock.moveTo(START);
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  return {pro, client, path: `/threads/${client.threadId}`};
}

test('the list puts the latest conversation first, with its last message and unread count', async () => {
  const {pro, client, path} = await pair();
  const quiet = await server.addClient(pro, {name: 'Aiko Mori'});
  for (const text of ['One', 'Two', 'Three']) await say(client, client, text);
  await postMessages(server.services, [
    {
      clientId: quiet.clientId,
      senderId: pro.id,
      text: 'Time to train',
      automated: true,
    },
  ]);
  await pro.post(`${path}/read`, {upTo: 1});
  await pro.post(`${path}/read`, {upTo: 0});

  const {items} = await pro.get('/threads');
  assert.deepEqual(
    items.map((thread) => [
      thread.clientName,
      thread.lastMessage.text,
      thread.unreadCount,
    ]),
    [
      ['Sam Rivera', 'Three', 2],
      ['Aiko Mori', 'Time to train', 0],
    ],
  );
  assert.deepEqual(items[0].memberIds, [client.id, pro.id]);
});

test('the list keeps an unread question that an automated message followed', async () => {
  const {pro, client} = await pair();
  await say(client, client, 'Can I swim?');
  await postMessages(server.services, [
    {
      clientId: client.clientId,
      senderId: pro.id,
      text: 'Time to train',
      automated: true,
    },
  ]);
  const {items} = await pro.get('/threads');
  assert.equal(items[0].lastUnreadMessage.text, 'Can I swim?');
});

test('pages lead back to the first message', async () => {
  const {pro, client, path} = await pair();
  await postMessages(
    server.services,
    range(95).map((n) => ({
      clientId: client.clientId,
      senderId: pro.id,
      text: `${n}`,
    })),
  );
  let page = await client.get(`${path}/messages`);
  const messages = [...page.items];
  while (page.nextCursor) {
    page = await client.get(`${path}/messages?cursor=${page.nextCursor}`);
    messages.push(...page.items);
  }
  assert.deepEqual(
    messages.map(({seq}) => seq),
    range(95, 0),
  );
});

test('for someone new to the care team, only what awaits a reply is unread', async () => {
  const {pro, client, path} = await pair();
  for (const sender of [client, client, pro, client])
    await say(sender, client, 'Hello');
  const colleague = await server.addPro({name: 'Jonas Berg'});
  await server.db
    .insertInto('careTeam')
    .values({
      clientId: client.clientId,
      proId: colleague.id,
      addedAt: server.clock.now(),
    })
    .execute();
  const thread = await colleague.get(path);
  assert.equal(thread.unreadCount, 1);
  assert.deepEqual(
    thread.members.map(({name}) => name),
    ['Sam Rivera', 'Maya Chen', 'Jonas Berg'],
  );
});

test('a message carries only its sender’s photo, and quotes only this client’s log', async () => {
  const {pro, client} = await pair();
  const other = await server.addClient(pro);
  const log = await client.post(
    '/logs',
    logOf(await addProgramme(pro, client), MONDAY),
  );
  const imageUrl = await uploadPhoto(server, pro);

  const sent = await say(pro, client, '', {imageUrl, logId: log.id});
  assert.deepEqual(
    [sent.imageUrl, sent.quote.workoutName],
    [imageUrl, 'Knee strength'],
  );
  await assert.rejects(say(pro, other, 'Well done', {logId: log.id}), /403/);
  await assert.rejects(say(other, other, '', {imageUrl}), /403/);
});

test('clients see an away notice through its last day', async () => {
  const {pro, client, path} = await pair();
  const notices = async () =>
    (await client.get(path)).members.flatMap(
      ({awayNotice}) => awayNotice ?? [],
    );
  const past = await pro.call('PUT', '/me/away-notice', {
    text: 'Away',
    until: '2027-02-28',
  });
  assert.deepEqual(past.body.fields, {until: 'Choose today or a later day.'});

  await pro.put('/me/away-notice', {text: 'Back on Tuesday', until: MONDAY});
  assert.deepEqual(await notices(), ['Back on Tuesday']);
  server.clock.moveTo('2027-03-02T00:00:00Z');
  assert.deepEqual(await notices(), []);
  assert.deepEqual(await pro.get('/me/away-notice'), {text: '', until: null});
});

test('after a deletion request the thread is closed, and their messages show “Deleted user”', async () => {
  const {pro, client, path} = await pair();
  await say(client, client, 'Goodbye');
  await server.db
    .updateTable('users')
    .set({deletionRequestedAt: START})
    .where('id', '=', client.id)
    .execute();
  const thread = await pro.get(path);
  assert.deepEqual(
    [thread.closed, thread.lastMessage.senderName],
    ['deletion', 'Deleted user'],
  );
  await assert.rejects(say(pro, client, 'Wait'), /read_only/);
});
