import {addJobAdhoc} from 'graphile-worker';
import {DESK, expect, test} from '../support/browser.js';
import {launchOptions} from '../support/chromium.js';
import {picture} from '../support/media.js';
import {deploy} from '../support/production.js';
import {
  clickButton,
  fillField,
  inviteClient,
  joinAsClient,
  signUpAsPro,
} from '../support/signInSteps.js';
import {
  openTab,
  startWorkout,
  submitFeedback,
  waitForServiceWorker,
} from '../support/workoutSteps.js';

// Playwright's ignoreHTTPSErrors does not cover a service worker's script.
const chromium = launchOptions();
test.use({
  launchOptions: {
    ...chromium,
    args: [...chromium.args, '--ignore-certificate-errors'],
  },
});

let deployment;
test.beforeEach(async () => {
  deployment = await deploy();
});
test.afterEach(() => deployment.remove());

async function createExercise(page) {
  await openTab(page, 'Library');
  await clickButton(page, /^New exercise$/);
  await fillField(page, /^Name$/, 'Wall squat');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose photo');
  const buffer = await picture(64, 48).jpeg().toBuffer();
  await (
    await fileChooser
  ).setFiles({name: 'squat.jpg', mimeType: 'image/jpeg', buffer});
  await expectDemoPhoto(page);
  await clickButton(page, 'Save exercise');
  await expect(page.getByRole('button', {name: /^Wall squat/})).toBeVisible();
}

const expectDemoPhoto = (page) =>
  expect(
    page.getByRole('img', {name: 'How to do Wall squat'}),
  ).toHaveJSProperty('naturalWidth', 64);

async function createPraiseRule(page) {
  await openTab(page, 'Rules');
  await clickButton(page, 'New rule');
  await page.getByRole('radio', {name: 'Streak praise'}).click();
  await fillField(page, 'Days in a row', '1');
  await fillField(page, 'Message', 'Good start, {firstName}!');
  await clickButton(page, 'Save rule');
  await expect(page.getByRole('switch')).toBeChecked();
}

async function publishProgramme(page, weekday) {
  await page.goto('clients');
  await clickButton(page, /Sam Rivera/);
  await clickButton(page, 'Build a programme');
  await page.getByRole('checkbox', {name: weekday}).click();
  await clickButton(page, /Add Wall squat/);
  await clickButton(page, /^Publish$/);
  await clickButton(page, 'Publish version 1');
  await expect(page.getByText('Version 1 is published.')).toBeVisible();
}

async function logWorkout(page) {
  await startWorkout(page);
  await expectDemoPhoto(page);
  await clickButton(page, 'All sets done');
  const upload = page.waitForResponse('**/logs');
  await submitFeedback(page);
  expect((await upload).status()).toBe(201);
}

// `open` fails the test on any console error, which includes CSP violations.
test('the core job runs on the production server, over TLS and SMTP', async ({
  server,
  open,
}) => {
  test.slow();
  const {inbox, env} = deployment;
  const {url} = await deployment.start();
  // The production server uses the system clock, and `open` copies this one.
  const now = new Date();
  server.clock.moveTo(now.toISOString());
  // Prevents the local date from changing during the test.
  const timeZone = now.getUTCHours() === 23 ? 'Asia/Tokyo' : 'UTC';
  const weekday = now.toLocaleDateString('en-GB', {weekday: 'long', timeZone});
  const options = {
    baseURL: `${url}/app/`,
    serviceWorkers: 'allow',
    timezoneId: timeZone,
  };

  const proPage = await open(null, '', {...options, viewport: DESK});
  await signUpAsPro(proPage, inbox, {
    name: 'Maya Chen',
    email: 'maya@example.com',
  });
  const invite = await inviteClient(proPage, {
    name: 'Sam Rivera',
    email: 'sam@example.com',
  });
  const clientPage = await open(null, '', {
    ...options,
    isMobile: true,
    hasTouch: true,
  });
  await joinAsClient(clientPage, inbox, invite);

  // From here the service worker serves the client's app, under the same CSP.
  await waitForServiceWorker(clientPage);
  expect((await clientPage.reload()).fromServiceWorker()).toBe(true);

  await createExercise(proPage);
  await createPraiseRule(proPage);
  await publishProgramme(proPage, weekday);
  await logWorkout(clientPage);

  // Queues the job that cron would queue at the next quarter hour.
  await addJobAdhoc({connectionString: env.DATABASE_URL}, 'tick');
  await openTab(clientPage, 'Messages');
  await clickButton(clientPage, /Your care team/);
  const conversation = clientPage.getByRole('log', {name: 'Conversation'});
  await expect(conversation).toContainText('Good start, Sam!');
  await expect(conversation).toContainText('Automatic');
});
