import {SESSION_COOKIE} from '../../server/accounts/sessionTransport.js';
import {DESK, expect, test} from '../support/browser.js';
import {addExercise} from '../support/records.js';
import {clickButton, proveAddress} from '../support/signInSteps.js';

const nameField = (page) =>
  page.getByRole('textbox', {name: 'Name', exact: true});
const tab = (page, name) => page.getByRole('tab', {name});

test('a deep link survives signing in and a reload, and Back from it reaches its tab', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const {id} = await addExercise(pro);
  const page = await open(null, `exercises/${id}`);
  await proveAddress(page, server.inbox, pro.email);
  await clickButton(page, 'Not now');
  await expect(nameField(page)).toHaveValue('Step-up');

  await page.reload();
  await expect(nameField(page)).toHaveValue('Step-up');
  await clickButton(page, 'Back');
  await expect(page).toHaveURL(/\/app\/library$/);
  await expect(page).toHaveTitle('Library · Stepwell');

  await tab(page, 'Settings').press('Space');
  await expect(page.getByText('Step-up')).toBeHidden();
  await page.goBack();
  await expect(page.getByText('Step-up')).toBeVisible();
});

test('unsaved work is asked about, on the browser’s Back and from the side rail', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  await addExercise(pro);
  const page = await open(pro, 'library', {viewport: DESK});
  await clickButton(page, /^Step-up/);
  await nameField(page).fill('High step-up');

  await page.goBack();
  await clickButton(page, 'Keep editing');
  await expect(page).toHaveURL(/\/app\/exercises\//);

  await tab(page, 'Settings').click();
  await expect(
    page.getByRole('dialog', {name: 'Discard your changes?'}),
  ).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(nameField(page)).toHaveValue('High step-up');

  await tab(page, 'Settings').click();
  await clickButton(page, 'Discard');
  await expect(page).toHaveURL(/\/app\/settings$/);
});

test('a failed load shows the retry bar, and Retry mends it', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  await addExercise(pro);
  const page = await open(pro, 'settings');
  await page.route(`${server.url}/exercises*`, (route) => route.abort());
  await tab(page, 'Library').click();
  await expect(
    page.getByText('We can’t reach Stepwell right now.'),
  ).toBeVisible();

  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await expect(page.getByText('Step-up')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeHidden();
});

test('when another tab signs someone else in, this one drops the first user and their typing', async ({
  server,
  open,
}) => {
  const first = await server.addPro();
  const second = await server.addPro({name: 'Jonas Berg'});
  const page = await open(first, 'exercises/new');
  await nameField(page).fill('Private stretch');

  await page.context().addCookies([
    {
      name: SESSION_COOKIE,
      value: second.token,
      url: server.url,
      httpOnly: true,
    },
  ]);
  await clickButton(page, 'Save exercise');
  await tab(page, 'Settings').click();
  await expect(page.getByText('Jonas Berg')).toBeVisible();
  expect((await second.get('/exercises')).items).toEqual([]);
});
