import {DESK, expect, test} from '../support/browser.js';
import {addProgramme, logOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';

const button = (page, name) => page.getByRole('button', {name});

async function clinicWith(server, ...names) {
  const pro = await server.addPro();
  const clients = [];
  for (const name of names) {
    const client = await server.addClient(pro, {name});
    const programme = await addProgramme(pro, client, {weekdays: [1, 2, 4]});
    clients.push({
      ...client,
      log: (date) => client.post('/logs', logOf(programme, date)),
    });
  }
  return [pro, ...clients];
}

async function runAt(server, instant) {
  server.clock.moveTo(instant);
  await server.runJobs();
}

const pushesTo = (server, {id}) =>
  server.push.items.filter(({userId}) => userId === id);

test('Acceptance 7: three days without a log bring one automatic message and a push', async ({
  server,
  open,
}) => {
  const [pro, sam] = await clinicWith(server, 'Sam Rivera');
  await sam.log(MONDAY);
  await runAt(server, '2027-03-04T08:30:00Z');
  const pushesBefore = pushesTo(server, sam).length;

  const page = await open(pro, 'rules');
  await button(page, 'New rule').click();
  await expect(page.getByText('Hi Sam, it’s been 3 days.')).toBeVisible();
  await button(page, 'Save rule').click();
  const question = page.getByRole('dialog');
  await expect(question).toContainText(
    '1 client gets this message at the next run, at 08:45.',
  );
  await button(question, 'Save').click();
  await expect(
    page.getByRole('switch', {name: 'No log for 3 days'}),
  ).toBeChecked();

  await runAt(server, '2027-03-04T08:45:00Z');
  await runAt(server, '2027-03-04T09:00:00Z');
  const thread = await open(sam, `messages/${sam.threadId}`);
  await expect(
    thread.getByText('Automatic', {exact: true}).filter({visible: true}),
  ).toHaveCount(1);
  await expect(
    thread.getByText('Hi Sam, it’s been 3 days.').filter({visible: true}),
  ).toHaveCount(1);
  expect(pushesTo(server, sam)).toHaveLength(pushesBefore + 1);

  await page.reload();
  await button(page, /Sam Rivera.*Check-in.*No log yet/).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Is anything getting in the way?',
  );
});

test('Acceptance 8: a workout logged at 07:30 gets no reminder at 08:00', async ({
  server,
  open,
}) => {
  const [pro, sam] = await clinicWith(server, 'Sam Rivera', 'Noor Haddad');
  const page = await open(pro, 'rules/new', {viewport: DESK});
  await page.getByRole('radio', {name: 'Due reminder'}).click();
  await expect(page.getByLabel('Their time')).toHaveValue('08:00');
  await expect(page.getByText('Tomorrow 08:00')).toHaveCount(2);
  await button(page, 'Save rule').click();
  await expect(page.getByText(/Next: tomorrow, 2 clients/i)).toBeVisible();

  server.clock.moveTo('2027-03-02T07:30:00Z');
  await sam.log('2027-03-02');
  await runAt(server, '2027-03-02T08:00:00Z');

  await page.reload();
  await expect(button(page, /Noor Haddad.*Reminder/)).toBeVisible();
  await expect(button(page, /Sam Rivera.*Reminder/)).toHaveCount(0);
  expect((await sam.get(`/threads/${sam.threadId}/messages`)).items).toEqual(
    [],
  );
});

test('starter rules come in one tap, and each can be switched, edited and deleted', async ({
  server,
  open,
}) => {
  const [pro, , noor] = await clinicWith(server, 'Sam Rivera', 'Noor Haddad');
  const page = await open(pro, 'rules');
  await button(page, 'Add these 4 rules').click();
  await page.getByRole('switch', {name: '5 training days in a row'}).click();
  await expect(page.getByText('Off', {exact: true})).toBeVisible();

  await button(page, /No log for 3 days/).click();
  await page
    .getByRole('combobox', {name: 'Clients'})
    .selectOption({label: 'Chosen clients'});
  await page.getByRole('checkbox', {name: 'Noor Haddad'}).click();
  await button(page, 'Done').click();
  const message = page.getByRole('textbox', {name: 'Message'});
  await message.fill('Hello {surname}');
  await button(page, 'Save rule').click();
  await expect(page.getByText('{surname} can’t be filled in')).toBeVisible();
  await expect(message).toHaveValue('Hello {surname}');
  await message.fill('Hello');
  await button(page, 'Insert First name').click();
  await expect(page.getByText('Hello Noor')).toBeVisible();
  await button(page, 'Save rule').click();

  await button(page, /Pain of 7 or more/).click();
  await button(page, 'Delete rule').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByRole('switch')).toHaveCount(3);
  expect((await pro.get('/rules')).items).toMatchObject([
    {clientIds: [noor.clientId], messageTemplate: 'Hello {firstName}'},
    {enabled: true},
    {enabled: false},
  ]);
});

test('a record shows what comes next, two unanswered check-ins, and a switch that leaves the client out', async ({
  server,
  open,
}) => {
  const [pro] = await clinicWith(server, 'Sam Rivera');
  await pro.post('/rules', {
    type: 'inactivity',
    thresholdDays: 1,
    messageTemplate: 'All well?',
  });
  await runAt(server, '2027-03-02T10:00:00Z');
  await runAt(server, '2027-03-03T10:00:00Z');

  const page = await open(pro, 'clients', {viewport: DESK});
  await page.getByText('Not responding').click();
  await expect(page.getByText('Check-in · Tomorrow 10:00')).toBeVisible();
  await page.getByRole('switch', {name: 'Automatic follow-up'}).click();
  await expect(page.getByText('Left out of every rule.')).toBeVisible();
  await runAt(server, '2027-03-04T10:00:00Z');
  expect((await pro.get('/rules/events')).items).toHaveLength(2);

  server.clock.moveTo('2027-03-04T11:00:00Z');
  await page.goto('rules');
  await expect(page.getByText('Rules aren’t running')).toBeVisible();
});
