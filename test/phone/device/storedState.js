import AsyncStorage from '@react-native-async-storage/async-storage';
import {createCredentials} from '../../../phone/credentials.js';
import {createStorage} from '../../../phone/storage.js';
import {dumpDevice} from '../../stored/support/deviceDump.js';
import {listVersions, readFixture} from '../../stored/support/fixtureFiles.js';
import {phone} from '../support/phone.js';

test.each(listVersions())(
  'a phone’s keychain and encrypted storage of %s still open',
  async (version) => {
    const {keychain, asyncStorage} = readFixture(version, 'phone');
    phone.keychain = new Map(Object.entries(keychain));
    await AsyncStorage.multiSet(Object.entries(asyncStorage));

    const device = {...createCredentials(), storage: createStorage()};
    expect(await dumpDevice(device)).toEqual(
      readFixture(version, 'devices').client,
    );
  },
);
