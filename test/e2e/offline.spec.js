import {expect, test} from '../support/browser.js';
import {listStoredKeys} from '../support/browserStorage.js';
import {fixture, upload, uploadPhoto} from '../support/media.js';
import {
  addClientWithProgramme,
  finishWorkout,
  getButton,
  getHeading,
  listLogs,
  openTab,
  startWorkout,
  waitForLog,
  waitForServiceWorker,
} from '../support/workoutSteps.js';

const WITH_SERVICE_WORKER = {serviceWorkers: 'allow'};

async function goOffline(page) {
  await expect(getButton(page, /Knee strength/)).toBeVisible();
  await waitForServiceWorker(page);
  await expect
    .poll(() => page.evaluate(listStoredKeys))
    .toContainEqual(expect.stringMatching('^saved/getPlan'));
  await page.context().setOffline(true);
}

/** Runs in the page. */
function countCachedMedia() {
  return new Promise((resolve) => {
    const openRequest = indexedDB.open('stepwell-media');
    // Leaves creating the database to the app.
    openRequest.onupgradeneeded = () => openRequest.transaction.abort();
    openRequest.onerror = () => resolve(0);
    openRequest.onsuccess = () => {
      const transaction = openRequest.result.transaction('copies');
      const countRequest = transaction.objectStore('copies').count();
      countRequest.onsuccess = () => resolve(countRequest.result);
    };
  });
}

test('Acceptance 4: a workout logged offline stays pending across a reload, then reaches the professional once', async ({
  server,
  open,
}) => {
  const {pro, client} = await addClientWithProgramme(server);
  const page = await open(client, 'today', WITH_SERVICE_WORKER);
  await goOffline(page);
  await page.reload();

  await startWorkout(page);
  await finishWorkout(page);
  await expect(getButton(page, /Knee strength.*Pending/)).toBeVisible();
  await expect(page).toHaveURL('today');
  await expect
    .poll(() => page.evaluate(listStoredKeys))
    .not.toContainEqual(expect.stringMatching('^draft/'));
  await page.reload();
  await expect(getButton(page, /Knee strength.*Pending/)).toBeVisible();
  await openTab(page, 'Programme');
  await expect(getButton(page, 'Monday 1 March: Pending')).toBeVisible();
  expect(await listLogs(client)).toEqual([]);

  await page.context().setOffline(false);
  await expect(getButton(page, 'Monday 1 March: Done')).toBeVisible();
  const proPage = await open(pro, `clients/${client.clientId}`);
  await expect(getButton(proPage, /Knee strength.*effort 5/)).toHaveCount(1);
  expect(await listLogs(client)).toHaveLength(1);
});

test('Acceptance 4: a log whose upload response is lost is sent again and stored once', async ({
  server,
  open,
}) => {
  const {client} = await addClientWithProgramme(server);
  const page = await open(client, 'today');
  await page.route(`${server.url}/logs`, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await startWorkout(page);
  const failedUpload = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/logs'),
  );
  await finishWorkout(page);
  await failedUpload;
  const storedLog = await waitForLog(client);

  await page.goto('about:blank');
  await page.unrouteAll({behavior: 'ignoreErrors'});
  const retryResponse = page.waitForResponse(`${server.url}/logs`);
  await page.goto('today');

  expect((await retryResponse).status()).toBe(200);
  await expect(getButton(page, /Knee strength.*Done at/)).toHaveCount(1);
  expect(await listLogs(client)).toMatchObject([{id: storedLog.id}]);
});

test('Today changes date at midnight while offline', async ({server, open}) => {
  const {client} = await addClientWithProgramme(server, {weekdays: [2]});
  const page = await open(client, 'today');
  await expect(getHeading(page, 'Rest day')).toBeVisible();
  await page.context().setOffline(true);

  await page.clock.setSystemTime('2027-03-02T00:00:00Z');
  await expect(page.getByText('Tue 2 Mar')).toBeVisible();
  await expect(getButton(page, /Start workout/)).toBeVisible();
});

test('a picture and a video that were never opened work offline, and the video seeks', async ({
  server,
  open,
}) => {
  const {pro, client, programme} = await addClientWithProgramme(server, {
    items: [{exercise: {name: 'Step-up'}}, {exercise: {name: 'Lunge'}}],
  });
  const [pictureItem, videoItem] = programme.workouts[0].items;
  const videoUpload = await upload(
    server,
    pro,
    await fixture('uneven-rate.mp4'),
    'demo.mp4',
  );
  await pro.patch(`/exercises/${pictureItem.exerciseId}`, {
    mediaUrl: await uploadPhoto(server, pro),
  });
  await pro.patch(`/exercises/${videoItem.exerciseId}`, {
    mediaUrl: videoUpload.body.url,
  });
  const page = await open(client, 'today', WITH_SERVICE_WORKER);
  await expect.poll(() => page.evaluate(countCachedMedia)).toBe(2);
  await goOffline(page);
  await page.reload();

  await startWorkout(page);
  await expect(page.getByRole('img', {name: /Step-up/})).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await getButton(page, 'All sets done').click();
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('readyState', 4);
  await video.evaluate((element) => (element.currentTime = 20));
  await expect(video).toHaveJSProperty('seeking', false);
  await expect(video).toHaveJSProperty('currentTime', 20);
});
