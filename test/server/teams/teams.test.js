import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addTime, DAY} from '../../../domain/dates.js';
import {addTeam, addToCareTeam} from '../../support/records.js';
import {startServer, uniqueEmail} from '../../support/server.js';

const server = await startServer();
after(server.stop);

async function createFixture() {
  const owner = await server.addPro();
  const member = await server.addPro({name: 'Jonas Berg'});
  return {owner, member, team: await addTeam(owner, member)};
}

/** Invites an address without an account, then creates that account. */
async function inviteNewPro(inviter) {
  const email = uniqueEmail();
  await inviter.post('/team/invites', {email: ` ${email.toUpperCase()} `});
  const invitee = await server.addPro({name: 'Lena Fox', email});
  const {receivedInvites} = await invitee.get('/team');
  return {invitee, inviteUrl: `/team/invites/${receivedInvites[0].id}`};
}

const getStatus = async (caller, method, url, body) =>
  (await caller.call(method, url, body)).status;

test('a colleague who had no account when invited can join', async () => {
  const {owner} = await createFixture();
  const {invitee, inviteUrl} = await inviteNewPro(owner);
  const {team} = await invitee.post(`${inviteUrl}/accept`);
  assert.deepEqual(
    team.members.map(({name}) => name),
    ['Jonas Berg', 'Lena Fox', 'Maya Chen'],
  );
  assert.deepEqual(team.invites, []);
});

test('the invite email links to the Team screen', async () => {
  const {owner} = await createFixture();
  const {invitee} = await inviteNewPro(owner);
  await server.runJobs();
  const [mail] = server.inbox.mailTo(invitee.email);
  assert.ok(mail.text.includes(`${server.url}/app/settings/team`));
});

test('inviting a current member is rejected', async () => {
  const {owner, member} = await createFixture();
  const {body} = await owner.call('POST', '/team/invites', {
    email: member.email,
  });
  assert.deepEqual(body.fields, {email: 'Jonas Berg is already in this team.'});
});

for (const [title, invalidateInvite] of [
  [
    'it was declined',
    ({invitee, inviteUrl}) => invitee.post(`${inviteUrl}/decline`),
  ],
  ['it was revoked', ({owner, inviteUrl}) => owner.delete(inviteUrl)],
  ['its sender left the team', ({member}) => member.post('/team/leave')],
]) {
  test(`an invite cannot be accepted after ${title}`, async () => {
    const {owner, member} = await createFixture();
    const {invitee, inviteUrl} = await inviteNewPro(member);
    await invalidateInvite({owner, member, invitee, inviteUrl});
    assert.equal(await getStatus(invitee, 'POST', `${inviteUrl}/accept`), 403);
  });
}

test('an invite expires after 14 days', async () => {
  const {owner} = await createFixture();
  const email = uniqueEmail();
  const {team} = await owner.post('/team/invites', {email});
  server.clock.moveTo(addTime(server.clock.now(), 14 * DAY));
  const invitee = await server.addPro({email});
  const acceptUrl = `/team/invites/${team.invites[0].id}/accept`;
  assert.equal(await getStatus(invitee, 'POST', acceptUrl), 403);
});

test('a professional cannot join a second team', async () => {
  const {owner} = await createFixture();
  const {invitee, inviteUrl} = await inviteNewPro(owner);
  await addTeam(invitee);
  assert.equal(await getStatus(invitee, 'POST', `${inviteUrl}/accept`), 409);
});

test('only the owner can remove a member', async () => {
  const {owner, member} = await createFixture();
  assert.equal(
    await getStatus(member, 'POST', `/team/members/${owner.id}/remove`, {}),
    403,
  );
  await owner.post(`/team/members/${member.id}/remove`, {});
  assert.equal((await member.get('/team')).team, null);
});

test('only the owner can rename the team', async () => {
  const {owner, member} = await createFixture();
  assert.equal(
    await getStatus(member, 'PATCH', '/team', {name: 'Hillside'}),
    403,
  );
  assert.equal(
    (await owner.patch('/team', {name: 'Hillside'})).team.name,
    'Hillside',
  );
});

test('removal can revoke access to shared clients, but not to the member’s own', async () => {
  const {owner, member} = await createFixture();
  await addToCareTeam(owner, await server.addClient(owner), member);
  const ownClient = await server.addClient(member);
  await owner.post(`/team/members/${member.id}/remove`, {
    removeFromCareTeams: true,
  });
  const {items} = await member.get('/clients');
  assert.deepEqual(
    items.map(({id}) => id),
    [ownClient.clientId],
  );
});

test('a member becomes the owner when the owner leaves', async () => {
  const {owner, member} = await createFixture();
  await owner.post('/team/leave');
  assert.equal((await member.get('/team')).team.ownerId, member.id);
});

test('a team is deleted when all members leave concurrently', async () => {
  const {owner, member, team} = await createFixture();
  await Promise.all([owner.post('/team/leave'), member.post('/team/leave')]);
  const rows = await server.db
    .selectFrom('teams')
    .select('id')
    .where('id', '=', team.id)
    .execute();
  assert.deepEqual(rows, []);
});
