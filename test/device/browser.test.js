/* global window */
import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, afterEach, before, beforeEach, describe, test} from 'node:test';
import {chromium, expect} from '@playwright/test';
import sharp from 'sharp';
import {build} from 'vite';
import {launchOptions} from '../support/chromium.js';
import {contract, TOKEN} from './contract.js';
import {startDeviceServer} from './server.js';

const HTML =
  '<meta charset="utf-8"><div id="root"></div><script type="module" src="/page.js"></script>';

async function buildPage() {
  const input = `${import.meta.dirname}/page.js`;
  const {output} = await build({
    logLevel: 'error',
    configFile: 'vite.config.js',
    build: {write: false, rolldownOptions: {input}},
  });
  return output[0].code;
}

/** The contract's user, as functions that the page can call. */
function userOf(page) {
  let nextFile;
  page.on('filechooser', (chooser) =>
    nextFile
      ? chooser.setFiles(nextFile)
      : chooser.element().dispatchEvent('cancel'),
  );
  const downloading = new Promise((resolve) => page.once('download', resolve));
  return {
    willChoose(file) {
      nextFile = file && {
        name: file.name,
        mimeType: file.type,
        buffer: Buffer.from(file.content),
      };
    },
    goOffline: () => page.context().setOffline(true),
    paste: () => page.evaluate(() => navigator.clipboard.readText()),
    async receivedFile() {
      const download = await downloading;
      const text = await readFile(await download.path(), 'utf8');
      return {name: download.suggestedFilename(), text};
    },
  };
}

describe('the browser’s Device', () => {
  let server, browser, page, user;

  before(async () => {
    const script = await buildPage();
    const video = await readFile(`${import.meta.dirname}/ten-seconds.webm`);
    server = await startDeviceServer((app) => {
      const serve = (url, type, body) =>
        app.get(url, (request, reply) => reply.type(type).send(body));
      serve('/', 'text/html', HTML);
      serve('/page.js', 'text/javascript', script);
      serve('/media/demo.webm', 'video/webm', video);
    });
    browser = await chromium.launch(launchOptions());
  });
  after(() => Promise.all([browser?.close(), server?.close()]));

  beforeEach(async () => {
    page = await browser.newPage({
      locale: 'en-US',
      timezoneId: 'Europe/Paris',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await page
      .context()
      .addCookies([{name: 'session', value: TOKEN, url: server.url}]);
    user = userOf(page);
    for (const entry of Object.entries(user))
      await page.exposeFunction(...entry);
    await page.goto(server.url);
  });
  afterEach(() => page.close());

  const show = (...args) => page.evaluate((all) => window.show(...all), args);

  contract.forEach(({name, steps, expected}, caseIndex) =>
    test(name, async () => {
      let result;
      for (const stepIndex of steps.keys()) {
        if (stepIndex > 0) await page.reload();
        result = await page.evaluate(
          ([which, step, last]) =>
            window.contract[which].steps[step](
              {device: window.device, user: window},
              last,
            ),
          [caseIndex, stepIndex, result],
        );
      }
      assert.deepEqual(result, expected);
    }),
  );

  test('reports a typed date once, when it is whole', async () => {
    await show('DateInput', {label: 'Start date'});
    await page.getByLabel('Start date').pressSequentially('03012027');
    await expect(page.getByRole('status')).toHaveText('["2027-03-01"]');
  });

  for (const [description, keys, expectedValue] of [
    ['a two-digit year in full', '122226', '2026-12-22'],
    ['a date with no year as invalid', '1222', ''],
    ['30 February as invalid', '02302027', ''],
  ]) {
    test(`reports ${description} on blur`, async () => {
      await show('DateInput', {label: 'Date', clearable: true});
      await page.getByLabel('Date').pressSequentially(keys);
      await page.getByLabel('Date').blur();
      await expect(page.getByRole('status')).toHaveText(`["${expectedValue}"]`);
    });
  }

  test('reports a time on the 24-hour clock, and null when it is cleared', async () => {
    await show('TimeInput', {label: 'Time', clearable: true});
    await page.getByLabel('Time').pressSequentially('0830P');
    await page.getByLabel('Time').clear();
    await expect(page.getByRole('status')).toHaveText('["20:30",null]');
  });

  test('previews a kept photo after a reload', async () => {
    const create = {width: 7, height: 5, channels: 3, background: 'blue'};
    const content = await sharp({create}).png().toBuffer();
    user.willChoose({name: 'knee.png', type: 'image/png', content});
    const {uri} = await page.evaluate(() =>
      window.device.files.pickPhoto().then(window.device.files.keep),
    );
    await page.reload();
    await show('Image', {uri, label: 'Knee'});
    await expect(page.getByRole('img', {name: 'Knee'})).toHaveJSProperty(
      'naturalWidth',
      7,
    );
  });

  test('seeks in a video while offline', async () => {
    await page.evaluate(() => window.device.media.keep(['/media/demo.webm']));
    await user.goOffline();
    await show('Video', {uri: '/media/demo.webm', label: 'Demo'});
    const video = page.getByLabel('Demo');
    await expect(video).toHaveJSProperty('duration', 10);
    await video.evaluate((element) => (element.currentTime = 8));
    await expect(video).toHaveJSProperty('seeking', false);
    await expect(video).toHaveJSProperty('currentTime', 8);
  });
});
