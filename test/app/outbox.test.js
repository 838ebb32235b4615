import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {HttpError} from '../../src/services/http.js';
import {createOutbox} from '../../src/services/outbox.js';
import {createStorage} from '../../src/services/storage.js';
import {holds} from '../support/property.js';
import {createStrings} from './support/device.js';

const NEVER_MS = 2 ** 30;

const failure = (status, code = 'failed') =>
  new HttpError(status, {code, message: `Answered ${status}`});
const offline = () => Promise.reject(failure(0));
const statuses = (outbox) =>
  outbox.items().map(({id, status}) => `${id} ${status}`);

/** A device's storage, and a way to open outboxes on it as tabs and restarts do. */
function deviceFor(t) {
  const storage = createStorage(createStrings());
  const sent = [];
  function open({
    ownerId = 'sam',
    send = ({id}) => sent.push(id),
    ...handlers
  } = {}) {
    const outbox = createOutbox({
      storage,
      ownerId,
      clock: {now: () => '2027-03-01T09:00:00.000Z'},
      kinds: {message: {send, ...handlers}},
      retryDelay: () => NEVER_MS,
    });
    t.after(outbox.stop);
    return {
      ...outbox,
      add: (id, lane) => outbox.add({id, lane, kind: 'message'}),
    };
  }
  return {open, sent};
}

test('items survive a restart, and go out in the order they were written', async (t) => {
  const {open, sent} = deviceFor(t);
  const before = open({send: offline});
  await Promise.all(['c', 'a', 'b'].map((id) => before.add(id)));
  before.stop();

  const after = open();
  await after.flush();
  assert.deepEqual(sent, ['c', 'a', 'b']);
  assert.deepEqual(after.items(), []);
});

test('an item stays listed until its confirmation has been handled', async (t) => {
  const seen = [];
  const outbox = deviceFor(t).open({
    send: () => 'answer',
    confirmed: (_item, _context, answer) =>
      seen.push(answer, ...statuses(outbox)),
  });
  await outbox.add('a');
  await outbox.flush();
  assert.deepEqual(seen, ['answer', 'a sending']);
});

test('a refused item keeps its reason, holds up nothing, and waits to be retried', async (t) => {
  const {open, sent} = deviceFor(t);
  const outbox = open({
    send: ({id}) => (id === 'a' ? Promise.reject(failure(400)) : sent.push(id)),
  });
  await outbox.add('a');
  await outbox.add('b');
  await outbox.flush();

  const restarted = open();
  await restarted.flush();
  assert.deepEqual(sent, ['b']);
  assert.deepEqual(statuses(restarted), ['a refused']);
  assert.equal(restarted.items()[0].error.message, 'Answered 400');

  await restarted.retry('a');
  assert.deepEqual(sent, ['b', 'a']);
});

for (const status of [0, 401, 408, 429, 500, 503]) {
  test(`after status ${status} an item waits with its lane, and other lanes go on`, async (t) => {
    const {open, sent} = deviceFor(t);
    const outbox = open({
      send: ({id}) =>
        id === 'a' ? Promise.reject(failure(status)) : sent.push(id),
    });
    await outbox.add('a', 'one');
    await outbox.add('b', 'one');
    await outbox.add('c', 'two');
    await outbox.flush();
    assert.deepEqual(statuses(outbox), ['a failed', 'b waiting']);
    assert.deepEqual(sent, ['c']);
  });
}

test('one user’s items are neither listed nor sent for another', async (t) => {
  const {open, sent} = deviceFor(t);
  await open({send: offline}).add('a');
  const other = open({ownerId: 'noor'});
  await other.flush();
  assert.deepEqual([other.items(), sent], [[], []]);
});

test('two tabs keep each other’s items, and neither sends what the other discarded', async (t) => {
  const {open, sent} = deviceFor(t);
  let online = false;
  const send = ({id}) => (online ? sent.push(id) : offline());
  const discarded = t.mock.fn();
  const [first, second] = [open({send}), open({send, discarded})];
  await Promise.all([first.add('a'), second.add('b'), first.add('c')]);
  await Promise.all([first.flush(), second.flush()]);
  await second.discard('a');
  await second.flush();
  second.stop();

  online = true;
  await first.retry('a');
  await first.flush();
  assert.deepEqual(sent, ['b', 'c']);
  assert.equal(discarded.mock.callCount(), 1);
});

test('whatever fails or restarts, each item arrives, and first arrivals keep their lane’s order', async (t) => {
  const step = fc.constantFrom('one', 'two', 'restart', 'flush');
  const fate = fc.constantFrom('arrives', 'lost', 'answer lost');
  await holds(
    fc.asyncProperty(
      fc.array(step, {size: 'medium'}),
      fc.array(fate, {size: 'medium'}),
      async (steps, [...fates]) => {
        const {open} = deviceFor(t);
        const written = {one: [], two: []};
        const arrived = {one: new Set(), two: new Set()};
        async function send({id, lane}) {
          const outcome = fates.pop() ?? 'arrives';
          if (outcome !== 'lost') arrived[lane].add(id);
          if (outcome !== 'arrives') throw failure(0);
        }

        let outbox = open({send});
        for (const [index, action] of steps.entries()) {
          if (action === 'flush') outbox.flush();
          else if (action === 'restart') {
            outbox.stop();
            outbox = open({send});
            await outbox.load();
          } else {
            written[action].push(`item-${index}`);
            await outbox.add(`item-${index}`, action);
          }
        }
        while (outbox.items().length > 0) await outbox.flush();
        assert.deepEqual(
          {one: [...arrived.one], two: [...arrived.two]},
          written,
        );
      },
    ),
    60,
  );
});
