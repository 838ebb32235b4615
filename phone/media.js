import {File} from 'expo-file-system';
import {Image} from 'expo-image';
import {createMediaCache} from '../src/services/mediaCache.js';
import {mediaFolder, scratchFolder} from './folders.js';

// A copy is named after its URL, so it keeps the ending that video players go by.
const nameOf = (url) =>
  encodeURIComponent(url).replaceAll('_', '%5F').replaceAll('%', '_');
const urlOf = (name) => decodeURIComponent(name.replaceAll('_', '%'));

export const offlineCopy = (url) => new File(mediaFolder(), nameOf(url));

export function createMedia(server) {
  const cache = createMediaCache({
    list: () =>
      mediaFolder()
        .list()
        .map(({name, size}) => ({url: urlOf(name), size})),
    async download(url, signal) {
      // Android writes as it receives, and half a file must not pass for a copy.
      const arrival = await File.downloadFileAsync(
        server.url + url,
        new File(scratchFolder(), 'arriving'),
        {headers: server.headers(), idempotent: true, signal},
      );
      const {size} = arrival;
      await arrival.move(offlineCopy(url));
      return size;
    },
    remove: (url) => offlineCopy(url).delete(),
  });
  return {
    keep: cache.keep,
    async clear() {
      await cache.clear();
      scratchFolder().delete();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
