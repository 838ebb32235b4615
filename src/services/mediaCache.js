import {createTurns} from './turns.js';

const MAX_BYTES = 600 * 1024 * 1024;

/**
 * The Device's `media`, over a shelf of copies:
 * {list() → [{url, size}], download(url, signal) → size, remove(url)}.
 */
export function createMediaCache(shelf, maxBytes = MAX_BYTES) {
  // Remembered, so that a file which doesn't fit isn't fetched at every call.
  const sizes = new Map();
  let signIn = new AbortController();

  async function fill(urls, signal) {
    const held = new Set();
    for (const {url, size} of await shelf.list()) {
      sizes.set(url, size);
      if (urls.has(url)) held.add(url);
      else await shelf.remove(url);
    }

    const missing = [];
    let room = maxBytes;
    const fits = (url) => (sizes.get(url) ?? 0) <= room;
    for (const url of urls) {
      if (!held.has(url) && fits(url) && !signal.aborted) {
        try {
          sizes.set(url, await shelf.download(url, signal));
          held.add(url);
        } catch {
          // No connection or no space: the caller hears, and the rest go on.
          missing.push(url);
          continue;
        }
      }
      if (held.has(url) && fits(url)) {
        room -= sizes.get(url);
      } else {
        if (held.has(url)) await shelf.remove(url);
        missing.push(url);
      }
    }
    return missing;
  }

  const fillInTurn = createTurns()(fill);
  const keep = (urls) => fillInTurn(new Set(urls), signIn.signal);

  async function clear() {
    signIn.abort();
    signIn = new AbortController();
    await keep([]);
  }

  return {keep, clear};
}
