import NetInfo from '@react-native-community/netinfo';
import {launchImageLibraryAsync, VideoExportPreset} from 'expo-image-picker';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {speak} from 'expo-speech';
import {Platform, Share} from 'react-native';
import {Passkey} from 'react-native-passkey';
import {createPhoneDevice} from '../../../phone/index.js';
import {phone} from '../support/phone.js';

describe('the server’s address', () => {
  const built = process.env.EXPO_PUBLIC_SERVER_URL;
  const buildFor = (address) => {
    process.env.EXPO_PUBLIC_SERVER_URL = address;
    return createPhoneDevice();
  };
  afterEach(() => void buildFor(built));

  test.each(['http://clinic.test', 'clinic.test', ''])(
    'is refused in a release when it is "%s"',
    (address) => expect(() => buildFor(address)).toThrow('https address'),
  );

  test('may end in a slash, and is the only host that NetInfo probes', () => {
    expect(buildFor('https://clinic.test/').serverUrl).toBe(
      'https://clinic.test',
    );
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
      'https://clinic.test/health',
    );
  });
});

describe('permissions', () => {
  test.each(['camera', 'notifications'])(
    'a refusal of %s holds after a restart, until Settings allows it',
    async (name) => {
      const {permissions} = createPhoneDevice();
      expect(await permissions.check(name)).toBe('undecided');

      phone.answer = 'blocked';
      expect(await permissions.request(name)).toBe('denied');
      expect(await createPhoneDevice().permissions.check(name)).toBe('denied');

      phone.permissions[name] = 'granted';
      expect(await permissions.check(name)).toBe('granted');
    },
  );

  test('photos can be refused on iOS only, and limited access is enough', async () => {
    const {permissions} = createPhoneDevice();
    phone.permissions.photos = 'blocked';
    expect(await permissions.check('photos')).toBe(
      Platform.OS === 'ios' ? 'denied' : 'granted',
    );

    phone.permissions.photos = 'limited';
    expect(await permissions.check('photos')).toBe('granted');
  });
});

test('a passkey is whole WebAuthn JSON, null if cancelled, or an Error', async () => {
  const {passkeys} = createPhoneDevice();
  Passkey.get
    .mockResolvedValueOnce({id: 'a'})
    .mockRejectedValueOnce({error: 'UserCancelled'})
    .mockRejectedValueOnce({error: 'BadConfiguration', message: 'No domain'});

  expect(await passkeys.get({})).toEqual({id: 'a', clientExtensionResults: {}});
  expect(await passkeys.get({})).toBeNull();
  await expect(passkeys.get({})).rejects.toThrow('No domain');
});

test('a picked video is exported as H.264', async () => {
  await createPhoneDevice().files.pickVideo();
  const [{videoExportPreset}] = launchImageLibraryAsync.mock.lastCall;
  expect(VideoExportPreset[videoExportPreset]).toMatch(/^H264/);
});

test('a system dialog over the app doesn’t count as leaving it', () => {
  const heard = [];
  const stop = createPhoneDevice().foreground.subscribe((active) =>
    heard.push(active),
  );
  ['inactive', 'background', 'active'].forEach(phone.setAppState);
  stop();
  phone.setAppState('background');
  expect(heard).toEqual([false, true]);
});

test('a dismissed share sheet gives null', async () => {
  jest
    .spyOn(Share, 'share')
    .mockResolvedValueOnce({action: Share.dismissedAction});
  expect(await createPhoneDevice().shareText('K7M4PX')).toBeNull();
});

test('reading aloud ends when it is stopped', async () => {
  speak.mockImplementationOnce((text, {onStopped}) => onStopped());
  await expect(
    createPhoneDevice().speech.speak('Sit'),
  ).resolves.toBeUndefined();
});

test('one screen letting the phone sleep doesn’t undo another’s hold', async () => {
  const {keepAwake} = createPhoneDevice();
  const release = keepAwake();
  keepAwake();
  await release();

  const [first, second] = activateKeepAwakeAsync.mock.calls;
  expect(first).not.toEqual(second);
  expect(deactivateKeepAwake.mock.calls).toEqual([first]);
});

test('push is the gateway that the entry hands in', () => {
  const push = {register() {}, send() {}, onReceive() {}};
  expect(createPhoneDevice({push}).push).toBe(push);
});
