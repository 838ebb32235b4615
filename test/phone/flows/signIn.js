import {render, screen} from '@testing-library/react-native';
import {createPhoneDevice} from '../../../phone/index.js';
import App from '../../../src/App.js';
import {startAuthStandIn} from '../../support/authStandIn.js';
import {launchApp} from '../support/app.js';
import {phone} from '../support/phone.js';
import {fillField, pressButton} from '../support/steps.js';
import {backend} from './servers.js';

const EMAIL = 'sam@example.com';
const INVITE = {
  code: 'CCC444',
  email: EMAIL,
  name: 'Sam Rivera',
  proName: 'Maya Chen',
};
const PASSKEY_OFFER = 'Sign in faster next time';

let standIn;
afterEach(() => {
  standIn?.close();
  standIn = undefined;
});

async function renderApp(standInOptions) {
  standIn = await startAuthStandIn(standInOptions);
  const device = createPhoneDevice({serverUrl: standIn.url});
  render(<App device={device} />);
  return device;
}

async function requestCode() {
  await fillField('Email', EMAIL);
  await pressButton('Email me a code');
}

async function verifyEmail() {
  await requestCode();
  await screen.findByText('Check your email');
  await fillField('6-digit code', standIn.getCode(EMAIL));
}

async function enterInviteCode() {
  await pressButton(/I have an invite code/);
  await fillField('Invite code', INVITE.code);
  await pressButton('Continue');
}

test('an emailed code signs in to the production server and stores the token in the keychain', async () => {
  const {email} = (await backend.runCommand('createSessions')).client.user;
  await launchApp();
  await fillField('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  await fillField(
    '6-digit code',
    await backend.runCommand('getEmailedCode', email),
  );
  await screen.findByText('Your programme will appear here');
  expect(phone.keychain.has('app.stepwell.token')).toBe(true);
});

test('an expired invite shows the invalid-invite message', async () => {
  await renderApp({
    invites: [{...INVITE, expiresAt: '2020-01-01T00:00:00.000Z'}],
  });
  await enterInviteCode();
  expect(
    await screen.findByText('This invite is no longer valid'),
  ).toBeOnTheScreen();
});

test('a valid invite creates a client and stores the session token', async () => {
  const device = await renderApp({
    invites: [{...INVITE, expiresAt: '2199-01-01T00:00:00.000Z'}],
  });
  await enterInviteCode();
  await screen.findByText('Maya Chen invited you');
  await verifyEmail();
  await screen.findByText(PASSKEY_OFFER);
  expect(standIn.users).toMatchObject([{email: EMAIL, role: 'client'}]);
  expect(await device.credentials.load()).toEqual(expect.any(String));
});

test('a new address signs up as a professional', async () => {
  await renderApp();
  await verifyEmail();
  await pressButton(/I’m a professional/);
  await fillField('Your name', 'Sam Rivera');
  await pressButton('Create account');
  await screen.findByText(PASSKEY_OFFER);
  expect(standIn.users).toMatchObject([{name: 'Sam Rivera', role: 'pro'}]);
});

test('a mail outage shows an error and keeps the address', async () => {
  await renderApp({isMailDown: true});
  await requestCode();
  await screen.findByText('We couldn’t send the email.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('the code field enables one-time code autofill', async () => {
  await renderApp();
  await requestCode();
  expect(await screen.findByLabelText('6-digit code')).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
});

test('a wrong code shows a field error', async () => {
  await renderApp();
  await requestCode();
  await fillField('6-digit code', '000000');
  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
});

test('an account pending deletion gets the notice and no session token', async () => {
  const device = await renderApp({
    users: [{email: EMAIL, deletionRequestedAt: '2027-03-01T09:00:00.000Z'}],
  });
  await verifyEmail();
  await screen.findByText('This account is being deleted');
  expect(await device.credentials.load()).toBeNull();
});
