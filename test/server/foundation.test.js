import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {buildApp} from '../../server/app.js';
import {createLog} from '../../server/log.js';
import {anyPro} from '../../server/policies.js';
import {startServer} from '../support/server.js';

const lines = [];
const failingRoute = async (app) =>
  app.post(
    '/failing',
    {config: {access: anyPro}, schema: {hide: true}},
    ({body}) => app.services.pool.query('select $1::int', [body.note]),
  );
const server = await startServer({
  log: createLog('info', {write: (line) => lines.push(line)}),
  plugins: [failingRoute],
});
after(server.stop);
const pro = await server.addPro();

test('a route that doesn’t say who may call it stops the server from starting', async () => {
  const app = await buildApp(server.services);
  assert.throws(
    () => app.get('/open', () => 'hello'),
    /doesn’t say who may call it/,
  );
  await app.close();
});

test('the OpenAPI document gives every route a summary, a tag and its access', async () => {
  const {paths} = await server.stranger.get('/openapi.json');
  assert.ok(paths['/programmes'].post.requestBody);
  for (const [path, methods] of Object.entries(paths)) {
    for (const route of Object.values(methods))
      assert.ok(route.summary && route.tags && route['x-access'], path);
  }
});

test('logs hold no token, address or health data, even when a query fails', async () => {
  const {status, body} = await pro.call('POST', '/failing?name=Rivera', {
    note: 'torn ligament',
  });
  assert.deepEqual([status, body.code], [500, 'server_error']);
  const logged = lines.join('');
  assert.match(logged, /A request failed/);
  for (const secret of [pro.token, pro.email, 'torn ligament', 'Rivera'])
    assert.ok(!logged.includes(secret), secret);
});

test('a body that is too large, or isn’t JSON, is told so', async () => {
  const large = await pro.call('POST', '/exercises', {
    name: 'x'.repeat(1_100_000),
  });
  assert.deepEqual(
    [large.status, large.body.message],
    [413, 'This is over the limit of 1 MB.'],
  );
  const broken = await pro.call('POST', '/exercises', '{', {
    'content-type': 'application/json',
  });
  assert.equal(broken.status, 400);
  assert.match(broken.body.message, /JSON/);
});

test('an empty body with a JSON content type counts as no body', async () => {
  const headers = {'content-type': 'application/json'};
  const notNeeded = await pro.call('POST', '/rules/starter', '', headers);
  assert.equal(notNeeded.status, 200);
  const needed = await pro.call('POST', '/exercises', '', headers);
  assert.deepEqual([needed.status, needed.body.code], [400, 'invalid']);
});
