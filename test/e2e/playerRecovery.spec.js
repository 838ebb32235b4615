import {expect, test} from '../support/browser.js';
import {editOf} from '../support/records.js';
import {
  addClientWithProgramme,
  createItems,
  finishWorkout,
  getButton,
  getField,
  getHeading,
  getSetCheckbox,
  listLogs,
  startWorkout,
  waitForLog,
} from '../support/workoutSteps.js';
import {waitUntilStored} from '../support/browserStorage.js';

test('Case: an app killed after set 7 of 12 reopens at set 8 with the first 7 kept', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server, {
    items: createItems(['Step-up', 'Lunge', 'Bridge', 'Squat']),
  });
  const page = await open(client, 'today');
  await startWorkout(page);
  await getButton(page, 'All sets done').click();
  await getButton(page, 'All sets done').click();
  await getSetCheckbox(page, 1).check();

  const reopenedPage = await page.context().newPage();
  await page.close();
  await reopenedPage.goto('today');
  await getButton(reopenedPage, /Continue workout/).click();

  await expect(getHeading(reopenedPage, 'Bridge')).toBeVisible();
  await expect(getSetCheckbox(reopenedPage, 1)).toBeChecked();
  await expect(getSetCheckbox(reopenedPage, 2)).not.toBeChecked();
  await getButton(reopenedPage, 'Stop early').click();
  await expect(reopenedPage.getByText('7 of 12 sets')).toBeVisible();
});

test('Case: Back in the middle of a workout loses nothing', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await startWorkout(page);
  await getSetCheckbox(page, 1).click();
  await getField(page, 'Reps').fill('7');

  await page.goBack();
  await getButton(page, /Continue workout/).click();
  await expect(getSetCheckbox(page, 1)).toBeChecked();
  await expect(getField(page, 'Reps')).toHaveValue('7');
});

test('a version published in mid-workout does not change the workout in progress', async ({
  server,
  open,
}) => {
  const {pro, client, programme} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await startWorkout(page);
  await getSetCheckbox(page, 1).click();
  await waitUntilStored(page, 'draft/');

  await pro.put(`/programmes/${programme.id}`, editOf(programme, {sets: 5}));
  await page.reload();
  await finishWorkout(page);

  const log = await waitForLog(client);
  expect(log).toMatchObject({programmeVersion: 1, partial: false});
  expect(log.entries).toHaveLength(3);
});

test('the player warns of a version published in mid-workout, and shows its changes', async ({
  server,
  open,
}) => {
  const {pro, client, programme} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await startWorkout(page);
  await getSetCheckbox(page, 1).check();

  await pro.put(`/programmes/${programme.id}`, editOf(programme, {sets: 1}));
  await expect(page.getByText(/updated after you started/)).toBeVisible();
  await getButton(page, 'See changes').click();
  await expect(page.getByRole('dialog')).toContainText('1 × 10');
});

test('a workout finished in two tabs keeps the pain score from each', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  const firstTab = await open(client, 'today');
  await startWorkout(firstTab);
  await getSetCheckbox(firstTab, 1).check();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await expect(getSetCheckbox(secondTab, 1)).toBeChecked();

  await finishWorkout(secondTab, {pain: 2});
  await finishWorkout(firstTab, {pain: 9});

  const listPainScores = async () =>
    (await listLogs(client)).map(({pain}) => pain).sort();
  await expect.poll(listPainScores).toEqual([2, 9]);
});
