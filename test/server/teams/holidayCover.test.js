import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {addTeam} from '../../support/records.js';
import {startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

// Each client has one note that `pro` wrote before joining the team.
let pro, teammate, firstClientId, secondClientId;
beforeEach(async () => {
  pro = await server.addPro();
  teammate = await server.addPro({name: 'Jonas Berg'});
  firstClientId = await addClientWithNote();
  secondClientId = await addClientWithNote();
  await addTeam(pro, teammate);
});

async function addClientWithNote() {
  const {clientId} = await server.addClient(pro);
  await pro.post(`/clients/${clientId}/notes`, {text: 'Flexion 95°'});
  return clientId;
}

const handOverClients = (clientIds, options) =>
  pro.post('/hand-overs', {
    toProId: teammate.id,
    clientIds,
    stayOnCareTeam: true,
    ...options,
  });

const takeBackClients = (clientIds) =>
  pro.call('POST', '/take-backs', {fromProId: teammate.id, clientIds});

const listClientIds = async (person) =>
  (await person.get('/clients')).items.map(({id}) => id);

const countNotes = async (person, clientId) =>
  (await person.get(`/clients/${clientId}/notes`)).items.length;

test('a hand-over shares private notes only for the clients sent with shareNotes', async () => {
  await handOverClients([firstClientId], {shareNotes: true});
  await handOverClients([secondClientId]);
  assert.equal(await countNotes(teammate, firstClientId), 1);
  assert.equal(await countNotes(teammate, secondClientId), 0);
});

test('the team lists the clients on whom the caller still has private notes', async () => {
  await handOverClients([firstClientId], {shareNotes: true});
  const {team} = await pro.get('/team');
  assert.deepEqual(team.privateNoteClientIds, [secondClientId]);
});

test('taking back removes the teammate from the chosen clients only', async () => {
  await handOverClients([firstClientId, secondClientId]);
  await takeBackClients([firstClientId]);
  assert.deepEqual(await listClientIds(teammate), [secondClientId]);
});

test('a repeated take-back succeeds', async () => {
  await handOverClients([firstClientId]);
  await takeBackClients([firstClientId]);
  assert.equal((await takeBackClients([firstClientId])).status, 204);
});

test('a professional who left the care team cannot take the client back', async () => {
  await handOverClients([firstClientId], {stayOnCareTeam: false});
  assert.equal((await takeBackClients([firstClientId])).status, 403);
});
