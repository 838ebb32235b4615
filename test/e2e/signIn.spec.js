import {addTime, MINUTE} from '../../domain/dates.js';
import {DESK, expect, test} from '../support/browser.js';
import {uniqueEmail} from '../support/server.js';
import {otherThan} from '../support/signIn.js';
import {
  clickButton,
  enterCode,
  enterInviteCode,
  fillField,
  inviteClient,
  joinAsClient,
  proveAddress,
  requestCode,
} from '../support/signInSteps.js';
import {waitUntilStored} from '../support/browserStorage.js';

const EMPTY_TODAY = 'Your programme will appear here';
const PASSKEY_OFFER = 'Sign in faster next time';

const findAccounts = ({db}, email) =>
  db.selectFrom('users').select('role').where('email', '=', email).execute();

async function createInvite(server) {
  const pro = await server.addPro();
  const email = uniqueEmail('sam');
  return {pro, ...(await pro.post('/invites', {name: 'Sam Rivera', email}))};
}

test('Acceptance 1: an invited client joins, and is active in rehab', async ({
  server,
  open,
}) => {
  const proPage = await open(await server.addPro(), '', {viewport: DESK});
  await expect(proPage.getByText('No clients yet')).toBeVisible();
  const invite = await inviteClient(proPage, {
    name: 'Sam Rivera',
    email: uniqueEmail('sam'),
  });

  const clientPage = await open(null);
  await joinAsClient(clientPage, server.inbox, invite);
  await expect(clientPage.getByText(EMPTY_TODAY)).toBeVisible();

  await proPage.goto('clients');
  await expect(
    proPage.getByRole('button', {name: 'Active 1', pressed: true}),
  ).toBeVisible();
  await expect(proPage.getByRole('button', {name: /Sam Rivera/})).toContainText(
    'Rehab',
  );
});

test('Acceptance 2: an expired invite is rejected and creates no account', async ({
  server,
  open,
}) => {
  const {code, email, expiresAt} = await createInvite(server);
  server.clock.moveTo(addTime(expiresAt, MINUTE));
  const page = await open(null);
  await proveAddress(page, server.inbox, email);
  await clickButton(page, /I’m a client/);
  await fillField(page, 'Invite code', code);
  await clickButton(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText(
    'This invite is no longer valid',
  );
  expect(await findAccounts(server, email)).toEqual([]);
});

test('an invite code is rejected for another address', async ({
  server,
  open,
}) => {
  const {code} = await createInvite(server);
  const otherEmail = uniqueEmail();
  const page = await open(null);
  await enterInviteCode(page, code);
  await expect(page.getByText('Maya Chen invited you')).toBeVisible();
  await proveAddress(page, server.inbox, otherEmail);
  await expect(page.getByRole('alert')).toContainText(
    'different email address',
  );
  expect(await findAccounts(server, otherEmail)).toEqual([]);
});

test('the emailed invite link joins in one tap', async ({server, open}) => {
  const {pro, clientId, email} = await createInvite(server);
  await pro.post(`/clients/${clientId}/invite/email`, {email});
  const [link] = server.inbox.mailTo(email)[0].text.match(/http\S+token=\S+/);
  const page = await open(null, link);
  await clickButton(page, 'Join Stepwell');
  await expect(page.getByText(EMPTY_TODAY)).toBeVisible();
  await expect(page).not.toHaveURL(/token/);
});

test('an invited address that selects professional is offered the invite', async ({
  server,
  open,
}) => {
  const {code, email} = await createInvite(server);
  const page = await open(null);
  await clickButton(page, 'Create a professional account');
  await expect(page.getByText(/For therapists and trainers/)).toBeVisible();
  await proveAddress(page, server.inbox, email);
  await clickButton(page, 'Join as a client');
  await fillField(page, 'Invite code', code);
  await clickButton(page, 'Continue');
  await expect(page.getByText(EMPTY_TODAY)).toBeVisible();
  expect(await findAccounts(server, email)).toEqual([{role: 'client'}]);
});

test('offline sign-in shows the retry bar', async ({open}) => {
  const page = await open(null);
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  await page.context().setOffline(true);
  await requestCode(page, uniqueEmail());
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
});

test('a pending sign-in survives a reload', async ({server, open}) => {
  const {email} = await server.addPro();
  const page = await open(null);
  await requestCode(page, email);
  await expect(page).toHaveURL(/welcome\/code/);
  await waitUntilStored(page, email);
  await page.reload();
  await enterCode(page, server.inbox, email);
  await expect(page.getByText(PASSKEY_OFFER)).toBeVisible();
});

test('typing after a wrong code replaces it', async ({server, open}) => {
  const {email} = await server.addPro();
  const page = await open(null);
  await requestCode(page, email);
  await expect(page.getByRole('textbox', {name: '6-digit code'})).toBeFocused();
  const code = server.inbox.codeFor(email);
  await page.keyboard.type(otherThan(code));
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');

  await page.keyboard.type(code);
  await expect(page.getByText(PASSKEY_OFFER)).toBeVisible();
});

test('an expired code is replaced after the resend countdown', async ({
  server,
  open,
}) => {
  const {email} = await server.addPro();
  const page = await open(null);
  await requestCode(page, email);
  await expect(page.getByText(/new code in \d+ seconds/)).toBeVisible();

  server.clock.moveTo(addTime(server.clock.now(), 11 * MINUTE));
  await page.clock.setSystemTime(server.clock.now());
  await enterCode(page, server.inbox, email);
  await expect(page.getByRole('alert')).toContainText('has expired');

  await clickButton(page, /^Send a new code$/);
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterCode(page, server.inbox, email);
  await expect(page.getByText(PASSKEY_OFFER)).toBeVisible();
});
