import {expect, test} from '../support/browser.js';
import {editOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';
import {
  addClientWithProgramme,
  finishWorkout,
  getButton,
  getField,
  getHeading,
  getScore,
  listLogs,
  startWorkout,
  waitForLog,
} from '../support/workoutSteps.js';

const SMALL_PHONE = {width: 320, height: 568};

test('Today shows a first programme as soon as it is published', async ({
  server,
  open,
}) => {
  const {pro, client, programme} = await addClientWithProgramme(server, {
    publish: false,
  });
  const page = await open(client, 'today');
  await expect(
    getHeading(page, 'Your programme will appear here'),
  ).toBeVisible();

  await pro.put(`/programmes/${programme.id}`, editOf(programme));
  await expect(getButton(page, /Knee strength.*Start workout/)).toBeVisible();
  await expect(page.getByLabel('0 of 1 done today')).toBeVisible();
  await expect(page.getByText('Week 1 of 4 · Knee rehab')).toBeVisible();
});

test('Today says why nothing is due before, during and after a programme', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server, {
    startDate: '2027-03-08',
    weekdays: [2],
  });
  const page = await open(client, 'today');
  await expect(
    getHeading(page, 'Your programme starts on Monday 8 March'),
  ).toBeVisible();

  await page.clock.setSystemTime('2027-03-08T09:00:00Z');
  await expect(getHeading(page, 'Rest day')).toBeVisible();
  await expect(getHeading(page, 'Coming next · Tomorrow')).toBeVisible();

  await page.clock.setSystemTime('2027-04-05T09:00:00Z');
  await expect(
    getHeading(page, 'You’ve finished your programme'),
  ).toBeVisible();
});

test('Today offers no workout to a paused or archived client', async ({
  server,
  open,
}) => {
  const {pro, client} = await addClientWithProgramme(server);
  await pro.post(`/clients/${client.clientId}/pause`, {
    from: MONDAY,
    to: '2027-03-03',
  });
  const page = await open(client, 'today');
  await expect(
    page.getByText('Nothing is due until after Wednesday 3 March.'),
  ).toBeVisible();
  await expect(getButton(page, /Start workout/)).toBeHidden();

  await pro.post(`/clients/${client.clientId}/archive`, {outcome: 'goals_met'});
  await expect(getHeading(page, 'Your care has ended')).toBeVisible();
  await expect(getButton(page, /Start workout/)).toBeHidden();
});

test('Today lists what changed in a new version', async ({server, open}) => {
  const {pro, client, programme} = await addClientWithProgramme(server);
  server.clock.moveTo('2027-03-02T09:00:00.000Z');
  await pro.put(`/programmes/${programme.id}`, editOf(programme, {sets: 2}));
  const page = await open(client, 'today');

  await getButton(page, 'See changes').click();
  await expect(page.getByRole('dialog', {name: 'What changed'})).toContainText(
    /Step-up.*3 × 10.*2 × 10/,
  );
});

test('“Too sore today” tells the care team and completes nothing', async ({
  server,
  open,
}) => {
  const {pro, client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await getButton(page, 'Too sore today').click();
  await getScore(page, 'Pain 6').click();
  await getField(page, 'A few words (optional)').fill('Swollen since Sunday');
  await getButton(page, 'Tell my care team').click();

  await expect(page.getByText('Your care team has been told.')).toBeVisible();
  await expect(getButton(page, /Start workout/)).toBeVisible();
  const {items: messages} = await pro.get(
    `/threads/${client.threadId}/messages`,
  );
  expect(messages).toMatchObject([
    {text: expect.stringContaining('Swollen since Sunday')},
  ]);
  expect(await listLogs(client)).toEqual([]);
});

test('the notice after pain of 7 follows the log from unsent to sent to seen', async ({
  server,
  open,
}) => {
  const {pro, client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await startWorkout(page);
  await expect(getHeading(page, 'Step-up')).toBeVisible();
  await page.context().setOffline(true);
  await finishWorkout(page, {pain: 7});
  const notice = page
    .getByRole('status')
    .filter({hasText: 'Pain 7 after Knee strength'});
  await expect(notice).toContainText('Your care team hasn’t been told yet.');

  await page.context().setOffline(false);
  await expect(notice).toContainText('Your care team has been told.');

  const log = await waitForLog(client);
  await pro.post(`/logs/${log.id}/open`);
  await expect(notice).toContainText('Maya Chen has seen this.');
});

test('after high pain, a scrolled Today shows the clinic’s phone number and the emergency warning', async ({
  server,
  open,
}) => {
  const {pro, client} = await addClientWithProgramme(server, {
    weekdays: [1, 1, 1, 1, 1],
  });
  await pro.patch('/me', {clinicPhone: '020 7946 0123'});
  const page = await open(client, 'today', {viewport: SMALL_PHONE});
  await getButton(page, /5 of 5.*Start workout/).click();
  await finishWorkout(page, {pain: 8});

  await expect(page.getByText('Pain 8 after Knee strength')).toBeInViewport();
  await expect(getButton(page, 'Call 020 7946 0123')).toBeInViewport();
  await expect(page.getByText('Stepwell isn’t for emergencies.')).toBeVisible();
});
