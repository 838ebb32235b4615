import {Platform} from 'react-native';
import {launchApp} from '../support/app.js';
import {phone} from '../support/phone.js';
import {
  findButton,
  pressButton,
  pressControl,
  pressHardwareBack,
} from '../support/steps.js';
import {backend} from './servers.js';

let clientId;

beforeEach(async () => {
  const {client} = await backend.runCommand('createSessions');
  clientId = client.user.clientId;
  await backend.runCommand('publishProgramme');
  await launchApp({session: client});
  await pressButton(/Start workout/);
});

const fetchLogs = async () =>
  (await backend.runCommand('getAsPro', `/logs?clientId=${clientId}`)).items;

test('Acceptance 4: a workout logged in airplane mode is pending until the phone reconnects', async () => {
  phone.setOnline(false);
  await pressButton('All sets done');
  await pressControl('radio', 'Effort 5');
  await pressControl('radio', 'Pain 8');
  await pressButton('Finish workout');
  await findButton(/Pending/);
  expect(await fetchLogs()).toEqual([]);

  phone.setOnline(true);
  await findButton(/Done at/);
  expect(await fetchLogs()).toMatchObject([{effort: 5, pain: 8}]);
});

if (Platform.OS === 'android') {
  test('the back button closes the player', async () => {
    await findButton('All sets done');
    await pressHardwareBack();
    expect(await findButton(/Start workout/)).toBeOnTheScreen();
  });

  test('the back button returns from the finish step to the last exercise', async () => {
    await pressButton('All sets done');
    await findButton('Finish workout');
    await pressHardwareBack();
    expect(await findButton('Read aloud')).toBeOnTheScreen();
  });
}
