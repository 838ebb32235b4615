import {createStore, del, get, keys, set} from 'idb-keyval';

const records = createStore('stepwell', 'records');

export const storage = {
  getItem: async (key) => (await get(key, records)) ?? null,
  setItem: (key, value) => set(key, value, records),
  removeItem: (key) => del(key, records),
  getAllKeys: () => keys(records),
};
