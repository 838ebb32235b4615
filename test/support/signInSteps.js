// Browser test steps for the sign-in screens.
import {expect} from '@playwright/test';
import {openTab} from './workoutSteps.js';

export const clickButton = (scope, name) =>
  scope.getByRole('button', {name}).click();

export const fillField = (scope, name, text) =>
  scope.getByRole('textbox', {name}).fill(text);

export async function requestCode(page, email) {
  await fillField(page, 'Email', email);
  await clickButton(page, 'Email me a code');
}

/** Waits for the code field, then enters the newest code that `inbox` received for `email`. */
export async function enterCode(page, inbox, email) {
  await expect(page.getByRole('textbox', {name: '6-digit code'})).toBeVisible();
  await fillField(page, '6-digit code', inbox.codeFor(email));
}

export async function proveAddress(page, inbox, email) {
  await requestCode(page, email);
  await enterCode(page, inbox, email);
}

/** From Welcome to the client list. */
export async function signUpAsPro(page, inbox, {name, email}) {
  await proveAddress(page, inbox, email);
  await clickButton(page, /I’m a professional/);
  await fillField(page, 'Your name', name);
  await clickButton(page, 'Create account');
  await clickButton(page, 'Not now');
}

export async function enterInviteCode(page, code) {
  await clickButton(page, /I have an invite code/);
  await fillField(page, 'Invite code', code);
  await clickButton(page, 'Continue');
}

/** From Welcome to Today. */
export async function joinAsClient(page, inbox, {code, email}) {
  await enterInviteCode(page, code);
  await expect(page.getByText(/invited you/)).toBeVisible();
  await proveAddress(page, inbox, email);
  await clickButton(page.getByRole('dialog'), 'Not now');
}

/** Starts on the client list. Returns the invite's `{code, email}`. */
export async function inviteClient(page, {name, email}) {
  await page.getByRole('button', {name: 'Invite', exact: true}).first().click();
  await fillField(page, 'Name', name);
  await fillField(page, 'Email', email);
  await clickButton(page, 'Create invite');
  const displayedCode = await page.getByLabel(/^Invite code \w /).innerText();
  return {code: displayedCode.replace(/\s/g, ''), email};
}

export async function signOut(page) {
  await openTab(page, 'Settings');
  await clickButton(page, /^Sign out$/);
}
