// Menu and dialog steps for browser tests.

export async function selectMenuItem(page, menuLabel, itemName) {
  await page.getByRole('button', {name: menuLabel, exact: true}).click();
  await page.getByRole('menuitem', {name: itemName, exact: true}).click();
}

export const pressDialogButton = (page, name) =>
  page
    .getByRole('dialog')
    .or(page.getByRole('alertdialog'))
    .getByRole('button', {name, exact: true})
    .click();
