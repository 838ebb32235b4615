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
  saveDraft,
  seedKneeRehab,
} from '../support/editorSteps.js';

test('Acceptance 3: an exercise created in the editor reaches the client’s Today', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const page = await open(pro, `clients/${client.clientId}`);
  await getButton(page, 'Build a programme').click();
  await expect(getField(page, 'Weeks')).toHaveValue('4');
  await getField(page, 'Workout name').fill('Knee strength');
  await getCheckbox(page, 'Monday').click();
  await getButton(page, 'Add exercises').click();
  await expect(page.getByText('Your library is empty')).toBeVisible();
  await getButton(page, 'Create an exercise').click();
  await getField(page, 'Name').fill('Wall squat');
  await page
    .getByRole('combobox', {name: 'Measure'})
    .selectOption({label: 'Time'});
  await getButton(page, 'Save exercise').click();
  await getButton(page, 'Add 1 exercise').click();
  await publishVersion(page, 1);

  server.clock.moveTo('2027-03-15T09:00:00Z');
  const today = await open(client);
  await getButton(today, /^Knee strength/).click();
  await expect(today.getByRole('heading', {name: 'Wall squat'})).toBeVisible();
});

test('a workout goes on several weekdays, in chosen weeks, twice a day', async ({
  server,
  open,
}) => {
  const {pro, programme, fetchLatest} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme));
  await getCheckbox(page, 'Monday').click();
  await getCheckbox(page, 'Saturday').click();
  await getButton(page, 'Choose weeks').click();
  await page.getByRole('radio', {name: 'Twice a day'}).click();
  await getCheckbox(page, 'Week 3').click();
  await getCheckbox(page, 'Week 1').click();
  await getButton(page, 'Done').click();
  await saveDraft(page, 2);

  expect((await fetchLatest()).workouts).toMatchObject(
    [4, 4, 6, 6].map((weekday) => ({weekday, weekNumbers: [1, 3]})),
  );
});

test('every field of a dose is saved', async ({server, open}) => {
  const {pro, programme, fetchLatest} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme));
  await getItemRow(page, 'Glute bridge').click();
  await getField(page, 'Reps').fill('8');
  await getField(page, 'Load (kg)').fill('65,5');
  await getButton(page, 'Side, rest, note').click();
  await getField(page, 'Hold (s)').fill('3');
  await getField(page, 'Rest (s)').fill('60');
  await page.getByRole('radio', {name: 'Left'}).click();
  await getField(page, 'Resistance').pressSequentially('red band');
  await getField(page, 'Note for the client').fill('Slowly down');
  await saveDraft(page, 2);

  expect((await fetchLatest()).workouts[0].items[2]).toMatchObject({
    targetReps: 8,
    targetLoadKg: 65.5,
    holdSeconds: 3,
    restSeconds: 60,
    side: 'left',
    resistance: 'red band',
    notes: 'Slowly down',
  });
});

test('Case: a prescribed load of 25 lb reopens as 25 lb', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  await pro.patch('/me', {units: 'lb'});
  const page = await open(pro, getEditorPath(programme));
  await getItemRow(page, 'Glute bridge').click();
  await getField(page, 'Load (lb)').fill('25');
  await saveDraft(page, 2);
  await page.reload();
  await expect(getItemRow(page, 'Glute bridge')).toContainText(
    '3 × 12 · 25 lb',
  );
});

test('Case: a start date picked in Los Angeles is Monday 1 March for both people', async ({
  server,
  open,
}) => {
  const {pro, client, programme} = await seedKneeRehab(server, {
    startDate: '2027-03-10',
    publish: false,
  });
  const tz = 'America/Los_Angeles';
  await pro.patch('/me', {tz});
  const page = await open(pro, getEditorPath(programme), {
    viewport: DESK,
    timezoneId: tz,
  });
  await page.getByLabel('Start date').fill('2027-03-01');
  await expect(page.getByText('from Mon 1 Mar')).toBeVisible();
  await publishVersion(page, 2);
  expect(await fetchOnlyProgramme(pro, client.clientId)).toMatchObject({
    startDate: '2027-03-01',
  });

  const today = await open(client);
  await expect(today.getByText('Mon 1 Mar')).toBeVisible();
  await expect(today.getByText('Knee strength')).toBeVisible();
});

test('an added exercise starts from this client’s last dose', async ({
  server,
  open,
}) => {
  const {pro, client} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath({clientId: client.clientId}));
  await getButton(page, 'Add exercises').click();
  await getCheckbox(page, 'Step-up').click();
  await getButton(page, 'Add 1 exercise').click();
  await expect(getItemRow(page, 'Step-up')).toContainText(
    '3 × 10 · 5 kg · right side',
  );
});

test('saving an invalid dose reopens its field with the error', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme));
  await getItemRow(page, 'Step-up').click();
  await getField(page, 'Sets').fill('25');
  await getItemRow(page, 'Step-up').click();
  await getButton(page, 'Save draft').click();
  await expect(getField(page, 'Sets')).toHaveValue('25');
  await expect(getField(page, 'Sets')).toHaveAccessibleDescription(
    'Enter 20 or less.',
  );
});

test('an edit is undone and redone, by button and by keyboard', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme), {viewport: DESK});
  const setsField = getField(page, 'Sets');
  await incrementSets(page, 'Step-up');
  await page.keyboard.press('ControlOrMeta+z');
  await expect(setsField).toHaveValue('3');
  await page.keyboard.press('ControlOrMeta+Shift+z');
  await expect(setsField).toHaveValue('4');
  await getButton(page, 'Undo').click();
  await expect(setsField).toHaveValue('3');
  await getButton(page, 'Redo').click();
  await expect(setsField).toHaveValue('4');
});

test('a workout beyond the first page is opened from the list of all', async ({
  server,
  open,
}) => {
  const workouts = Array.from({length: 9}, (_, index) => ({
    name: `Session ${index + 1}`,
    weekday: 1,
    items: [],
  }));
  const {pro, programme} = await seedKneeRehab(server, {
    workouts,
    publish: false,
  });
  const page = await open(pro, getEditorPath(programme), {viewport: DESK});
  await getButton(page, 'All 9 workouts').click();
  await getButton(page, /^Session 9/).click();
  await expect(getButton(page, 'Edit Session 9')).toBeInViewport();
});
