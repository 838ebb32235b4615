import path from 'node:path';
import {startPushRelay} from '../../support/pushRelay.js';
import {startBackend} from '../support/backend.js';

export let relay;
export let backend;

export async function startServers() {
  relay = await startPushRelay();
  backend = await startBackend('productionBackend.js', {
    PUSH_GATEWAY: path.join(__dirname, '../../fixtures/push/serverGateway.js'),
    PUSH_RELAY_URL: relay.url,
  });
}

export async function stopServers() {
  await backend.stop();
  await relay.close();
}
