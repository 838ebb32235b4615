import {keychainEntry} from './keychain.js';

export function createCredentials() {
  const entry = keychainEntry('token');
  // Also held here, since pictures and sockets need it without waiting.
  let token = null;
  return {
    headers: () => (token ? {Authorization: `Bearer ${token}`} : {}),
    credentials: {
      kind: 'token',
      load: async () => (token ??= await entry.read()),
      async save(newToken) {
        token = newToken;
        await entry.write(newToken);
      },
      async clear() {
        await entry.erase();
        token = null;
      },
    },
  };
}
