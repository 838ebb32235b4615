import {expect, test} from '../support/browser.js';
import {
  addClientWithProgramme,
  getButton,
  getHeading,
  openTab,
  startWorkout,
} from '../support/workoutSteps.js';

test('a double tap does not answer the confirmation that its first tap opens', async ({
  server,
  open,
}) => {
  const client = await server.addClient(await server.addPro());
  const page = await open(client, 'settings');
  await getButton(page, /Request data deletion/).click();
  const requestButton = getButton(page, 'Request data deletion');
  // "Delete my data" appears over this part of the button.
  const position = {x: 280, y: 20};
  await requestButton.hover({position});
  await page.clock.pauseAt('2027-03-01T09:10:00Z');

  await requestButton.dblclick({position});

  await expect(getButton(page, 'Delete my data')).toBeVisible();
  expect((await client.call('get', '/me')).status).toBe(200);
});

test('Back closes a sheet and keeps its screen open', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await startWorkout(page);
  await getButton(page, 'Skip').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getHeading(page, 'Step-up')).toBeVisible();
  await expect(page).toHaveURL(/\/workout\//);
});

test('Back to another tab closes the sheet that was open', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await openTab(page, 'Progress');
  await getButton(page, /^Period/).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});
