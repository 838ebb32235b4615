import {dateIn} from '../../domain/dates.js';
import {findPathParams} from '../screens/demoData.js';
import {navigateWithoutReload} from '../screens/pageState.js';
import {isPathOnly, resolvePath, SCREEN_STATES} from '../screens/states.js';
import {DESK, expect, PHONE, test} from '../support/browser.js';
import {startDevServer} from '../support/devServer.js';
import {clickButton} from '../support/signInSteps.js';

// Vite compiles the libraries and the app on the first request.
const COMPILE_TIMEOUT_MS = 180_000;

// One worker runs this file, so the dev server starts once.
test.describe.configure({mode: 'default', timeout: 2 * COMPILE_TIMEOUT_MS});

let devServer, users, pathParams;
test.beforeAll(async () => {
  devServer = await startDevServer();
  users = {
    maya: await devServer.signIn('maya@demo.example'),
    sam: await devServer.signIn('sam@demo.example'),
    clara: await devServer.signIn('clara@demo.example'),
  };
  const {now} = await devServer.callApi('/dev/clock');
  pathParams = await findPathParams(users, dateIn(now, 'UTC'));
});
test.afterAll(() => devServer.stop());

const waitForApp = (page) =>
  page.getByRole('heading').first().waitFor({timeout: COMPILE_TIMEOUT_MS});

test('a test login on Welcome opens the demo clinic', async ({open}) => {
  const page = await open(null, 'about:blank');
  await page.goto(devServer.appUrl, {waitUntil: 'commit'});
  await waitForApp(page);

  await clickButton(page, 'Maya Chen');
  await expect(page.getByRole('button', {name: 'Sam Rivera'})).toContainText(
    'Pain 8',
  );
});

test('/dev keeps a professional and a client signed in side by side', async ({
  open,
}) => {
  const page = await open(null, `${devServer.origin}/dev`, {viewport: DESK});
  const proFrame = page.getByTitle('The app as a professional').contentFrame();
  const clientFrame = page.getByTitle('The app as a client').contentFrame();
  await Promise.all([proFrame, clientFrame].map(waitForApp));

  await expect(proFrame.getByText(/Needs attention/)).toBeVisible();
  await expect(clientFrame.getByText(/Good \w+, Sam/)).toBeVisible();
});

for (const [userKey, viewport] of [
  ['maya', DESK],
  ['sam', PHONE],
  ['clara', PHONE],
]) {
  // The `open` fixture fails a test on any console error or warning.
  test(`the screens of ${userKey} render in development mode without a console warning`, async ({
    open,
  }) => {
    const page = await open(users[userKey], devServer.appUrl, {
      viewport,
      // In development, Reanimated logs a notice about this system setting.
      reducedMotion: 'no-preference',
    });
    await waitForApp(page);

    const states = SCREEN_STATES.filter(
      (state) => state.user === userKey && isPathOnly(state),
    );
    for (const {path} of states)
      await navigateWithoutReload(page, resolvePath(path, pathParams));
  });
}
