import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import range from 'lodash/range.js';
import {prepared} from '../../../server/database/prepared.js';
import {inTransaction} from '../../../server/database/transaction.js';
import {postMessages} from '../../../server/messages/posting.js';
import {unreadCount} from '../../../server/messages/unread.js';
import {addProgramme} from '../../support/records.js';
import {startServer} from '../../support/server.js';
import {connect} from '../../support/sockets.js';

const server = await startServer();
after(() => server.stop());

const textsIn = async (client) =>
  (await client.get(`/threads/${client.threadId}/messages`)).items.map(
    ({text}) => text,
  );

const pushesTo = ({id}) =>
  server.push.items.filter(({userId}) => userId === id);

const from = (sender, {clientId}, text, automated) => ({
  clientId,
  senderId: sender.id,
  text,
  automated,
});

const readThread = prepared(`
  select t.*, ${unreadCount('t', '$2')} as for_pro, ${unreadCount('t', '$3', 'client')} as for_client
  from threads t where id = $1`);

test('batches posted at the same time number each thread without gaps', async () => {
  const pro = await server.addPro();
  const clients = [await server.addClient(pro), await server.addClient(pro)];
  await Promise.all(
    range(8).map((batch) =>
      postMessages(
        server.services,
        range(4).map((n) =>
          from(pro, clients[(batch + n) % 2], `${batch}.${n}`),
        ),
      ),
    ),
  );
  for (const client of clients) {
    const {items} = await client.get(`/threads/${client.threadId}/messages`);
    assert.deepEqual(
      items.map(({seq}) => seq),
      range(16, 0),
    );
  }
});

test('one batch’s messages reach a socket in their thread’s order', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const {next} = await connect(server.url, client);
  await postMessages(
    server.services,
    ['a', 'b', 'c'].map((text) => from(pro, client, text)),
  );
  for (const expectedSeq of [1, 2, 3])
    assert.equal((await next('message.new')).message.seq, expectedSeq);
});

test('an automated message is unread for the client only, and answers nothing', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  async function post(...messages) {
    await postMessages(server.services, messages);
    return (await readThread(server.db, client.threadId, pro.id, client.id))[0];
  }
  const asked = await post(from(client, client, 'Is this normal?'));
  const waiting = await post(
    from(client, client, 'Hello?'),
    from(pro, client, 'Time to train', true),
  );
  assert.deepEqual(
    [
      waiting.awaitingReplySince,
      waiting.lastProMessageAt,
      waiting.forPro,
      waiting.forClient,
    ],
    [asked.lastClientMessageAt, null, 2, 1],
  );
  assert.equal(
    (await post(from(pro, client, 'Yes.'))).awaitingReplySince,
    null,
  );
  const again = await post(
    from(pro, client, 'Rest it.'),
    from(client, client, 'How long?'),
  );
  assert.equal(again.awaitingReplySince, again.lastClientMessageAt);
});

test('a transaction that fails leaves no message and no push', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  await assert.rejects(
    inTransaction(server.services, async (services) => {
      await postMessages(services, [from(pro, client, 'Never sent')]);
      throw new Error('Interrupted');
    }),
    /Interrupted/,
  );
  await server.runJobs();
  assert.deepEqual([await textsIn(client), pushesTo(client)], [[], []]);
});

test('publishing posts the professional’s message and tells the client', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  await addProgramme(pro, client, {message: 'Here is phase 2.'});
  await server.runJobs();
  assert.deepEqual(await textsIn(client), ['Here is phase 2.']);
  assert.deepEqual(
    pushesTo(client).map(({title}) => title),
    ['New message', 'Programme updated'],
  );
  assert.deepEqual(pushesTo(pro), []);
});
