import range from 'lodash/range.js';
import sharp from 'sharp';
import {SESSION_COOKIE} from '../../server/accounts/sessions.js';
import {postMessages} from '../../server/messages/posting.js';
import {DESK, expect, test} from '../support/browser.js';
import {picture} from '../support/media.js';
import {deploy} from '../support/production.js';
import {addProgramme, logOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';
import {say} from '../support/sockets.js';

const button = (page, name) => page.getByRole('button', {name});
const input = (page) => page.getByRole('textbox', {name: 'Message'});
const conversation = (page) => page.getByRole('log', {name: 'Conversation'});
const notSent = (page) => button(page, 'Not sent – tap to retry');

const messagesOf = async (client) =>
  (await client.get(`/threads/${client.threadId}/messages`)).items.reverse();

async function write(page, text) {
  await input(page).fill(text);
  await button(page, /^Send$/).click();
}

/** A portrait as cameras save it: on its side, with a note to turn it and where it was taken. */
const portrait = () =>
  picture(640, 480)
    .withMetadata({orientation: 6})
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .jpeg()
    .toBuffer();

async function attach(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (
    await choosing
  ).setFiles({name: 'knee.jpg', mimeType: 'image/jpeg', buffer});
  await expect(button(page, 'Remove photo')).toBeVisible();
}

/** Puts the page's socket behind a switch, while its other calls go on working. */
async function switchableSocket(page) {
  let isUp = true;
  let current;
  await page.routeWebSocket(/\/ws$/, (socket) => {
    current = socket;
    return isUp ? socket.connectToServer() : socket.close();
  });
  await page.reload();
  return {
    cut() {
      isUp = false;
      return current?.close();
    },
    mend: () => (isUp = true),
  };
}

test('Acceptance 9: a client’s text and photo reach the professional live, with an unread badge', async ({
  server,
  open,
}) => {
  // The two production processes keep real time.
  server.clock.moveTo(new Date().toISOString());
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const release = await deploy();
  try {
    const {DATABASE_URL, MEDIA_DIR} = server.env;
    async function openOnOwnProcess({token}, address, options) {
      const {url} = await release.start({DATABASE_URL, MEDIA_DIR});
      const cookie = {name: `__Host-${SESSION_COOKIE}`, value: token, url};
      return open(null, address, {
        baseURL: `${url}/app/`,
        ignoreHTTPSErrors: true,
        storageState: {cookies: [cookie]},
        ...options,
      });
    }
    const [desk, phone] = await Promise.all([
      openOnOwnProcess(pro, 'clients', {viewport: DESK}),
      openOnOwnProcess(client, 'messages'),
    ]);
    await expect(button(desk, /Sam Rivera/)).toBeVisible();

    await button(phone, 'Say hello').click();
    await attach(phone, await portrait());
    await write(phone, 'A bit swollen. Is <b>that</b> normal?');
    await expect(button(desk, /Sam Rivera.*1 unread/)).toBeVisible();
    await expect(conversation(phone)).toContainText('· Sent');

    await desk.getByRole('tab', {name: 'Messages, 1 unread'}).click();
    await button(desk, /Sam Rivera A bit swollen.*1 unread/).click();
    await expect(conversation(desk)).toContainText('Is <b>that</b> normal?');
    await expect(desk.getByRole('tab', {name: /^Messages$/})).toBeVisible();
    await expect(conversation(phone)).toContainText('· Read');

    await button(desk, 'Photo from Sam Rivera').click();
    const photo = desk
      .getByRole('dialog')
      .getByRole('img', {name: /Photo from/});
    await expect(photo).toHaveJSProperty('naturalWidth', 480);
    await expect(photo).toHaveJSProperty('naturalHeight', 640);
    await button(desk, 'Zoom in').click();
    await desk.keyboard.press('Escape');
    const [{imageUrl}] = await messagesOf(client);
    expect(
      (await sharp(await pro.get(imageUrl)).metadata()).exif,
    ).toBeUndefined();

    await input(desk).pressSequentially('Yes.');
    await expect(phone.getByText('Maya is typing…').last()).toBeVisible();
    await input(desk).press('Shift+Enter');
    await input(desk).pressSequentially('Ice it.');
    await input(desk).press('Enter');
    await expect(conversation(phone)).toContainText(/Yes\.\nIce it\.Maya Chen/);
    await expect(conversation(phone)).not.toContainText('typing');
  } finally {
    await release.remove();
  }
});

test('Case: three messages that arrive while the socket is down show in order, once', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const page = await open(client, `messages/${client.threadId}`);
  const socket = await switchableSocket(page);
  await write(page, 'Hello');
  await expect(conversation(page)).toContainText('· Sent');

  await socket.cut();
  for (const n of [1, 2, 3]) await say(pro, client, `Missed ${n}`);
  socket.mend();
  await expect(conversation(page).getByText(/^Missed/)).toHaveText([
    'Missed 3',
    'Missed 2',
    'Missed 1',
  ]);
});

