import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {uploadPhoto} from '../../support/media.js';
import {addTeam, addToCareTeam} from '../../support/records.js';
import {startServer, uniqueEmail} from '../../support/server.js';
import {connect, say} from '../../support/sockets.js';

const server = await startServer();
after(server.stop);

/** `teammate` is in `pro`'s team, but not yet on `client`'s care team. */
async function createFixture() {
  const pro = await server.addPro();
  const teammate = await server.addPro({name: 'Jonas Berg'});
  await addTeam(pro, teammate);
  return {pro, teammate, client: await server.addClient(pro)};
}

const getMemberUrl = (client, member) =>
  `/clients/${client.clientId}/care-team/${member.id}`;

async function listCareTeamNames(client) {
  const {careTeam} = await client.get(`/clients/${client.clientId}`);
  return careTeam.map(({name}) => name);
}

const handOver = (pro, teammate, clients, options) =>
  pro.call('POST', '/hand-overs', {
    toProId: teammate.id,
    clientIds: clients.map(({clientId}) => clientId),
    ...options,
  });

test('adding a teammate twice lists them once for the client', async () => {
  const {pro, teammate, client} = await createFixture();
  await addToCareTeam(pro, client, teammate);
  await addToCareTeam(pro, client, teammate);
  assert.deepEqual(await listCareTeamNames(client), [
    'Maya Chen',
    'Jonas Berg',
  ]);
});

test('the client is notified when someone joins their care team', async () => {
  const {pro, teammate, client} = await createFixture();
  await client.put('/me/device-token', {token: client.id, platform: 'ios'});
  await addToCareTeam(pro, client, teammate);
  await server.runJobs();
  const pushes = server.push.items.filter(({userId}) => userId === client.id);
  assert.deepEqual(
    pushes.map(({title}) => title),
    ['Someone has joined your care team'],
  );
});

test('a professional outside the team cannot be added', async () => {
  const soloPro = await server.addPro();
  const otherSoloPro = await server.addPro();
  const client = await server.addClient(soloPro);
  await assert.rejects(
    addToCareTeam(soloPro, client, otherSoloPro),
    /answered 403/,
  );
});

test('removal revokes access to the thread’s photos', async () => {
  const {pro, teammate, client} = await createFixture();
  await addToCareTeam(pro, client, teammate);
  const imageUrl = await uploadPhoto(server, client);
  await say(client, client, 'My knee', {imageUrl});
  assert.equal((await teammate.call('GET', imageUrl)).status, 200);
  await pro.delete(getMemberUrl(client, teammate));
  assert.equal((await teammate.call('GET', imageUrl)).status, 403);
});

test('removal stops the client’s messages on an open socket', async () => {
  const {pro, teammate, client} = await createFixture();
  const otherClient = await server.addClient(teammate);
  await addToCareTeam(pro, client, teammate);
  const connection = await connect(server.url, teammate);

  await pro.delete(getMemberUrl(client, teammate));
  assert.equal(
    (await connection.next('record.removed')).clientId,
    client.clientId,
  );
  await say(client, client, 'After removal');
  await say(otherClient, otherClient, 'Still in care');
  assert.equal(
    (await connection.next('message.new')).message.text,
    'Still in care',
  );
});

test('the last professional cannot leave', async () => {
  const {pro, client} = await createFixture();
  const {body} = await pro.call('DELETE', getMemberUrl(client, pro));
  assert.equal(body.code, 'last_professional');
});

test('concurrent removals leave one professional', async () => {
  const {pro, teammate, client} = await createFixture();
  await addToCareTeam(pro, client, teammate);
  await Promise.all([
    pro.call('DELETE', getMemberUrl(client, teammate)),
    teammate.call('DELETE', getMemberUrl(client, pro)),
  ]);
  assert.equal((await listCareTeamNames(client)).length, 1);
});

test('a hand-over replaces the professional on every listed care team', async () => {
  const {pro, teammate, client} = await createFixture();
  const clients = [client, await server.addClient(pro)];
  await handOver(pro, teammate, clients);
  assert.deepEqual(await Promise.all(clients.map(listCareTeamNames)), [
    ['Jonas Berg'],
    ['Jonas Berg'],
  ]);
});

test('a hand-over with stayOnCareTeam keeps both professionals', async () => {
  const {pro, teammate, client} = await createFixture();
  await handOver(pro, teammate, [client], {stayOnCareTeam: true});
  assert.deepEqual(await listCareTeamNames(client), [
    'Maya Chen',
    'Jonas Berg',
  ]);
});

test('a hand-over that lists another professional’s client changes nothing', async () => {
  const {pro, teammate, client} = await createFixture();
  const foreignClient = await server.addClient(await server.addPro());
  assert.equal(
    (await handOver(pro, teammate, [client, foreignClient])).status,
    403,
  );
  assert.deepEqual(await listCareTeamNames(client), ['Maya Chen']);
});

test('a hand-over with copyRules copies rules for the listed clients only', async () => {
  const {pro, teammate, client} = await createFixture();
  await server.addClient(teammate);
  await pro.post('/rules', {
    type: 'inactivity',
    thresholdDays: 3,
    clientIds: 'all',
    messageTemplate: 'How are you?',
  });
  await handOver(pro, teammate, [client], {copyRules: true});
  const {items} = await teammate.get('/rules');
  assert.deepEqual(
    items.map(({clientIds}) => clientIds),
    [[client.clientId]],
  );
});

test('a hand-over moves a pending client invite to the teammate', async () => {
  const {pro, teammate} = await createFixture();
  const invite = await pro.post('/invites', {
    name: 'Noor Haddad',
    email: uniqueEmail(),
  });
  await handOver(pro, teammate, [invite]);
  const {proName} = await server.stranger.post('/invites/check', {
    code: invite.code,
  });
  assert.equal(proName, 'Jonas Berg');
});

test('a hand-over is recorded in the access history', async () => {
  const {pro, teammate, client} = await createFixture();
  await handOver(pro, teammate, [client]);
  const {items} = await teammate.get(
    `/clients/${client.clientId}/access-history`,
  );
  assert.deepEqual(
    items.map(({proName, action, area}) => [proName, action, area]),
    [['Maya Chen', 'changed', 'Teams']],
  );
});

test('the hand-over email names no client', async () => {
  const {pro, teammate, client} = await createFixture();
  await handOver(pro, teammate, [client]);
  await server.runJobs();
  const mail = server.inbox
    .mailTo(teammate.email)
    .find(({subject}) => subject.includes('handed over'));
  assert.doesNotMatch(mail.subject + mail.text, /Sam|Rivera/);
});
