// What reaches a client's record when it replaces another: after a second invite, or a detach.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, startServer, uniqueEmail} from '../../support/server.js';
import {connect, say} from '../../support/sockets.js';

const server = await startServer();
after(server.stop);

async function sendSecondInvite() {
  const client = await server.addClient(await server.addPro());
  const pro = await server.addPro({name: 'Jonas Berg'});
  const person = {name: client.name, email: client.email};
  const invite = await pro.post('/invites', person);
  const acceptInvite = () =>
    client.post('/me/invites/answer', {code: invite.code, accept: true});
  return {pro, client, person, invite, acceptInvite};
}

const detachAccount = (pro, {clientId, name}) =>
  pro.post(`/clients/${clientId}/detach`, {name, email: uniqueEmail()});

const addRuleFor = (pro, {clientId}) =>
  pro.post('/rules', {
    type: 'inactivity',
    thresholdDays: 3,
    messageTemplate: 'Hello',
    clientIds: [clientId],
  });

const addClinicLog = async (pro, invite) =>
  pro.post('/logs', logOf(await addProgramme(pro, invite), MONDAY));

test('messages written before a second invite is accepted reach the client', async () => {
  const {pro, client, invite, acceptInvite} = await sendSecondInvite();
  const invitedRecord = await pro.get(`/clients/${invite.clientId}`);
  await say(pro, invitedRecord, 'Welcome');
  await say(pro, invitedRecord, 'Keep the brace on');
  await acceptInvite();

  const {items} = await client.get(`/threads/${client.threadId}/messages`);
  assert.deepEqual(
    items.map(({senderName, text}) => `${senderName}: ${text}`),
    ['Jonas Berg: Keep the brace on', 'Jonas Berg: Welcome'],
  );
});

test('a clinic log made before a second invite is accepted stays in the archive', async () => {
  const {pro, invite, acceptInvite} = await sendSecondInvite();
  const log = await addClinicLog(pro, invite);
  await acceptInvite();

  assert.equal((await pro.call('GET', `/logs/${log.id}`)).status, 200);
  const {status, outcome} = await pro.get(`/clients/${invite.clientId}`);
  assert.deepEqual([status, outcome], ['archived', 'merged']);
});

test('a merged record cannot become a second live record for its address', async () => {
  const {pro, person, invite, acceptInvite} = await sendSecondInvite();
  await addClinicLog(pro, invite);
  await acceptInvite();

  const restore = await pro.call('POST', `/clients/${invite.clientId}/restore`);
  assert.equal(restore.status, 409);
  const reinvite = await pro.call('POST', '/invites', person);
  assert.equal(reinvite.body.code, 'client_active');
});

test('accepting a second invite refreshes the members of an open thread', async (context) => {
  const {client, acceptInvite} = await sendSecondInvite();
  const connection = await connect(server.url, client);
  context.after(() => connection.socket.close());
  await acceptInvite();
  await say(client, client, 'Hello');
  await connection.next('message.new');

  assert.ok(connection.frames.some(({type}) => type === 'thread.changed'));
});

test('a rule that names an invited record follows it into the client’s own', async () => {
  const {pro, client, invite, acceptInvite} = await sendSecondInvite();
  const rule = await addRuleFor(pro, invite);
  await acceptInvite();

  const {clientIds} = await pro.get(`/rules/${rule.id}`);
  assert.deepEqual(clientIds, [client.clientId]);
});

test('a rule that names a detached record follows it to the new one', async () => {
  const pro = await server.addPro();
  const wrongPerson = await server.addClient(pro);
  const rule = await addRuleFor(pro, wrongPerson);
  const invite = await detachAccount(pro, wrongPerson);

  const {clientIds} = await pro.get(`/rules/${rule.id}`);
  assert.deepEqual(clientIds, [invite.clientId]);
});

test('a client who was left out of rules is still left out after a detach', async () => {
  const pro = await server.addPro();
  const wrongPerson = await server.addClient(pro);
  await pro.patch(`/clients/${wrongPerson.clientId}/rules`, {leftOut: true});
  const {clientId} = await detachAccount(pro, wrongPerson);

  assert.equal((await pro.get(`/clients/${clientId}/rules`)).leftOut, true);
});
