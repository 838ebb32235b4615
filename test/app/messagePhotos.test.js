import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {unreachable} from '../../src/services/transfers.js';
import {getMessageDraftKey} from '../../src/store/drafts/keys.js';
import {getServices, openStore} from '../../src/store/index.js';
import messagesBackground from '../../src/store/messages/background.js';
import {endSession, signIn, signOut} from '../../src/store/session/thunks.js';
import {startServer} from '../support/server.js';
import {socketTo} from '../support/sockets.js';
import {createDevice} from './support/device.js';

const server = await startServer();
after(() => server.stop());

const photo = {uri: 'local:knee.jpg'};

/** A signed-in client's store, on a device whose uploads fail. */
async function openClientStore(t) {
  const client = await server.addClient(await server.addPro());
  const releasedFiles = [];
  const device = {
    ...createDevice(server),
    openSocket: () => socketTo(server.url, client),
    files: {
      upload: () => Promise.reject(unreachable()),
      release: async (file) => releasedFiles.push(file),
    },
  };
  const {store, close} = await openStore(device, [messagesBackground]);
  t.after(close);
  const {dispatch} = store;
  await dispatch(signIn({token: client.token, user: await client.get('/me')}));
  const {drafts, outbox} = dispatch(getServices);
  return {dispatch, drafts, outbox, releasedFiles, threadId: client.threadId};
}

test('signing out deletes a draft’s photo from the device', async (t) => {
  const {dispatch, drafts, releasedFiles, threadId} = await openClientStore(t);
  await drafts.set(getMessageDraftKey(threadId), {text: '', photo});
  await dispatch(signOut());
  assert.deepEqual(releasedFiles, [photo]);
});

test('account deletion deletes an unsent message’s photo from the device', async (t) => {
  const {dispatch, outbox, releasedFiles, threadId} = await openClientStore(t);
  const payload = {threadId, text: '', photo};
  await outbox.add({id: 'unsent', kind: 'message', payload});
  await dispatch(endSession({reason: 'deleted'}));
  assert.deepEqual(releasedFiles, [photo]);
});
