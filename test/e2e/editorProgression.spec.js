import {DESK, expect, test} from '../support/browser.js';
import {
  getButton,
  getCheckbox,
  getEditorPath,
  getField,
  getItemRow,
  saveDraft,
  SECOND_MONDAY,
  seedKneeRehab,
} from '../support/editorSteps.js';
import {editOf, logOf} from '../support/records.js';

async function seedSecondWeek(server) {
  const fixture = await seedKneeRehab(server);
  server.clock.moveTo(`${SECOND_MONDAY}T09:00:00Z`);
  return fixture;
}

/** Asserts Step-up's load in each editable grid cell: weeks 2 to 5. */
const expectLoads = (page, loads) =>
  expect(getButton(page, /^Step-up, week/)).toHaveText(
    loads.map((load) => `3 × 10 · ${load} kg`),
  );

test('a progression fills the later weeks up to its maximum', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedSecondWeek(server);
  const page = await open(pro, getEditorPath(programme), {viewport: DESK});
  await getItemRow(page, 'Step-up').click();
  await getField(page, 'Load (kg)').fill('4');
  await getButton(
    page.getByRole('group', {name: 'Step-up'}),
    'Progress over weeks',
  ).click();
  await getField(page, 'Up to').fill('6');
  await getButton(page, 'Fill the weeks').click();
  await expectLoads(page, [4, 5, 6, 6]);
  await getButton(page, 'Later weeks').click();
  await expect(getButton(page, /^Step-up, week 8/)).toHaveText('3 × 10 · 6 kg');
});

test('an edit to a running programme applies from this week onward', async ({
  server,
  open,
}) => {
  const {pro, programme, fetchLatest} = await seedSecondWeek(server);
  const page = await open(pro, getEditorPath(programme));
  await getItemRow(page, 'Step-up').click();
  await getField(page, 'Load (kg)').fill('4');
  await saveDraft(page, 2);
  expect((await fetchLatest()).workouts[0].items[1]).toMatchObject({
    targetLoadKg: 5,
    steps: [{fromWeek: 2, targetLoadKg: 4}],
  });
});

test('“This week only” changes one cell', async ({server, open}) => {
  const {pro, programme} = await seedSecondWeek(server);
  const page = await open(pro, getEditorPath(programme), {viewport: DESK});
  await getButton(page, /^Step-up, week 4/).click();
  await getCheckbox(page, 'This week only').click();
  await getField(page, 'Load (kg)').fill('2');
  await expectLoads(page, [6, 7, 2, 9]);
});

test('after high pain, one tap holds this week’s dose', async ({
  server,
  open,
}) => {
  const {pro, client, programme} = await seedSecondWeek(server);
  await client.post('/logs', logOf(programme, SECOND_MONDAY, {pain: 8}));
  const page = await open(pro, getEditorPath(programme), {viewport: DESK});
  await expect(getItemRow(page, 'Step-up')).toContainText(
    '10, 10, 10 at 6 kg · pain 8',
  );
  await expectLoads(page, [6, 7, 8, 9]);
  await getButton(page, 'Hold at this week’s dose').click();
  await expectLoads(page, [6, 6, 6, 6]);
});

test('three easy logs show “Ready to progress”', async ({server, open}) => {
  const {pro, client, programme} = await seedSecondWeek(server);
  for (const dueDate of ['2027-03-01', '2027-03-04', SECOND_MONDAY]) {
    await client.post('/logs', logOf(programme, dueDate));
  }
  const page = await open(pro, getEditorPath(programme));
  await expect(page.getByText('Ready to progress')).toBeVisible();
  await expect(getItemRow(page, 'Glute bridge')).toContainText(
    'Last: 12, 12, 12 · pain 2',
  );
});

test('a progression starts in the first week that its workout is due', async ({
  server,
  open,
}) => {
  const {pro, programme, fetchLatest} = await seedKneeRehab(server);
  const workouts = programme.workouts.map((workout) => ({
    ...workout,
    weekNumbers: [7, 8],
  }));
  await pro.put(
    `/programmes/${programme.id}`,
    editOf(programme, {}, {workouts}),
  );
  const page = await open(pro, getEditorPath(programme));
  await getItemRow(page, 'Glute bridge').click();
  await getButton(page, 'Progress over weeks').click();
  await getButton(page, 'Fill the weeks').click();
  await saveDraft(page, 3);
  expect((await fetchLatest()).workouts[0].items[2]).toMatchObject({
    targetReps: 12,
    steps: [{fromWeek: 8, targetReps: 13}],
  });
});
