import {expect, test} from '../support/browser.js';
import {clickButton, proveAddress, signOut} from '../support/signInSteps.js';

async function addVirtualAuthenticator(page) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('WebAuthn.enable');
  await cdpSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function registerPasskey(page) {
  await addVirtualAuthenticator(page);
  await clickButton(page, 'Add a passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();
}

test('the passkey offered after a code sign-in signs in from Welcome', async ({
  server,
  open,
}) => {
  const {email} = await server.addPro();
  const page = await open(null);
  await proveAddress(page, server.inbox, email);
  await registerPasskey(page);
  await signOut(page);

  await clickButton(page, 'Use a passkey');
  await expect(page.getByText('No clients yet')).toBeVisible();
});

test('a second passkey on one device is rejected', async ({server, open}) => {
  const page = await open(await server.addPro(), 'settings/passkeys');
  await registerPasskey(page);
  await clickButton(page, 'Add a passkey');
  await expect(page.getByText('already has a passkey')).toBeVisible();
});

test('a passkey removed in Settings no longer signs in', async ({
  server,
  open,
}) => {
  const page = await open(await server.addPro(), 'settings/passkeys');
  await registerPasskey(page);
  await clickButton(page, /Remove the passkey from Chrome/);
  await clickButton(page.getByRole('dialog'), 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();

  await clickButton(page, 'Back');
  await signOut(page);
  await clickButton(page, 'Use a passkey');
  await expect(page.getByText('This passkey has been removed.')).toBeVisible();
});
