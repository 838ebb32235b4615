import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {strFromU8, unzipSync} from 'fflate';
import {actAs} from '../../../dev/server/people.js';
import {addPasskey} from '../../support/authenticator.js';
import {
  CLIENT_MARK,
  PRO_MARK,
  useEveryFeature,
} from '../../support/everyFeature.js';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, startServer, uniqueEmail} from '../../support/server.js';
import {emailedCode, otherThan} from '../../support/signIn.js';
import {connect, say} from '../../support/sockets.js';

const server = await startServer();
after(server.stop);
const {stranger} = server;

const pushesTo = ({id}) =>
  server.push.items.filter(({userId}) => userId === id).map(({title}) => title);

function assertDeletionNotice({status, body}) {
  assert.deepEqual([status, body.code], [403, 'account_deleted']);
  assert.match(body.message, /erased on 29 March 2027/);
}

async function download(person, url) {
  const files = unzipSync(await person.get(url));
  return {
    media: Object.keys(files)
      .filter((name) => name.startsWith('media/'))
      .map((name) => `/${name}`)
      .sort(),
    read: (name, field) =>
      JSON.parse(strFromU8(files[`${name}.json`])).map((row) => row[field]),
    text: Object.values(files)
      .map((bytes) => strFromU8(bytes))
      .join(),
  };
}

test('a request ends every sign-in, and only someone who proves the account is told why', async () => {
  const client = await server.addClient(await server.addPro());
  const otherDevice = await actAs(server.app, client.id);
  const {closed} = await connect(server.url, otherDevice);
  const passkey = await addPasskey(client, server.url);

  assert.equal((await client.call('POST', '/me/deletion')).status, 204);
  await closed;
  assertDeletionNotice(await otherDevice.call('GET', '/me'));
  assert.deepEqual(await otherDevice.get('/auth/session'), {user: null});

  const {email} = client;
  const code = await emailedCode(server, email);
  const verify = (code) =>
    stranger.call('POST', '/auth/code/verify', {email, code});
  assert.equal((await verify(otherThan(code))).body.code, 'code_wrong');
  assertDeletionNotice(await verify(code));
  const assertion = passkey.get(await stranger.post('/auth/passkey/options'));
  assertDeletionNotice(await stranger.call('POST', '/auth/passkey', assertion));
});

test('a client’s care team is told, and the record is archived and read-only', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const record = `/clients/${client.clientId}`;
  await say(client, client, 'Thank you');
  await Promise.all([1, 2].map(() => client.call('POST', '/me/deletion')));
  await server.runJobs();

  assert.deepEqual(
    pushesTo(pro).filter((title) => title !== 'New message'),
    ['A client has asked for deletion'],
  );
  assert.match(server.inbox.mailTo(client.email)[0].text, /29 March 2027/);
  assert.equal((await pro.get(record)).status, 'archived');
  assert.equal(
    (await pro.call('POST', `${record}/restore`)).body.code,
    'read_only',
  );
  const {items} = await pro.get(`/threads/${client.threadId}/messages`);
  assert.equal(items[0].senderName, 'Deleted user');
  const {read} = await download(pro, `${record}/export`);
  assert.deepEqual(read('messages', 'text'), ['Thank you']);
});

test('a professional’s invites stop, and only clients left with nobody are archived and told', async () => {
  const [pro, colleague] = [await server.addPro(), await server.addPro()];
  const [alone, shared] = [
    await server.addClient(pro),
    await server.addClient(pro),
  ];
  const second = await colleague.post('/invites', {
    name: shared.name,
    email: shared.email,
  });
  await shared.post('/me/invites/answer', {code: second.code, accept: true});
  const {code} = await pro.post('/invites', {
    name: 'Noor Haddad',
    email: uniqueEmail(),
  });

  await pro.post('/me/deletion');
  await server.runJobs();

  const standing = async (client) => {
    const {status, careTeamProIds} = await client.get(
      `/clients/${client.clientId}`,
    );
    return [status, careTeamProIds, pushesTo(client)];
  };
  assert.deepEqual(await standing(alone), [
    'archived',
    [],
    ['Your care team has changed'],
  ]);
  assert.deepEqual(await standing(shared), ['active', [colleague.id], []]);
  const {body} = await stranger.call('POST', '/invites/check', {code});
  assert.equal(body.code, 'invalid_invite');
});

test('a download holds one’s own records and photos, and nothing that one may not see', async () => {
  const {pro, client, photos, exercise, unused} = await useEveryFeature(server);
  const neighbour = await server.addClient(pro, {name: 'Aiko Mori'});
  await say(neighbour, neighbour, 'My ankle');

  const clients = await download(client, '/me/export');
  assert.deepEqual(clients.read('account', 'email'), [client.email]);
  assert.deepEqual(clients.read('logs', 'pain'), [8]);
  assert.deepEqual(clients.read('programmes', 'title'), [
    `${CLIENT_MARK} knee`,
  ]);
  assert.deepEqual(clients.media, [photos.client, photos.pro].sort());
  assert.doesNotMatch(clients.text, /Next phase|Aiko|My ankle|hash/i);

  const pros = await download(pro, '/me/export');
  assert.deepEqual(pros.read('exercises', 'name'), [
    exercise.name,
    unused.name,
  ]);
  assert.deepEqual(pros.read('messages', 'text'), [PRO_MARK]);
  assert.deepEqual(
    pros.media,
    [photos.pro, exercise.mediaUrl, unused.mediaUrl].sort(),
  );
});

test('a client’s download has their logs as CSV, in their own units', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  await client.patch('/me', {units: 'lb'});
  await client.post('/logs', logOf(await addProgramme(pro, client), MONDAY));

  const files = unzipSync(await client.get('/me/export'));

  assert.match(strFromU8(files['logs.csv']), /"Step-up",,,1,10,,,17\.64,/);
});
