import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import messagesBackground from '../../src/store/messages/background.js';
import {startServer} from '../support/server.js';
import {delayNextResponse, launch} from './support/app.js';
import {createConnectedDevice, PHOTO} from './support/connectedDevice.js';

const server = await startServer();
after(() => server.stop());

test('a message deleted while its photo uploads is not sent, and the next one is', async (t) => {
  const client = await server.addClient(await server.addPro());
  const {threadId} = client;
  const device = createConnectedDevice(server, client.token);
  const app = await launch(t, device, [messagesBackground]);
  await app.signIn(client);
  const {outbox} = app.services;
  const queueMessage = (id, fields) =>
    outbox.add({id, kind: 'message', payload: {threadId, ...fields}});

  const uploadResponse = delayNextResponse(t);
  await queueMessage('first-message', {text: 'Wrong photo', photo: PHOTO});
  await queueMessage('second-message', {text: 'Hello'});
  await uploadResponse.received;
  await outbox.discard('first-message');
  uploadResponse.release();
  await outbox.flush();

  const {items} = await client.get(`/threads/${threadId}/messages`);
  assert.deepEqual(
    items.map(({text}) => text),
    ['Hello'],
  );
});
