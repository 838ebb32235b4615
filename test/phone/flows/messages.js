import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Linking, Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';
import TypingDots from '../../../src/components/ThreadView/TypingDots.js';
import {createPushGateway} from '../../fixtures/push/phoneGateway.js';
import {launchApp} from '../support/app.js';
import {phone} from '../support/phone.js';
import {findButton, pressButton, pressControl} from '../support/steps.js';
import {backend, relay} from './servers.js';

let sessions;
let push;

beforeEach(async () => {
  sessions = await backend.runCommand('createSessions');
  push = createPushGateway(relay.url);
});

const openApp = (session) => launchApp({session, push});

async function waitForRegistration() {
  await waitFor(async () =>
    expect(relay.hasToken(await push.getToken())).toBe(true),
  );
}

async function openEmptyThread() {
  await pressControl('tab', 'Messages');
  await pressButton('Say hello');
  await screen.findByLabelText('Message');
}

test('an operator’s gateway delivers a banner that opens the thread', async () => {
  await openApp(sessions.client);
  await waitForRegistration();
  await backend.runCommand('sendMessageToClient', 'How is the knee?');

  await pressButton(/Maya Chen sent you a message/);
  expect(await screen.findByText('How is the knee?')).toBeOnTheScreen();
});

test('the open thread gets no banner', async () => {
  const onPush = jest.fn();
  push.onReceive(onPush);
  await openApp(sessions.client);
  await waitForRegistration();
  await openEmptyThread();
  await backend.runCommand('sendMessageToClient', 'How is the knee?');

  await waitFor(() => expect(onPush).toHaveBeenCalled());
  await screen.findByText('How is the knee?');
  expect(screen.queryByText(/sent you a message/)).toBeNull();
});

test('a programme banner opens Today from another screen', async () => {
  await openApp(sessions.client);
  await waitForRegistration();
  await openEmptyThread();
  await backend.runCommand('publishProgramme');

  await pressButton(/Your care team has updated your programme/);
  expect(await findButton(/Start workout/)).toBeOnTheScreen();
});

test('a pain banner opens the log', async () => {
  const programme = await backend.runCommand('publishProgramme');
  await openApp(sessions.pro);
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
  await openApp(sessions.client);

  expect(await screen.findByText('How is the knee?')).toBeOnTheScreen();
});

test('with notifications denied, Today links to the phone’s settings', async () => {
  phone.permissions.notifications = 'blocked';
  await openApp(sessions.client);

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
    await openApp(sessions.client);
    await openEmptyThread();

    await screen.findByText(/To send photos, allow Stepwell/);
    expect(screen.queryByRole('button', {name: 'Add a photo'})).toBeNull();
  });
}

test.each([
  ['camera', 'Take a photo'],
  ['library', 'Choose a photo'],
])(
  'Acceptance 9: a photo from the %s reaches the professional',
  async (source, menuTitle) => {
    const content = Uint8Array.from(
      await backend.runCommand('createJpegBytes'),
    );
    phone.nextFile = {name: 'knee.jpg', type: 'image/jpeg', content};
    await openApp(sessions.client);
    await openEmptyThread();
    await pressButton('Add a photo');
    await pressControl('menuitem', menuTitle);
    if (source === 'camera') await pressButton('Take photo');
    await findButton('Remove photo');
    await pressButton('Send');
    await screen.findByText(/· Sent/);

    const {items: messages} = await backend.runCommand(
      'getAsPro',
      `/threads/${sessions.client.user.threadId}/messages`,
    );
    expect(messages).toMatchObject([
      {imageUrl: expect.stringMatching(/^\/media\//)},
    ]);
  },
);

test('a received photo opens in the viewer', async () => {
  await backend.runCommand('sendPhotoToClient');
  const {client} = sessions;
  await launchApp({session: client, path: `messages/${client.user.threadId}`});
  await pressButton('Photo from Maya Chen');
  expect(await findButton('Zoom in')).toBeOnTheScreen();
});

test('typing shows the animated dots', async () => {
  await openApp(sessions.client);
  await openEmptyThread();
  await pressButton('Send');
  await screen.findByText(/· Sent/);
  await backend.runCommand('sendTypingToClient');
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(TypingDots)).toHaveLength(1),
  );
});

test('a sent URL opens in the phone’s browser', async () => {
  const url = 'https://example.com/knee';
  await openApp(sessions.client);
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
  await openApp(sessions.pro);
  await pressButton(/Sam Rivera/);
  await screen.findByRole('tab', {name: 'Programme'});

  act(() => DeviceEventEmitter.emit(showEvent));
  expect(screen.queryByRole('tab', {name: 'Programme'})).toBeNull();
});
