import {DESK, expect, test} from '../support/browser.js';
import {
  fetchOnlyProgramme,
  getButton,
  getCheckbox,
  getEditorPath,
  getField,
  getItemRow,
  incrementSets,
  publishVersion,
  seedKneeRehab,
} from '../support/editorSteps.js';
import {selectMenuItem} from '../support/menuSteps.js';

async function submitTemplate(page, pro) {
  await getButton(page, 'Save template').click();
  await expect(page.getByText('Template saved to your library')).toBeVisible();
  const {items} = await pro.get('/templates');
  return pro.get(`/templates/${items[0].id}`);
}

test('the editor saves its current content as a template', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme));
  await incrementSets(page, 'Step-up');
  await selectMenuItem(page, 'Programme options', 'Save as template');
  await getField(page, 'Template name').fill('Knee basics');
  const template = await submitTemplate(page, pro);
  expect(template.title).toBe('Knee basics');
  expect(template.workouts[0].items[1]).toMatchObject({
    sets: 4,
    targetLoadKg: null,
    side: null,
  });
});

test('a version is saved as a shared template', async ({server, open}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(
    pro,
    `clients/${programme.clientId}/history/${programme.id}/1`,
    {viewport: DESK},
  );
  await selectMenuItem(page, 'Programme options', 'Save as template');
  await page.getByRole('switch', {name: 'Share with my team'}).click();
  expect(await submitTemplate(page, pro)).toMatchObject({
    title: 'Knee rehab',
    shared: true,
  });
});

test('a template is published to several clients at once', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const template = await pro.post('/templates', {
    ...programme,
    title: 'Knee basics',
  });
  const clients = [
    await server.addClient(pro, {name: 'Aiko Mori'}),
    await server.addClient(pro, {name: 'Ben Okafor'}),
  ];
  const page = await open(pro, `templates/${template.id}`, {viewport: DESK});
  await getButton(page, 'Use for clients').click();
  for (const {name} of clients) await getCheckbox(page, name).click();
  await getButton(page, 'Publish').click();
  await getButton(
    page.getByRole('dialog', {name: 'Publish to 2 clients?'}),
    'Publish',
  ).click();
  await expect(page.getByText('Published to 2 clients')).toBeVisible();
  for (const {clientId} of clients) {
    expect(await fetchOnlyProgramme(pro, clientId)).toMatchObject({
      title: 'Knee basics',
      status: 'published',
    });
  }
});

test('a copy from another client omits that client’s load and side', async ({
  server,
  open,
}) => {
  const {pro} = await seedKneeRehab(server);
  const {clientId} = await server.addClient(pro, {name: 'Aiko Mori'});
  const page = await open(pro, `clients/${clientId}`);
  await getButton(page, 'Copy from a client').click();
  await getButton(page, /Sam Rivera/).click();
  await getButton(page, /^Knee rehab/).click();
  await expect(getItemRow(page, 'Step-up')).toHaveText(/3 × 10$/);
  await publishVersion(page, 1);
  const copy = await fetchOnlyProgramme(pro, clientId);
  expect(copy.workouts[0].items[1]).toMatchObject({
    targetLoadKg: null,
    side: null,
    steps: [],
  });
});
