const ANDROID_VALUE_BYTES = 2_000_000;
const ANDROID_TOTAL_BYTES = 6_000_000;
const ENCRYPTED_GROWTH = 4 / 3;

const bytesOf = (text) => Buffer.byteLength(text) * ENCRYPTED_GROWTH;

/** A device's strings, with the limits that Android puts on them. */
export function createStrings() {
  const values = new Map();
  const bytes = () =>
    [...values.values()].reduce((sum, text) => sum + bytesOf(text), 0);
  return {
    bytes,
    everything: () => [...values.values()].join(),
    async getItem(key) {
      const text = values.get(key) ?? null;
      if (text && bytesOf(text) > ANDROID_VALUE_BYTES)
        throw new Error('Row too big');
      return text;
    },
    async setItem(key, text) {
      if (bytes() + bytesOf(text) > ANDROID_TOTAL_BYTES)
        throw new Error('Disk is full');
      // As on a phone, text is stored as UTF-8.
      values.set(key, Buffer.from(text).toString());
    },
    removeItem: async (key) => values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createSignal() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** As much of a phone as the store uses. */
export function createDevice(server) {
  let token = null;
  const media = {clears: 0, clear: async () => media.clears++};
  return {
    serverUrl: server.url,
    clock: server.clock,
    storage: createStrings(),
    network: createSignal(),
    foreground: createSignal(),
    media,
    credentials: {
      kind: 'token',
      load: async () => token,
      save: async (value) => (token = value),
      clear: async () => (token = null),
    },
  };
}
