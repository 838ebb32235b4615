import {act, fireEvent, screen} from '@testing-library/react-native';
import {createPhoneDevice} from '../../phone/index.js';
import {startBackend} from './support/backend.js';
import {phone} from './support/phone.js';
import {renderSignedIn} from './support/renderSignedIn.js';

let backend;

beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

const findButton = (name) => screen.findByRole('button', {name});
const pressControl = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, {name}));

test('Acceptance 4: a workout logged in airplane mode is pending until the phone reconnects', async () => {
  const {client} = await backend.runCommand('createSessions');
  await backend.runCommand('publishProgramme');
  renderSignedIn(createPhoneDevice({serverUrl: backend.url}), client);
  await pressControl('button', /Start workout/);
  await act(async () => phone.setOnline(false));

  await pressControl('button', 'All sets done');
  await pressControl('radio', 'Effort 5');
  await pressControl('radio', 'Pain 8');
  await pressControl('button', 'Finish workout');
  expect(await findButton(/Pending/)).toBeOnTheScreen();

  await act(async () => phone.setOnline(true));
  expect(await findButton(/Done at/)).toBeOnTheScreen();
});
