import {fireEvent, screen} from '@testing-library/react-native';
import {createPhoneDevice} from '../../phone/index.js';
import {startBackend} from './support/backend.js';
import {renderSignedIn} from './support/renderSignedIn.js';

let backend;

beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', {name}));

test('a dose is changed and published from the editor', async () => {
  const {pro} = await backend.runCommand('createSessions');
  await backend.runCommand('publishProgramme');
  renderSignedIn(createPhoneDevice({serverUrl: backend.url}), pro);
  await pressButton(/Sam Rivera/);
  await pressButton('Adjust');
  await pressButton(/^Step-up/);
  await pressButton('Increase Sets');
  await pressButton('Publish');
  expect(await screen.findByText('4 × 10 · 8 kg')).toBeOnTheScreen();

  await pressButton('Publish version 2');
  expect(await screen.findByText('Week 1 of 4 · version 2')).toBeOnTheScreen();
});
