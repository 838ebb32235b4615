import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {after, beforeEach, test} from 'node:test';
import {addTime, DAY} from '../../../domain/dates.js';
import {requireAttachablePhoto} from '../../../server/media/access.js';
import {fileOf} from '../../../server/media/folder.js';
import {fixture, upload, uploadPhoto} from '../../support/media.js';
import {addExercise, addProgramme, editOf} from '../../support/records.js';
import {START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);
const {db, services} = server;

let pro, colleague, client, otherClient;
beforeEach(async () => {
  server.clock.moveTo(START);
  [pro, colleague] = [await server.addPro(), await server.addPro()];
  [client, otherClient] = [
    await server.addClient(pro),
    await server.addClient(pro),
  ];
});

const statusesOf = (url, ...people) =>
  Promise.all(
    people.map(async (person) => (await person.call('GET', url)).status),
  );
const joinCareTeam = ({id}) =>
  db
    .insertInto('careTeam')
    .values({clientId: client.clientId, proId: id, addedAt: START})
    .execute();
const leaveCareTeam = ({id}) =>
  db.deleteFrom('careTeam').where('proId', '=', id).execute();
const isKept = (url) => existsSync(fileOf(services, url));

async function sendPhoto(sender) {
  const imageUrl = await uploadPhoto(server, sender);
  await db
    .insertInto('messages')
    .values({
      threadId: client.threadId,
      seq: 1,
      senderId: sender.id,
      text: '',
      imageUrl,
      sentAt: START,
    })
    .execute();
  return imageUrl;
}

test('an unattached upload is its owner’s alone', async () => {
  const url = await uploadPhoto(server, client);
  assert.deepEqual(
    await statusesOf(url, client, pro, server.stranger),
    [200, 403, 401],
  );
  assert.deepEqual(await statusesOf('/media/nothing.jpg', client), [403]);
});

test('a demo reaches the care team at once, and the client only when it is published', async () => {
  const mediaUrl = await uploadPhoto(server, pro);
  const {id: exerciseId} = await addExercise(pro, {mediaUrl});
  const first = await addProgramme(pro, client);
  const path = `/programmes/${first.id}`;
  const draft = await pro.put(
    path,
    editOf(first, {exerciseId}, {publish: false}),
  );
  assert.deepEqual(await statusesOf(mediaUrl, colleague, client), [403, 403]);

  await joinCareTeam(colleague);
  await pro.put(path, editOf(draft));
  assert.deepEqual(
    await statusesOf(mediaUrl, colleague, client, otherClient),
    [200, 200, 403],
  );

  await leaveCareTeam(colleague);
  await pro.delete(`/exercises/${exerciseId}`);
  assert.deepEqual(await statusesOf(mediaUrl, colleague, client), [403, 200]);
});

test('a photo in a thread is for its present members, whoever sent it', async () => {
  await joinCareTeam(colleague);
  const url = await sendPhoto(colleague);
  assert.deepEqual(
    await statusesOf(url, client, pro, colleague, otherClient),
    [200, 200, 200, 403],
  );
  await leaveCareTeam(colleague);
  assert.deepEqual(await statusesOf(url, client, colleague), [200, 403]);
});

test('nobody can pass on a photo that someone else sent', async () => {
  const mediaUrl = await sendPhoto(client);
  await assert.rejects(addExercise(pro, {mediaUrl}), /403/);
  await assert.rejects(requireAttachablePhoto(services, pro, mediaUrl), {
    statusCode: 403,
  });
  await requireAttachablePhoto(services, client, mediaUrl);
});

test('a message can’t carry a video', async () => {
  const {body} = await upload(server, pro, await fixture('located.mov'));
  await assert.rejects(requireAttachablePhoto(services, pro, body.url), {
    statusCode: 403,
  });
});

test('the job removes what nothing shows after a week, and at once when its owner is erased', async () => {
  const sent = await sendPhoto(client);
  const [shown, replaced, abandoned] = await Promise.all(
    [1, 2, 3].map(() => uploadPhoto(server, pro)),
  );
  const ownerless = await uploadPhoto(server, colleague);
  const {id} = await addExercise(pro, {mediaUrl: replaced});
  await pro.patch(`/exercises/${id}`, {mediaUrl: shown});
  await db.deleteFrom('users').where('id', '=', colleague.id).execute();
  const urls = [sent, shown, replaced, abandoned, ownerless];

  await server.runJobs();
  assert.deepEqual(urls.map(isKept), [true, true, true, true, false]);

  server.clock.moveTo(addTime(START, 8 * DAY));
  await server.runJobs();
  assert.deepEqual(urls.map(isKept), [true, true, false, false, false]);
  await assert.rejects(addExercise(pro, {mediaUrl: abandoned}), /403/);
});
