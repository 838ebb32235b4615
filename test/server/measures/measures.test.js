import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addMeasure} from '../../support/records.js';
import {MONDAY, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

const pro = await server.addPro();

async function createFixture(measureFields, clientFields) {
  const client = await server.addClient(pro, clientFields);
  const measure = await addMeasure(pro, client, measureFields);
  return {
    client,
    measure,
    listUrl: `/clients/${client.clientId}/measures`,
    valuesUrl: `/measures/${measure.id}/values`,
  };
}

const toPairs = ({values}) => values.map(({date, value}) => [date, value]);

test('values are sorted by date, whatever order they were entered in', async () => {
  const {valuesUrl} = await createFixture({firstValue: 110});
  const measure = await pro.post(valuesUrl, {date: '2027-02-01', value: 0});
  assert.deepEqual(toPairs(measure), [
    ['2027-02-01', 0],
    [MONDAY, 110],
  ]);
});

test('the first value is dated in the client’s time zone', async () => {
  const {measure} = await createFixture(
    {firstValue: 90},
    {tz: 'Pacific/Honolulu'},
  );
  assert.deepEqual(toPairs(measure), [['2027-02-28', 90]]);
});

test('the client reads their own measures', async () => {
  const {client, measure, listUrl} = await createFixture({firstValue: 90});
  assert.deepEqual((await client.get(listUrl)).items, [measure]);
});

test('a repeated request stores one value', async () => {
  const {valuesUrl} = await createFixture({firstValue: 90});
  const measure = await pro.post(valuesUrl, {date: MONDAY, value: 90});
  assert.deepEqual(toPairs(measure), [[MONDAY, 90]]);
});

for (const [title, body, field] of [
  ['a second value for one date', {date: MONDAY, value: 95}, 'date'],
  ['a future date', {date: '2027-03-02', value: 95}, 'date'],
  [
    'a value outside the preset’s range',
    {date: '2027-02-01', value: 950},
    'value',
  ],
]) {
  test(`${title} is rejected`, async () => {
    const {valuesUrl} = await createFixture({firstValue: 90});
    const response = await pro.call('POST', valuesUrl, body);
    assert.deepEqual(Object.keys(response.body.fields), [field]);
  });
}

test('a correction changes the value and its date', async () => {
  const {measure, valuesUrl} = await createFixture({firstValue: 19});
  const updated = await pro.put(`${valuesUrl}/${measure.values[0].id}`, {
    date: '2027-02-26',
    value: 91,
  });
  assert.deepEqual(toPairs(updated), [['2027-02-26', 91]]);
});

test('deleting a value keeps the others', async () => {
  const {measure, valuesUrl} = await createFixture({firstValue: 90});
  await pro.post(valuesUrl, {date: '2027-02-01', value: 70});
  const updated = await pro.delete(`${valuesUrl}/${measure.values[0].id}`);
  assert.deepEqual(toPairs(updated), [['2027-02-01', 70]]);
});

test('a value of another client’s measure cannot be changed through one’s own', async () => {
  const {valuesUrl} = await createFixture();
  const {measure: otherMeasure} = await createFixture({firstValue: 90});
  const url = `${valuesUrl}/${otherMeasure.values[0].id}`;
  assert.equal(
    (await pro.call('PUT', url, {date: MONDAY, value: 1})).status,
    403,
  );
  assert.equal((await pro.call('DELETE', url)).status, 403);
});

test('a criterion requires a target', async () => {
  const {measure} = await createFixture();
  const {body} = await pro.call('PUT', `/measures/${measure.id}`, {
    ...measure,
    target: null,
    criterionStage: 'performance',
  });
  assert.deepEqual(Object.keys(body.fields), ['target']);
});

test('a duplicate name is rejected, ignoring case', async () => {
  const {measure, listUrl} = await createFixture();
  const {body} = await pro.call('POST', listUrl, {
    ...measure,
    name: 'KNEE  flexion',
  });
  assert.deepEqual(Object.keys(body.fields), ['name']);
});

test('measures prepared under a second invite move to the client’s record', async () => {
  const client = await server.addClient(pro);
  const secondPro = await server.addPro();
  const invite = await secondPro.post('/invites', {
    name: client.name,
    email: client.email,
  });
  await addMeasure(secondPro, invite, {firstValue: 90});
  await client.post('/me/invites/answer', {code: invite.code, accept: true});
  const {items} = await client.get(`/clients/${client.clientId}/measures`);
  assert.deepEqual(items.map(toPairs), [[[MONDAY, 90]]]);
});
