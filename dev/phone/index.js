import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import {createPhoneDevice} from '../../phone/index.js';
import DevApp from '../app/DevApp.js';
import {createPushRecorder} from '../app/pushRecorder.js';

// Android's emulator knows the computer that runs it as 10.0.2.2.
const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

const serverUrl = new URL(
  process.env.EXPO_PUBLIC_DEV_URL ?? `http://${host}:3000`,
).origin;

const device = createPhoneDevice({
  serverUrl,
  push: createPushRecorder(serverUrl),
});

registerRootComponent(() => <DevApp device={device} />);
