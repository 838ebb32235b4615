// Runs against the production entry, so TLS and the content security policy apply.
import {cp, readdir, readFile, realpath, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {SESSION_COOKIE} from '../../server/accounts/sessionTransport.js';
import {test as base, expect} from '../support/browser.js';
import {launchOptions} from '../support/chromium.js';
import {deploy} from '../support/production.js';
import {
  addClientWithProgramme,
  getButton,
  getHeading,
  getSetCheckbox,
  startWorkout,
  waitForServiceWorker,
} from '../support/workoutSteps.js';

const HASHED_SCRIPT_SUFFIX = /(-[\w-]{8})\.js\b/g;
const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** Replaces the installation's dist symlink with an uncompressed copy that tests can edit. */
async function copyBuildOutput(installDirectory) {
  const distPath = path.join(installDirectory, 'dist');
  const sourceDirectory = await realpath(distPath);
  await rm(distPath);
  await cp(sourceDirectory, distPath, {
    recursive: true,
    filter: (file) => !/\.(gz|br)$/.test(file),
  });
  return path.join(distPath, 'app');
}

/** Gives every chunk a new file name and deletes the old one, as a rebuild does. */
async function publishRelease(appDirectory, releaseName) {
  const renameChunks = (text) =>
    text.replace(HASHED_SCRIPT_SUFFIX, `$1.${releaseName}.js`);
  const fileNames = await readdir(appDirectory, {recursive: true});
  for (const fileName of fileNames.filter((name) =>
    /\.(js|html)$/.test(name),
  )) {
    const file = path.join(appDirectory, fileName);
    const content = renameChunks(await readFile(file, 'utf8')).replace(
      /(url:"index.html",revision:")/,
      `$1${releaseName}`,
    );
    await rm(file);
    await writeFile(path.join(appDirectory, renameChunks(fileName)), content);
  }
}

async function downloadRelease(page) {
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  const isWorkerWaiting = () =>
    page.evaluate(
      async () => (await navigator.serviceWorker.ready).waiting !== null,
    );
  await expect.poll(isWorkerWaiting, {timeout: 60_000}).toBe(true);
}

/** Runs in the page. */
async function listCachedPaths() {
  const paths = [];
  for (const cacheName of await caches.keys()) {
    const requests = await (await caches.open(cacheName)).keys();
    paths.push(...requests.map(({url}) => new URL(url).pathname));
  }
  return paths;
}

const getEntryScript = (page) => page.locator('script[type=module]');

const test = base.extend({
  production: [
    async ({sharedServer}, use) => {
      const deployment = await deploy();
      const appDirectory = await copyBuildOutput(deployment.folder);
      const {url} = await deployment.start({
        DATABASE_URL: sharedServer.env.DATABASE_URL,
      });
      await use({url, appDirectory});
      await deployment.remove();
    },
    {scope: 'worker'},
  ],

  /** A client's Today, controlled by the service worker. */
  todayPage: async ({server, production, open}, use) => {
    // The production process uses the system clock.
    const now = new Date().toISOString();
    server.clock.moveTo(now);
    const {client} = await addClientWithProgramme(server, {
      startDate: now.slice(0, 10),
      weekdays: EVERY_WEEKDAY,
    });
    const {url} = production;
    const cookie = {name: `__Host-${SESSION_COOKIE}`, value: client.token, url};
    const page = await open(null, 'today', {
      baseURL: `${url}/app/`,
      serviceWorkers: 'allow',
      storageState: {cookies: [cookie]},
    });
    await expect(getButton(page, /Start workout/)).toBeVisible();
    await waitForServiceWorker(page);
    await use(page);
  },
});

// Chromium doesn't apply ignoreHTTPSErrors to a service worker's script.
const {args, executablePath} = launchOptions();
test.use({
  launchOptions: {
    executablePath,
    args: [...args, '--ignore-certificate-errors'],
  },
});
// One worker runs this file, so the production server starts once.
test.describe.configure({mode: 'default'});

test('any /app URL opens offline, with its lazy chunks and fonts', async ({
  todayPage: page,
  production,
}) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);

  await page.goto(`${production.url}/app`);
  await expect(getButton(page, /Start workout/)).toBeVisible();
  await page.goto('too-sore');
  await expect(getHeading(page, 'How bad is the pain?')).toBeVisible();
  const fontStatuses = await page.evaluate(async () => {
    const fontFaces = await document.fonts.load('700 16px Inter', 'Aя');
    return fontFaces.map(({status}) => status);
  });
  expect(fontStatuses).toEqual(['loaded', 'loaded']);
});

test('the service worker caches no API response', async ({todayPage: page}) => {
  const apiResponse = page.waitForResponse(
    (response) => new URL(response.url()).pathname === '/today',
  );
  await page.reload();

  expect((await apiResponse).fromServiceWorker()).toBe(false);
  const cachedPaths = await page.evaluate(listCachedPaths);
  expect(cachedPaths).toContain('/app/index.html');
  expect(
    cachedPaths.filter((cachedPath) => !cachedPath.startsWith('/app/')),
  ).toEqual([]);
});

test('Chromium finds the app installable', async ({open, production}) => {
  const page = await open(null, '', {baseURL: `${production.url}/app/`});
  const devTools = await page.context().newCDPSession(page);
  const {installabilityErrors} = await devTools.send(
    'Page.getInstallabilityErrors',
  );
  const {data, errors} = await devTools.send('Page.getAppManifest');

  // Every Playwright context is incognito.
  expect(
    installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito'),
  ).toEqual([]);
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({
    name: 'Stepwell',
    display: 'standalone',
    start_url: '/app/',
  });
});

test('a new release waits until the last open tab reloads', async ({
  todayPage: page,
  production,
}) => {
  await startWorkout(page);
  await getSetCheckbox(page, 1).click();
  const previousEntryUrl = await getEntryScript(page).getAttribute('src');
  const previousTimeOrigin = await page.evaluate(() => performance.timeOrigin);
  await publishRelease(production.appDirectory, 'next');
  await downloadRelease(page);

  const secondTab = await page.context().newPage();
  await secondTab.goto('today');
  await expect(getButton(secondTab, /Continue workout/)).toBeVisible();

  expect(await page.evaluate(() => performance.timeOrigin)).toBe(
    previousTimeOrigin,
  );
  const chunkStatus = await page.evaluate(
    async (url) => (await fetch(url, {cache: 'no-store'})).status,
    previousEntryUrl,
  );
  expect(chunkStatus).toBe(200);

  await secondTab.close();
  const countHeldLocks = () =>
    page.evaluate(async () => (await navigator.locks.query()).held.length);
  await expect.poll(countHeldLocks).toBe(1);
  await page.reload();
  await expect(getEntryScript(page)).toHaveAttribute('src', /\.next\.js$/);
  await expect(getSetCheckbox(page, 1)).toBeChecked();
});
