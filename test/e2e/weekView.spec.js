import {expect, test} from '../support/browser.js';
import {logOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';
import {
  addClientWithProgramme,
  finishWorkout,
  getButton,
  getField,
  getHeading,
  getScore,
  listLogs,
  openTab,
  waitForLog,
} from '../support/workoutSteps.js';

const TUESDAY_MORNING = '2027-03-02T09:00:00.000Z';
const WEDNESDAY_MORNING = '2027-03-03T09:00:00.000Z';

test('the week view marks each day as done, missed, to do, coming up or rest', async ({
  server,
  open,
}) => {
  const {client, programme} = await addClientWithProgramme(server, {
    weekdays: [1, 2, 3, 4],
  });
  await client.post('/logs', logOf(programme, MONDAY));
  server.clock.moveTo(WEDNESDAY_MORNING);
  const page = await open(client, 'programme');

  for (const expectedLabel of [
    'Monday 1 March: Done',
    'Tuesday 2 March: Missed',
    'Wednesday 3 March: To do',
    'Thursday 4 March: Coming up',
    'Friday 5 March: Rest day',
  ])
    await expect(getButton(page, expectedLabel)).toBeVisible();
});

test('a later week’s workout shows that week’s dose and cannot be logged yet', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server, {
    items: [{steps: [{fromWeek: 2, targetReps: 12}]}],
  });
  const page = await open(client, 'programme');
  await getButton(page, 'Next week').click();
  await expect(getHeading(page, 'Week 2 of 4')).toBeVisible();
  await getButton(page, /Knee strength/).click();

  await expect(page.getByText('3 sets of 12')).toBeVisible();
  await expect(
    page.getByText('You can start this workout on Monday 8 March.'),
  ).toBeVisible();
  await expect(getButton(page, 'All sets done')).toBeHidden();
});

test('Case: yesterday’s workout logged today turns yesterday to done', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  server.clock.moveTo(TUESDAY_MORNING);
  const page = await open(client, 'programme');
  await getButton(page, /Log it now/).click();
  await finishWorkout(page);

  expect((await waitForLog(client)).dueDate).toBe(MONDAY);
  await openTab(page, 'Programme');
  await expect(getButton(page, 'Monday 1 March: Done')).toBeVisible();
});

test('a client corrects a past log', async ({server, open}) => {
  const {client, programme} = await addClientWithProgramme(server);
  await client.post('/logs', logOf(programme, MONDAY));
  server.clock.moveTo(TUESDAY_MORNING);
  const page = await open(client, 'programme');
  await getButton(page, /Knee strength.*Done/).click();
  await getButton(page, 'Correct this log').click();
  await getScore(page, 'Pain 4').click();
  await getButton(page, /Change set 3/).click();
  await getField(page, 'Reps').fill('6');
  await getButton(page, 'Save correction').click();

  await expect(page.getByLabel('Pain: 4 out of 10')).toBeVisible();
  await expect
    .poll(() => listLogs(client))
    .toMatchObject([{pain: 4, entries: [{reps: 10}, {reps: 10}, {reps: 6}]}]);
});

test('a client downloads the programme as a PDF', async ({server, open}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'programme');
  const download = page.waitForEvent('download');
  await getButton(page, 'Download the programme as a PDF').click();

  expect((await download).suggestedFilename()).toBe('programme.pdf');
});
