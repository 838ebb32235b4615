import {test} from 'node:test';
import {uniqueEmail} from '../support/server.js';
import {proveEmail} from '../support/signIn.js';
import {
  assertAccepted,
  assertRefused,
  startCappedServer,
} from './support/cappedServer.js';

const server = await startCappedServer({memoryCapMb: 384});
const {stranger} = server;

test('an email address may request 10 codes an hour', async () => {
  const email = uniqueEmail();
  const requestCode = () =>
    stranger.call('POST', '/auth/code/request', {email});
  for (let count = 0; count < 10; count++) assertAccepted(await requestCode());
  assertRefused(await requestCode(), 429, /10 codes an hour/);
});

test('an email address may try 10 wrong invite codes an hour', async () => {
  const {signupToken} = (await proveEmail(server, uniqueEmail())).body;
  const redeemWrongCode = () =>
    stranger.call('POST', '/invites/redeem', {
      signupToken,
      code: '000000',
      tz: 'UTC',
    });
  for (let count = 0; count < 10; count++)
    assertRefused(await redeemWrongCode(), 400, /no longer valid/);
  assertRefused(await redeemWrongCode(), 429, /10 wrong invite codes an hour/);
});
