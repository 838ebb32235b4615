// What a person does on the sign-in screens, for browser tests.
import {expect} from '@playwright/test';

export const press = (page, name) => page.getByRole('button', {name}).click();

export const type = (page, name, text) =>
  page.getByRole('textbox', {name}).fill(text);

export async function askForCode(page, email) {
  await type(page, 'Email', email);
  await press(page, 'Email me a code');
}

/** Waits for the code's field, and types what was last emailed to this address. */
export async function enterCode(page, inbox, email) {
  await expect(page.getByRole('textbox', {name: '6-digit code'})).toBeVisible();
  await type(page, '6-digit code', inbox.codeFor(email));
}

export async function proveAddress(page, inbox, email) {
  await askForCode(page, email);
  await enterCode(page, inbox, email);
}

/** From Welcome to the client list. */
export async function signUpAsPro(page, inbox, {name, email}) {
  await proveAddress(page, inbox, email);
  await press(page, /I’m a professional/);
  await type(page, 'Your name', name);
  await press(page, 'Create account');
  await press(page, 'Not now');
}

export async function enterInviteCode(page, code) {
  await press(page, /I have an invite code/);
  await type(page, 'Invite code', code);
  await press(page, 'Continue');
}

/** From Welcome to Today. */
export async function joinAsClient(page, inbox, {code, email}) {
  await enterInviteCode(page, code);
  await expect(page.getByText(/invited you/)).toBeVisible();
  await proveAddress(page, inbox, email);
  await page.getByRole('dialog').getByRole('button', {name: 'Not now'}).click();
}
