import assert from 'node:assert/strict';
import {test} from 'node:test';
import times from 'lodash/times.js';
import {
  assertAccepted,
  assertRefused,
  postFile,
  startCappedServer,
} from './support/cappedServer.js';
import {MB} from './support/files.js';

const server = await startCappedServer({memoryCapMb: 512});
const pro = await server.addPro();

const buildPeople = (count) =>
  times(count, (index) => ({
    name: `Client ${index}`,
    email: `client${index}@example.com`,
  }));

const buildCsv = (rowCount, rowEnding = '\n') =>
  [{name: 'Name', email: 'Email'}, ...buildPeople(rowCount)]
    .map(({name, email}) => `${name},${email}${rowEnding}`)
    .join('');

const previewCsv = (text) =>
  postFile(pro, '/imports/preview', new Blob([text]), 'clients.csv');

test('a file may have 2,000 rows', async () => {
  assert.equal((await previewCsv(buildCsv(2000))).body.rows.length, 2000);
  assertRefused(await previewCsv(buildCsv(2001)), 400, /at most 2,000 clients/);
});

test('an import may add 2,000 clients', async () => {
  const post = (count) =>
    pro.call('POST', '/imports', {people: buildPeople(count)});
  assert.equal((await post(2000)).body.added, 2000);
  assertRefused(await post(2001), 400, /at most 2,000 clients/);
});

test('a file may have 5 MB', async () => {
  assertAccepted(await previewCsv(buildCsv(1).padEnd(5 * MB)));
  assertRefused(await previewCsv(buildCsv(1).padEnd(5 * MB + 1)), 413, /5 MB/);
});

test('a CSV file may have 400,000 cells', async () => {
  const csv = buildCsv(1999, `${',x'.repeat(198)}\n`);
  assertAccepted(await previewCsv(csv));
  assertRefused(await previewCsv(`${csv}x`), 400, /400,000 cells/);
});

test('a million empty rows after the list don’t count', async () => {
  const {body} = await previewCsv(buildCsv(3) + ',,\r\n'.repeat(1_000_000));
  assert.equal(body.rows.length, 3);
});
