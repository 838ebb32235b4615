import {addDays} from '../../domain/dates.js';
import {DESK, expect, test} from '../support/browser.js';
import {pressDialogButton, selectMenuItem} from '../support/menuSteps.js';
import {addProgramme} from '../support/records.js';
import {MONDAY} from '../support/server.js';
import {clickButton, fillField} from '../support/signInSteps.js';

let pro, client, recordPath;
test.beforeEach(async ({server}) => {
  pro = await server.addPro();
  client = await server.addClient(pro);
  recordPath = `clients/${client.clientId}`;
});

test('a condition is chosen from the built-in list or typed', async ({
  open,
}) => {
  const page = await open(pro, `${recordPath}/details`, {viewport: DESK});

  await clickButton(page, 'Add a condition');
  await page.getByRole('searchbox', {name: 'ICD-10'}).fill('ankle sprain');
  await clickButton(page, 'Sprain, left ankle');
  await clickButton(page, 'Add a condition');
  await clickButton(page, 'Type your own');
  await fillField(page, 'Title', 'Turf toe');
  await pressDialogButton(page, 'Add');
  await clickButton(page, 'Save');

  await expect(page).toHaveURL(recordPath);
  await expect(page.getByText('S93.402D · Sprain, left ankle')).toBeVisible();
  await expect(page.getByText('Turf toe')).toBeVisible();
});

test('the injury date shows as a week number', async ({open}) => {
  const page = await open(pro, `${recordPath}/details`);

  await page.getByLabel('Date of injury').fill(addDays(MONDAY, -36));
  await clickButton(page, 'Save');
  await expect(page.getByText('Week 6 after injury')).toBeVisible();
});

test('an invalid phone number shows a field error and keeps the other input', async ({
  open,
}) => {
  const page = await open(pro, `${recordPath}/details`);

  await fillField(page, 'Goals', 'Play a full match');
  await fillField(page, 'Phone number', 'ask');
  await clickButton(page, 'Save');
  await expect(page.getByText(/Enter a phone number/)).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Goals'})).toHaveValue(
    'Play a full match',
  );
});

test('a stage change is added to the stage history', async ({open}) => {
  const page = await open(pro, recordPath);

  await clickButton(page, 'Change stage');
  await page.getByRole('combobox', {name: 'Stage'}).selectOption('Performance');
  await pressDialogButton(page, 'Save');
  await clickButton(page, 'Stage: Performance');
  await expect(page.getByRole('dialog')).toContainText(
    /Performance.*1 Mar.* · Maya Chen/,
  );
});

test('the access history lists a change to the record', async ({open}) => {
  await pro.patch(`/${recordPath}`, {goals: 'Run 5 km'});
  const page = await open(pro, recordPath);

  await selectMenuItem(page, 'Client options', 'Access history');
  await expect(page.getByText('Changed the record')).toBeVisible();
});

test('a two-week pause extends the programme by two weeks', async ({open}) => {
  const programme = await addProgramme(pro, client, {
    startDate: addDays(MONDAY, -7),
  });
  const page = await open(pro, recordPath);

  await selectMenuItem(page, 'Client options', 'Pause');
  await page.getByLabel('Last day').fill('2027-03-14');
  await expect(page.getByRole('switch', {name: 'Pick up where'})).toBeChecked();
  await pressDialogButton(page, 'Pause');

  await expect(page.getByText(/Paused until Sun,? 14 Mar/)).toBeVisible();
  expect((await client.get(`/programmes/${programme.id}`)).weeks).toBe(6);
});

test('a pause can be ended early', async ({open}) => {
  await pro.post(`/${recordPath}/pause`, {from: MONDAY, to: '2027-03-14'});
  const page = await open(pro, recordPath);

  await clickButton(page, 'End pause');
  await pressDialogButton(page, 'End pause');
  await expect(page.getByText(/Paused until/)).toHaveCount(0);
});

test('archiving requires an outcome', async ({open}) => {
  const page = await open(pro, recordPath);

  await selectMenuItem(page, 'Client options', 'Archive');
  await pressDialogButton(page, 'Archive');
  await expect(page.getByText('Choose an outcome.')).toBeVisible();
  await page.getByRole('radio', {name: 'Goals met'}).click();
  await pressDialogButton(page, 'Archive');
  await expect(page.getByText('Archived on 1 Mar')).toBeVisible();
});

test('inviting an archived address offers Restore', async ({open}) => {
  await pro.post(`/${recordPath}/archive`, {outcome: 'goals_met'});
  const page = await open(pro, 'invite');

  await fillField(page, 'Name', 'Sam');
  await fillField(page, 'Email', client.email);
  await clickButton(page, 'Create invite');
  await clickButton(page, 'Restore');

  await expect(page).toHaveURL(recordPath);
  expect((await pro.get(`/${recordPath}`)).status).toBe('active');
});

test('after a deletion request the record is read-only and can be exported', async ({
  open,
}) => {
  await client.post('/me/deletion');
  const page = await open(pro, recordPath);

  await expect(page.getByText(/erased on 29 March 2027/)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Change stage'})).toBeHidden();
  const download = page.waitForEvent('download');
  await clickButton(page, 'Export');
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
});
