import {addTime, HOUR} from '../../domain/dates.js';
import {DESK, expect, test} from '../support/browser.js';
import {uploadPhoto} from '../support/media.js';
import {addExercise, addProgramme} from '../support/records.js';
import {uniqueEmail} from '../support/server.js';
import {proveEmail} from '../support/signIn.js';
import {
  clickButton,
  enterCode,
  fillField,
  proveAddress,
  signOut,
} from '../support/signInSteps.js';
import {readBrowserStorage} from '../support/browserStorage.js';

/** After this, sensitive changes require a confirmation code. */
const expireRecentSignIn = ({clock}) =>
  clock.moveTo(addTime(clock.now(), HOUR));

test('Acceptance 11: after a deletion request, signing in again gets the notice', async ({
  server,
  open,
}) => {
  const client = await server.addClient(await server.addPro());
  const page = await open(client, 'settings');
  await clickButton(page, /Request data deletion/);
  await clickButton(page, /^Request data deletion$/);
  await expect(page.getByRole('dialog')).toContainText(
    'erased on 29 March 2027',
  );
  await clickButton(page, 'Delete my data');
  await expect(page.getByText('We have your deletion request.')).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);

  await proveAddress(page, server.inbox, client.email);
  await expect(page.getByRole('alert')).toContainText(
    'You asked for this account to be deleted, so it can’t be opened. Its data will be erased on 29 March 2027.',
  );
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('Download my data saves a dated zip file', async ({server, open}) => {
  const page = await open(await server.addPro(), 'settings');
  const download = page.waitForEvent('download');
  await clickButton(page, /Download my data/);
  expect((await download).suggestedFilename()).toBe('stepwell-2027-03-01.zip');
});

test('a professional edits their profile', async ({server, open}) => {
  const pro = await server.addPro();
  const page = await open(pro, 'settings', {viewport: DESK});
  await clickButton(page, /Maya Chen/);
  await fillField(page, 'Your name', 'Maya Chen-Berg');
  await fillField(page, 'Clinic phone number', '020 7946 0123');
  await clickButton(page, 'Save');
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await pro.get('/me')).toMatchObject({
    name: 'Maya Chen-Berg',
    clinicPhone: '020 7946 0123',
  });
});

test('units and time zone are saved on selection', async ({server, open}) => {
  const pro = await server.addPro();
  const page = await open(pro, 'settings');
  await page.getByRole('radio', {name: 'lb'}).click();
  await clickButton(page, /^Time zone/);
  await page.getByRole('searchbox').fill('são paulo');
  await clickButton(page, /^Sao Paulo/);
  await expect
    .poll(() => pro.get('/me'))
    .toMatchObject({units: 'lb', tz: 'America/Sao_Paulo'});
});

test('a device in another time zone offers to switch to it', async ({
  server,
  open,
}) => {
  const pro = await server.addPro({tz: 'Europe/London'});
  const page = await open(pro, '', {timezoneId: 'America/New_York'});
  await clickButton(page.getByRole('dialog'), 'Use New York');
  await expect
    .poll(() => pro.get('/me'))
    .toMatchObject({tz: 'America/New_York'});
});

test('changing the email takes a code from the old and the new address', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const newEmail = uniqueEmail();
  expireRecentSignIn(server);
  const page = await open(pro, 'settings/email');
  await fillField(page, 'New email', newEmail);
  await clickButton(page, 'Email me a code');
  await enterCode(page.getByRole('dialog'), server.inbox, pro.email);
  await expect(page.getByText(`We sent a code to ${newEmail}`)).toBeVisible();
  await enterCode(page, server.inbox, newEmail);
  await expect(
    page.getByRole('button', {name: `Email ${newEmail}`}),
  ).toBeVisible();

  await clickButton(page, 'Review devices');
  await expect(page.getByText('This device', {exact: true})).toBeVisible();
});

test('another device is signed out after a confirmation code', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  await proveEmail(server, pro.email, {deviceName: 'Old iPad'});
  expireRecentSignIn(server);
  const page = await open(pro, 'settings/devices');
  await clickButton(page, 'Sign out Old iPad');
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await enterCode(page, server.inbox, pro.email);
  await expect(page.getByText('Old iPad')).toHaveCount(0);
  expect((await pro.get('/me/sessions')).items).toMatchObject([
    {current: true},
  ]);
});

test('signing out clears cached records and media from the browser', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const {id, mediaUrl} = await addExercise(pro, {
    mediaUrl: await uploadPhoto(server, pro),
  });
  await addProgramme(pro, client, {
    items: [{exerciseId: id, sets: 3, targetReps: 10}],
  });
  const privateValues = ['Knee rehab', client.name, mediaUrl, client.token];
  const page = await open(client);
  for (const value of privateValues)
    await expect.poll(() => readBrowserStorage(page)).toContain(value);

  await signOut(page);
  for (const value of privateValues)
    await expect.poll(() => readBrowserStorage(page)).not.toContain(value);
});
