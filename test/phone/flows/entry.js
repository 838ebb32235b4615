import {render, screen} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';
import {launchApp} from '../support/app.js';
import {phone} from '../support/phone.js';
import {findButton} from '../support/steps.js';

test('the release entry opens on Welcome', async () => {
  await launchApp();
  expect(await findButton('Email me a code')).toBeVisible();
});

test('an invite link opens with its code filled in', async () => {
  await launchApp({path: 'join?code=K7M4PX'});
  expect(await screen.findByDisplayValue('K7M4PX')).toBeVisible();
});

test('the debug entry opens on Welcome with no server running', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  phone.setOnline(false);
  await import('../../../dev/phone/index.js');
  const [DebugRoot] = registerRootComponent.mock.lastCall;
  render(<DebugRoot />);
  expect(await findButton('Email me a code')).toBeVisible();

  // The dev clock polls indefinitely.
  setIntervalSpy.mock.results.forEach(({value}) => clearInterval(value));
  setIntervalSpy.mockRestore();
});
