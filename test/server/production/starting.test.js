import assert from 'node:assert/strict';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {after, test} from 'node:test';
import {StartError} from '../../../server/errors.js';
import {
  checkMediaFolder,
  loadPushGateway,
  readTls,
} from '../../../server/preflight.js';
import {readSettings} from '../../../server/settings.js';
import {deploy, freePort} from '../../support/production.js';

const site = await deploy();
after(site.remove);

const ONE_SENTENCE = /^(?!.*\. [A-Z])[^\n]+\.$/;
const file = (name) => path.join(site.folder, name);

const says = (advice) => (error) => {
  assert.match(error.message, advice);
  assert.match(error.message, ONE_SENTENCE);
  return error instanceof StartError || error.exitCode === 1;
};

const settingsWith = (env) =>
  readSettings({
    ...site.env,
    PUBLIC_URL: 'https://localhost',
    TLS_CERT: file('cert.pem'),
    TLS_KEY: file('key.pem'),
    ...env,
  });

test('the process ends with one sentence without TLS', () =>
  assert.rejects(
    site.start({TLS_CERT: '', TLS_KEY: ''}),
    says(/only over TLS/),
  ));

test('the process ends with one sentence when the database is stopped', async () => {
  const DATABASE_URL = `postgres://clinic:hidden@127.0.0.1:${await freePort()}/stepwell`;
  await assert.rejects(
    site.start({DATABASE_URL}),
    says(/^(?!.*hidden)PostgreSQL can’t be used.*start it/),
  );
});

test('the process ends with one sentence when its port is taken', () =>
  assert.rejects(site.start({PORT: site.inbox.port}), says(/is taken/)));

test('a missing or mistaken setting is named', () => {
  for (const [name, value] of [
    ['DATABASE_URL', ''],
    ['PUBLIC_URL', 'stepwell.example'],
    ['SMTP_URL', ''],
    ['MAIL_FROM', ''],
    ['MEDIA_DIR', ''],
    ['PORT', 'https'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['PRO_EMAIL_DOMAINS', 'maya@clinic.example'],
    ['ANDROID_CERT_SHA256', 'AB:CD'],
  ]) {
    assert.throws(
      () => settingsWith({[name]: value}),
      says(new RegExp(`^Set ${name} to`)),
    );
  }
});

test('a certificate that can’t be read or used is explained', async () => {
  for (const [env, advice] of [
    [{TLS_KEY: ''}, /set both TLS_CERT and TLS_KEY/],
    [{TLS_CERT: file('absent.pem')}, /absent\.pem can’t be read.*TLS_CERT/],
    [{TLS_KEY: file('cert.pem')}, /TLS_KEY to its own key/],
    [{PUBLIC_URL: 'http://localhost'}, /PUBLIC_URL to an https address/],
  ]) {
    await assert.rejects(readTls(settingsWith(env)), says(advice));
  }
});

test('a media folder that can’t be written to is explained', () =>
  assert.rejects(
    checkMediaFolder({mediaDir: file('cert.pem')}),
    says(/set MEDIA_DIR/),
  ));

test('a push gateway that is missing, broken or has no send is explained', async () => {
  await writeFile(file('broken.js'), 'export default {');
  await writeFile(file('mute.js'), 'export default {};');
  for (const name of ['absent.js', 'broken.js', 'mute.js']) {
    await assert.rejects(
      loadPushGateway({pushGateway: file(name)}),
      says(/PUSH_GATEWAY/),
    );
  }
  assert.equal(await loadPushGateway({}), null);
});
