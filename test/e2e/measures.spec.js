import {DESK, expect, test} from '../support/browser.js';
import {pressDialogButton, selectMenuItem} from '../support/menuSteps.js';
import {addMeasure} from '../support/records.js';

let pro;
let client;

test.beforeEach(async ({server}) => {
  pro = await server.addPro();
  client = await server.addClient(pro);
});

const getProgressPath = () => `clients/${client.clientId}/progress`;

async function listStoredValues() {
  const {items} = await pro.get(`/clients/${client.clientId}/measures`);
  return items.flatMap(({values}) => values).map(({value}) => value);
}

async function openStoredValue(page, valueText) {
  await selectMenuItem(
    page,
    'Options for Knee flexion',
    'Correct or delete a value',
  );
  await page.getByRole('dialog').getByRole('button', {name: valueText}).click();
}

test('a preset is added with a value and a stage criterion', async ({open}) => {
  const page = await open(pro, getProgressPath());
  await page.getByRole('button', {name: 'Add measure'}).click();
  await page.getByRole('button', {name: 'Timed Up and Go'}).click();
  await page.getByLabel('Today’s value').fill('11,5');
  await page.getByLabel('Target (optional)').fill('12');
  await page
    .getByRole('switch', {name: 'Criterion for Return to activity'})
    .click();
  await pressDialogButton(page, 'Save');

  await expect(page.getByText('11.5 s · Target 12 s or less')).toBeVisible();
  await expect(page.getByText('1 of 1 met', {exact: true})).toBeVisible();
});

test('an out-of-range value is rejected beside its field', async ({open}) => {
  await addMeasure(pro, client);
  const page = await open(pro, getProgressPath());
  await page.getByRole('button', {name: 'Record a value'}).click();
  const valueField = page.getByRole('textbox', {name: 'Value'});
  await valueField.fill('950');
  await pressDialogButton(page, 'Save');
  await expect(page.getByText('Enter 180 or less.')).toBeVisible();
  await expect(valueField).toHaveValue('950');
});

test('a value is corrected', async ({open}) => {
  await addMeasure(pro, client, {firstValue: 19});
  const page = await open(pro, getProgressPath(), {viewport: DESK});
  await openStoredValue(page, '19°');
  await page.getByRole('textbox', {name: 'Value'}).fill('91');
  await pressDialogButton(page, 'Save');
  await expect.poll(listStoredValues).toEqual([91]);
});

test('deleting a value can be undone', async ({open}) => {
  await addMeasure(pro, client, {firstValue: 90});
  const page = await open(pro, getProgressPath());
  await openStoredValue(page, '90°');
  await pressDialogButton(page, 'Delete');
  await expect(page.getByText('Value deleted')).toBeVisible();
  expect(await listStoredValues()).toEqual([]);
  await page.getByRole('button', {name: 'Undo'}).click();
  await expect.poll(listStoredValues).toEqual([90]);
});

test('the stage card counts the criteria and opens their list', async ({
  open,
}) => {
  for (const [name, firstValue] of [
    ['Left knee', 125],
    ['Right knee', 120],
    ['Under load', 100],
  ])
    await addMeasure(pro, client, {
      name,
      firstValue,
      criterionStage: 'return_to_activity',
    });
  const page = await open(pro, `clients/${client.clientId}`);
  await page.getByText('2 of 3 met for Return to activity').click();
  await expect(page.getByRole('dialog')).toContainText(
    '100° · Target 120° or more',
  );
});

test('the client sees measures without editing controls', async ({open}) => {
  await addMeasure(pro, client, {firstValue: 90});
  const page = await open(client, 'progress');
  await expect(page.getByRole('heading', {name: 'Knee flexion'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Add measure|Record a value|Options for/}),
  ).toHaveCount(0);
});
