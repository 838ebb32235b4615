import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import fc from 'fast-check';
import sum from 'lodash/sum.js';
import {createMediaCache} from '../../src/services/mediaCache.js';
import {holds} from '../support/property.js';

/** A shelf on which '/30' takes 30 bytes. */
function createShelf() {
  const copies = new Map();
  const downloads = [];
  return {
    copies,
    downloads,
    list: () => [...copies].map(([url, size]) => ({url, size})),
    remove: (url) => copies.delete(url),
    download(url) {
      downloads.push(url);
      return copies.set(url, Number(url.slice(1))).get(url);
    },
  };
}

test('the cache holds only what was last asked for, within its bound, and names the rest', () => {
  const lists = fc.array(fc.uniqueArray(fc.nat(12).map((n) => `/${n * 10}`)));
  return holds(
    fc.asyncProperty(lists, async (requests) => {
      const shelf = createShelf();
      const cache = createMediaCache(shelf, 100);
      for (const urls of requests) {
        const missing = await cache.keep(urls);
        assert.ok(sum([...shelf.copies.values()]) <= 100);
        assert.deepEqual(
          [...shelf.copies.keys(), ...missing].sort(),
          urls.toSorted(),
        );
      }
    }),
  );
});

test('what is needed first wins the room, and nothing is fetched twice', async () => {
  const shelf = createShelf();
  const cache = createMediaCache(shelf, 100);
  await cache.keep(['/60']);

  assert.deepEqual(await cache.keep(['/70', '/60', '/30']), ['/60']);
  assert.deepEqual(await cache.keep(['/70', '/60', '/30']), ['/60']);
  assert.deepEqual(shelf.downloads, ['/60', '/70', '/30']);
});

test('signing out during a download leaves nothing behind', async () => {
  const shelf = createShelf();
  let cleared;
  const cache = createMediaCache({
    ...shelf,
    async download(url, signal) {
      const aborted = once(signal, 'abort');
      cleared = cache.clear();
      await aborted;
      return shelf.download(url);
    },
  });
  await cache.keep(['/1', '/2']);
  await cleared;

  assert.deepEqual(shelf.downloads, ['/1']);
  assert.equal(shelf.copies.size, 0);
});
