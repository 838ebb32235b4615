/** One user's unsaved work: read from memory, and stored as it changes. */
export function createDrafts({storage, ownerId, onError}) {
  const prefix = `draft/${ownerId}/`;
  const listeners = new Set();
  const writing = new Set();
  let values = {};

  // Changes that come during a write are stored together by the next.
  async function store(key) {
    if (writing.has(key)) return;
    writing.add(key);
    try {
      let written;
      do {
        written = values[key];
        if (written === undefined) await storage.remove(prefix + key);
        else await storage.write(prefix + key, written);
      } while (written !== values[key]);
    } catch (error) {
      onError(error);
    } finally {
      writing.delete(key);
    }
  }

  return {
    async load() {
      values = await storage.readAll(prefix);
    },
    keys: () => Object.keys(values),
    get: (key) => values[key],

    /** `undefined` removes the draft. */
    set(key, value) {
      if (value === undefined) delete values[key];
      else values[key] = value;
      listeners.forEach((listener) => listener());
      return store(key);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    clear() {
      values = {};
      return storage.removeAll(prefix);
    },
  };
}
