// The phone app against the production server, with an operator's PushGateway
// handed to both: by PUSH_GATEWAY, and by createPhoneDevice({push}) as in index.js.
import path from 'node:path';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Linking, Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';
import {createPhoneDevice} from '../../phone/index.js';
import {createPushGateway} from '../fixtures/push/phoneGateway.js';
import {startPushRelay} from '../support/pushRelay.js';
import {startBackend} from './support/backend.js';
import {phone} from './support/phone.js';
import {renderSignedIn} from './support/renderSignedIn.js';

let relay;
let backend;
let sessions;
let push;

beforeAll(async () => {
  // A real server's events arrive at any time, so act() can't wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  relay = await startPushRelay();
  backend = await startBackend({
    PUSH_GATEWAY: path.join(__dirname, '../fixtures/push/serverGateway.js'),
    PUSH_RELAY_URL: relay.url,
  });
});
beforeEach(async () => {
  sessions = await backend.runCommand('createSessions');
  push = createPushGateway(relay.url);
});
afterAll(async () => {
  await backend.stop();
  await relay.close();
});

const findButton = (name) => screen.findByRole('button', {name});
const pressButton = async (name) => fireEvent.press(await findButton(name));
const pressTab = async (name) =>
  fireEvent.press(await screen.findByRole('tab', {name}));

const openApp = (session) =>
  renderSignedIn(createPhoneDevice({push, serverUrl: backend.url}), session);

async function waitForRegistration() {
  await waitFor(async () =>
    expect(relay.hasToken(await push.getToken())).toBe(true),
  );
}

async function openEmptyThread() {
  await pressTab('Messages');
  await pressButton('Say hello');
  await screen.findByLabelText('Message');
}

test('an operator’s gateway delivers a banner that opens the thread', async () => {
  openApp(sessions.client);
  await waitForRegistration();
  await backend.runCommand('sendMessageToClient', 'How is the knee?');

  await pressButton(/Maya Chen sent you a message/);
  expect(await screen.findByText('How is the knee?')).toBeOnTheScreen();
});

test('the open thread gets no banner', async () => {
  const onPush = jest.fn();
  push.onReceive(onPush);
  openApp(sessions.client);
  await waitForRegistration();
  await openEmptyThread();
  await backend.runCommand('sendMessageToClient', 'How is the knee?');

  await waitFor(() => expect(onPush).toHaveBeenCalled());
  await screen.findByText('How is the knee?');
  expect(screen.queryByText(/sent you a message/)).toBeNull();
});

test('a programme banner opens Today from another screen', async () => {
  openApp(sessions.client);
  await waitForRegistration();
  await openEmptyThread();
  await backend.runCommand('publishProgramme');

  await pressButton(/Your care team has updated your programme/);
  expect(await findButton(/Start workout/)).toBeOnTheScreen();
});

test('a pain banner opens the log', async () => {
  const programme = await backend.runCommand('publishProgramme');
  openApp(sessions.pro);
  await waitForRegistration();
  await backend.runCommand('logWorkout', programme, {
    pain: 8,
    comment: 'Sharp on the stairs',
  });

  await pressButton(/A client needs your attention/);
  expect(await screen.findByText(/Sharp on the stairs/)).toBeOnTheScreen();
});

test('a push that launched the app opens its screen', async () => {
  const {id: userId, threadId} = sessions.client.user;
  await backend.runCommand('sendMessageToClient', 'How is the knee?');
  push.onReceive = (handler) => {
    handler({userId, link: `messages/${threadId}`, opened: true});
    return () => {};
  };
  openApp(sessions.client);

  expect(await screen.findByText('How is the knee?')).toBeOnTheScreen();
});

test('with notifications denied, Today links to the phone’s settings', async () => {
  phone.permissions.notifications = 'blocked';
  openApp(sessions.client);

  await screen.findByText('Notifications are off');
  await pressButton('Open settings');
  await waitFor(() =>
    expect(openSettings).toHaveBeenCalledWith('notifications'),
  );
});

// Android's photo picker needs no permission.
if (Platform.OS === 'ios') {
  test('with photos denied, a note replaces the attach button', async () => {
    phone.permissions.photos = 'blocked';
    openApp(sessions.client);
    await openEmptyThread();

    await screen.findByText(/To send photos, allow Stepwell/);
    expect(screen.queryByRole('button', {name: 'Add a photo'})).toBeNull();
  });
}

test('a sent URL opens in the phone’s browser', async () => {
  const url = 'https://example.com/knee';
  openApp(sessions.client);
  await openEmptyThread();
  fireEvent.changeText(screen.getByLabelText('Message'), `Like ${url}?`);
  await pressButton('Send');
  await screen.findByText(/· Sent/);

  Linking.openURL.mockResolvedValueOnce(true);
  fireEvent.press(screen.getByRole('link', {name: url}));
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('the record’s tab bar hides while the keyboard is open', async () => {
  const showEvent =
    Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  openApp(sessions.pro);
  await pressButton(/Sam Rivera/);
  await screen.findByRole('tab', {name: 'Programme'});

  act(() => DeviceEventEmitter.emit(showEvent));
  expect(screen.queryByRole('tab', {name: 'Programme'})).toBeNull();
});
