import {test} from 'node:test';
import {
  assertAccepted,
  assertRefused,
  startCappedServer,
} from './support/cappedServer.js';

const ANONYMOUS_POST_COST = 50;

const {stranger} = await startCappedServer({memoryCapMb: 384});

test('an IP address may make 30,000 requests a minute', async () => {
  const post = () => stranger.call('POST', '/auth/passkey/options');
  for (let count = 0; count < 30_000 / ANONYMOUS_POST_COST; count++)
    assertAccepted(await post());
  assertRefused(
    await stranger.call('GET', '/auth/session'),
    429,
    /30,000 requests a minute/,
  );
});
