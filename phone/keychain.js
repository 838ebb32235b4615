import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** One secret, which no backup carries to another phone. */
export function keychainEntry(name) {
  const service = `app.stepwell.${name}`;
  return {
    async read() {
      const entry = await getGenericPassword({service});
      return entry ? entry.password : null;
    },
    async write(secret) {
      const saved = await setGenericPassword(name, secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error(`The keychain refused the ${name}.`);
    },
    erase: () => resetGenericPassword({service}),
  };
}
