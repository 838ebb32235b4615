import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {actAs} from '../../../dev/server/people.js';
import {addTime, MINUTE} from '../../../domain/dates.js';
import {tick} from '../../../server/jobs/runner.js';
import {notify} from '../../../server/notifications/notify.js';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, START, startServer} from '../../support/server.js';
import {connect, say} from '../../support/sockets.js';

const server = await startServer({env: {LOG_LEVEL: 'silent'}});
after(() => server.stop());

const pushesTo = ({id}) =>
  server.push.items.filter(({userId}) => userId === id);
const mailTo = ({email}) => server.inbox.mailTo(email);
const addPhone = (person, token = `phone-${person.id}`) =>
  person.put('/me/device-token', {token, platform: 'ios'});
const fail = async () => {
  throw new Error('Unavailable');
};

function runAfter(minutes) {
  server.clock.moveTo(addTime(START, minutes * MINUTE));
  return server.runJobs();
}

async function pair(fields) {
  server.clock.moveTo(START);
  await server.db.deleteFrom('notifications').execute();
  const pro = await server.addPro();
  return {pro, client: await server.addClient(pro, fields)};
}

test('a push says who wrote and nothing of what, and no email follows it', async (t) => {
  const {pro, client} = await pair();
  const {token} = await addPhone(client);
  const send = t.mock.method(server.push, 'send');
  await say(pro, client, 'How is the swelling?');
  await Promise.all([runAfter(16), runAfter(16)]);
  assert.deepEqual(
    send.mock.calls.map((call) => call.arguments),
    [
      [
        client.id,
        'New message',
        'Maya Chen sent you a message.',
        {
          tokens: [{token, platform: 'ios'}],
          link: `messages/${client.threadId}`,
        },
      ],
    ],
  );
  assert.deepEqual(mailTo(client), []);
});

test('with push or its kind switched off, the message is still posted', async () => {
  for (const [change, emails] of [
    [{push: false}, 1],
    [{messages: false}, 0],
    [{push: false, email: false}, 0],
  ]) {
    const {pro, client} = await pair();
    await addPhone(client);
    await client.patch('/me/notifications', change);
    await say(pro, client, 'Hello');
    await runAfter(16);
    const {unreadCount} = await client.get(`/threads/${client.threadId}`);
    assert.deepEqual(
      [unreadCount, pushesTo(client).length, mailTo(client).length],
      [1, 0, emails],
    );
  }
});

test('quiet hours, in the client’s zone, hold the push and not the message', async () => {
  const {pro, client} = await pair({tz: 'Pacific/Auckland'}); // 22:00 there
  await client.patch('/me/notifications', {
    quietHours: {from: '21:00', to: '07:00'},
  });
  const {seq} = await say(pro, client, 'Read before morning');
  await say(pro, client, 'Still unread');
  await runAfter(8 * 60 + 45);
  await client.post(`/threads/${client.threadId}/read`, {upTo: seq});
  assert.equal(
    (await client.get(`/threads/${client.threadId}/messages`)).items.length,
    2,
  );
  assert.deepEqual([pushesTo(client), mailTo(client)], [[], []]);
  await runAfter(9 * 60);
  assert.equal(pushesTo(client).length, 1);
});

test('a failing push is tried until it goes, once, and an email covers the wait', async (t) => {
  const {pro, client} = await pair();
  await addPhone(client);
  const failing = t.mock.method(server.push, 'send', fail);
  await say(pro, client, 'Hello');
  await runAfter(1);
  await runAfter(16);
  assert.deepEqual([pushesTo(client).length, mailTo(client).length], [0, 1]);
  failing.mock.restore();
  await runAfter(31);
  await runAfter(46);
  assert.deepEqual([pushesTo(client).length, mailTo(client).length], [1, 1]);
});

test('a push that a crashed process had claimed goes once its claim runs out', async () => {
  const {pro, client} = await pair();
  const claimFor = (interval) =>
    server.services.pool.query(
      'update notifications set claimed_until = now() + $1',
      [interval],
    );
  await say(pro, client, 'Hello');
  await claimFor('1 hour');
  await runAfter(1);
  assert.equal(pushesTo(client).length, 0);
  await claimFor('-1 second');
  await runAfter(2);
  assert.equal(pushesTo(client).length, 1);
});

test('with no gateway, what stays unread for 15 minutes gets one email with no health details', async (t) => {
  const {pro, client} = await pair();
  const tickAfter = (minutes) => {
    server.clock.moveTo(addTime(START, minutes * MINUTE));
    return tick({...server.services, push: null});
  };
  await say(pro, client, 'How is the swelling?');
  await say(pro, client, 'Ice the knee.');
  await tickAfter(14);
  const mailDown = t.mock.method(server.services.mailer, 'send', fail);
  await tickAfter(16);
  assert.deepEqual(mailTo(client), []);

  mailDown.mock.restore();
  await Promise.all([tickAfter(31), tickAfter(31)]);
  await tickAfter(46);
  const [{text, html}, ...others] = mailTo(client);
  assert.deepEqual(others, []);
  assert.match(
    text,
    new RegExp(
      `Maya Chen sent you a message[^]*/app/messages/${client.threadId}`,
    ),
  );
  assert.doesNotMatch(text + html, /swelling|knee/);
});

test('what was read, opened or seen in time gets no email', async () => {
  const {pro, client} = await pair();
  const programme = await addProgramme(pro, client, {message: 'Here it is.'});
  const log = await client.post('/logs', logOf(programme, MONDAY, {pain: 8}));
  const app = await connect(server.url, client);
  app.send({type: 'read', threadId: client.threadId, upTo: 1});
  app.send({type: 'seen'});
  app.send({type: 'ping'});
  await app.next('pong');
  await pro.post(`/logs/${log.id}/open`);
  await runAfter(16);
  assert.deepEqual([mailTo(client), mailTo(pro)], [[], []]);
});

test('the care team hears of a pain flag without the score or the name, while they are on it', async () => {
  const {pro, client} = await pair();
  const flag = () =>
    notify(server.services, [{kind: 'pain', clientId: client.clientId}]);
  await flag();
  await runAfter(1);
  await flag();
  await server.db.deleteFrom('careTeam').where('proId', '=', pro.id).execute();
  await runAfter(2);
  const [{title, body}, ...others] = pushesTo(pro);
  assert.doesNotMatch(title + body, /pain|Sam|\d/i);
  assert.deepEqual([others, pushesTo(client)], [[], []]);
});

test('a device token moves to whoever signs in there, and goes at sign-out or when the gateway rejects it', async (t) => {
  const {pro, client} = await pair();
  const holders = async () =>
    (
      await server.db
        .selectFrom('deviceTokens')
        .select('userId')
        .where('token', '=', 'shared')
        .execute()
    ).map(({userId}) => userId);
  await addPhone(pro, 'shared');
  await addPhone(client, 'shared');
  assert.deepEqual(await holders(), [client.id]);
  await client.post('/auth/signout');
  assert.deepEqual(await holders(), []);

  await addPhone(await actAs(server.app, client.id), 'shared');
  t.mock.method(server.push, 'send', async () => ({invalidTokens: ['shared']}));
  await say(pro, client, 'Hello');
  await runAfter(16);
  assert.deepEqual([await holders(), mailTo(client).length], [[], 1]);
});
