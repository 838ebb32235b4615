import {expect, test} from '../support/browser.js';
import {
  addClientWithProgramme,
  getButton,
  getSetCheckbox,
  startWorkout,
} from '../support/workoutSteps.js';

/** Runs in the page. Headless Chromium has no voices, speaker or screen. */
function mockOutputDevices() {
  const calls = {utterances: [], toneCount: 0, wakeLockCount: 0};
  window.outputCalls = calls;
  speechSynthesis.speak = ({text}) => calls.utterances.push(text);
  OscillatorNode.prototype.start = () => calls.toneCount++;
  OscillatorNode.prototype.stop = () => {};
  navigator.wakeLock.request = async () => {
    calls.wakeLockCount++;
    return {release: () => calls.wakeLockCount--};
  };
}

const pollOutputCalls = (page) =>
  expect.poll(() => page.evaluate(() => window.outputCalls));

/** Opens the player on one exercise, with the browser's clock fixed at 09:00:00. */
async function openPlayer({server, open}, item) {
  const {client} = await addClientWithProgramme(server, {items: [item]});
  const page = await open(client, 'today');
  await page.evaluate(mockOutputDevices);
  await startWorkout(page);
  await expect(getSetCheckbox(page, 1)).toBeVisible();
  await page.clock.setFixedTime('2027-03-01T09:00:00Z');
  return page;
}

test('Case: after the screen is locked for 40 s of a 60 s timer, 20 s remain', async ({
  server,
  open,
}) => {
  const page = await openPlayer({server, open}, {restSeconds: 60});
  await getSetCheckbox(page, 1).click();
  await expect(page.getByRole('timer')).toContainText('1:00');

  // As under a locked screen, the clock advances while no interval fires.
  await page.clock.setFixedTime('2027-03-01T09:00:40Z');
  await expect(page.getByRole('timer')).toContainText('0:20');
});

test('a timed set plays a tone and is marked done when its timer ends', async ({
  server,
  open,
}) => {
  const page = await openPlayer(
    {server, open},
    {
      exercise: {name: 'Wall squat', measure: 'time'},
      targetReps: null,
      targetSeconds: 30,
    },
  );
  await getButton(page, 'Start timer').click();
  await expect(page.getByRole('timer')).toContainText('0:30');

  await page.clock.setFixedTime('2027-03-01T09:00:30Z');
  await expect(getSetCheckbox(page, 1)).toBeChecked();
  await pollOutputCalls(page).toMatchObject({toneCount: 1});
});

test('a hold timer plays a tone and leaves the set open for the next rep', async ({
  server,
  open,
}) => {
  const page = await openPlayer({server, open}, {holdSeconds: 5});
  await getButton(page, 'Start timer').click();
  await expect(page.getByRole('timer')).toContainText('0:05');

  await page.clock.setFixedTime('2027-03-01T09:00:05Z');
  await pollOutputCalls(page).toMatchObject({toneCount: 1});
  await expect(getButton(page, 'Start timer')).toBeVisible();
  await expect(getSetCheckbox(page, 1)).not.toBeChecked();
});

test('“Read aloud” speaks the name, dose, note and instructions', async ({
  server,
  open,
}) => {
  const page = await openPlayer(
    {server, open},
    {side: 'left', notes: 'Go slowly'},
  );
  await getButton(page, 'Read aloud').click();

  await expect(getButton(page, 'Stop reading')).toBeVisible();
  await pollOutputCalls(page).toMatchObject({
    utterances: [
      'Step-up.\n3 sets of 10, left side.\nFrom Maya: Go slowly.\nPut your whole foot on the step and stand tall.',
    ],
  });
});

test('the wake lock is held only while the player is open', async ({
  server,
  open,
}) => {
  const page = await openPlayer({server, open}, {});
  await pollOutputCalls(page).toMatchObject({wakeLockCount: 1});

  await getButton(page, 'Close').click();
  await pollOutputCalls(page).toMatchObject({wakeLockCount: 0});
});
