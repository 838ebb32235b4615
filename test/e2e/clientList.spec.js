import {addDays} from '../../domain/dates.js';
import {DESK, expect, test} from '../support/browser.js';
import {selectMenuItem} from '../support/menuSteps.js';
import {addProgramme, logOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';
import {clickButton} from '../support/signInSteps.js';
import {waitUntilStored} from '../support/browserStorage.js';

const getRow = (page, name) => page.getByRole('button', {name});

let pro, client;
test.beforeEach(async ({server}) => {
  pro = await server.addPro();
  client = await server.addClient(pro);
});

test('Acceptance 5: three of four due workouts show as 75%', async ({open}) => {
  const programme = await addProgramme(pro, client, {
    startDate: addDays(MONDAY, -7),
    weekdays: [1, 2, 4, 6],
  });
  for (const daysAgo of [6, 4, 2])
    await client.post('/logs', logOf(programme, addDays(MONDAY, -daysAgo)));

  const row = getRow(await open(pro, 'clients'), 'Sam Rivera');
  await expect(row).toContainText('75%');
  await expect(row).toContainText('Rehab · 2 days ago');
  await expect(row).toContainText('Due today');
});

test('Acceptance 10: pain 8 flags the list until the log is opened', async ({
  open,
}) => {
  const programme = await addProgramme(pro, client);
  const page = await open(pro, 'clients', {viewport: DESK});
  const row = getRow(page, 'Sam Rivera');
  await expect(page.getByText('On track · 1')).toBeVisible();

  await client.post('/logs', logOf(programme, MONDAY, {pain: 8}));
  await expect(row).toContainText('Pain 8 today');
  await row.click();
  await expect(page.getByText('Pain 8 after Knee strength')).toBeVisible();
  await page.reload();
  await expect(row).toContainText('Pain 8 today');

  await clickButton(page, 'Open log');
  await expect(page.getByText('On track · 1')).toBeVisible();
  await expect(row).not.toContainText('Pain 8');
});

test('a log opens again from the cache', async ({open}) => {
  const programme = await addProgramme(pro, client);
  await client.post('/logs', logOf(programme, MONDAY));
  const page = await open(pro, `clients/${client.clientId}`);
  const logRow = getRow(page, /Knee strength.*pain/i);
  const replyButton = page.getByRole('button', {name: 'Reply'});
  await logRow.click();
  await expect(replyButton).toBeVisible();
  await page.goBack();
  await expect(replyButton).toHaveCount(0);

  await logRow.click();
  await replyButton.click();
  await expect(page.getByRole('textbox', {name: 'Message'})).toBeVisible();
});

test('Acceptance 12: a professional outside the care team is refused the record', async ({
  server,
  open,
}) => {
  const otherPro = await server.addPro({name: 'Jonas Berg'});
  const page = await open(otherPro, `clients/${client.clientId}`);

  await expect(page.getByText('This isn’t available to you')).toBeVisible();
  await expect(page.getByText('Sam Rivera')).toHaveCount(0);
  const response = await otherPro.call('GET', `/clients/${client.clientId}`);
  expect(response.status).toBe(403);
});

test('the cached list stays visible under the retry bar', async ({
  server,
  open,
}) => {
  const page = await open(pro, 'clients');
  await expect(getRow(page, 'Sam Rivera')).toBeVisible();
  await waitUntilStored(page, 'saved/listClients');

  await page.route(`${server.url}/clients`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await expect(getRow(page, 'Sam Rivera')).toBeVisible();
});

test('search ignores case and accents', async ({server, open}) => {
  await server.addClient(pro, {name: 'Tomás Ferreira'});
  const page = await open(pro, 'clients');
  await expect(getRow(page, 'Sam Rivera')).toBeVisible();

  await page.getByRole('searchbox', {name: 'Search name'}).fill('TOMAS');
  await expect(getRow(page, 'Sam Rivera')).toBeHidden();
  await expect(getRow(page, 'Tomás Ferreira')).toBeVisible();
});

test('the stage filter hides clients at other stages', async ({
  server,
  open,
}) => {
  const runner = await server.addClient(pro, {name: 'Aiko Mori'});
  await pro.patch(`/clients/${runner.clientId}`, {stage: 'performance'});
  const page = await open(pro, 'clients');

  await selectMenuItem(page, 'Stage', 'Performance');
  await expect(getRow(page, 'Sam Rivera')).toBeHidden();
  await expect(getRow(page, 'Aiko Mori')).toBeVisible();
});

test('an attention reason can be dismissed and restored with Undo', async ({
  open,
}) => {
  const page = await open(pro, `clients/${client.clientId}`, {viewport: DESK});
  const row = getRow(page, 'Sam Rivera');

  await clickButton(page, 'Dismiss: Sam has nothing to follow');
  await expect(row).not.toContainText('No programme');
  await clickButton(page, 'Undo');
  await expect(row).toContainText('No programme');
});

test('an attention reason leads to the action that clears it', async ({
  open,
}) => {
  const page = await open(pro, `clients/${client.clientId}`);

  await clickButton(page, 'Plan one');
  await expect(page).toHaveURL(/programmes\/new/);
});
