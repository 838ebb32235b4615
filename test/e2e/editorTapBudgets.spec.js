import {DESK, expect, test} from '../support/browser.js';
import {
  fetchOnlyProgramme,
  getButton,
  getCheckbox,
  getItemRow,
  SECOND_MONDAY,
  seedKneeRehab,
} from '../support/editorSteps.js';
import {addExercise} from '../support/records.js';

/** Clicks each of `targets` in order, and fails if there are more than `maxTapCount`. */
async function tapWithinBudget(maxTapCount, targets) {
  expect(targets.length).toBeLessThanOrEqual(maxTapCount);
  for (const target of targets) await target.click();
}

test('4 weeks of 3 days and 5 exercises are built and published in at most 14 taps', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const {clientId} = await server.addClient(pro);
  const names = [
    'Wall squat',
    'Step-up',
    'Glute bridge',
    'Calf raise',
    'Clamshell',
  ];
  for (const name of names) await addExercise(pro, {name});
  const page = await open(pro, `clients/${clientId}`);
  await tapWithinBudget(14, [
    getButton(page, 'Build a programme'),
    getCheckbox(page, 'Monday'),
    getCheckbox(page, 'Wednesday'),
    getCheckbox(page, 'Friday'),
    getButton(page, 'Add exercises'),
    ...names.map((name) => getCheckbox(page, name)),
    getButton(page, 'Add 5 exercises'),
    getButton(page, 'Publish'),
    getButton(page, 'Publish version 1'),
  ]);

  await expect(page.getByText('Week 1 of 4 · version 1')).toBeVisible();
  const items = names.map((name) => ({name, sets: 3, targetReps: 10}));
  expect((await fetchOnlyProgramme(pro, clientId)).workouts).toMatchObject(
    [1, 3, 5].map((weekday) => ({weekday, items})),
  );
});

test('a template is published in at most 4 taps', async ({server, open}) => {
  const {pro, programme} = await seedKneeRehab(server);
  await pro.post('/templates', {...programme, title: 'Knee basics'});
  const {clientId} = await server.addClient(pro);
  const page = await open(pro, `clients/${clientId}`, {viewport: DESK});
  await tapWithinBudget(4, [
    getButton(page, 'Use a template'),
    getButton(page, /^Knee basics/),
    getButton(page, 'Publish'),
    getButton(page, 'Publish version 1'),
  ]);

  await expect(page.getByText('Week 1 of 8 · version 1')).toBeVisible();
  expect(await fetchOnlyProgramme(pro, clientId)).toMatchObject({
    title: 'Knee basics',
    status: 'published',
  });
});

test('sets are changed for the remaining weeks and published in at most 5 taps', async ({
  server,
  open,
}) => {
  const {pro, client, fetchLatest} = await seedKneeRehab(server);
  server.clock.moveTo(`${SECOND_MONDAY}T09:00:00Z`);
  const page = await open(pro, `clients/${client.clientId}`);
  await tapWithinBudget(5, [
    getButton(page, 'Adjust'),
    getItemRow(page, 'Glute bridge'),
    getButton(page, 'Decrease Sets'),
    getButton(page, 'Publish'),
    getButton(page, 'Publish version 2'),
  ]);

  await expect(page.getByText('Week 2 of 8 · version 2')).toBeVisible();
  expect((await fetchLatest()).workouts[0].items[2]).toMatchObject({
    sets: 3,
    steps: [{fromWeek: 2, sets: 2}],
  });
});
