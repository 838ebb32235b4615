import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {bytesToUtf8, managedNonce, utf8ToBytes} from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {fromByteArray, toByteArray} from 'base64-js';
import {getRandomValues} from 'expo-crypto';
import {createTurns} from '../src/services/turns.js';
import {keychainEntry} from './keychain.js';

const SECRET_BYTES = 32;
const PREFIX = 'sealed/';

const randomBytes = (length) => getRandomValues(new Uint8Array(length));
const createCipher = managedNonce(xchacha20poly1305, randomBytes);

async function loadSecret() {
  const entry = keychainEntry('storage-key');
  const saved = await entry.read();
  if (saved) return toByteArray(saved);

  const secret = randomBytes(SECRET_BYTES);
  await entry.write(fromByteArray(secret));
  return secret;
}

/** AsyncStorage, encrypted with a random secret that stays in the keychain. */
export function createStorage() {
  const inTurn = createTurns();
  let secret;

  // Bound to its key, so that one record can't be passed off as another.
  async function cipherFor(key) {
    secret ??= await loadSecret();
    return createCipher(secret, utf8ToBytes(key));
  }

  async function getItem(key) {
    const sealed = await AsyncStorage.getItem(PREFIX + key);
    if (sealed === null) return null;
    const cipher = await cipherFor(key);
    try {
      return bytesToUtf8(cipher.decrypt(toByteArray(sealed)));
    } catch {
      // Damaged, or its secret is lost. No retry helps, and the app must start.
      return null;
    }
  }

  async function setItem(key, value) {
    const sealed = (await cipherFor(key)).encrypt(utf8ToBytes(value));
    await AsyncStorage.setItem(PREFIX + key, fromByteArray(sealed));
  }

  const getAllKeys = async () =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length));

  return {
    getItem: inTurn(getItem),
    setItem: inTurn(setItem),
    removeItem: inTurn((key) => AsyncStorage.removeItem(PREFIX + key)),
    getAllKeys: inTurn(getAllKeys),
  };
}
