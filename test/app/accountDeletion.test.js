import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {actAs} from '../../dev/server/people.js';
import {ERASURE_DAYS} from '../../domain/accounts/rules.js';
import {addTime, DAY} from '../../domain/dates.js';
import {checkSession} from '../../src/store/session/thunks.js';
import {startServer, uniqueEmail} from '../support/server.js';
import {cutNetwork, launch} from './support/app.js';
import {createDevice} from './support/device.js';

const server = await startServer();
after(() => server.stop());

/** A client's app that is offline, with one draft and one outbox item. */
async function launchWithUnsentWork(t) {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const app = await launch(t, createDevice(server));
  await app.signIn(await actAs(server.app, client.id));
  const restoreNetwork = cutNetwork(t);
  await app.services.drafts.set('message', 'My knee is swollen');
  await app.services.outbox.add({id: 'unsent-log', kind: 'log', payload: {}});

  async function reconnect() {
    restoreNetwork();
    await app.dispatch(checkSession());
    await app.until(({session}) => session.user === null);
  }

  async function countStored(prefix) {
    return Object.keys(await app.services.storage.readAll(prefix)).length;
  }

  return {app, pro, client, reconnect, countStored};
}

test('a deletion requested on another device clears this device’s outbox and drafts', async (t) => {
  const {client, reconnect, countStored} = await launchWithUnsentWork(t);
  await client.post('/me/deletion');

  await reconnect();
  assert.equal(await countStored('outbox/'), 0);
  assert.equal(await countStored('draft/'), 0);
});

test('a device that reconnects only after the erasure clears them too', async (t) => {
  const {client, reconnect, countStored} = await launchWithUnsentWork(t);
  await client.post('/me/deletion');
  server.clock.moveTo(addTime(server.clock.now(), (ERASURE_DAYS + 1) * DAY));
  await server.runJobs();

  await reconnect();
  assert.equal(await countStored('outbox/'), 0);
  assert.equal(await countStored('draft/'), 0);
});

test('detaching the wrong person clears their device’s outbox and drafts', async (t) => {
  const {pro, client, reconnect, countStored} = await launchWithUnsentWork(t);
  await pro.post(`/clients/${client.clientId}/detach`, {
    name: 'Sam Rivera',
    email: uniqueEmail(),
  });

  await reconnect();
  assert.equal(await countStored('outbox/'), 0);
  assert.equal(await countStored('draft/'), 0);
});

test('a tab whose cookie now belongs to a deleted user keeps its own user’s unsent work', async (t) => {
  const {app, reconnect, countStored} = await launchWithUnsentWork(t);
  const otherUser = await server.addPro();
  app.services.http.headers.Authorization = `Bearer ${otherUser.token}`;
  await otherUser.post('/me/deletion');

  await reconnect();
  assert.equal(await countStored('outbox/'), 1);
  assert.equal(await countStored('draft/'), 1);
});
