import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createDrafts} from '../../src/services/drafts.js';
import {createStorage} from '../../src/services/storage.js';
import {createStrings} from './support/device.js';

test('a 3 MB value reads back, though Android cannot read one above 2 MB', async () => {
  const storage = createStorage(createStrings());
  const value = {notes: 'x'.repeat(3_000_000)};
  await storage.write('big', value);
  assert.deepEqual(await storage.read('big'), value);
});

test('a long value is never cut in the middle of an emoji', async () => {
  const storage = createStorage(createStrings());
  for (const value of ['', 'a'].map((lead) => lead + '💪'.repeat(150_000))) {
    await storage.write('big', value);
    assert.ok((await storage.read('big')) === value);
  }
});

test('replacing or removing a long value frees its room', async () => {
  const strings = createStrings();
  const storage = createStorage(strings);
  await storage.write('a', 'x'.repeat(500_000));
  await storage.write('b', 'x'.repeat(500_000));
  await storage.write('a', 'short');
  await storage.remove('b');
  assert.deepEqual(await strings.getAllKeys(), ['a']);
});

test('a write that runs out of room leaves the earlier value, and no litter', async () => {
  const strings = createStrings();
  const storage = createStorage(strings);
  await storage.write('draft', 'earlier');
  await assert.rejects(storage.write('draft', 'x'.repeat(5_000_000)), /full/);
  assert.equal(await storage.read('draft'), 'earlier');
  assert.deepEqual(await strings.getAllKeys(), ['draft']);
});

test('the last of many quick changes to a draft is there after a restart, for its owner only', async () => {
  const storage = createStorage(createStrings());
  const open = async (ownerId) => {
    const drafts = createDrafts({storage, ownerId, onError: assert.ifError});
    await drafts.load();
    return drafts;
  };
  const drafts = await open('sam');
  await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((sets) => drafts.set('player', {sets})),
  );

  assert.deepEqual((await open('sam')).get('player'), {sets: 7});
  assert.deepEqual((await open('noor')).keys(), []);

  await drafts.set('player', undefined);
  assert.deepEqual((await open('sam')).keys(), []);
});

test('a draft that cannot be stored is reported, and stays on screen', async (t) => {
  const onError = t.mock.fn();
  const drafts = createDrafts({
    storage: createStorage(createStrings()),
    ownerId: 'sam',
    onError,
  });
  await drafts.set('note', 'x'.repeat(5_000_000));
  assert.equal(onError.mock.callCount(), 1);
  assert.equal(drafts.get('note').length, 5_000_000);
});

function openTwoTabs(onError = assert.fail) {
  const storage = createStorage(createStrings());
  const openTab = () => createDrafts({storage, ownerId: 'sam', onError});
  return {storage, firstTab: openTab(), secondTab: openTab()};
}

test('a refresh picks up a draft that another tab changed', async () => {
  const {firstTab, secondTab} = openTwoTabs();
  await firstTab.set('workout', {setCount: 1});
  await secondTab.set('workout', {setCount: 7});

  await firstTab.refresh();
  assert.deepEqual(firstTab.get('workout'), {setCount: 7});
});

test('a refresh keeps a draft whose write failed', async (t) => {
  const {storage, firstTab} = openTwoTabs(t.mock.fn());
  t.mock.method(storage, 'write', () =>
    Promise.reject(new Error('Disk is full')),
  );
  await firstTab.set('workout', {setCount: 7});

  await firstTab.refresh();
  assert.deepEqual(firstTab.get('workout'), {setCount: 7});
});
