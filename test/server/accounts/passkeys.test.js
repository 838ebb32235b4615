import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addTime, MINUTE} from '../../../domain/dates.js';
import {addPasskey, createAuthenticator} from '../../support/authenticator.js';
import {startServer} from '../../support/server.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;

const server = await startServer({
  env: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  },
});
after(server.stop);
const {stranger, clock} = server;

const challenge = () => stranger.post('/auth/passkey/options');
const signIn = (assertion) => stranger.call('POST', '/auth/passkey', assertion);

test('a passkey signs in from the site and from the Android app, once for each challenge', async () => {
  for (const origin of [server.url, ANDROID_ORIGIN]) {
    const pro = await server.addPro();
    const passkey = await addPasskey(pro, origin);
    const assertion = passkey.get(await challenge());
    const {body} = await signIn(assertion);
    assert.equal(body.user.id, pro.id);
    assert.ok(body.token);
    assert.equal((await signIn(assertion)).status, 400);
  }
});

test('an answer is refused from another origin, unverified, wrongly signed or late', async () => {
  const passkey = await addPasskey(await server.addPro(), server.url);
  const late = passkey.get(await challenge());
  clock.moveTo(addTime(clock.now(), 5 * MINUTE));
  for (const assertion of [
    late,
    passkey.get(await challenge(), {origin: 'https://elsewhere.example'}),
    passkey.get(await challenge(), {verified: false}),
    {
      ...createAuthenticator(server.url).get(await challenge()),
      id: late.id,
      rawId: late.id,
    },
  ]) {
    assert.equal((await signIn(assertion)).body.code, 'passkey_refused');
  }
});

test('only its owner removes a passkey, and it then stops working', async () => {
  const [pro, someoneElse] = [await server.addPro(), await server.addPro()];
  const passkey = await addPasskey(pro, server.url);
  const {
    items: [{id}],
  } = await pro.get('/me/passkeys');
  assert.equal(
    (await someoneElse.call('DELETE', `/me/passkeys/${id}`)).status,
    403,
  );
  await pro.delete(`/me/passkeys/${id}`);
  const {body} = await signIn(passkey.get(await challenge()));
  assert.match(body.message, /has been removed/);
});

test('the association files name the apps in the settings', async () => {
  const apps = ['ABCDE12345.app.stepwell'];
  assert.deepEqual(
    await stranger.get('/.well-known/apple-app-site-association'),
    {
      applinks: {details: [{appIDs: apps, components: [{'/': '/app/join'}]}]},
      webcredentials: {apps},
    },
  );
  const [{relation, target}] = await stranger.get(
    '/.well-known/assetlinks.json',
  );
  assert.match(relation.join(), /handle_all_urls.*get_login_creds/);
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'app.stepwell',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('removing a passkey requires recent authentication', async () => {
  const pro = await server.addPro();
  await addPasskey(pro, server.url);
  const {items} = await pro.get('/me/passkeys');
  clock.moveTo(addTime(clock.now(), 16 * MINUTE));
  const {body} = await pro.call('DELETE', `/me/passkeys/${items[0].id}`);
  assert.equal(body.code, 'proof_needed');
  assert.deepEqual((await pro.get('/me/passkeys')).items, items);
});
