// Requests that wait for a row lock while another transaction changes the row.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {lockUser} from '../../../server/accounts/users.js';
import {lockClient} from '../../../server/clients/access.js';
import {inTransaction} from '../../../server/database/transaction.js';
import {deleteExercise} from '../../../server/exercises/saving.js';
import {detachAccount} from '../../../server/invites/detaching.js';
import {voidInvite} from '../../../server/invites/queries.js';
import {requestDeletion} from '../../../server/privacy/deletion.js';
import {
  addExercise,
  addProgramme,
  addTeam,
  addToCareTeam,
  editOf,
} from '../../support/records.js';
import {startServer, uniqueEmail} from '../../support/server.js';
import {waitUntil} from '../../support/waitUntil.js';

const server = await startServer();
after(server.stop);

const createPerson = () => ({name: 'Sam Rivera', email: uniqueEmail()});

async function countBlockedQueries() {
  const {rowCount} = await server.services.pool.query(`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount;
}

/** Runs `lock` in a transaction, and commits once `send` is blocked by it. Returns the response. */
async function sendWhileLocked({lock, send, beforeCommit}) {
  let response;
  await inTransaction(server.services, async (services) => {
    await lock(services);
    response = send();
    await waitUntil('the request is blocked', countBlockedQueries);
    await beforeCommit?.(services);
  });
  return response;
}

test('an invite sent during its sender’s deletion request is refused', async () => {
  const pro = await server.addPro();
  const {status} = await sendWhileLocked({
    lock: (services) => requestDeletion(services, pro),
    send: () => pro.call('POST', '/invites', createPerson()),
  });
  assert.equal(status, 403);
});

test('a restore sent during the client’s deletion request is refused', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const {body} = await sendWhileLocked({
    lock: (services) => requestDeletion(services, client),
    send: () => pro.call('POST', `/clients/${client.clientId}/restore`),
  });
  assert.equal(body.code, 'read_only');
});

test('replacing an invite locks the user before the client', async () => {
  const pro = await server.addPro();
  const {clientId} = await pro.post('/invites', createPerson());
  const {status} = await sendWhileLocked({
    lock: (services) => lockUser(services, pro.id),
    send: () => pro.call('PUT', `/clients/${clientId}/invite`, createPerson()),
    beforeCommit: ({db}) => lockClient(db, clientId),
  });
  assert.equal(status, 200);
});

test('detaching an account locks the user before the client', async () => {
  const pro = await server.addPro();
  const {clientId} = await server.addClient(pro);
  const {status} = await sendWhileLocked({
    lock: (services) => lockUser(services, pro.id),
    send: () => pro.call('POST', `/clients/${clientId}/detach`, createPerson()),
    beforeCommit: ({db}) => lockClient(db, clientId),
  });
  assert.equal(status, 200);
});

test('a deletion request locks a client before that client’s invite', async () => {
  const pro = await server.addPro();
  const {clientId} = await pro.post('/invites', createPerson());
  const {status} = await sendWhileLocked({
    lock: ({db}) => lockClient(db, clientId),
    send: () => pro.call('POST', '/me/deletion'),
    beforeCommit: (services) => voidInvite(services, clientId),
  });
  assert.equal(status, 204);
});

test('a colleague who requests deletion during a detach leaves the new care team', async () => {
  const pro = await server.addPro();
  const colleague = await server.addPro();
  const client = await server.addClient(pro);
  await addTeam(pro, colleague);
  await addToCareTeam(pro, client, colleague);
  await sendWhileLocked({
    lock: (services) =>
      detachAccount(services, pro, client.clientId, createPerson()),
    send: () => colleague.call('POST', '/me/deletion'),
  });

  const {items} = await pro.get('/clients');
  assert.deepEqual(
    items.map(({careTeamProIds}) => careTeamProIds),
    [[pro.id], [pro.id]],
  );
});

test('a programme saved while its exercise is being deleted is refused', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const programme = await addProgramme(pro, client);
  const {id: exerciseId} = await addExercise(pro);
  const {status} = await sendWhileLocked({
    lock: (services) => deleteExercise(services, pro, exerciseId),
    send: () =>
      pro.call(
        'PUT',
        `/programmes/${programme.id}`,
        editOf(programme, {exerciseId}),
      ),
  });
  assert.equal(status, 403);
});
