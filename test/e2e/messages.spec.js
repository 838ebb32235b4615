import sharp from 'sharp';
import {SESSION_COOKIE} from '../../server/accounts/sessionTransport.js';
import {DESK, expect, test} from '../support/browser.js';
import {picture} from '../support/media.js';
import {deploy} from '../support/production.js';
import {addProgramme, logOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';
import {say} from '../support/sockets.js';
import {
  getMessageInput,
  getMessageList,
  postNumberedMessages,
  sendMessage,
} from '../support/threadSteps.js';
import {waitUntilStored} from '../support/browserStorage.js';

const button = (page, name) => page.getByRole('button', {name});
const notSent = (page) => button(page, 'Not sent – tap to retry');

const messagesOf = async (client) =>
  (await client.get(`/threads/${client.threadId}/messages`)).items.reverse();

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
    await sendMessage(phone, 'A bit swollen. Is <b>that</b> normal?');
    await expect(button(desk, /Sam Rivera.*1 unread/)).toBeVisible();
    await expect(getMessageList(phone)).toContainText('· Sent');

    await desk.getByRole('tab', {name: 'Messages, 1 unread'}).click();
    await button(desk, /Sam Rivera A bit swollen.*1 unread/).click();
    await expect(getMessageList(desk)).toContainText('Is <b>that</b> normal?');
    await expect(desk.getByRole('tab', {name: /^Messages$/})).toBeVisible();
    await expect(getMessageList(phone)).toContainText('· Read');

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

    await getMessageInput(desk).pressSequentially('Yes.');
    await expect(phone.getByText('Maya is typing…').last()).toBeVisible();
    await getMessageInput(desk).press('Shift+Enter');
    await getMessageInput(desk).pressSequentially('Ice it.');
    await getMessageInput(desk).press('Enter');
    await expect(getMessageList(phone)).toContainText(
      /Yes\.\nIce it\.Maya Chen/,
    );
    await expect(getMessageList(phone)).not.toContainText('typing');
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
  await sendMessage(page, 'Hello');
  await expect(getMessageList(page)).toContainText('· Sent');

  await socket.cut();
  for (const n of [1, 2, 3]) await say(pro, client, `Missed ${n}`);
  socket.mend();
  await expect(getMessageList(page).getByText(/^Missed/)).toHaveText([
    'Missed 1',
    'Missed 2',
    'Missed 3',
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
  await expect(getMessageList(page)).toContainText('How is the knee?');

  await socket.cut();
  await page.context().setOffline(true);
  await sendMessage(page, 'One');
  await attach(page, Buffer.from('Not a picture'));
  await sendMessage(page, 'Broken');
  await attach(page, await portrait());
  await sendMessage(page, 'Two');
  await expect(notSent(page)).toHaveCount(3);
  await getMessageInput(page).fill('Half a thought');
  await notSent(page).first().click();
  await waitUntilStored(page, 'Half a thought');

  await page.context().setOffline(false);
  await page.reload();
  await expect(notSent(page)).toHaveCount(3);
  await expect(getMessageInput(page)).toHaveValue('Half a thought');

  // The one that the server refuses stays, and holds up no other.
  socket.mend();
  await expect(getMessageList(page).getByText('· Sent')).toHaveCount(2, {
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
  await postNumberedMessages(server, pro, client, 90);
  const page = await open(client, `messages/${client.threadId}`);
  const list = getMessageList(page);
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
  await sendMessage(desk, 'Well done');
  await expect(
    button(getMessageList(phone), /Knee strength.*pain 2/),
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
