import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import times from 'lodash/times.js';
import {addTime, HOUR, MINUTE} from '../../../domain/dates.js';
import {composeEmail} from '../../../server/mail/layout.js';
import {startServer, uniqueEmail} from '../../support/server.js';
import {emailedCode, otherThan, proveEmail} from '../../support/signIn.js';

const server = await startServer({
  env: {PRO_EMAIL_DOMAINS: '@Example.com, clinic.example'},
});
after(server.stop);
const {stranger, clock, inbox, db} = server;

const request = (email) => stranger.call('POST', '/auth/code/request', {email});
const verify = (email, code) =>
  stranger.call('POST', '/auth/code/verify', {email, code});
const signUp = ({signupToken}) =>
  stranger.call('POST', '/auth/signup', {
    signupToken,
    name: ' Maya  Chen ',
    tz: 'Europe/London',
  });
const wait = (ms) => clock.moveTo(addTime(clock.now(), ms));

test('a new address has no account until it signs up, and then signs in by code', async () => {
  const email = uniqueEmail();
  const {body: proven} = await proveEmail(server, email);
  assert.equal(proven.token, undefined);
  const accounts = db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email);
  assert.deepEqual(await accounts.execute(), []);

  const {user} = (await signUp(proven)).body;
  assert.deepEqual(
    [user.email, user.name, user.role, user.tz],
    [email, 'Maya Chen', 'pro', 'Europe/London'],
  );
  assert.equal((await signUp(proven)).body.code, 'signup_expired');
  assert.deepEqual((await proveEmail(server, email)).body.user, user);
});

test('an address and a code are read as people type and paste them', async () => {
  const {email, id} = await server.addPro();
  const code = await emailedCode(server, `  ${email.toUpperCase()} `);
  const {body} = await verify(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  assert.equal(body.user.id, id);
});

test('asking for a code answers the same, and sends the same, for every address', async () => {
  const seen = [];
  for (const email of [(await server.addPro()).email, uniqueEmail()]) {
    const {status} = await request(email);
    const [{subject, text, html}] = inbox.mailTo(email);
    assert.ok(html.includes(inbox.codeFor(email)));
    seen.push([status, subject, text.replace(/\d{6}/, '')]);
  }
  assert.deepEqual(seen[0], seen[1]);
  assert.equal(seen[0][0], 204);
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const email = uniqueEmail();
  const code = await emailedCode(server, email);
  const answers = await Promise.all(times(3, () => verify(email, code)));
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 400, 400]);
});

test('a code lasts 10 minutes', async () => {
  const [early, late] = [uniqueEmail(), uniqueEmail()];
  await Promise.all([request(early), request(late)]);
  wait(9 * MINUTE);
  assert.equal((await verify(early, inbox.codeFor(early))).status, 200);
  wait(MINUTE);
  const {status, body} = await verify(late, inbox.codeFor(late));
  assert.equal(status, 400);
  assert.match(body.fields.code, /expired/);
});

test('a code allows 5 tries, however quickly they come', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 400],
  ]) {
    const email = uniqueEmail();
    const code = await emailedCode(server, email);
    await Promise.all(times(wrongTries, () => verify(email, otherThan(code))));
    assert.equal((await verify(email, code)).status, status);
  }
});

test('an address gets 10 codes an hour of real time, and others aren’t held up', async () => {
  const email = uniqueEmail();
  await Promise.all(times(10, () => request(email)));
  wait(2 * HOUR);
  const {status, body} = await request(email.toUpperCase());
  assert.equal(status, 429);
  assert.match(body.message, /10 codes an hour\. Try again in \d+ minutes/);
  assert.equal(inbox.mailTo(email).length, 10);
  assert.equal((await request(uniqueEmail())).status, 204);
});

test('an address allows 30 wrong codes a day', async () => {
  const email = uniqueEmail();
  for (let codeCount = 0; codeCount < 6; codeCount++) {
    const code = await emailedCode(server, email);
    await Promise.all(times(5, () => verify(email, otherThan(code))));
  }
  const {status, body} = await proveEmail(server, email);
  assert.equal(status, 429);
  assert.match(body.message, /30 wrong codes a day\. Try again in 24 hours/);
});

test('a proven address has an hour to sign up', async () => {
  const {body} = await proveEmail(server, uniqueEmail());
  wait(HOUR);
  assert.equal((await signUp(body)).body.code, 'signup_expired');
});

test('professional sign-up keeps to the domains that the operator names', async () => {
  for (const [email, allowed] of [
    ['ada@clinic.example', true],
    ['ada@notclinic.example', false],
    ['ada@clinic.example.org', false],
  ]) {
    const {body} = await proveEmail(server, email);
    assert.equal(body.mayBePro, allowed);
    assert.equal((await signUp(body)).status, allowed ? 200 : 403);
  }
});

test('people’s text stays text in an email', () => {
  const typed = '<img src=x> & "co"';
  const {text, html} = composeEmail({
    subject: typed,
    heading: typed,
    paragraphs: [typed],
    button: {label: typed, url: `https://example.com/${typed}`},
    footnote: typed,
  });
  assert.ok(text.includes(typed));
  assert.doesNotMatch(html, /<img|"co"/);
});

test('with the mail server down, the user is told and their earlier code still works', async () => {
  const email = uniqueEmail();
  const code = await emailedCode(server, email);
  server.services.log.level = 'silent';
  await inbox.close();
  const {status, body} = await request(email);
  assert.deepEqual([status, body.code], [503, 'mail_down']);
  assert.equal((await verify(email, code)).status, 200);
});
