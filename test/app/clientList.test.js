import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {clientsApi} from '../../src/store/clients/api.js';
import {
  getClinicLogDraftKey,
  getCorrectionDraftKey,
  getMessageDraftKey,
  getNoteDraftKey,
  getProgrammeDraftKey,
} from '../../src/store/drafts/keys.js';
import {messagesApi} from '../../src/store/messages/api.js';
import {addTeam, addToCareTeam} from '../support/records.js';
import {startServer} from '../support/server.js';
import {waitUntil} from '../support/waitUntil.js';
import {delayNextResponse, launch} from './support/app.js';
import {createDevice} from './support/device.js';

const server = await startServer();
after(() => server.stop());

const {getClient, listClients} = clientsApi.endpoints;
const {listThreads} = messagesApi.endpoints;
const PHOTO = {uri: 'local:knee.jpg'};

/** A signed-in professional with one client, and a colleague on that care team. */
async function launchAsPro(t) {
  const [pro, colleague] = [await server.addPro(), await server.addPro()];
  const client = await server.addClient(pro);
  await addTeam(pro, colleague);
  await addToCareTeam(pro, client, colleague);
  const device = {...createDevice(server), files: {release: t.mock.fn()}};
  const app = await launch(t, device);
  await app.signIn(pro);
  const removeFromCareTeam = () =>
    colleague.delete(`/clients/${client.clientId}/care-team/${pro.id}`);
  return {app, device, pro, client, removeFromCareTeam};
}

const fetchClientList = (app) =>
  app.dispatch(listClients.initiate(undefined, {forceRefetch: true}));

const readStoredDrafts = (app) => app.services.storage.readAll('draft/');

async function storeDrafts({services: {drafts}}, {clientId, threadId}) {
  await drafts.set(getNoteDraftKey(clientId), {text: 'Swelling is down'});
  await drafts.set(getNoteDraftKey(clientId, 'note-id'), 'Flexion is 95°');
  await drafts.set(getProgrammeDraftKey(clientId, 'new'), {groupKeys: []});
  await drafts.set(getClinicLogDraftKey(clientId), {about: {clientId}});
  await drafts.set(getCorrectionDraftKey(`log-of-${threadId}`), {
    about: {clientId},
  });
  await drafts.set(getMessageDraftKey(threadId), {text: 'Hello', photo: PHOTO});
}

test('removal from a care team deletes the drafts about that client only', async (t) => {
  const {app, pro, client, removeFromCareTeam} = await launchAsPro(t);
  await storeDrafts(app, await server.addClient(pro));
  await app.services.drafts.set('exercise:Sit/stand', {name: 'Sit/stand'});
  const expectedDrafts = await readStoredDrafts(app);
  await storeDrafts(app, client);

  await removeFromCareTeam();
  await fetchClientList(app);
  assert.deepEqual(await readStoredDrafts(app), expectedDrafts);
});

test('removal from a care team deletes the photo of a draft message', async (t) => {
  const {app, device, client, removeFromCareTeam} = await launchAsPro(t);
  await storeDrafts(app, client);

  await removeFromCareTeam();
  await fetchClientList(app);
  assert.deepEqual(device.files.release.mock.calls[0]?.arguments, [PHOTO]);
});

test('a list that predates a new client leaves that client’s drafts', async (t) => {
  const {app, pro} = await launchAsPro(t);
  const response = delayNextResponse(t);
  const listRequest = fetchClientList(app);
  await response.received;
  await storeDrafts(app, await server.addClient(pro));
  const expectedDrafts = await readStoredDrafts(app);

  response.release();
  await listRequest;
  assert.deepEqual(await readStoredDrafts(app), expectedDrafts);
});

test('the previous user’s late list leaves the next user’s offline records', async (t) => {
  const {app} = await launchAsPro(t);
  const response = delayNextResponse(t);
  fetchClientList(app);
  await response.received;
  const nextUser = await server.addClient(await server.addPro());
  await app.signIn(nextUser);
  await app.dispatch(getClient.initiate(nextUser.clientId));

  response.release();
  // A full round trip, so the released response has been handled.
  await nextUser.get('/me');
  assert.deepEqual(Object.keys(app.state().saved.entries), [
    `getClient("${nextUser.clientId}")`,
  ]);
});

test('archiving a client refreshes the thread list', async (t) => {
  const {app, pro, client} = await launchAsPro(t);
  await fetchClientList(app);
  await app.dispatch(listThreads.initiate());
  const getThreadsQuery = () => listThreads.select()(app.state());

  await pro.post(`/clients/${client.clientId}/archive`, {outcome: 'goals_met'});
  await fetchClientList(app);
  await waitUntil(
    'the threads have loaded',
    () => getThreadsQuery().data[0].clientStatus !== 'active',
  );
  assert.equal(getThreadsQuery().data[0].clientStatus, 'archived');
});
