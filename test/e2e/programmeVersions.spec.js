import {DESK, expect, test} from '../support/browser.js';
import {
  confirmPublishing,
  getButton,
  getEditorPath,
  getField,
  getItemRow,
  incrementSets,
  publishVersion,
  saveDraft,
  SECOND_MONDAY,
  seedKneeRehab,
} from '../support/editorSteps.js';
import {selectMenuItem} from '../support/menuSteps.js';
import {addProgramme, editOf, logOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';

/** Publishes versions 1, 2 and 3 with 3, 4 and 5 sets of step-ups. */
async function seedThreeVersions(server) {
  const pro = await server.addPro();
  let programme = await addProgramme(pro, await server.addClient(pro));
  for (const sets of [4, 5]) {
    programme = await pro.put(
      `/programmes/${programme.id}`,
      editOf(programme, {sets}),
    );
  }
  return {pro, programme};
}

test('Acceptance 6: republishing adds one version, and an old log keeps its targets', async ({
  server,
  open,
}) => {
  const {pro, client, programme} = await seedKneeRehab(server);
  const log = await client.post('/logs', logOf(programme, MONDAY));
  const page = await open(pro, getEditorPath(programme), {viewport: DESK});
  await incrementSets(page, 'Glute bridge');
  await publishVersion(page, 2);
  await expect(page.getByText('Week 1 of 8 · version 2')).toBeVisible();

  await page.goto(`logs/${log.id}`);
  await expect(page.getByText('3 × 12')).toBeVisible();
  await expect(page.getByText('4 × 12')).toHaveCount(0);
});

test('a draft stays unpublished, and publishing it adds no version', async ({
  server,
  open,
}) => {
  const {pro, programme, fetchLatest} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme));
  await incrementSets(page, 'Glute bridge');
  await saveDraft(page, 2);
  await getButton(page, 'Back').click();
  await expect(
    page.getByText('Version 2 is a draft that Sam can’t see yet.'),
  ).toBeVisible();
  await getButton(page, 'Adjust').click();
  await publishVersion(page, 2);
  expect(await fetchLatest()).toMatchObject({version: 2, publishedVersion: 2});
});

test('the client gets the review’s change list and message', async ({
  server,
  open,
}) => {
  const {pro, client, programme} = await seedKneeRehab(server);
  server.clock.moveTo(`${SECOND_MONDAY}T09:00:00Z`);
  const message = 'One more set of step-ups, and no bridges.';
  async function expectChangeList(page) {
    for (const text of [
      '2 changes to Knee strength · Mon, Thu',
      '3 × 10 · 6 kg → 4 × 10 · 6 kg',
      'Then +1 kg each week, up to 10 kg',
      'Removed',
    ]) {
      await expect(page.getByText(text)).toBeVisible();
    }
  }

  const editor = await open(pro, getEditorPath(programme), {viewport: DESK});
  await incrementSets(editor, 'Step-up');
  await getItemRow(editor, 'Glute bridge').click();
  await selectMenuItem(editor, 'Options for Glute bridge', 'Remove');
  await getButton(editor, 'Publish').click();
  await expectChangeList(editor);
  await getField(editor, 'Message to Sam (optional)').fill(message);
  await confirmPublishing(editor, 2);

  const today = await open(client);
  await getButton(today, 'See changes').click();
  await expectChangeList(today);
  await today.goto('messages');
  await expect(today.getByText(message)).toBeVisible();
});

test('the next phase is published on its start date', async ({
  server,
  open,
}) => {
  const {pro, client, fetchLatest} = await seedKneeRehab(server, {weeks: 2});
  server.clock.moveTo(`${SECOND_MONDAY}T09:00:00Z`);
  const page = await open(pro, `clients/${client.clientId}`);
  await selectMenuItem(
    page,
    'Plan the next phase',
    'Continue from its final week',
  );
  await getField(page, 'Title').fill('Phase 2');
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish on Mon 15 Mar').click();
  await expect(getButton(page, /^Phase 2 Scheduled/)).toBeVisible();
  expect((await fetchLatest()).status).toBe('published');

  server.clock.moveTo('2027-03-15T00:00:00Z');
  await server.runJobs();
  await expect(page.getByRole('heading', {name: 'Phase 2'})).toBeVisible();
  expect((await fetchLatest()).status).toBe('archived');
});

test('“Plan next” on an ending programme starts the day after it, at its final doses', async ({
  server,
  open,
}) => {
  const {pro, client} = await seedKneeRehab(server, {weeks: 2});
  server.clock.moveTo('2027-03-12T09:00:00Z');
  const page = await open(pro, `clients/${client.clientId}`);
  await getButton(page, 'Plan next').click();
  await expect(page.getByLabel('Start date')).toHaveValue('2027-03-15');
  await expect(getItemRow(page, 'Step-up')).toContainText(
    '3 × 10 · 6 kg · right side',
  );
});

test('history leads to a comparison of any two versions', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedThreeVersions(server);
  const page = await open(pro, `clients/${programme.clientId}`, {
    viewport: DESK,
  });
  await getButton(page, 'History').click();
  await getButton(
    page,
    /^Version 3 Published Maya Chen · Today .* Changed Step-up/,
  ).click();
  await expect(page.getByText('4 × 10 · 8 kg → 5 × 10 · 8 kg')).toBeVisible();
  await page
    .getByRole('combobox', {name: 'Compare with'})
    .selectOption({label: 'Version 1'});
  await expect(page.getByText('3 × 10 · 8 kg → 5 × 10 · 8 kg')).toBeVisible();
});

test('an old version is restored as a new version', async ({server, open}) => {
  const {pro, programme} = await seedThreeVersions(server);
  const page = await open(
    pro,
    `clients/${programme.clientId}/history/${programme.id}/1`,
  );
  await getButton(page, 'Restore as version 4').click();
  await expect(getItemRow(page, 'Step-up')).toContainText('3 × 10');
  await publishVersion(page, 4);
  expect(await pro.get(`/programmes/${programme.id}`)).toMatchObject({
    publishedVersion: 4,
    workouts: [{items: [{sets: 3}]}],
  });
});
