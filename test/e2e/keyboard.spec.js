import {DESK, expect, test} from '../support/browser.js';
import {createKeyboardUser} from '../support/keyboardSteps.js';
import {addExercise, addProgramme, logOf} from '../support/records.js';
import {MONDAY, uniqueEmail} from '../support/server.js';

let page, user;

async function openWithKeyboard(open, account, path) {
  page = await open(account, path, {viewport: DESK});
  user = createKeyboardUser(page);
}

async function verifyEmail(inbox, email) {
  await user.typeText('Email', email);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', {name: '6-digit code'}).waitFor();
  await user.typeText('6-digit code', inbox.codeFor(email));
}

test('a professional signs up and invites a client by keyboard', async ({
  server,
  open,
}) => {
  await openWithKeyboard(open, null, 'welcome');
  await verifyEmail(server.inbox, uniqueEmail());
  await user.pressButton(/I’m a professional/);
  await user.typeText('Your name', 'Maya Chen');
  await user.pressButton('Create account');
  await user.pressButton('Not now');

  await user.pressButton('Invite');
  await user.typeText('Name', 'Sam Rivera');
  await user.typeText('Email', uniqueEmail());
  await user.pressButton('Create invite');
  await expect(page.getByRole('group', {name: 'Invite code'})).toBeVisible();
});

test('a client joins by keyboard', async ({server, open}) => {
  const pro = await server.addPro();
  const invite = await pro.post('/invites', {
    name: 'Sam Rivera',
    email: uniqueEmail(),
  });
  await openWithKeyboard(open, null, 'welcome');

  await user.pressButton(/I have an invite code/);
  await user.typeText('Invite code', invite.code);
  await user.pressButton('Continue');
  await expect(page.getByText(/invited you/)).toBeVisible();
  await verifyEmail(server.inbox, invite.email);
  await user.pressButton('Not now');
  await expect(page.getByText('Your programme will appear here')).toBeVisible();
});

test('a programme is built and published by keyboard', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  await server.addClient(pro);
  await addExercise(pro);
  await openWithKeyboard(open, pro, 'clients');

  await user.pressButton(/Sam Rivera/);
  await user.pressButton('Build a programme');
  await user.selectOption('checkbox', 'Monday');
  await user.pressButton('Add Step-up');
  await user.pressButton(/^(Review and publish|Publish)$/);
  await user.pressButton('Publish version 1');
  await expect(page.getByText('Version 1 is published.')).toBeVisible();
});

test('a workout is logged by keyboard', async ({server, open}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  await addProgramme(pro, client);
  await openWithKeyboard(open, client, 'today');

  await user.pressButton(/Start workout/);
  await user.pressButton('All sets done');
  await user.selectOption('radio', 'Effort 5');
  await user.selectOption('radio', 'Pain 2');
  await user.pressButton('Finish workout');
  await expect(page.getByText(/^Done at/)).toBeVisible();
});

test('a flagged log is opened by keyboard', async ({server, open}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const programme = await addProgramme(pro, client);
  await client.post('/logs', logOf(programme, MONDAY, {pain: 8}));
  await openWithKeyboard(open, pro, 'clients');

  await user.pressButton(/Sam Rivera/);
  await user.pressButton('Open log');
  await expect(page.getByText('Pain 8 was seen by Maya Chen')).toBeVisible();
});

test('a rule is created by keyboard', async ({server, open}) => {
  await openWithKeyboard(open, await server.addPro(), 'clients');

  await user.selectOption('tab', 'Rules');
  await user.pressButton('New rule');
  await user.selectOption('radio', 'Due reminder');
  await user.pressButton('Save rule');
  await expect(
    page.getByRole('switch', {name: 'Workout due today'}),
  ).toBeChecked();
});
