import {readFile} from 'node:fs/promises';
import {toKg} from '../../domain/numbers.js';
import {DESK, expect, test} from '../support/browser.js';
import {selectMenuItem} from '../support/menuSteps.js';
import {pagesOf} from '../support/pdf.js';
import {addProgramme, logOf} from '../support/records.js';
import {listStoredKeys} from '../support/browserStorage.js';

const PAIN_BY_DATE = {'2027-02-08': 6, '2027-02-15': 4, '2027-03-01': 0};

/** A client with a Monday workout of 3 × 10 step-ups, logged on each date of `painByDate`. */
async function setUpClient(
  server,
  {painByDate = PAIN_BY_DATE, loadKg = 8} = {},
) {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const [startDate] = Object.keys(painByDate);
  const programme = await addProgramme(pro, client, {startDate});
  for (const [date, pain] of Object.entries(painByDate)) {
    const log = logOf(programme, date, {pain, comment: `Logged on ${date}`});
    const entries = log.entries.map((entry) => ({...entry, loadKg}));
    await client.post('/logs', {...log, entries});
  }
  return {pro, client, recordPath: `clients/${client.clientId}`};
}

const getChart = (page, name) =>
  page.getByRole('button', {name: `${name} chart`});

const getSelectedPoint = (page) =>
  page.getByRole('status').filter({hasText: 'Knee strength'});

async function exportFile(page, itemName) {
  const downloadStarted = page.waitForEvent('download');
  await selectMenuItem(page, 'Export', itemName);
  const download = await downloadStarted;
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

test('a tap shows the nearest point, whose log can be opened', async ({
  server,
  open,
}) => {
  const {client} = await setUpClient(server);
  const page = await open(client, 'progress', {hasTouch: true});

  await getChart(page, 'Pain and effort').tap({position: {x: 120, y: 40}});
  await expect(getSelectedPoint(page)).toContainText('Pain 4/10 · Effort 5/10');

  await page.getByRole('button', {name: 'Open log'}).tap();
  await expect(page.getByText('Logged on 2027-02-15')).toBeVisible();
});

test('the keyboard moves through the points of the record’s overview chart', async ({
  server,
  open,
}) => {
  const {pro, recordPath} = await setUpClient(server);
  const page = await open(pro, recordPath, {viewport: DESK});
  const chart = getChart(page, 'Pain and effort');

  await chart.press('Enter');
  await expect(getSelectedPoint(page)).toContainText('Pain 0/10');
  await chart.press('ArrowLeft');
  await expect(getSelectedPoint(page)).toContainText('Pain 4/10');
  await chart.press('Home');
  await expect(getSelectedPoint(page)).toContainText('Pain 6/10');
});

test('a chart’s table lists its points and markers in the user’s unit and locale', async ({
  server,
  open,
}) => {
  const {client} = await setUpClient(server, {
    painByDate: {'2027-03-01': 2},
    loadKg: toKg(22.5, 'lb'),
  });
  await client.patch('/me', {units: 'lb'});
  const page = await open(client, 'progress', {locale: 'de-DE'});

  await page.getByRole('button', {name: 'Step-up as a table'}).click();
  await expect(page.getByRole('row')).toHaveText([
    /Date.*Load/,
    /1\. März.*22,5 lb/,
    /1\. März.*Knee rehab, version 1/,
  ]);
});

test('a period without logs offers the period of the last log', async ({
  server,
  open,
}) => {
  const {client} = await setUpClient(server, {painByDate: {'2026-11-02': 3}});
  const page = await open(client, 'progress');

  await page.getByRole('button', {name: 'Show 6 months'}).click();
  await getChart(page, 'Pain and effort').click();
  await expect(getSelectedPoint(page)).toContainText('Pain 3/10');
});

test('after a reload without the API, saved progress shows and its period can change', async ({
  server,
  open,
}) => {
  const {client} = await setUpClient(server, {painByDate: {'2026-11-02': 3}});
  const page = await open(client, 'progress');
  await expect(page.getByText('Adherence per week')).toBeVisible();
  await expect
    .poll(() => page.evaluate(listStoredKeys))
    .toContainEqual(expect.stringMatching('^saved/getProgress'));

  await page.route('**/clients/*/progress?*', (route) => route.abort());
  await page.reload();
  await selectMenuItem(page, 'Period: 4 weeks', '1 year');
  await expect(getChart(page, 'Step-up')).toBeVisible();
});

test('a professional exports the logs and a report of the chosen period', async ({
  server,
  open,
}) => {
  const {pro, recordPath} = await setUpClient(server);
  const page = await open(pro, `${recordPath}/progress`, {viewport: DESK});
  await selectMenuItem(page, 'Period: 4 weeks', '12 weeks');

  const csv = await exportFile(page, 'All logs (CSV)');
  expect(csv.name).toBe('Sam Rivera logs 2027-03-01.csv');
  expect(String(csv.bytes)).toContain('"Logged on 2027-02-15"');

  const report = await exportFile(page, 'Progress report (PDF)');
  expect(report.name).toBe('Sam Rivera progress 2027-03-01.pdf');
  expect((await pagesOf(report.bytes))[0]).toContain(
    '14 December 2026 to 1 March 2027',
  );
});
