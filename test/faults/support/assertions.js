// Compares what the devices submitted with what the database and the other services hold.
import assert from 'node:assert/strict';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import {KINDS} from '../../../domain/messages/notifications.js';
import {isHighPain} from '../../../domain/pain.js';

const getItems = ({history}, kind) =>
  history.items.filter((item) => item.kind === kind);

/** Holds at any moment of a run. Returns the number of unconfirmed items. */
export async function assertNoItemLost(cluster, workload) {
  // An item is confirmed before it leaves storage, so storage is read first.
  const storedItems = await workload.readStoredItems();
  const confirmedIds = new Set(workload.history.confirmedIds);
  const rows = await cluster.queryRows(`
    select id from logs union all select client_msg_id from messages where not automated`);

  const rowCounts = countBy(rows, 'id');
  const storedCounts = countBy(storedItems, 'id');
  for (const {id, kind} of workload.history.items) {
    const rowCount = rowCounts[id] ?? 0;
    if (confirmedIds.has(id))
      assert.equal(
        rowCount,
        1,
        `Confirmed ${kind} ${id} has ${rowCount} rows.`,
      );
    else assert.ok(storedCounts[id], `Unconfirmed ${kind} ${id} isn't queued.`);
  }
  assert.deepEqual(
    storedItems.filter(({status}) => status === 'refused'),
    [],
  );
  return workload.history.items.length - confirmedIds.size;
}

export async function assertLogsIntact(cluster, workload) {
  const rows = await cluster.queryRows(`
    select id, client_id as "clientId", comment, pain,
      json_array_length(entries::json) as "entryCount",
      (select count(*) from pain_flags where log_id = logs.id) as "flagCount"
    from logs where comment like 'Item %'`);
  const expected = getItems(workload, 'log').map(({payload}) => ({
    id: payload.id,
    clientId: payload.clientId,
    comment: payload.comment,
    pain: payload.pain,
    entryCount: payload.entries.length,
    flagCount: isHighPain(payload.pain) ? 1 : 0,
  }));
  assert.deepEqual(groupBy(rows, 'comment'), groupBy(expected, 'comment'));
}

export async function assertMessagesInOrder(cluster, workload) {
  const rows = await cluster.queryRows(`
    select thread_id as "threadId", sender_id as "senderId", text,
      image_url is not null as "hasPhoto"
    from messages where not automated order by seq`);
  const expected = getItems(workload, 'message').map(
    ({payload, record, sender}) => ({
      threadId: payload.threadId,
      senderId: record[sender].id,
      text: payload.text,
      hasPhoto: payload.photo !== null,
    }),
  );
  const getLane = ({threadId, senderId}) => `${threadId} ${senderId}`;
  assert.deepEqual(groupBy(rows, getLane), groupBy(expected, getLane));
}

export async function assertPhotosReadable(cluster, {records}) {
  for (const {pro, client} of records) {
    const rows = await cluster.queryRows(
      'select image_url as url from messages where thread_id = $1 and image_url is not null',
      [client.threadId],
    );
    for (const {url} of rows)
      assert.equal((await pro.call('GET', url)).status, 200, url);
  }
}

export async function assertRulesFiredOnce(cluster, {records, history}) {
  const expected = records.flatMap(({client}) =>
    history.ruleTexts.map((text) => `${client.clientId} ${text}`),
  );
  for (const sql of [
    'select client_id, text from engagement_events',
    'select client_id, text from messages join threads on threads.id = thread_id where automated',
  ]) {
    const rows = await cluster.queryRows(sql);
    const actual = rows.map((row) => `${row.client_id} ${row.text}`);
    assert.deepEqual(countBy(actual), countBy(expected));
  }
}

/** A push may repeat, when a fault hides from the server that it was accepted. */
export function assertPushesDelivered(cluster, workload) {
  const buildPush = (kind, recipient, {client}) => ({
    userId: recipient.id,
    title: KINDS[kind].title,
    link: KINDS[kind].link(client),
  });
  const messagePushes = getItems(workload, 'message').map(({record, sender}) =>
    buildPush('message', sender === 'pro' ? record.client : record.pro, record),
  );
  const rulePushes = workload.history.ruleTexts.flatMap(() =>
    workload.records.map((record) =>
      buildPush('reminder', record.client, record),
    ),
  );

  const getKey = ({userId, title, link}) => `${userId} ${title} ${link}`;
  const actualCounts = countBy(cluster.pushes, getKey);
  const expectedCounts = countBy([...messagePushes, ...rulePushes], getKey);
  for (const [key, expected] of Object.entries(expectedCounts)) {
    const actual = actualCounts[key] ?? 0;
    assert.ok(actual >= expected, `${actual} of ${expected} pushes: ${key}`);
  }
}

export function assertEmailsDelivered({api: {inbox}}, {history}) {
  for (const email of history.invitedEmails)
    assert.ok(inbox.mailTo(email).length > 0, `No email reached ${email}.`);
}

export async function assertServersHealthy({servers}) {
  for (const server of servers) {
    const response = await fetch(`http://127.0.0.1:${server.getPort()}/health`);
    assert.deepEqual(await response.json(), {status: 'ok'});
    // A job runner that had stopped would make the shutdown fail.
    assert.equal(await server.terminate(), 0);
  }
}
