import AsyncStorage from '@react-native-async-storage/async-storage';
import {getGenericPassword} from 'react-native-keychain';
import {createPhoneDevice} from '../../../phone/index.js';
import {phone} from '../support/phone.js';

const start = () => createPhoneDevice().storage;

async function storedValues() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, value]) => value);
}

test('records can’t be read on the disk, and equal ones look different', async () => {
  const storage = start();
  await storage.setItem('a', 'ACL sprain');
  const [first] = await storedValues();
  await storage.setItem('a', 'ACL sprain');
  const [second] = await storedValues();

  expect(first).not.toBe(second);
  expect(atob(first)).not.toContain('ACL');
});

test('the token and the storage key stay on this phone', async () => {
  const {credentials, storage} = createPhoneDevice();
  await credentials.save('token');
  await storage.setItem('a', 'b');

  expect([...phone.keychain.values()].map((entry) => entry.accessible)).toEqual(
    Array(2).fill('AccessibleAfterFirstUnlockThisDeviceOnly'),
  );
});

test('an ended sign-in takes the token and leaves unsent work readable', async () => {
  const {credentials, storage} = createPhoneDevice();
  await credentials.save('token');
  await storage.setItem('log', 'pending');
  await credentials.clear();

  expect(await credentials.load()).toBeNull();
  expect(await start().getItem('log')).toBe('pending');
});

test('a damaged record reads as missing, and the others still open', async () => {
  const storage = start();
  await storage.setItem('cache', 'old');
  const [key] = await AsyncStorage.getAllKeys();
  await storage.setItem('log', 'pending');
  await AsyncStorage.setItem(key, 'A'.repeat(64));

  expect(await storage.getItem('cache')).toBeNull();
  expect(await storage.getItem('log')).toBe('pending');
});

test('with its key gone from the keychain, storage starts empty', async () => {
  await start().setItem('cache', 'old');
  phone.keychain.clear();

  expect(await start().getItem('cache')).toBeNull();
});

test('a keychain that fails once loses nothing', async () => {
  await start().setItem('log', 'pending');
  const storage = start();
  getGenericPassword.mockRejectedValueOnce(new Error('Locked'));

  await expect(storage.getItem('log')).rejects.toThrow('Locked');
  expect(await storage.getItem('log')).toBe('pending');
});
