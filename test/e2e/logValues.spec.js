import {expect, test} from '../support/browser.js';
import {addExercise, addProgramme} from '../support/records.js';
import {
  addClientWithProgramme,
  finishWorkout,
  getButton,
  getField,
  getHeading,
  openTab,
  startWorkout,
  waitForLog,
} from '../support/workoutSteps.js';

const getRows = (page, name) => page.getByRole('row', {name});

async function logWorkoutWithLoad(page, {label, text, pain}) {
  await startWorkout(page);
  await getField(page, label).fill(text);
  await finishWorkout(page, {pain});
}

test('Case: a load typed as 65,5 is 65.5 kg', async ({server, open}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await logWorkoutWithLoad(page, {label: 'Load (kg)', text: '65,5'});

  const {entries} = await waitForLog(client);
  expect(entries[0].loadKg).toBe(65.5);
});

test('Case: a load typed as 25 lb reopens as 25 lb', async ({server, open}) => {
  const {client} = await addClientWithProgramme(server);
  await client.patch('/me', {units: 'lb'});
  const page = await open(client, 'today');
  await logWorkoutWithLoad(page, {label: 'Load (lb)', text: '25'});
  const log = await waitForLog(client);
  expect(log.entries[0].loadKg).toBeCloseTo(11.34);

  await page.goto(`logs/${log.id}`);
  await expect(getRows(page, /10 reps · 25 lb/)).toHaveCount(3);
});

test('Case: load 0 and pain 0 are saved and shown as 0', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await logWorkoutWithLoad(page, {label: 'Load (kg)', text: '0', pain: 0});

  await getButton(page, /Done at/).click();
  await expect(page.getByLabel('Pain: 0 out of 10')).toBeVisible();
  await expect(getRows(page, /10 reps · 0 kg/)).toHaveCount(3);
});

test('Case: an exercise that is in a workout twice is logged twice, each beside its own targets', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const {id: exerciseId} = await addExercise(pro);
  await addProgramme(pro, client, {
    items: [
      {exerciseId, sets: 1, targetReps: 12},
      {exerciseId, sets: 1, targetReps: 5},
    ],
  });
  const page = await open(client, 'today');
  await startWorkout(page);
  await getButton(page, 'All sets done').click();
  await getField(page, 'Reps').fill('4');
  await finishWorkout(page);

  await getButton(page, /Done at/).click();
  await expect(getRows(page, '1 12 reps 12 reps Met the target')).toBeVisible();
  await expect(getRows(page, '1 5 reps 4 reps Below target')).toBeVisible();
});

test('Case: a workout finished at 00:55 on 18 January in Kolkata counts for the 18th on every screen', async ({
  server,
  open,
}) => {
  server.clock.moveTo('2027-01-17T19:25:00.000Z');
  const {pro, client} = await addClientWithProgramme(server, {
    clientFields: {tz: 'Asia/Kolkata'},
    startDate: '2027-01-18',
  });
  const page = await open(client, 'today');
  await startWorkout(page);
  await finishWorkout(page);

  await expect(getButton(page, /Done at 00:5\d/)).toBeVisible();
  await openTab(page, 'Programme');
  await expect(getButton(page, 'Monday 18 January: Done')).toBeVisible();
  const proPage = await open(pro, 'clients');
  await getButton(proPage, /Sam Rivera.*100%/).click();
  await getButton(proPage, /Knee strength.*effort 5/).click();
  await expect(
    proPage.getByText('Sam Rivera · Monday 18 January'),
  ).toBeVisible();
  await expect(proPage.getByText(/Logged Mon 18 Jan at 00:5\d/)).toBeVisible();
});

test('Case: a start date of 2027-03-01 picked in Los Angeles is Monday 1 March for both people', async ({
  server,
  open,
}) => {
  server.clock.moveTo('2027-02-25T03:00:00.000Z');
  const {pro, client, programme} = await addClientWithProgramme(server, {
    clientFields: {tz: 'Pacific/Auckland'},
    startDate: '2027-03-15',
    publish: false,
  });
  await pro.patch('/me', {tz: 'America/Los_Angeles'});
  const proPage = await open(
    pro,
    `clients/${client.clientId}/programmes/${programme.id}`,
    {timezoneId: 'America/Los_Angeles'},
  );
  await getButton(proPage, 'Programme options').click();
  await proPage.getByRole('menuitem', {name: 'Title and dates'}).click();
  await proPage.getByRole('dialog').getByLabel('Start date').fill('2027-03-01');
  await getButton(proPage, 'Done').click();
  await getButton(proPage, 'Publish').click();
  await getButton(proPage, 'Publish version 2').click();
  await expect(
    proPage.getByText(/Starts.*Mon 1 Mar/).filter({visible: true}),
  ).toBeVisible();

  const clientPage = await open(client, 'today');
  await expect(
    getHeading(clientPage, 'Your programme starts on Monday 1 March'),
  ).toBeVisible();
});
