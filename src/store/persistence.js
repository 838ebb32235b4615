import {createMigrate, persistReducer} from 'redux-persist';

/**
 * By slice, then by version: how state stored by the version before becomes
 * this one's. A release that changes a stored shape adds the next number.
 */
const migrations = {
  accounts: {1: (state) => state},
  session: {1: (state) => state},
  saved: {1: (state) => state},
};

export const persisted = ({name, reducer}, config) =>
  persistReducer(
    {
      key: name,
      version: Math.max(...Object.keys(migrations[name])),
      migrate: createMigrate(migrations[name]),
      // The storage takes values, not text.
      serialize: false,
      deserialize: false,
      // Giving up on a slow read would overwrite what is stored.
      timeout: 0,
      ...config,
    },
    reducer,
  );
