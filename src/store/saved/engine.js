export const ENTRY_PREFIX = 'saved/';

/**
 * Storage for redux-persist that gives each saved answer a key of its own, so
 * that a new message doesn't encrypt and write the whole programme again.
 */
export function createSavedEngine(storage) {
  let stored = {};

  return {
    async getItem(name) {
      const rest = await storage.read(name);
      stored = await storage.readAll(ENTRY_PREFIX);
      return rest && {...rest, entries: stored};
    },
    setItem(name, {entries, ...rest}) {
      const gone = Object.keys(stored).filter((key) => !entries[key]);
      const changed = Object.keys(entries).filter(
        (key) => entries[key] !== stored[key],
      );
      stored = entries;
      return Promise.all([
        ...gone.map((key) => storage.remove(ENTRY_PREFIX + key)),
        ...changed.map((key) =>
          storage.write(ENTRY_PREFIX + key, entries[key]),
        ),
        storage.write(name, rest),
      ]);
    },
  };
}
