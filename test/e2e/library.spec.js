import {readFile} from 'node:fs/promises';
import {DESK, expect, PHONE, test} from '../support/browser.js';
import {fixture, picture} from '../support/media.js';
import {pagesOf} from '../support/pdf.js';
import {addExercise, addProgramme} from '../support/records.js';
import {waitUntilStored} from '../support/browserStorage.js';

const button = (page, name) => page.getByRole('button', {name, exact: true});
const field = (page, name) => page.getByRole('textbox', {name, exact: true});

async function choose(page, buttonName, name, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (
    await choosing
  ).setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

async function filterBy(page, filter, choice) {
  await button(page, filter).click();
  await page.getByRole('menuitem', {name: choice, exact: true}).click();
}

for (const [size, viewport] of Object.entries({phone: PHONE, desk: DESK})) {
  test(`an exercise is created, duplicated, traced and deleted on a ${size}`, async ({
    server,
    open,
  }) => {
    const pro = await server.addPro();
    const page = await open(pro, 'library', {viewport});
    await expect(page.getByText('Create your first exercise')).toBeVisible();
    await button(page, 'New exercise').click();
    await button(page, 'Save exercise').click();
    await expect(page.getByText('Give the exercise a name.')).toBeVisible();

    await field(page, 'Name').fill('Wall squat');
    await field(page, 'Instructions').fill('Slide down the wall.');
    await page.getByRole('combobox', {name: 'Measure'}).selectOption('Time');
    await button(page, 'Increase Seconds').click();
    await page.getByRole('checkbox', {name: 'Mat'}).click();
    await field(page, 'Other equipment').fill('gym ball');
    await choose(page, 'Choose photo', 'notes.jpg', Buffer.from('Not a photo'));
    await expect(page.getByText(/isn’t a photo or video/)).toBeVisible();
    await choose(
      page,
      'Choose photo',
      'IMG_1.HEIC',
      await fixture('photo.heic'),
    );
    await expect(
      page.getByRole('img', {name: 'How to do Wall squat'}),
    ).toHaveJSProperty('naturalWidth', 96);
    await button(page, 'Save exercise').click();
    await expect(button(page, /^Wall squat/)).toContainText(
      'Time · mat, gym ball',
    );

    const [saved] = (await pro.get('/exercises')).items;
    expect(saved).toMatchObject({
      instructions: 'Slide down the wall.',
      mediaType: 'image',
      defaultDose: {targetSeconds: 35},
    });
    await addProgramme(pro, await server.addClient(pro), {
      items: [{exerciseId: saved.id, sets: 3, targetSeconds: 30}],
    });

    await button(page, /^Wall squat/).click();
    await expect(button(page, /Sam Rivera/)).toContainText('Knee rehab');
    await button(page, 'Duplicate').click();
    await expect(field(page, 'Name')).toHaveValue('Wall squat (copy)');
    await field(page, 'Name').fill('Ball squat');
    await button(page, 'Save exercise').click();

    await button(page, /^Wall squat/).click();
    await button(page, 'Delete exercise').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('1 exercise', {exact: true})).toBeVisible();
    expect((await pro.get('/exercises')).items).toMatchObject([
      {name: 'Ball squat', mediaUrl: saved.mediaUrl},
    ]);
  });

  test(`the starter set is added, searched and filtered on a ${size}`, async ({
    server,
    open,
  }) => {
    const page = await open(await server.addPro(), 'library', {viewport});
    await button(page, 'Add the starter set').click();
    await expect(button(page, /^Ankle pump/)).toBeVisible();
    await page.getByRole('tab', {name: 'Templates'}).click();
    await expect(button(page, /Starting point/i)).toHaveCount(6);

    await page.getByRole('tab', {name: 'Exercises'}).click();
    await page.getByRole('searchbox').fill('SQUAT');
    await expect(page.getByText('4 exercises')).toBeVisible();
    await filterBy(page, 'Measure', 'Reps');
    await filterBy(page, 'Equipment', 'Dumbbells');
    await expect(button(page, /squat/)).toHaveText([
      /^Goblet squat/,
      /^Split squat/,
    ]);

    await button(page, /^Split squat/).click();
    await expect(page.getByText('A starting point')).toBeVisible();
    await expect(
      page.getByRole('img', {name: 'How to do Split squat'}),
    ).toHaveJSProperty('naturalWidth', 1280);
  });
}

test('an upload can be cancelled, saving waits for one, and its video plays', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const {id} = await addExercise(pro);
  const page = await open(pro, `exercises/${id}`);
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/uploads', (route) => held.then(() => route.continue()));

  await choose(
    page,
    'Choose photo',
    'photo.jpg',
    await picture().jpeg().toBuffer(),
  );
  await expect(page.getByRole('progressbar', {name: 'Upload'})).toBeVisible();
  await button(page, 'Cancel upload').click();
  await choose(page, 'Choose video', 'IMG_2.MOV', await fixture('located.mov'));
  await expect(button(page, 'Cancel upload')).toBeVisible();
  await button(page, 'Save exercise').click();
  letThrough();

  await button(page, /^Step-up/).click();
  const video = page.getByLabel('Video of Step-up');
  await expect(video).toHaveJSProperty('videoWidth', 160);
  await video.evaluate((player) => player.play());
  await expect(video).not.toHaveJSProperty('currentTime', 0);
});

test('unsaved work outlasts a reload and a lost connection, and leaving asks first', async ({
  server,
  open,
}) => {
  const pro = await server.addPro();
  const page = await open(pro, 'exercises/new');
  await field(page, 'Name').fill('Heel walk');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await waitUntilStored(page, 'Heel walk');
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Heel walk');

  await page.route('**/exercises', (route) => route.abort());
  await button(page, 'Save exercise').click();
  await expect(page.getByText(/Check your connection/)).toBeVisible();
  await page.unroute('**/exercises');
  await button(page, 'Save exercise').click();
  await expect(button(page, /^Heel walk/)).toBeVisible();

  await button(page, 'New exercise').click();
  await expect(field(page, 'Name')).toHaveValue('');
});

test('a client downloads their handout', async ({server, open}) => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  await addProgramme(pro, client);
  const page = await open(client, 'programme');
  const downloading = page.waitForEvent('download');
  await button(page, 'Download the programme as a PDF').click();
  const [first] = await pagesOf(
    await readFile(await (await downloading).path()),
  );
  expect(first).toContain('3 sets of 10 · 8 kg');
});
