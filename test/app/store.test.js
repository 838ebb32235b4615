import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {actAs} from '../../dev/server/people.js';
import {requestCode, verifyCode} from '../../src/store/accounts/signIn.js';
import {api, clientTag} from '../../src/store/api.js';
import {selectLoadFailed} from '../../src/store/connection/slice.js';
import {keepOffline} from '../../src/store/saved/keepOffline.js';
import {clientsListed} from '../../src/store/saved/slice.js';
import {endSession, signOut} from '../../src/store/session/thunks.js';
import {addProgramme, logOf} from '../support/records.js';
import {MONDAY, startServer} from '../support/server.js';
import {cutNetwork, delayNextResponse, launch} from './support/app.js';
import {createDevice} from './support/device.js';

const server = await startServer();
after(() => server.stop());

const {record, filler} = api.injectEndpoints({
  endpoints: (build) => ({
    record: build.query({
      query: (id) => `/clients/${id}`,
      providesTags: (_data, _error, id) => [clientTag(id)],
    }),
    filler: build.query({queryFn: () => ({data: 'é'.repeat(150_000)})}),
  }),
}).endpoints;
keepOffline(record, {essential: true});
keepOffline(filler);

/** A signed-in client whose own record has been loaded once. */
async function clientApp(t) {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const log = logOf(await addProgramme(pro, client), MONDAY);
  const device = createDevice(server);
  const app = await launch(t, device);
  await app.signIn(client);
  await app.dispatch(record.initiate(client.clientId));
  return {
    pro,
    client,
    device,
    app,
    queueLog: () =>
      app.services.outbox.add({id: log.id, kind: 'log', payload: log}),
    logCount: async () =>
      (await pro.get(`/logs?clientId=${client.clientId}`)).items.length,
  };
}

const shown = (app, {clientId}) => record.select(clientId)(app.state()).data;
const allSent = ({outbox}) => outbox.length === 0;
const hasFailed = ({outbox}) => outbox[0]?.status === 'failed';
const signedOut = ({session}) => session.user === null;

test('after a restart with no connection, the user and their saved data are there', async (t) => {
  const {app, device, client} = await clientApp(t);
  await app.close();
  const reconnect = cutNetwork(t);

  const restarted = await launch(t, device);
  const loading = restarted.dispatch(record.initiate(client.clientId));
  assert.equal(shown(restarted, client).name, 'Sam Rivera');
  await loading;
  assert.equal(shown(restarted, client).name, 'Sam Rivera');
  assert.ok(selectLoadFailed(restarted.state()));

  device.network.emit(false);
  reconnect();
  device.network.emit(true);
  await restarted.until((state) => !selectLoadFailed(state));
});

test('Case: with 3 MB fetched and a log pending, the app starts and the log uploads', async (t) => {
  const {app, device, client, queueLog, logCount} = await clientApp(t);
  const reconnect = cutNetwork(t);
  await queueLog();
  for (let page = 0; page < 10; page++)
    await app.dispatch(filler.initiate(page));
  await app.close();
  assert.ok(device.storage.bytes() < 3_000_000);
  reconnect();

  const restarted = await launch(t, device);
  await restarted.until(allSent);
  assert.equal(await logCount(), 1);
  const kept = Object.keys(restarted.state().saved.entries);
  assert.ok(kept.includes(`record("${client.clientId}")`));
  assert.ok(kept.includes('filler(9)') && !kept.includes('filler(0)'));
});

test('Case: when the connection returns with no event, a timed retry uploads the log', async (t) => {
  const {app, queueLog, logCount} = await clientApp(t);
  const reconnect = cutNetwork(t);
  await queueLog();
  await app.until(hasFailed);
  reconnect();
  await app.until(allSent);
  assert.equal(await logCount(), 1);
});

test('Case: the next user of a device sees and sends nothing of the first', async (t) => {
  const {app, device, pro, client, queueLog, logCount} = await clientApp(t);
  const reconnect = cutNetwork(t);
  await queueLog();
  await app.services.drafts.set('message', 'My knee is swollen');
  await app.dispatch(signOut());
  reconnect();
  assert.doesNotMatch(device.storage.everything(), /Sam Rivera|swollen/);
  assert.equal(device.media.clears, 1);

  // The professional may log for this client, so the server would accept it.
  await app.signIn(pro);
  await app.services.outbox.flush();
  assert.ok(!JSON.stringify(app.state()).includes(client.clientId));
  assert.equal(await logCount(), 0);

  await app.signIn(client);
  await app.until(allSent);
  assert.equal(await logCount(), 1);
});

