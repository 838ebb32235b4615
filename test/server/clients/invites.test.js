import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {addTime, DAY, MINUTE} from '../../../domain/dates.js';
import {addProgramme, logOf} from '../../support/records.js';
import {MONDAY, START, startServer, uniqueEmail} from '../../support/server.js';
import {proveEmail} from '../../support/signIn.js';

const server = await startServer();
after(server.stop);
beforeEach(() => server.clock.moveTo(START));

const NO_LONGER_VALID = 'This invite is no longer valid';
const tz = 'Europe/Lisbon';

async function invited(fields) {
  const pro = await server.addPro();
  const person = {name: 'Sam Rivera', email: uniqueEmail(), ...fields};
  const invite = await pro.post('/invites', person);
  return {pro, invite, record: `/clients/${invite.clientId}`};
}

const redeem = (body) =>
  server.stranger.call('POST', '/invites/redeem', {tz, ...body});

async function join({email, code}) {
  const {signupToken} = (await proveEmail(server, email)).body;
  return redeem({signupToken, code});
}

async function emailedToken(pro, {clientId, email}) {
  await pro.post(`/clients/${clientId}/invite/email`, {email});
  return server.inbox.mailTo(email)[0].text.match(/token=([\w-]+)/)?.[1];
}

const hasAccount = async (email) =>
  'user' in (await proveEmail(server, email)).body;

test('an invite starts a record and sends nothing; its code, typed loosely, joins once', async () => {
  const {pro, invite, record} = await invited();
  assert.match(invite.code, /^[^01OIL]{6}$/);
  assert.equal(invite.expiresAt.slice(0, 13), '2027-03-15T09');
  assert.equal((await pro.get(record)).status, 'invited');
  assert.deepEqual(server.inbox.mailTo(invite.email), []);

  const typed = ` ${invite.code.slice(0, 3)} ${invite.code.slice(3)}`;
  const {body} = await join({
    email: invite.email.toUpperCase(),
    code: typed.toLowerCase(),
  });
  assert.equal(body.user.clientId, invite.clientId);
  const client = await pro.get(record);
  assert.deepEqual(
    [client.status, client.stage, client.tz, client.invite],
    ['active', 'rehab', tz, null],
  );
  const again = await join({...invite, email: uniqueEmail()});
  assert.equal(again.body.message, NO_LONGER_VALID);
});

test('an expired code, or a live one from another address, makes no account', async () => {
  const {invite} = await invited();
  const other = uniqueEmail();
  const {body} = await join({...invite, email: other});
  assert.equal(body.code, 'wrong_address');
  server.clock.moveTo(addTime(invite.expiresAt, MINUTE));
  assert.equal((await join(invite)).body.fields.code, NO_LONGER_VALID);
  assert.equal(await hasAccount(other), false);
  assert.equal(await hasAccount(invite.email), false);
});

test('after ten wrong codes in an hour, an address is refused even the right one', async () => {
  const {invite} = await invited();
  const {signupToken} = (await proveEmail(server, invite.email)).body;
  for (let tries = 0; tries < 10; tries++)
    assert.equal((await redeem({signupToken, code: '000000'})).status, 400);
  assert.equal((await redeem({signupToken, code: invite.code})).status, 429);
});

test('a code says only who it is from, and a link also whom it is for', async () => {
  const {pro, invite} = await invited();
  const check = (body) => server.stranger.post('/invites/check', body);
  const from = {proName: 'Maya Chen', clinicName: ''};
  assert.deepEqual(await check({code: invite.code}), from);
  assert.deepEqual(await check({token: await emailedToken(pro, invite)}), {
    ...from,
    name: 'Sam Rivera',
    email: invite.email,
    hasAccount: false,
  });
});

test('the first emailed link outlasts a resend, and joins once however fast it is opened', async () => {
  const {pro, invite} = await invited();
  const token = await emailedToken(pro, invite);
  await emailedToken(pro, invite);
  const answers = await Promise.all([redeem({token}), redeem({token})]);
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 400]);
});

test('correcting the address or revoking voids the code and the link', async () => {
  const {pro, invite, record} = await invited();
  const token = await emailedToken(pro, invite);
  const corrected = await pro.put(`${record}/invite`, {
    name: invite.name,
    email: uniqueEmail(),
  });
  assert.equal((await redeem({token})).body.message, NO_LONGER_VALID);
  assert.equal((await join(invite)).body.message, NO_LONGER_VALID);
  const stale = await pro.call('POST', `${record}/invite/email`, invite);
  assert.equal(stale.status, 409);
  assert.deepEqual(server.inbox.mailTo(corrected.email), []);

  const newToken = await emailedToken(pro, corrected);
  await pro.delete(`${record}/invite`);
  assert.equal((await redeem({token: newToken})).status, 400);
  assert.equal((await join(corrected)).body.message, NO_LONGER_VALID);
  await pro.delete(record);
  assert.deepEqual((await pro.get('/clients')).items, []);
});

