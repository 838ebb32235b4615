import {render, screen} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';
import {Linking} from 'react-native';
import '../../index.js';
import '../../dev/phone/index.js';
import {phone} from './support/phone.js';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));

const [[Release], [Debug]] = registerRootComponent.mock.calls;

const findWelcome = () =>
  screen.findByRole('button', {name: 'Email me a code'});

afterEach(() => jest.useRealTimers());

test('the release entry opens on Welcome', async () => {
  render(<Release />);
  expect(await findWelcome()).toBeVisible();
});

test('an invite link opens with its code filled in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(
    'https://stepwell.test/app/join?code=K7M4PX',
  );
  render(<Release />);
  expect(await screen.findByDisplayValue('K7M4PX')).toBeVisible();
});

test('the debug entry opens on Welcome with no server running', async () => {
  // Its clock polls for ever.
  jest.useFakeTimers();
  phone.setOnline(false);
  render(<Debug />);
  expect(await findWelcome()).toBeVisible();
});
