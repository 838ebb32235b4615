// The last step of `npm run fixtures`. It runs in Jest, which has the native modules' mocks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createCredentials} from '../../phone/credentials.js';
import {createStorage} from '../../phone/storage.js';
import {restoreDevice} from '../stored/support/deviceDump.js';
import {readFixture, writeFixture} from '../stored/support/fixtureFiles.js';
import {phone} from './support/phone.js';

test('writes the client’s device fixture as a phone stores it', async () => {
  const version = process.env.npm_package_version;
  const device = {...createCredentials(), storage: createStorage()};
  await restoreDevice(device, readFixture(version, 'devices').client);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries).not.toHaveLength(0);
  writeFixture(version, 'phone', {
    keychain: Object.fromEntries(phone.keychain),
    asyncStorage: Object.fromEntries(entries),
  });
});