test('an answer that arrives after its user has left is not kept for the next', async (t) => {
  const {app, pro, client} = await clientApp(t);
  const response = delayNextResponse(t);
  const late = app.dispatch(
    record.initiate(client.clientId, {forceRefetch: true}),
  );
  await app.signIn(await server.addClient(pro, {name: 'Noor Haddad'}));
  await response.received;
  response.release();
  await late;
  assert.doesNotMatch(JSON.stringify(app.state()), /Sam Rivera/);
});

test('an expired sign-in keeps the outbox and drafts for the same user', async (t) => {
  const {app, client, queueLog, logCount} = await clientApp(t);
  await app.services.drafts.set('player', {sets: 7});
  await client.post('/auth/signout');
  await queueLog();
  await app.until(signedOut);
  assert.equal(app.state().session.ending.reason, 'expired');

  await app.signIn(await actAs(server.app, client.id));
  await app.until(allSent);
  assert.equal(await logCount(), 1);
  assert.deepEqual(app.services.drafts.get('player'), {sets: 7});
});

test('a tab whose credentials now belong to someone else sends nothing as them', async (t) => {
  const {app, pro, queueLog, logCount} = await clientApp(t);
  app.services.http.headers.Authorization = `Bearer ${pro.token}`;
  await queueLog();
  await app.until(signedOut);
  assert.equal(await logCount(), 0);
});

test('a sign-out made offline reaches the server at the next start', async (t) => {
  const {app, device, client} = await clientApp(t);
  const reconnect = cutNetwork(t);
  await app.dispatch(signOut());
  await app.close();
  reconnect();

  const restarted = await launch(t, device);
  assert.ok(signedOut(restarted.state()));
  assert.equal((await client.call('GET', '/me')).status, 401);
  assert.equal(await device.credentials.load(), null);
});

test('a sign-out made offline reaches the server when the next user signs in', async (t) => {
  const {app, pro, client} = await clientApp(t);
  const reconnect = cutNetwork(t);
  await app.dispatch(signOut());
  reconnect();

  await app.dispatch(requestCode({email: pro.email}));
  await app.dispatch(verifyCode(await server.inbox.codeFor(pro.email)));
  assert.equal((await client.call('GET', '/me')).status, 401);
});

test('a deleted account leaves its notice for Welcome, and nothing on the device', async (t) => {
  const {app, device, client, queueLog} = await clientApp(t);
  cutNetwork(t);
  await queueLog();
  const ending = {reason: 'deleted', message: 'Your data will be erased.'};
  await app.dispatch(endSession(ending));
  assert.deepEqual(app.state().session.ending, ending);
  await app.close();
  assert.deepEqual(await app.services.storage.readAll('outbox/'), {});
  assert.ok(!device.storage.everything().includes(client.clientId));
});

test('a client’s saved record goes when access to it does', async (t) => {
  const pro = await server.addPro();
  const [refused, unlisted, kept] = [
    await server.addClient(pro),
    await server.addClient(pro),
    await server.addClient(pro),
  ];
  const app = await launch(t, createDevice(server));
  await app.signIn(pro);
  for (const {clientId} of [refused, unlisted, kept])
    await app.dispatch(record.initiate(clientId));
  const savedIds = () =>
    Object.values(app.state().saved.entries).map(({clientId}) => clientId);

  await server.db
    .deleteFrom('careTeam')
    .where('clientId', '=', refused.clientId)
    .execute();
  await app.dispatch(record.initiate(refused.clientId, {forceRefetch: true}));
  assert.equal(shown(app, refused), undefined);
  assert.deepEqual(savedIds(), [unlisted.clientId, kept.clientId]);

  app.dispatch(clientsListed([kept.clientId]));
  assert.deepEqual(savedIds(), [kept.clientId]);
});
