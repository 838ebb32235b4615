import {screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {launchApp} from '../support/app.js';
import {network} from '../support/network.js';
import {phone} from '../support/phone.js';
import {backend} from './servers.js';

// No socket event announces a new exercise, so only a refresh can show it.
beforeEach(async () => {
  const {pro} = await backend.runCommand('createSessions');
  await launchApp({session: pro, path: 'library'});
  await screen.findByText('Create your first exercise');
  await waitFor(() => expect(network.activeRequestCount).toBe(0));
  await backend.runCommand('addExercise', {name: 'Heel raise'});
});

test('pulling a list down reloads it', async () => {
  screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  expect(await screen.findByText('Heel raise')).toBeOnTheScreen();
});

test('returning to the foreground reloads the screen', async () => {
  phone.setAppState('background');
  phone.setAppState('active');
  expect(await screen.findByText('Heel raise')).toBeOnTheScreen();
});
