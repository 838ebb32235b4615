import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import fc from 'fast-check';
import omit from 'lodash/omit.js';
import set from 'lodash/set.js';
import {exampleOf, mistakesFor, spoilers} from '../support/badValues.js';
import {useEveryFeature} from '../support/everyFeature.js';
import {holds} from '../support/property.js';
import {startServer} from '../support/server.js';
import {readEveryTable} from '../support/tables.js';

const server = await startServer();
after(server.stop);

const made = await useEveryFeature(server);
const {pro, client} = made;
const {paths} = await server.stranger.get('/openapi.json');

const KNOWN = {clientId: client.clientId, exerciseId: made.exercise.id};
const AS_JSON = {'content-type': 'application/json'};

/** The record that `/programmes/{id}` and the like should name. */
const idAfter = (plural) =>
  ({clients: client.clientId, threads: client.threadId})[plural] ??
  made[plural.slice(0, -1)]?.id ??
  randomUUID();

function goodRequest(path, {parameters = []}, bodySchema) {
  const needed = parameters.filter(
    (each) => each.in === 'query' && each.required,
  );
  return {
    path: Object.fromEntries(
      [...path.matchAll(/([\w-]+)\/\{(\w+)\}/g)].map(([, plural, name]) => [
        name,
        idAfter(plural),
      ]),
    ),
    query: Object.fromEntries(
      needed.map(({name, schema}) => [
        name,
        KNOWN[name] ?? exampleOf(schema, KNOWN),
      ]),
    ),
    body: bodySchema && exampleOf(bodySchema, KNOWN),
  };
}

function* mistakesIn({parameters = []}, bodySchema, spoiler) {
  const {withNul, longText, noSuchDate} = spoiler;
  for (const {in: part, name, required, schema} of parameters) {
    for (const value of [withNul, longText.slice(0, 5000), '9'.repeat(300)])
      yield [[part, name], value];
    if (schema.format === 'date') yield [[part, name], noSuchDate];
    if (part === 'query' && required) yield [[part, name], undefined];
  }
  if (bodySchema) yield* mistakesFor(bodySchema, spoiler, ['body']);
}

function send(caller, method, template, {path, query, body}) {
  const address = template.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(path[name]),
  );
  const given = Object.entries(query).filter(
    ([, value]) => value !== undefined,
  );
  const url = `${address}?${new URLSearchParams(given)}`;
  return caller.call(
    method,
    url,
    JSON.stringify(body),
    body !== undefined && AS_JSON,
  );
}

function namesTheCause([part, ...steps], {status, body}) {
  if (status < 400 || status >= 500 || !body.code || !body.message)
    return false;
  const field = steps.join('.');
  // An id that can't name a record is answered like someone else's.
  if (part === 'path' || /(\bid|Id|Ids\.0)$/.test(field)) return true;
  return (
    status === 400 &&
    Object.keys(body.fields ?? {}).some((name) => name.startsWith(field))
  );
}

async function faultsOf(method, path, route, spoiler) {
  const caller = /^(any|the)Client$/.test(route['x-access']) ? client : pro;
  const bodySchema = route.requestBody?.content['application/json']?.schema;
  const faults = [];
  for (const [where, value] of mistakesIn(route, bodySchema, spoiler)) {
    const request = set(goodRequest(path, route, bodySchema), where, value);
    const answer = await send(caller, method, path, request);
    if (namesTheCause(where, answer)) continue;
    const sent = `${where.join('.')} = ${JSON.stringify(value)?.slice(0, 20)}`;
    faults.push(
      `${method} ${path}, ${sent}: ${answer.status} ${answer.body.message}`,
    );
  }
  return faults;
}

test('every route refuses bad input, names its cause and changes nothing', async () => {
  const readRecords = async () =>
    omit(await readEveryTable(server), 'rate_limits');
  const before = await readRecords();
  await holds(
    fc.asyncProperty(fc.noShrink(spoilers), async (spoiler) => {
      const faults = [];
      for (const [path, routes] of Object.entries(paths)) {
        for (const [method, route] of Object.entries(routes))
          faults.push(...(await faultsOf(method, path, route, spoiler)));
      }
      assert.deepEqual(faults, []);
    }),
    // One run already spoils every field of every route in every way.
    1,
  );
  assert.deepEqual(await readRecords(), before);
});
