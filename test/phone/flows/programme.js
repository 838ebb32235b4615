import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/app.js';
import {selectOption} from '../support/pickers.js';
import {fillField, pressButton, pressControl} from '../support/steps.js';
import {backend} from './servers.js';

test('Acceptance 3: a professional creates an exercise and publishes it in a programme', async () => {
  const {pro, client} = await backend.runCommand('createSessions');
  await launchApp({session: pro});
  await pressButton('Sam Rivera');
  await pressButton('Build a programme');
  await fillField('Workout name', 'Knee strength');
  await pressControl('checkbox', 'Monday');
  await pressButton('Add exercises');
  await pressButton('Create an exercise');
  await fillField('Name', 'Wall squat');
  await selectOption('Measure', 'Time');
  await pressButton('Save exercise');
  await pressButton('Add 1 exercise');
  await pressButton('Publish');
  await pressButton('Publish version 1');
  await screen.findByText(/Version 1 is published/);

  const {items} = await backend.runCommand(
    'getAsPro',
    `/programmes?clientId=${client.user.clientId}`,
  );
  expect(
    await backend.runCommand('getAsPro', `/programmes/${items[0].id}`),
  ).toMatchObject({
    status: 'published',
    weeks: 4,
    workouts: [
      {
        name: 'Knee strength',
        weekday: 1,
        items: [{name: 'Wall squat', measure: 'time'}],
      },
    ],
  });
});

test('a changed dose is published as the next version', async () => {
  const {pro} = await backend.runCommand('createSessions');
  await backend.runCommand('publishProgramme');
  await launchApp({session: pro});
  await pressButton('Sam Rivera');
  await pressButton('Adjust');
  await pressButton(/^Step-up/);
  await pressButton('Increase Sets');
  await pressButton('Publish');
  await screen.findByText('4 × 10 · 8 kg');
  await pressButton('Publish version 2');
  expect(await screen.findByText('Week 1 of 4 · version 2')).toBeOnTheScreen();
});
