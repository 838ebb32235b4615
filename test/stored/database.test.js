// If these fail for a version that isn't released yet, run `npm run fixtures`.
import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import sortBy from 'lodash/sortBy.js';
import {callerOf} from '../../dev/server/people.js';
import {createConnectedDevice} from '../app/support/connectedDevice.js';
import {waitUntil} from '../support/waitUntil.js';
import {fetchResponse, omitNewFields} from './support/apiResponses.js';
import {startRestoredServer} from './support/databaseDump.js';
import {openApp} from './support/app.js';
import {restoreDevice} from './support/deviceDump.js';
import {listVersions, readFixture} from './support/fixtureFiles.js';

// Some routes leave the order of a list to PostgreSQL, and the app sorts it.
function sortLists(key, value) {
  if (!Array.isArray(value)) return value;
  return key.endsWith('Ids') ? value.toSorted() : sortBy(value, 'id');
}

const parseResponse = ({status, sha256, json = 'null'}) => ({
  status,
  sha256,
  body: JSON.parse(json, sortLists),
});

for (const version of listVersions()) {
  describe(`the database of ${version}, once migrated`, () => {
    const devices = readFixture(version, 'devices');
    let server;
    before(async () => {
      server = await startRestoredServer(readFixture(version, 'database'));
    });
    after(() => server?.stop());

    test('returns from every GET route what that release returned', async () => {
      for (const recorded of readFixture(version, 'responses')) {
        const {role, url} = recorded;
        const response = await fetchResponse(server, devices[role].token, url);
        const label = `GET ${url} as ${role}`;
        const actual = {[label]: parseResponse(response)};
        const expected = {[label]: parseResponse(recorded)};
        assert.deepEqual(omitNewFields(actual, expected), expected);
      }
    });

    test('finishes the jobs that were queued', async () => {
      const countJobs = async () =>
        (await server.services.pool.query('select from graphile_worker.jobs'))
          .rowCount;
      assert.ok((await countJobs()) > 0);
      await server.runJobs();
      assert.equal(await countJobs(), 0);
    });

    test('accepts each kind of item from that release’s outbox', async (t) => {
      const device = createConnectedDevice(server, devices.client.token);
      await restoreDevice(device, devices.client);
      const {store, close} = await openApp(device);
      t.after(close);
      await waitUntil('every item is confirmed or refused', () =>
        store.getState().outbox.every(({status}) => status === 'refused'),
      );
      assert.deepEqual(store.getState().outbox, []);

      const client = callerOf(server.app, devices.client.token);
      const {clientId, threadId} = await client.get('/me');
      const [log] = (await client.get(`/logs?clientId=${clientId}`)).items;
      const [message] = (await client.get(`/threads/${threadId}/messages`))
        .items;
      const {soreReport} = await client.get('/today');
      assert.deepEqual([log.pain, log.effort], [3, 7]);
      assert.equal(soreReport.comment, 'Stiff after the stairs');
      assert.equal(message.text, 'Written offline');
      assert.match(message.imageUrl, /^\/media\//);
    });
  });
}
