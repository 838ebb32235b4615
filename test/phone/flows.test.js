// The release entry against the production server, with an operator's PushGateway.
import {startServers, stopServers} from './flows/servers.js';

beforeAll(startServers, 180_000);
afterAll(stopServers);

// Each Jest file loads the whole app, so these suites share one.
describe('entries', () => void require('./flows/entry.js'));
describe('sign-in', () => void require('./flows/signIn.js'));
describe('programme', () => void require('./flows/programme.js'));
describe('workout', () => void require('./flows/workout.js'));
describe('messages', () => void require('./flows/messages.js'));
describe('refreshing', () => void require('./flows/refreshing.js'));
