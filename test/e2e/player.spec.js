import {expect, test} from '../support/browser.js';
import {logOf} from '../support/records.js';
import {
  addClientWithProgramme,
  createItems,
  finishWorkout,
  getButton,
  getField,
  getHeading,
  getSetCheckbox,
  listLogs,
  startWorkout,
  submitFeedback,
  waitForLog,
} from '../support/workoutSteps.js';

const FIVE_EXERCISES = ['Step-up', 'Lunge', 'Bridge', 'Squat', 'Heel raise'];
const MIN_TARGET_SIZE = 44;

/** Runs in the page. */
function startCountingTaps() {
  window.tapCount = 0;
  window.addEventListener('pointerdown', () => window.tapCount++, {
    capture: true,
  });
}

async function listUndersizedControls(page) {
  const controls = page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('checkbox'));
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(
          ({offsetWidth, offsetHeight}) =>
            Math.min(offsetWidth, offsetHeight) < minSize,
        )
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

test('5 exercises of 3 sets are logged as prescribed in 9 taps', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server, {
    items: createItems(FIVE_EXERCISES),
  });
  const page = await open(client, 'today');
  await page.evaluate(startCountingTaps);

  await startWorkout(page);
  for (const name of FIVE_EXERCISES) {
    await expect(getHeading(page, name)).toBeVisible();
    await getButton(page, 'All sets done').click();
  }
  await submitFeedback(page, {effort: 6, pain: 3});

  await expect(getHeading(page, 'That’s everything for today')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(9);
  const log = await waitForLog(client);
  expect(log).toMatchObject({effort: 6, pain: 3, partial: false});
  expect(log.entries).toHaveLength(15);
});

test('an exercise shows its dose, the note, the instructions and last time’s values', async ({
  server,
  open,
}) => {
  const {client, programme} = await addClientWithProgramme(server, {
    startDate: '2027-02-22',
    items: [
      {
        targetLoadKg: 8,
        side: 'right',
        resistance: 'red band',
        notes: 'Use the low step.',
      },
    ],
  });
  const previousLog = logOf(programme, '2027-02-22');
  previousLog.entries[0].loadKg = 7;
  await client.post('/logs', previousLog);
  const page = await open(client, 'today');
  await startWorkout(page);

  await expect(
    page.getByText('3 sets of 10 · 8 kg · red band · right side'),
  ).toBeVisible();
  await expect(page.getByText('From Maya: Use the low step.')).toBeVisible();
  await expect(page.getByText('Put your whole foot on the step')).toBeVisible();
  await expect(page.getByText('Last time: 10 reps · 7 kg')).toBeVisible();
  await expect(getField(page, 'Load (kg)')).toHaveValue('8');
});

test('stepped, typed and added sets are logged as entered', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await startWorkout(page);
  await getButton(page, 'Increase Reps').click();
  await getSetCheckbox(page, 1).click();
  await getField(page, 'Reps').fill('6');
  await getButton(page, 'Add a set').click();
  await finishWorkout(page);

  const {entries} = await waitForLog(client);
  expect(entries.map(({reps}) => reps)).toEqual([11, 6, 10, 10]);
});

test('a distance prescribed in kilometres is entered in kilometres', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server, {
    items: [
      {
        exercise: {measure: 'distance'},
        sets: 1,
        targetReps: null,
        targetMetres: 1500,
      },
    ],
  });
  const page = await open(client, 'today');
  await startWorkout(page);
  await getField(page, 'Kilometres').fill('1,2');
  await finishWorkout(page);

  const {entries} = await waitForLog(client);
  expect(entries).toMatchObject([{metres: 1200}]);
});

test('text that is not a number blocks the next exercise and stays in its field', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await startWorkout(page);
  await getField(page, 'Reps').fill('ten');
  await getButton(page, 'All sets done').click();

  await expect(
    page.getByText('Correct the number marked in red first.'),
  ).toBeVisible();
  await expect(getField(page, 'Reps')).toHaveValue('ten');
});

test('skipping one exercise and stopping early logs a partial workout with the reason', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server, {
    items: createItems(['Step-up', 'Lunge', 'Bridge']),
  });
  const page = await open(client, 'today');
  await startWorkout(page);
  await getSetCheckbox(page, 1).click();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Too painful').click();
  await getButton(page, 'Stop early').click();
  await submitFeedback(page);

  await getButton(page, /Partly done at/).click();
  await expect(page.getByText('Skipped: Too painful')).toBeVisible();
  await expect(page.getByLabel('Sets: 1 out of 9')).toBeVisible();
});

test('skipping every exercise creates no log', async ({server, open}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await startWorkout(page);
  await getButton(page, 'Skip').click();
  await getButton(page, 'No time').click();
  await getButton(page, 'Leave workout').click();

  await expect(getButton(page, /Start workout/)).toBeVisible();
  expect(await listLogs(client)).toEqual([]);
});

test('effort and pain start unselected and are required', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await startWorkout(page);
  await getButton(page, 'All sets done').click();
  await getButton(page, 'Finish workout').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Choose a number from 1 to 10.',
    'Choose a number from 0 to 10.',
  ]);
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
});

test('a double tap on “All sets done” completes only one exercise', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server, {
    items: createItems(['Step-up', 'Lunge']),
  });
  const page = await open(client, 'today');
  await startWorkout(page);
  await expect(getHeading(page, 'Step-up')).toBeVisible();
  await page.clock.pauseAt('2027-03-01T09:10:00Z');
  await getButton(page, 'All sets done').dblclick();

  await expect(getHeading(page, 'Lunge')).toBeVisible();
  await expect(getSetCheckbox(page, 1)).not.toBeChecked();
});

test('every control in the player is 44 points on a 320-point screen', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server, {
    items: [{targetSeconds: 30, targetLoadKg: 8}],
  });
  const page = await open(client, 'today', {
    viewport: {width: 320, height: 640},
  });
  await startWorkout(page);
  await expect(page.getByRole('textbox')).toHaveCount(3);
  expect(await listUndersizedControls(page)).toEqual([]);

  await getButton(page, 'All sets done').click();
  await expect(getHeading(page, 'How did it go?')).toBeVisible();
  expect(await listUndersizedControls(page)).toEqual([]);
});
