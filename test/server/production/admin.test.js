import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import path from 'node:path';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {addTime, DAY} from '../../../domain/dates.js';
import {COMMANDS} from '../../../server/admin/commands.js';
import {addPasskey} from '../../support/authenticator.js';
import {startServer, uniqueEmail} from '../../support/server.js';
import {proveEmail} from '../../support/signIn.js';

const server = await startServer();
after(server.stop);

const runCommand = (commandName, ...args) =>
  COMMANDS.find(({name}) => name === commandName).run(server.services, ...args);

const isSignedIn = async (user) =>
  (await user.call('GET', '/me')).status === 200;

test('the command line sends a test email', async () => {
  const email = uniqueEmail();
  await promisify(execFile)(
    process.execPath,
    ['server/admin', 'send-test-email', email],
    {
      cwd: path.join(import.meta.dirname, '../../..'),
      env: {...process.env, ...server.env},
    },
  );
  assert.match(server.inbox.mailTo(email)[0].subject, /test email/);
});

test('sign-out revokes one user’s sessions and passkeys', async () => {
  const [pro, otherPro] = [await server.addPro(), await server.addPro()];
  await addPasskey(pro, server.url);
  const output = await runCommand('sign-out', pro.email.toUpperCase());
  assert.equal(output, 'Sessions ended: 1. Passkeys removed: 1.');
  assert.equal(await isSignedIn(pro), false);
  assert.equal(await isSignedIn(otherPro), true);
});

test('an unknown email is reported', () =>
  assert.rejects(
    runCommand('sign-out', 'nobody@example.com'),
    /No account has the email nobody@example\.com/,
  ));

test('sign-out-all ends every session', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  await runCommand('sign-out-all');
  assert.equal(await isSignedIn(pro), false);
  assert.equal(await isSignedIn(client), false);
});

test('cancel-deletion keeps the account and its record past the erasure date', async () => {
  const client = await server.addClient(await server.addPro());
  await client.post('/me/deletion');
  await runCommand('cancel-deletion', client.email);
  server.clock.moveTo(addTime(server.clock.now(), 29 * DAY));
  await server.runJobs();
  const {body} = await proveEmail(server, client.email);
  assert.equal(body.user.clientId, client.clientId);
});
