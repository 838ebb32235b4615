import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {addProgramme} from '../../support/records.js';
import {START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

let pro, client;
beforeEach(async () => {
  server.clock.moveTo(START);
  pro = await server.addPro();
  client = await server.addClient(pro);
});

async function previewCheckIn(ruleFields) {
  const {upcoming} = await pro.post('/rules/preview', {
    type: 'inactivity',
    thresholdDays: 3,
    messageTemplate: '{days} days',
    ...ruleFields,
  });
  const [{at, text}] = upcoming;
  return {at, text};
}

test('a wait that begins on a start date ends at 09:00', async () => {
  await addProgramme(pro, client, {startDate: '2027-03-03'});
  assert.deepEqual(await previewCheckIn(), {
    at: '2027-03-06T09:00:00.000Z',
    text: '3 days',
  });
});

test('a wait that begins after a pause ends at 09:00', async () => {
  await addProgramme(pro, client);
  await pro.post(`/clients/${client.clientId}/pause`, {
    from: '2027-03-02',
    to: '2027-03-06',
  });
  assert.deepEqual(await previewCheckIn(), {
    at: '2027-03-10T09:00:00.000Z',
    text: '3 days',
  });
});

test('a workout missed after the wait is followed up at 09:00 the next day', async () => {
  await addProgramme(pro, client, {weekdays: [5]});
  assert.deepEqual(await previewCheckIn({onlyIfMissed: true}), {
    at: '2027-03-06T09:00:00.000Z',
    text: '4 days',
  });
});

async function addSoreReport() {
  server.clock.moveTo('2027-03-03T19:00:00.000Z');
  await client.post('/sore-reports', {
    id: randomUUID(),
    clientId: client.clientId,
    pain: 5,
    reportedAt: '2027-03-03T18:00:00.000Z',
  });
}

test('with onlyIfMissed, a sore report restarts the wait but not the count in {days}', async () => {
  await addProgramme(pro, client);
  await addSoreReport();
  assert.deepEqual(await previewCheckIn({onlyIfMissed: true}), {
    at: '2027-03-06T18:00:00.000Z',
    text: '5 days',
  });
});

test('without onlyIfMissed, a sore report does not restart the wait', async () => {
  await addProgramme(pro, client);
  await addSoreReport();
  assert.equal((await previewCheckIn()).text, '3 days');
});
