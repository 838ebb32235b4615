import {DESK, expect, test} from '../support/browser.js';
import {pressDialogButton, selectMenuItem} from '../support/menuSteps.js';
import {addTeam, addToCareTeam} from '../support/records.js';
import {uniqueEmail} from '../support/server.js';
import {signUpAsPro} from '../support/signInSteps.js';
import {getMessageInput, sendMessage} from '../support/threadSteps.js';
import {readBrowserStorage} from '../support/browserStorage.js';

let maya;
let jonas;
let client;

test.beforeEach(async ({server}) => {
  maya = await server.addPro();
  jonas = await server.addPro({name: 'Jonas Berg'});
  client = await server.addClient(maya);
});

const countItems = async (pro, url) => (await pro.get(url)).items.length;

test('a team is created, and an invited colleague joins it', async ({open}) => {
  const mayaPage = await open(maya, 'settings/team', {viewport: DESK});
  await mayaPage.getByLabel('Team name').fill('Riverside Physio');
  await mayaPage.getByRole('button', {name: 'Create team'}).click();
  await mayaPage.getByLabel('Colleague’s email').fill(jonas.email);
  await mayaPage.getByRole('button', {name: 'Send invite'}).click();
  await expect(mayaPage.getByText('Invited · 1')).toBeVisible();

  const jonasPage = await open(jonas, 'settings');
  await jonasPage.getByRole('button', {name: /^Team.*1 invite/}).click();
  await jonasPage.getByRole('button', {name: 'Join team'}).click();
  await expect(jonasPage.getByText('Members · 2')).toBeVisible();
  await expect(mayaPage.getByText('Members · 2')).toBeVisible();
});

test('the invite link leads a new colleague through sign-up to the invite', async ({
  open,
  server,
}) => {
  const email = uniqueEmail();
  await addTeam(maya);
  await maya.post('/team/invites', {email});
  const page = await open(null, 'settings/team');
  await signUpAsPro(page, server.inbox, {name: 'Lena Fox', email});
  await expect(page.getByText('Join Riverside Physio?')).toBeVisible();
});

test('removing a member also revokes their access to shared clients', async ({
  open,
}) => {
  await addTeam(maya, jonas);
  await addToCareTeam(maya, client, jonas);
  const page = await open(maya, 'settings/team');
  await page.getByRole('button', {name: 'Remove Jonas Berg'}).click();
  await pressDialogButton(page, 'Remove');
  await expect(page.getByText('Members · 1')).toBeVisible();
  expect(await countItems(jonas, '/clients')).toBe(0);
});

test('a member leaves the team', async ({open}) => {
  await addTeam(maya, jonas);
  const page = await open(jonas, 'settings/team');
  await page.getByRole('button', {name: 'Leave team'}).click();
  await pressDialogButton(page, 'Leave team');
  await expect(page.getByRole('button', {name: 'Create team'})).toBeVisible();
});

test('the client sees a teammate join their care team', async ({open}) => {
  await addTeam(maya, jonas);
  const clientPage = await open(client, 'settings/care-team');
  const page = await open(maya, `clients/${client.clientId}`);
  await selectMenuItem(page, 'Client options', 'Care team');
  await page.getByRole('button', {name: 'Add Jonas Berg'}).click();
  await expect(clientPage.getByText('Jonas Berg', {exact: true})).toBeVisible();
});

test('removal clears the record from the open screen, the offline cache and drafts', async ({
  open,
}) => {
  await addTeam(maya, jonas);
  await addToCareTeam(maya, client, jonas);
  const recordPath = `clients/${client.clientId}`;
  await maya.post(`/${recordPath}/notes`, {text: 'Swelling is down.'});
  const page = await open(jonas, `${recordPath}/notes`, {viewport: DESK});
  await page.getByRole('textbox', {name: 'New note'}).fill('Swelling is back.');
  await expect
    .poll(() => readBrowserStorage(page))
    .toContain('Swelling is down.');

  await maya.delete(`/${recordPath}/care-team/${jonas.id}`);
  await expect(page.getByText('This isn’t available to you')).toBeVisible();
  await expect
    .poll(() => readBrowserStorage(page))
    .not.toMatch(/Sam Rivera|Swelling/);
});

test('a message queued before removal stays visible until it is removed', async ({
  open,
}) => {
  await addTeam(maya, jonas);
  await addToCareTeam(maya, client, jonas);
  const recordPath = `clients/${client.clientId}`;
  const page = await open(jonas, `${recordPath}/messages`, {viewport: DESK});
  await expect(getMessageInput(page)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await maya.delete(`/${recordPath}/care-team/${jonas.id}`);
  await sendMessage(page, 'How is the knee?');
  await page.context().setOffline(false);

  await page.getByRole('button', {name: 'Review'}).click();
  await expect(page.getByRole('dialog')).toContainText('How is the knee?');
  await page.getByRole('button', {name: 'Remove: Message'}).click();
  await page.getByRole('button', {name: 'Remove', exact: true}).click();
  await expect(page.getByText('1 item wasn’t sent')).toHaveCount(0);
});

test('the last professional hands over instead of leaving', async ({open}) => {
  await addTeam(maya, jonas);
  const page = await open(maya, `clients/${client.clientId}/care-team`);
  await expect(page.getByText('you can hand over but not leave')).toBeVisible();
  await page.getByRole('button', {name: 'Hand over'}).click();
  await pressDialogButton(page, 'Hand over');
  await expect(page.getByText('No clients yet')).toBeVisible();
  expect(await countItems(jonas, '/clients')).toBe(1);
});

test('many clients are handed over with their rules', async ({
  open,
  server,
}) => {
  await addTeam(maya, jonas);
  await server.addClient(maya, {name: 'Noor Haddad'});
  await maya.post('/rules', {
    type: 'inactivity',
    thresholdDays: 3,
    clientIds: 'all',
    messageTemplate: 'How are you?',
  });
  const page = await open(maya, 'settings/team');
  await page.getByRole('button', {name: 'Hand over clients'}).click();
  await page.getByRole('checkbox', {name: 'Noor Haddad'}).click();
  await page.getByRole('checkbox', {name: 'Sam Rivera'}).click();
  await pressDialogButton(page, 'Continue with 2 clients');
  await expect(
    page.getByRole('switch', {name: 'Copy my follow-up rules'}),
  ).toBeChecked();
  await pressDialogButton(page, 'Hand over');

  await expect(
    page.getByText('2 clients handed over to Jonas Berg'),
  ).toBeVisible();
  expect(await countItems(jonas, '/clients')).toBe(2);
  expect(await countItems(jonas, '/rules')).toBe(1);
});
