import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {after, afterEach} from 'node:test';
import {deploy} from '../../support/production.js';
import {openProductionClient} from '../../support/productionClient.js';
import {waitUntil} from '../../support/waitUntil.js';

/**
 * Starts a production server for this test file, with default settings. After
 * each test it must be running, and never have used more than `memoryCapMb`.
 * Its JavaScript heap is capped at half of that.
 */
export async function startCappedServer({memoryCapMb}) {
  const site = await deploy();
  const memoryLog = path.join(site.folder, 'memory.log');
  const preload = new URL('./memoryCap.js', import.meta.url);
  const {url} = await site.start({
    NODE_OPTIONS: `--max-old-space-size=${memoryCapMb / 2} --import=${preload}`,
    MEMORY_CAP_MB: memoryCapMb,
    MEMORY_LOG: memoryLog,
    REQUESTS_PER_MINUTE: '',
  });
  const api = await openProductionClient(site, url);

  const readSamples = async () =>
    (await readFile(memoryLog, 'utf8')).trim().split('\n').map(Number);

  async function readPeakMb() {
    const previousCount = (await readSamples()).length;
    return waitUntil('the server samples its memory', async () => {
      const samples = await readSamples();
      return samples.length > previousCount && samples.at(-1);
    });
  }

  afterEach(async (t) => {
    // This rejects if the process was killed.
    await api.stranger.call('GET', '/health');
    const peakMb = await readPeakMb();
    t.diagnostic(`Peak memory so far: ${peakMb} MB`);
    assert.ok(peakMb <= memoryCapMb, `The server used ${peakMb} MB.`);
  });
  after(async () => {
    await api.close();
    await site.remove();
  });
  return {...api, url, certificate: site.certificate};
}

export function assertRefused({status, body}, expectedStatus, expectedMessage) {
  assert.equal(status, expectedStatus, body.message);
  assert.match(body.message, expectedMessage);
}

export function assertAccepted({status, body}) {
  assert.ok(status < 300, `Status ${status}: ${body.message}`);
}

export function postFile(user, url, blob, fileName = 'file') {
  const form = new FormData();
  form.set('file', blob, fileName);
  return user.call('POST', url, form);
}
