import {DESK, expect, test} from '../support/browser.js';
import {addProgramme, logOf} from '../support/records.js';
import {listStoredKeys} from '../support/browserStorage.js';

let pro;
let client;
let notesPath;

test.beforeEach(async ({server}) => {
  pro = await server.addPro();
  client = await server.addClient(pro);
  notesPath = `clients/${client.clientId}/notes`;
});

test('a draft survives a reload, and is saved with its date and author', async ({
  open,
}) => {
  const page = await open(pro, notesPath);
  const noteField = page.getByRole('textbox', {name: 'New note'});
  await noteField.fill('Swelling is down.');
  await expect
    .poll(() => page.evaluate(listStoredKeys))
    .toContain(`draft/${pro.id}/note/${client.clientId}`);
  await page.reload();
  await page.getByRole('button', {name: 'Save note'}).click();

  await expect(page.getByRole('article')).toContainText(
    /Maya Chen.*Mon,? 1 Mar, 09:0\d.*Swelling is down\./,
  );
  await expect(noteField).toHaveValue('');
});

test('a failed save keeps the text', async ({open}) => {
  const page = await open(pro, notesPath);
  const noteField = page.getByRole('textbox', {name: 'New note'});
  await noteField.fill('Written in the basement gym.');
  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Save note'}).click();

  await expect(page.getByText('Check your connection').first()).toBeVisible();
  await expect(noteField).toHaveValue('Written in the basement gym.');
});

test('an edit keeps the earlier text', async ({open}) => {
  await pro.post(`/${notesPath}`, {text: 'Left knee.'});
  const page = await open(pro, notesPath, {viewport: DESK});
  const note = page.getByRole('article');
  await note.getByRole('button', {name: 'Edit note'}).click();
  await note.getByRole('textbox').fill('Right knee.');
  await note.getByRole('button', {name: 'Save changes'}).click();
  await note.getByRole('button', {name: 'Earlier text'}).click();
  await expect(note).toContainText(/Right knee\..*Left knee\./);
});

test('the summary shows activity since the last note', async ({
  open,
  server,
}) => {
  const programme = await addProgramme(pro, client, {weekdays: [2, 3]});
  await pro.post(`/${notesPath}`, {text: 'First visit.'});
  server.clock.moveTo('2027-03-03T12:00:00Z');
  await client.post(
    '/logs',
    logOf(programme, '2027-03-02', {comment: 'Easier'}),
  );

  const page = await open(pro, notesPath);
  await expect(
    page.getByRole('heading', {name: 'Since your last note'}),
  ).toBeVisible();
  await expect(page.getByText('1 of 2 done')).toBeVisible();
  await expect(page.getByRole('button', {name: '“Easier”'})).toBeVisible();
});
