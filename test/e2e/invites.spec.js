import {expect, test} from '../support/browser.js';
import {selectMenuItem} from '../support/menuSteps.js';
import {uniqueEmail} from '../support/server.js';
import {clickButton, fillField} from '../support/signInSteps.js';

const getInviteCode = (page) => page.getByRole('group', {name: 'Invite code'});

let pro;
test.beforeEach(async ({server}) => {
  pro = await server.addPro();
});

const createInvite = () =>
  pro.post('/invites', {name: 'Sam Rivera', email: uniqueEmail()});

test('a new invite shows a code that can be copied', async ({open}) => {
  const page = await open(pro, 'clients', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(page.getByText('No clients yet')).toBeVisible();

  await clickButton(page, 'Invite');
  await fillField(page, 'Name', 'Sam Rivera');
  await fillField(page, 'Email', uniqueEmail());
  await clickButton(page, 'Create invite');
  await clickButton(page, 'Copy');

  await expect(page.getByText('Code copied')).toBeVisible();
  const clipboardText = await page.evaluate(() =>
    navigator.clipboard.readText(),
  );
  await expect(getInviteCode(page)).toHaveText(clipboardText);
});

test('an invalid address shows a field error', async ({open}) => {
  const page = await open(pro, 'invite');

  await fillField(page, 'Name', 'Sam Rivera');
  await fillField(page, 'Email', 'sam@example');
  await clickButton(page, 'Create invite');
  await expect(page.getByText(/such as name@example.com/)).toBeVisible();
});

test('an invite is emailed only on request', async ({server, open}) => {
  const invite = await createInvite();
  const page = await open(pro, `clients/${invite.clientId}`);
  expect(server.inbox.mailTo(invite.email)).toHaveLength(0);

  await clickButton(page, 'Email it');
  await expect(page.getByRole('button', {name: 'Resend email'})).toBeVisible();
  expect(server.inbox.mailTo(invite.email)).toHaveLength(1);
});

test('revoking an invite removes its code', async ({open}) => {
  const invite = await createInvite();
  const page = await open(pro, `clients/${invite.clientId}`);

  await selectMenuItem(page, 'Invite options', 'Revoke invite');
  await clickButton(page, 'Revoke');
  await expect(page.getByText('Sam needs a new code')).toBeVisible();
  await expect(getInviteCode(page)).toBeHidden();
});

test('correcting the address replaces the code', async ({open}) => {
  const invite = await createInvite();
  const page = await open(pro, `clients/${invite.clientId}`);

  await selectMenuItem(page, 'Invite options', 'Correct name or address');
  await fillField(page, 'Email', uniqueEmail());
  await clickButton(page, 'Save and get a new code');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getInviteCode(page)).not.toHaveText(invite.code);
});

test('detaching the wrong account issues a new invite', async ({
  server,
  open,
}) => {
  const client = await server.addClient(pro);
  const page = await open(pro, `clients/${client.clientId}`);

  await selectMenuItem(page, 'Client options', 'The wrong person joined');
  await fillField(page, 'Email', uniqueEmail());
  await clickButton(page, 'Detach and invite again');
  await expect(getInviteCode(page)).toBeVisible();
});

test('a client is asked before a second professional sees their history', async ({
  server,
  open,
}) => {
  const client = await server.addClient(pro);
  const secondPro = await server.addPro({name: 'Jonas Berg'});
  await secondPro.post('/invites', {name: 'Sam', email: client.email});

  const page = await open(client, 'today');
  await expect(page.getByText(/Jonas Berg will see .* thread/)).toBeVisible();
  await clickButton(page, 'Accept');

  await expect(page.getByText('is now on your care team')).toBeVisible();
  const {careTeam} = await secondPro.get(`/clients/${client.clientId}`);
  expect(careTeam).toHaveLength(2);
});
