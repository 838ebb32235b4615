import isEqual from 'lodash/isEqual.js';

/** One user's unsaved work: read from memory, and stored as it changes. */
export function createDrafts({storage, ownerId, onError}) {
  const prefix = `draft/${ownerId}/`;
  const listeners = new Set();
  const writingKeys = new Set();
  // Keys whose value in memory is newer than in storage.
  const dirtyKeys = new Set();
  let values = {};
  let revision = 0;

  const notifyListeners = () => listeners.forEach((listener) => listener());

  function setValue(key, value) {
    if (value === undefined) delete values[key];
    else values[key] = value;
  }

  // Changes that come during a write are stored together by the next.
  async function persistValue(key) {
    if (writingKeys.has(key)) return;
    writingKeys.add(key);
    dirtyKeys.add(key);
    try {
      let written;
      do {
        written = values[key];
        if (written === undefined) await storage.remove(prefix + key);
        else await storage.write(prefix + key, written);
      } while (written !== values[key]);
      dirtyKeys.delete(key);
    } catch (error) {
      onError(error);
    } finally {
      writingKeys.delete(key);
    }
  }

  async function load() {
    const initialRevision = revision;
    const skippedKeys = new Set(dirtyKeys);
    const storedValues = await storage.readAll(prefix);
    // An edit during the read makes storedValues stale.
    if (revision !== initialRevision) return;
    for (const key of Object.keys({...values, ...storedValues})) {
      if (!skippedKeys.has(key) && !isEqual(values[key], storedValues[key]))
        setValue(key, storedValues[key]);
    }
    notifyListeners();
  }

  return {
    load,
    /** Picks up what another browser tab has stored, so that this one won't overwrite it. */
    refresh: () => load().catch(onError),
    keys: () => Object.keys(values),
    get: (key) => values[key],

    /** `undefined` removes the draft. */
    set(key, value) {
      revision += 1;
      setValue(key, value);
      notifyListeners();
      return persistValue(key);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    clear() {
      revision += 1;
      values = {};
      return storage.removeAll(prefix);
    },
  };
}
