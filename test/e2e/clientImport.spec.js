import {DESK, expect, test} from '../support/browser.js';
import {uniqueEmail} from '../support/server.js';
import {clickButton} from '../support/signInSteps.js';

let pro, page, email;
test.beforeEach(async ({server, open}) => {
  pro = await server.addPro();
  page = await open(pro, 'import', {viewport: DESK});
  email = uniqueEmail();
});

async function uploadCsv(lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

test('a file without a header row is rejected with the reason', async () => {
  await uploadCsv(['Shopping', 'Milk']);
  await expect(page.getByText(/No row has the headings/)).toBeVisible();
});

test('the preview names an invalid row and saves nothing', async () => {
  await uploadCsv([
    'Caseload',
    '',
    'First name;Surname;E-mail',
    `Tomás;Ferreira;${email}`,
    'Ben;Okafor;',
  ]);

  await expect(page.getByText('Email: Enter an email address.')).toBeVisible();
  await expect(page.getByText('Row 5')).toBeVisible();
  expect((await pro.get('/clients')).items).toEqual([]);
});

test('an import adds clients and emails their invites', async ({server}) => {
  await uploadCsv(['Name,Email', `Tomás Ferreira,${email}`]);
  await page.getByRole('switch', {name: 'Email each'}).click();
  await clickButton(page, 'Add 1 client');

  await expect(page.getByRole('button', {name: 'Tomás'})).toBeVisible();
  await server.runJobs();
  expect(server.inbox.mailTo(email)).toHaveLength(1);
});

test('an existing client is not imported again', async () => {
  await pro.post('/invites', {name: 'Tomás Ferreira', email});
  await uploadCsv(['Name,Email', `Tomás Ferreira,${email}`]);

  await expect(page.getByText('Already on your list · 1')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Nobody'})).toBeDisabled();
});
