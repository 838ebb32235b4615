import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {strFromU8, unzipSync} from 'fflate';
import {addTeam, addToCareTeam} from '../../support/records.js';
import {startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

async function createFixture() {
  const author = await server.addPro();
  const client = await server.addClient(author);
  return {author, client, notesUrl: `/clients/${client.clientId}/notes`};
}

async function addTeammate(author, client) {
  const teammate = await server.addPro({name: 'Jonas Berg'});
  await addTeam(author, teammate);
  await addToCareTeam(author, client, teammate);
  return teammate;
}

/** A care-team member from outside the author's team, added by a second invite. */
async function addExternalPro(client) {
  const externalPro = await server.addPro({name: 'Lena Fox'});
  const {code} = await externalPro.post('/invites', {
    name: client.name,
    email: client.email,
  });
  await client.post('/me/invites/answer', {code, accept: true});
  return externalPro;
}

const listTexts = async (pro, notesUrl) =>
  (await pro.get(notesUrl)).items.map(({text}) => text);

const readZipText = async (caller, url) =>
  Object.values(unzipSync(await caller.get(url)))
    .map((file) => strFromU8(file))
    .join('\n');

test('an edit keeps the earlier text', async () => {
  const {author, notesUrl} = await createFixture();
  const {id} = await author.post(notesUrl, {text: 'Left knee'});
  const note = await author.put(`/notes/${id}`, {text: 'Right knee'});
  assert.equal(note.text, 'Right knee');
  assert.deepEqual(
    note.earlierVersions.map(({text}) => text),
    ['Left knee'],
  );
});

test('a retried request stores one note with one version', async () => {
  const {author, notesUrl} = await createFixture();
  const body = {id: randomUUID(), text: 'Swelling is down'};
  const note = await author.post(notesUrl, body);
  await author.post(notesUrl, body);
  assert.deepEqual((await author.get(notesUrl)).items, [note]);
});

test('a teammate on the care team can read a note but not edit it', async () => {
  const {author, client, notesUrl} = await createFixture();
  const teammate = await addTeammate(author, client);
  const {id} = await author.post(notesUrl, {text: 'Team note'});
  assert.equal(
    (await teammate.call('PUT', `/notes/${id}`, {text: 'Edited'})).status,
    403,
  );
  assert.deepEqual(await listTexts(teammate, notesUrl), ['Team note']);
});

test('after leaving the team, a care-team member sees only their own notes', async () => {
  const {author, client, notesUrl} = await createFixture();
  const teammate = await addTeammate(author, client);
  await author.post(notesUrl, {text: 'Team note'});
  await teammate.post(notesUrl, {text: 'Own note'});
  await teammate.post('/team/leave');
  assert.deepEqual(await listTexts(teammate, notesUrl), ['Own note']);
});

test('two professionals without a team cannot read each other’s notes', async () => {
  const {author, client, notesUrl} = await createFixture();
  await author.post(notesUrl, {text: 'Private note'});
  assert.deepEqual(await listTexts(await addExternalPro(client), notesUrl), []);
});

test('a note written before joining a team stays private until it is shared', async () => {
  const {author, client, notesUrl} = await createFixture();
  const {id} = await author.post(notesUrl, {text: 'Early note'});
  const teammate = await addTeammate(author, client);
  assert.deepEqual(await listTexts(teammate, notesUrl), []);
  await author.post(`/notes/${id}/share`);
  assert.deepEqual(await listTexts(teammate, notesUrl), ['Early note']);
});

test('notes written under a second invite move to the client’s record', async () => {
  const {client, notesUrl} = await createFixture();
  const secondPro = await server.addPro();
  const {clientId, code} = await secondPro.post('/invites', {
    name: client.name,
    email: client.email,
  });
  await secondPro.post(`/clients/${clientId}/notes`, {text: 'Referral read'});
  await client.post('/me/invites/answer', {code, accept: true});
  assert.deepEqual(await listTexts(secondPro, notesUrl), ['Referral read']);
});

test('a download contains a note only for those who can read it', async () => {
  const {author, client, notesUrl} = await createFixture();
  const externalPro = await addExternalPro(client);
  const exportUrl = `/clients/${client.clientId}/export`;
  await author.post(notesUrl, {text: 'Private note'});
  assert.match(await readZipText(author, exportUrl), /Private note/);
  assert.match(await readZipText(author, '/me/export'), /Private note/);
  assert.doesNotMatch(
    await readZipText(externalPro, exportUrl),
    /Private note/,
  );
  assert.doesNotMatch(await readZipText(client, '/me/export'), /Private note/);
});

test('the team keeps the notes of an author who requested deletion', async () => {
  const {author, client, notesUrl} = await createFixture();
  const teammate = await addTeammate(author, client);
  await author.post(notesUrl, {text: 'Team note'});
  await author.post('/me/deletion');
  const {items} = await teammate.get(notesUrl);
  assert.deepEqual(
    items.map(({authorName, text}) => [authorName, text]),
    [['Deleted user', 'Team note']],
  );
});
