import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import set from 'lodash/set.js';
import sortBy from 'lodash/sortBy.js';
import {actAs} from '../../../dev/server/people.js';
import {startServer} from '../../support/server.js';
import {readEveryTable} from '../../support/tables.js';
import {BODY_ID_EXPECTATIONS} from './bodyIdExpectations.js';
import {createAccessFixture, createOwnRecords, findLeaks} from './fixture.js';
import {buildRequest, listIdFields, listRoutes} from './openApi.js';
import {FORBIDDEN, ROUTE_EXPECTATIONS} from './routeExpectations.js';

// These revoke the caller's own access, so they are sent last, in this order.
const FINAL_ROUTE_KEYS = ['POST /team/leave', 'POST /me/deletion'];

const server = await startServer();
after(server.stop);

const fixture = await createAccessFixture(server);
const {records, callers} = fixture;
const routes = await listRoutes(server);
const [recordRoutes, otherRoutes] = partition(
  routes.filter(({key}) => key in ROUTE_EXPECTATIONS),
  ({key}) => ROUTE_EXPECTATIONS[key] === FORBIDDEN,
);

function sendRequest(caller, route) {
  const {method, url, body} = buildRequest(route, fixture);
  return caller.call(method, url, body);
}

/** Describes each way in which `response` differs from the `expected` outcome. */
function listViolations(label, response, expected) {
  const {status} = response;
  const isAllowed = status < 500 && status !== 401 && status !== 403;
  const isExpected = expected === 'allowed' ? isAllowed : status === expected;
  return [
    ...(isExpected ? [] : [`${label}: expected ${expected}, got ${status}`]),
    ...findLeaks(response, records).map((leak) => `${label}: leaked ${leak}`),
  ];
}

async function checkRoute(caller, route) {
  const expected = ROUTE_EXPECTATIONS[route.key][caller.role];
  return listViolations(route.key, await sendRequest(caller, route), expected);
}

async function checkBodyIds(routeKey, own) {
  const {role = 'pro', request, foreignIds} = BODY_ID_EXPECTATIONS[routeKey];
  const [method] = routeKey.split(' ');
  const [url, validBody] = request(own);
  const violations = [];
  for (const [field, id] of Object.entries(foreignIds(records))) {
    const response = await own[role].call(
      method,
      url,
      set(structuredClone(validBody), field, id),
    );
    violations.push(...listViolations(`${routeKey} ${field}`, response, 403));
  }
  // Control: without the foreign id, the request succeeds.
  const {status} = await own[role].call(method, url, validBody);
  if (status >= 400)
    violations.push(`${routeKey}: the valid request got ${status}`);
  return violations;
}

test('every route has an entry in routeExpectations.js', () => {
  assert.deepEqual(
    Object.keys(ROUTE_EXPECTATIONS).sort(),
    routes.map(({key}) => key).sort(),
  );
});

test('every id in a body has an entry in bodyIdExpectations.js', () => {
  const uncovered = routes.flatMap(({key, bodySchema}) => {
    const {foreignIds, ignoredFields = []} = BODY_ID_EXPECTATIONS[key] ?? {};
    const covered = [
      ...Object.keys(foreignIds?.(records) ?? {}),
      ...ignoredFields,
    ];
    return listIdFields(bodySchema)
      .filter((field) => !covered.includes(field))
      .map((field) => `${key} ${field}`);
  });
  assert.deepEqual(uncovered, []);
});

// Control: a nonexistent id also gets 403, so the ids must be shown to exist.
test('the professional can read every record that the walk names', async () => {
  for (const route of recordRoutes.filter(({method}) => method === 'get'))
    assert.equal(
      (await sendRequest(records.pro, route)).status,
      200,
      route.key,
    );
});

for (const [callerName, caller] of Object.entries(callers)) {
  test(`Acceptance 12: ${callerName} can neither read nor change a record by its id`, async () => {
    const readTables = async () =>
      omit(await readEveryTable(server), 'rate_limits', 'sessions');
    const tablesBefore = await readTables();
    const violations = [];
    for (const route of recordRoutes)
      violations.push(...(await checkRoute(caller, route)));
    assert.deepEqual(violations, []);
    assert.deepEqual(await readTables(), tablesBefore);
  });
}

for (const [callerName, caller] of Object.entries(callers)) {
  if (caller.role !== 'pro') continue;
  test(`${callerName} and their client cannot use a foreign id in a body`, async () => {
    const own = await createOwnRecords(server, caller, records.colleague);
    const violations = [];
    for (const [routeKey, {request}] of Object.entries(BODY_ID_EXPECTATIONS))
      if (request) violations.push(...(await checkBodyIds(routeKey, own)));
    assert.deepEqual(violations, []);
  });
}

for (const [callerName, caller] of Object.entries(callers)) {
  test(`${callerName} learns nothing of the client from the remaining routes`, async () => {
    const violations = [];
    for (const route of sortBy(otherRoutes, ({key}) =>
      FINAL_ROUTE_KEYS.indexOf(key),
    )) {
      // Some routes end the session, so each request gets a new one.
      const sender =
        caller.role === 'guest' ? caller : await actAs(server.app, caller.id);
      violations.push(...(await checkRoute(sender, route)));
    }
    assert.deepEqual(violations, []);
  });
}