test('an address gets one record, and an archived one is offered for restoring', async () => {
  const pro = await server.addPro();
  const person = {name: 'Sam Rivera', email: uniqueEmail()};
  const invite = (fields) => pro.call('POST', '/invites', fields);
  const [first, second] = await Promise.all([invite(person), invite(person)]);
  assert.equal(first.body.code, second.body.code);
  const partner = await invite({...person, name: 'Alex Rivera'});
  assert.match(partner.body.fields.email, /Sam Rivera is already invited/);
  assert.equal((await invite({...person, email: pro.email})).status, 400);

  const {clientId} = (await join(first.body)).body.user;
  assert.equal((await invite(person)).body.code, 'client_active');
  assert.equal((await pro.call('DELETE', `/clients/${clientId}`)).status, 409);
  await pro.post(`/clients/${clientId}/archive`, {outcome: 'goals_met'});
  const {body} = await invite(person);
  assert.deepEqual([body.code, body.clientId], ['client_archived', clientId]);
});

test('a second professional sees nothing until the client agrees, and their work arrives as drafts', async () => {
  const first = await server.addPro({name: 'Jonas Berg'});
  const client = await server.addClient(first);
  const own = `/clients/${client.clientId}`;
  await addProgramme(first, client, {title: 'Running'});
  await first.patch(own, {precautions: 'No jumping'});
  const {pro, invite, record} = await invited({email: client.email});
  await addProgramme(pro, invite, {title: 'Prepared'});
  await pro.patch(record, {precautions: 'Latex allergy'});
  assert.equal(await emailedToken(pro, invite), undefined);
  assert.equal((await pro.call('GET', own)).status, 403);

  const {items} = await client.get('/me/invites');
  assert.deepEqual(items[0].careTeamNames, ['Maya Chen']);
  const yes = {code: items[0].code, accept: true};
  const bystander = await server.addClient(first);
  const meddling = await bystander.call('POST', '/me/invites/answer', yes);
  assert.equal(meddling.status, 403);
  await client.post('/me/invites/answer', yes);

  const {careTeam, precautions} = await pro.get(own);
  assert.deepEqual(
    careTeam.map(({name}) => name),
    ['Jonas Berg', 'Maya Chen'],
  );
  assert.equal(precautions, 'No jumping\nLatex allergy');
  assert.equal((await pro.get('/clients')).items.length, 1);
  const programmes = await pro.get(`/programmes?clientId=${client.clientId}`);
  assert.deepEqual(
    programmes.items.map(({title, status}) => `${title} ${status}`),
    ['Prepared draft', 'Running published'],
  );
});

test('declining a second invite voids it and gives no access', async () => {
  const client = await server.addClient(await server.addPro());
  const {pro, invite, record} = await invited({email: client.email});
  await client.post('/me/invites/answer', {code: invite.code, accept: false});
  assert.deepEqual((await client.get('/me/invites')).items, []);
  assert.equal((await pro.get(record)).invite, null);
  const {status} = await pro.call('GET', `/clients/${client.clientId}`);
  assert.equal(status, 403);
});

test('a link never signs in to an account that was made after it was sent', async () => {
  const {pro, invite} = await invited();
  const token = await emailedToken(pro, invite);
  await server.addClient(await server.addPro(), {email: invite.email});
  assert.equal((await redeem({token})).body.code, 'account_exists');
});

test('detaching signs the wrong person out, and the right one sees nothing of theirs', async () => {
  const pro = await server.addPro();
  const wrong = await server.addClient(pro);
  const old = `/clients/${wrong.clientId}`;
  await pro.patch(old, {goals: 'Run 5 km'});
  await wrong.post('/logs', logOf(await addProgramme(pro, wrong), MONDAY));

  const person = {name: 'Sam Rivera', email: uniqueEmail()};
  const invite = await pro.post(`${old}/detach`, person);
  assert.equal((await wrong.call('GET', old)).status, 401);
  const {clientId} = (await join(invite)).body.user;
  const count = async (list, id) =>
    (await pro.get(`/${list}?clientId=${id}`)).items.length;
  assert.equal((await pro.get(`/clients/${clientId}`)).goals, 'Run 5 km');
  assert.equal(await count('programmes', clientId), 1);
  assert.equal(await count('logs', clientId), 0);
  assert.equal(await count('logs', wrong.clientId), 1);
  assert.equal((await pro.call('POST', `${old}/restore`)).status, 409);
});

test('an established client’s account can’t be detached', async () => {
  const pro = await server.addPro();
  server.clock.moveTo(addTime(START, -31 * DAY));
  const {clientId, name} = await server.addClient(pro);
  server.clock.moveTo(START);
  const {body} = await pro.call('POST', `/clients/${clientId}/detach`, {
    name,
    email: uniqueEmail(),
  });
  assert.equal(body.code, 'cannot_detach');
});
