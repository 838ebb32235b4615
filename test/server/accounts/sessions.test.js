import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import WebSocket from 'ws';
import {actAs} from '../../../dev/server/people.js';
import {addTime, DAY, HOUR} from '../../../domain/dates.js';
import {startServer, uniqueEmail} from '../../support/server.js';
import {emailedCode, proveEmail} from '../../support/signIn.js';
import {readEveryTable} from '../../support/tables.js';

const server = await startServer();
after(server.stop);
const {stranger, clock, inbox} = server;

const wait = (ms) => clock.moveTo(addTime(clock.now(), ms));
const statusOf = async (person) => (await person.call('GET', '/me')).status;

async function signInBrowser({email}) {
  const answer = await proveEmail(server, email, {session: 'cookie'});
  return {...answer, cookie: answer.headers['set-cookie'].split(';')[0]};
}

test('a phone gets a token and a browser a cookie, never both, and neither is stored', async () => {
  const pro = await server.addPro();
  const phone = await proveEmail(server, pro.email);
  assert.equal(phone.headers['set-cookie'], undefined);
  assert.equal(phone.headers['cache-control'], 'no-store');

  const {body, headers, cookie} = await signInBrowser(pro);
  assert.deepEqual(Object.keys(body), ['user']);
  assert.match(headers['set-cookie'], /HttpOnly.*SameSite=Strict/);
  const session = await stranger.call('GET', '/auth/session', undefined, {
    cookie,
  });
  assert.equal(session.body.user.id, pro.id);

  const code = await emailedCode(server, pro.email);
  const stored = Object.values(await readEveryTable(server)).join();
  for (const secret of [phone.body.token, cookie.split('=')[1], code]) {
    assert.ok(!stored.includes(`"${secret}"`));
    assert.ok(!stored.includes(Buffer.from(secret).toString('hex')));
  }
});

test('calls and sockets that sign in by cookie refuse other origins', async () => {
  const {cookie} = await signInBrowser(await server.addPro());
  for (const [headers, status] of [
    [{origin: server.url}, 200],
    [{origin: 'http://pro.localhost:3000', host: 'pro.localhost:3000'}, 200],
    [{origin: 'https://elsewhere.example'}, 403],
    [{origin: 'null'}, 403],
    [{'sec-fetch-site': 'same-site'}, 403],
  ]) {
    const answer = await stranger.call(
      'PATCH',
      '/me',
      {},
      {cookie, ...headers},
    );
    assert.equal(answer.status, status, JSON.stringify(headers));
  }

  const socketFrom = (origin) =>
    new WebSocket(`${server.url}/ws`, {origin, headers: {cookie}});
  await once(socketFrom(server.url), 'open');
  await assert.rejects(
    once(socketFrom('https://elsewhere.example'), 'open'),
    /403/,
  );
});

test('a sign-in lasts while in use: 14 idle days for a professional, 90 for a client', async () => {
  for (const [make, days] of [
    [server.addPro, 14],
    [async () => server.addClient(await server.addPro()), 90],
  ]) {
    const person = await make();
    for (const [idle, status] of [
      [days * DAY - HOUR, 200],
      [days * DAY - HOUR, 200],
      [days * DAY + HOUR, 401],
    ]) {
      wait(idle);
      assert.equal(await statusOf(person), status);
      await server.runJobs();
    }
  }
});

test('devices are listed and signed out by their owner alone', async () => {
  const [here, someoneElse] = [await server.addPro(), await server.addPro()];
  const [tablet, laptop] = [
    await actAs(server.app, here.id),
    await actAs(server.app, here.id),
  ];
  const {items} = await here.get('/me/sessions');
  assert.deepEqual(
    items.map(({current}) => current),
    [true, false, false],
  );

  const url = `/me/sessions/${tablet.sessionId}`;
  const statuses = () =>
    Promise.all([here, tablet, laptop, someoneElse].map(statusOf));
  assert.equal((await someoneElse.call('DELETE', url)).status, 403);
  await here.delete(url);
  assert.deepEqual(await statuses(), [200, 401, 200, 200]);
  await here.delete('/me/sessions');
  assert.deepEqual(await statuses(), [200, 401, 401, 200]);
  await here.post('/auth/signout');
  assert.deepEqual(await statuses(), [401, 401, 401, 200]);
});

test('a profile change reaches the record, and can’t touch the role or the email', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const changes = {name: 'Łucja Nowak', tz: 'Asia/Kathmandu', units: 'lb'};
  const before = await client.get('/me');
  await client.patch('/me', {
    ...changes,
    role: 'pro',
    email: uniqueEmail(),
    clinicName: 'Mine',
  });
  assert.deepEqual(await client.get('/me'), {...before, ...changes});
  const {name, tz} = await pro.get(`/clients/${client.clientId}`);
  assert.deepEqual([name, tz], [changes.name, changes.tz]);
});

test('changing an email takes recent proof, then the new address’s code, and tells the old one', async () => {
  const [pro, someoneElse] = [await server.addPro(), await server.addPro()];
  const email = uniqueEmail();
  wait(HOUR);
  for (const url of ['/me/email/request', '/me/passkeys/options'])
    assert.equal(
      (await pro.call('POST', url, {email})).body.code,
      'proof_needed',
    );

  await pro.post('/me/proof/request');
  await pro.post('/me/proof/verify', {code: inbox.codeFor(pro.email)});
  await pro.post('/me/email/request', {email});
  const proof = {email, code: inbox.codeFor(email)};
  assert.equal(
    (await someoneElse.call('POST', '/me/email/verify', proof)).status,
    400,
  );
  assert.equal(
    (await stranger.call('POST', '/auth/code/verify', proof)).status,
    400,
  );
  assert.equal((await pro.post('/me/email/verify', proof)).email, email);

  await server.runJobs();
  assert.match(inbox.mailTo(pro.email)[0].subject, /email has changed/);
  assert.equal((await proveEmail(server, email)).body.user.id, pro.id);
});

test('only the owner of an address learns that it is taken', async () => {
  const [pro, {email}] = [await server.addPro(), await server.addPro()];
  await pro.post('/me/email/request', {email});
  const {body} = await pro.call('POST', '/me/email/verify', {
    email,
    code: inbox.codeFor(email),
  });
  assert.equal(body.code, 'email_taken');
  assert.equal((await pro.get('/me')).email, pro.email);
});

test('signing out other devices requires recent authentication', async () => {
  const pro = await server.addPro();
  const tablet = await actAs(server.app, pro.id);
  wait(HOUR);
  for (const url of ['/me/sessions', `/me/sessions/${tablet.sessionId}`])
    assert.equal((await pro.call('DELETE', url)).body.code, 'proof_needed');
  assert.equal(await statusOf(tablet), 200);
});
