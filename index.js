import {registerRootComponent} from 'expo';
import {createPhoneDevice} from './phone/index.js';
import App from './src/App.js';

// To deliver pushes, hand in a PushGateway here: createPhoneDevice({push}).
const device = createPhoneDevice();

registerRootComponent(() => <App device={device} />);
