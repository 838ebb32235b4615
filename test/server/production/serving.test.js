import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdir, readFile} from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {deploy} from '../../support/production.js';

const site = await deploy();
after(site.remove);

const behindProxy = {
  TLS_CERT: '',
  TLS_KEY: '',
  TRUST_PROXY: '127.0.0.1',
  REQUESTS_PER_MINUTE: '1000',
};
const [direct, first, second] = await Promise.all([
  site.start(),
  site.start(behindProxy),
  site.start(behindProxy),
]);

async function send(protocol, {port}, address, options) {
  const request = protocol.request({
    host: '127.0.0.1',
    servername: 'localhost',
    ca: site.certificate,
    port,
    path: address,
    ...options,
  });
  const [answer] = await once(request.end(), 'response');
  const {statusCode: status, headers} = answer;
  return {status, headers, body: await text(answer)};
}

const get = (address, headers) => send(https, direct, address, {headers});

const forward = (server, from, method, address) =>
  send(http, server, address, {
    method,
    headers: {'x-forwarded-proto': 'https', 'x-forwarded-for': from},
  });

test('pages, answers and refusals all carry HSTS and the content policy', async () => {
  for (const address of ['/app/clients', '/health', '/me', '/nowhere']) {
    const {headers} = await get(address);
    assert.equal(
      headers['strict-transport-security'],
      'max-age=31536000; includeSubDomains',
    );
    assert.match(
      headers['content-security-policy'],
      /^default-src 'none';script-src 'self';.*frame-ancestors 'none'/,
    );
  }
});

test('the app’s code comes compressed and cached for good, and its page is checked each time', async () => {
  const page = await get('/app/settings/devices');
  assert.match(page.headers['cache-control'], /max-age=0/);
  const [script] = page.body.match(/\/app\/assets\/[\w-]+\.js/);
  for (const encoding of ['br', 'gzip']) {
    const {headers} = await get(script, {'accept-encoding': encoding});
    assert.equal(headers['content-encoding'], encoding);
    assert.match(headers['cache-control'], /immutable/);
    assert.match(headers.vary, /accept-encoding/i);
  }
  assert.equal((await get('/app/assets/gone.js')).status, 404);
});

test('nothing of the dev entry is served or built in', async () => {
  for (const address of ['/dev', '/dev/mail', '/dev/logins'])
    assert.equal((await get(address)).status, 404);

  const built = path.join(site.folder, 'dist/app');
  const names = await readdir(built, {recursive: true});
  const code = names.filter((name) => /\.(js|html)$/.test(name));
  assert.ok(code.length > 1);
  for (const name of code) {
    const content = await readFile(path.join(built, name), 'utf8');
    const [trace] =
      content.match(
        /\/dev\/(login|clock|mail|push)|demo\.example|test login/i,
      ) ?? [];
    assert.equal(trace, undefined, name);
  }
});

test('plain HTTP is refused, behind a proxy too', async () => {
  await assert.rejects(send(http, direct, '/app/'));
  const {status, body} = await send(http, first, '/app/');
  assert.deepEqual([status, JSON.parse(body).code], [400, 'tls_required']);
  assert.equal((await forward(first, '192.0.2.9', 'GET', '/app/')).status, 200);
});

test('one address’s requests are counted across processes, by what the proxy saw', async () => {
  const visit = (server, from) => forward(server, from, 'GET', '/auth/session');
  // Each of these counts as 50. What stands before the proxy's own entry is ignored.
  for (let count = 0; count < 20; count++) {
    const from = `198.51.100.${count}, 192.0.2.1`;
    const {status} = await forward(
      first,
      from,
      'POST',
      '/auth/passkey/options',
    );
    assert.equal(status, 200);
  }
  const refusal = await visit(first, '192.0.2.1');
  assert.equal(refusal.status, 429);
  assert.match(refusal.body, /1,000 requests a minute/);
  assert.ok(refusal.headers['retry-after'] > 0);

  let allowed = 0;
  while ((await visit(second, '192.0.2.1')).status === 200) {
    assert.ok(++allowed < 500);
    await setTimeout(50);
  }
  assert.equal((await visit(second, '192.0.2.2')).status, 200);
});

test('it stops cleanly when asked to', async () => {
  assert.equal(await direct.stop('SIGTERM'), 0);
});
