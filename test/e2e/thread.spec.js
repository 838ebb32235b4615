import {expect, test} from '../support/browser.js';
import {say} from '../support/sockets.js';
import {
  getMessageInput,
  getMessageList,
  postNumberedMessages,
  sendMessage,
} from '../support/threadSteps.js';

let pro;
let client;

test.beforeEach(async ({server}) => {
  pro = await server.addPro();
  client = await server.addClient(pro);
});

test('the input grows and shrinks with its text', async ({open}) => {
  const input = getMessageInput(
    await open(client, `messages/${client.threadId}`),
  );
  async function measureHeight(text) {
    await input.fill(text);
    return (await input.boundingBox()).height;
  }

  const oneLineHeight = await measureHeight('One');
  expect(await measureHeight('One\nTwo\nThree')).toBeGreaterThan(oneLineHeight);
  expect(await measureHeight('One')).toBe(oneLineHeight);
});

test('the input keeps the focus after Send', async ({open}) => {
  const page = await open(client, `messages/${client.threadId}`);
  await sendMessage(page, 'Hello');
  await expect(getMessageInput(page)).toBeFocused();
});

test('a message that arrives while scrolled back stays unread until it is shown', async ({
  server,
  open,
}) => {
  await postNumberedMessages(server, pro, client, 14);
  const page = await open(client, `messages/${client.threadId}`);
  const list = getMessageList(page);
  const jumpButton = page.getByRole('button', {name: 'Go to the latest'});
  const getUnreadCount = async () =>
    (await client.get(`/threads/${client.threadId}`)).unreadCount;
  await expect.poll(getUnreadCount).toBe(0);
  await list.getByText('Note 1.').scrollIntoViewIfNeeded();
  await expect(jumpButton).toBeVisible();

  await say(pro, client, 'One more thing');
  await expect(page.getByRole('img', {name: '1 unread'})).toBeVisible();
  await expect(list.getByText('Note 1.')).toBeInViewport({ratio: 1});
  expect(await getUnreadCount()).toBe(1);

  await jumpButton.click();
  await expect.poll(getUnreadCount).toBe(0);
});

test('screen readers meet the messages oldest first', async ({
  server,
  open,
}) => {
  await postNumberedMessages(server, pro, client, 3);
  const list = getMessageList(
    await open(client, `messages/${client.threadId}`),
  );
  await expect(list).toContainText(/Today.*Note 1.*Note 2.*Note 3/);
});

test('Page Up scrolls towards older messages', async ({server, open}) => {
  await postNumberedMessages(server, pro, client, 14);
  const list = getMessageList(
    await open(client, `messages/${client.threadId}`),
  );
  await expect(list.getByText('Note 14.')).toBeInViewport();
  await list.press('PageUp');
  await expect(list.getByText('Note 2.')).toBeInViewport();
});

test('messages sent since the thread was cached appear under “New messages”', async ({
  server,
  open,
}) => {
  const address = `messages/${client.threadId}`;
  const page = await open(client, address);
  await sendMessage(page, 'Hello');
  await expect(getMessageList(page)).toContainText('· Sent');
  await page.goto('about:blank');

  await say(pro, client, 'How is the knee?');
  await page.context().clock.setSystemTime(server.clock.now());
  await page.goto(address);
  await expect(getMessageList(page)).toContainText(
    'New messagesHow is the knee?',
  );
});

test('Settings saves the email switch and quiet hours', async ({open}) => {
  const page = await open(client, 'settings');
  await page.getByRole('button', {name: /^Notifications/}).click();
  await page.getByRole('switch', {name: 'Email when unread'}).click();
  await page.getByRole('switch', {name: 'Quiet hours'}).click();
  await page.getByLabel('Until').fill('08:30');
  await page.getByRole('button', {name: 'Save quiet hours'}).click();

  await expect
    .poll(() => client.get('/me/notifications'))
    .toMatchObject({email: false, quietHours: {from: '21:00', to: '08:30'}});
});
