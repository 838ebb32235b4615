import {createStore, del, entries, get, set} from 'idb-keyval';
import {createMediaCache} from '../../src/services/mediaCache.js';
import {fetchFile} from '../../src/services/transfers.js';

const copies = createStore('stepwell-media', 'copies');

export const readOfflineCopy = (url) => get(url, copies);

export const media = createMediaCache({
  list: async () =>
    (await entries(copies)).map(([url, {size}]) => ({url, size})),
  async download(url, signal) {
    const copy = await (await fetchFile(url, {signal})).blob();
    await set(url, copy, copies);
    return copy.size;
  },
  remove: (url) => del(url, copies),
});
