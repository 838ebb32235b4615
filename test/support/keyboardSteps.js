// Keyboard-only steps for browser tests: no click, and no programmatic focus.

const MAX_TAB_PRESSES = 100;

async function tabTo(control) {
  await control.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element.matches(':focus'))) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(
    `${control} has no focus after ${MAX_TAB_PRESSES} Tab presses`,
  );
}

export function createKeyboardUser(page) {
  const findControl = (role, name) =>
    page.getByRole(role, {name, exact: true}).last();
  return {
    async pressButton(name) {
      await tabTo(findControl('button', name));
      await page.keyboard.press('Enter');
    },
    async selectOption(role, name) {
      await tabTo(findControl(role, name));
      await page.keyboard.press('Space');
    },
    async typeText(name, text) {
      await tabTo(findControl('textbox', name));
      await page.keyboard.type(text);
    },
  };
}
