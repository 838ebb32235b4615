import {expect, test} from '../support/browser.js';
import {logOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';
import {
  addClientWithProgramme,
  getButton,
  getField,
  getScore,
  getSetCheckbox,
  waitForLog,
} from '../support/workoutSteps.js';

/** Opens, as the professional, a log whose third set has 6 of 10 reps. */
async function openClientLog({server, open}) {
  const {pro, client, programme} = await addClientWithProgramme(server);
  const log = logOf(programme, MONDAY);
  log.entries[2].reps = 6;
  await client.post('/logs', log);
  return {page: await open(pro, `logs/${log.id}`), client, programme, log};
}

test('a log shows each target beside the actual value', async ({
  server,
  open,
}) => {
  const {page} = await openClientLog({server, open});

  await expect(
    page.getByRole('row', {
      name: '1 10 reps · 8 kg 10 reps · 8 kg Met the target',
    }),
  ).toBeVisible();
  await expect(
    page.getByRole('row', {
      name: '3 10 reps · 8 kg 6 reps · 8 kg Below target',
    }),
  ).toBeVisible();
});

test('“Reply” sends a message that quotes the log', async ({server, open}) => {
  const {page, client, log} = await openClientLog({server, open});
  await getButton(page, 'Reply').click();
  await getField(page, 'Message').fill('Was the last set painful?');
  await getButton(page, 'Send').click();

  await expect
    .poll(() => client.get(`/threads/${client.threadId}/messages`))
    .toMatchObject({
      items: [{text: 'Was the last set painful?', quote: {logId: log.id}}],
    });
});

test('“Adjust programme” opens the published programme in the editor', async ({
  server,
  open,
}) => {
  const {page, programme} = await openClientLog({server, open});
  await getButton(page, 'Adjust programme').click();

  await expect(page).toHaveURL(new RegExp(`/programmes/${programme.id}$`));
});

test('a professional logs a session in the clinic', async ({server, open}) => {
  const {pro, client} = await addClientWithProgramme(server);
  const page = await open(pro, `clients/${client.clientId}`);
  await getButton(page, 'Log a session').click();
  await getButton(page, /Knee strength.*To do/).click();
  await getScore(page, 'Effort 7').click();
  await getScore(page, 'Pain 1').click();
  await getSetCheckbox(page, 3).click();
  await getButton(page, 'Save log').click();

  await expect(
    getButton(page, /Knee strength.*In the clinic with Maya Chen/),
  ).toBeVisible();
  expect(await waitForLog(client)).toMatchObject({
    inClinic: true,
    dueDate: MONDAY,
    effort: 7,
    partial: true,
  });
});