test('unsent messages, their photos and the draft outlast a restart, then go in order, once', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  await say(pro, client, 'How is the knee?');
  const page = await open(client, `messages/${client.threadId}`);
  const socket = await switchableSocket(page);
  await expect(conversation(page)).toContainText('How is the knee?');

  await socket.cut();
  await page.context().setOffline(true);
  await write(page, 'One');
  await attach(page, Buffer.from('Not a picture'));
  await write(page, 'Broken');
  await attach(page, await portrait());
  await write(page, 'Two');
  await expect(notSent(page)).toHaveCount(3);
  await input(page).fill('Half a thought');
  await notSent(page).first().click();

  await page.context().setOffline(false);
  await page.reload();
  await expect(notSent(page)).toHaveCount(3);
  await expect(input(page)).toHaveValue('Half a thought');

  // The one that the server refuses stays, and holds up no other.
  socket.mend();
  await expect(conversation(page).getByText('· Sent')).toHaveCount(2, {
    timeout: 40_000,
  });
  await button(page, 'Delete unsent message').click();
  await button(page, /^Delete$/).click();
  await expect(notSent(page)).toHaveCount(0);
  expect((await messagesOf(client)).slice(1)).toMatchObject([
    {text: 'One', imageUrl: null},
    {text: 'Two', imageUrl: expect.stringContaining('/media/')},
  ]);
});

test('scrolling back loads older messages, as far as the first', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  await postMessages(
    server.services,
    range(1, 91).map((n) => ({
      clientId: client.clientId,
      senderId: pro.id,
      text: `Note ${n}.`,
      automated: n === 1,
    })),
  );
  const page = await open(client, `messages/${client.threadId}`);
  const list = conversation(page);
  await expect(list.getByText('Note 90.')).toBeInViewport();
  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(list.getByText('Note 1.')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
  await expect(list.getByText('Automatic')).toBeVisible();
  await expect(list.getByText('Today')).toBeVisible();
  await button(page, 'Go to the latest message').click();
  await expect(list.getByText('Note 90.')).toBeInViewport();
});

test('a reply from a log quotes that workout, and an away notice shows above the client’s input', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const log = await client.post(
    '/logs',
    logOf(await addProgramme(pro, client), MONDAY),
  );
  const phone = await open(client, `messages/${client.threadId}`);
  const desk = await open(pro, `logs/${log.id}`, {viewport: DESK});

  await button(desk, 'Reply').click();
  await expect(button(desk, 'Don’t quote this workout')).toBeVisible();
  await write(desk, 'Well done');
  await expect(
    button(conversation(phone), /Knee strength.*pain 2/),
  ).toBeVisible();
  await expect(button(desk, 'Don’t quote this workout')).toBeHidden();

  await button(desk, 'Away notice').click();
  await desk.getByRole('textbox', {name: 'Notice'}).fill('Back on Thursday.');
  await button(desk, 'Save notice').click();
  await expect(phone.getByText('Maya Chen is away')).toBeVisible();
  await button(desk, 'Edit').click();
  await button(desk, 'Turn off').click();
  await expect(phone.getByText('Back on Thursday.')).toBeHidden();
});
