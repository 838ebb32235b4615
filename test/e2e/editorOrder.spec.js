import {DESK, expect, test} from '../support/browser.js';
import {
  getButton,
  getEditorPath,
  getItemRow,
  saveDraft,
  seedKneeRehab,
} from '../support/editorSteps.js';
import {selectMenuItem} from '../support/menuSteps.js';

const DRAG_FRAME_COUNT = 12;
const TOUCH_PHONE = {
  hasTouch: true,
  isMobile: true,
  viewport: {width: 390, height: 600},
};

const getHandle = (page, name) => getButton(page, `Reorder ${name}`);

const listHandleLabels = (page) =>
  getButton(page, /^Reorder /).evaluateAll((handles) =>
    handles.map(({ariaLabel}) => ariaLabel),
  );

const expectOrder = (page, names) =>
  expect
    .poll(() => listHandleLabels(page))
    .toEqual(names.map((name) => `Reorder ${name}`));

async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

const createMousePointer = ({mouse}) => ({
  async press({x, y}) {
    await mouse.move(x, y);
    await mouse.down();
  },
  move: ({x, y}) => mouse.move(x, y),
  release: () => mouse.up(),
});

async function createTouchPointer(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  return {
    press: (point) => dispatchTouch('touchStart', [point]),
    move: (point) => dispatchTouch('touchMove', [point]),
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Drags vertically from `source` to `target`, one move per animation frame. */
async function dragPointer(page, pointer, source, target) {
  const start = await getCenter(source);
  const distance = (await getCenter(target)).y - start.y;
  await pointer.press(start);
  for (let frame = 1; frame <= DRAG_FRAME_COUNT; frame++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await pointer.move({
      x: start.x,
      y: start.y + (distance * frame) / DRAG_FRAME_COUNT,
    });
  }
  await pointer.release();
}

test('the arrow keys reorder an exercise and keep its focus', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme), {viewport: DESK});
  await getHandle(page, 'Wall squat').focus();
  for (const key of ['Enter', 'ArrowDown', 'ArrowDown'])
    await page.keyboard.press(key);
  await expectOrder(page, ['Step-up', 'Glute bridge', 'Wall squat']);
  await expect(getHandle(page, 'Wall squat')).toBeFocused();
});

test('an order set by a mouse drag is saved', async ({server, open}) => {
  const {pro, programme, fetchLatest} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme), {viewport: DESK});
  await dragPointer(
    page,
    createMousePointer(page),
    getHandle(page, 'Glute bridge'),
    getHandle(page, 'Step-up'),
  );
  const expectedOrder = ['Wall squat', 'Glute bridge', 'Step-up'];
  await expectOrder(page, expectedOrder);
  await saveDraft(page, 2);
  expect((await fetchLatest()).workouts[0].items.map(({name}) => name)).toEqual(
    expectedOrder,
  );
});

test('a touch drag on the handle reorders an exercise', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme), TOUCH_PHONE);
  await dragPointer(
    page,
    await createTouchPointer(page),
    getHandle(page, 'Wall squat'),
    getHandle(page, 'Glute bridge'),
  );
  await expectOrder(page, ['Step-up', 'Glute bridge', 'Wall squat']);
});

test('a touch drag outside the handle scrolls the page', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme), TOUCH_PHONE);
  await getItemRow(page, 'Wall squat').tap();
  // Opening a row scrolls its fields into view; the drag must start after that.
  await expect(getButton(page, 'Options for Wall squat')).toBeInViewport();
  await expect(getItemRow(page, 'Glute bridge')).not.toBeInViewport();
  await dragPointer(
    page,
    await createTouchPointer(page),
    getItemRow(page, 'Wall squat'),
    getButton(page, 'Back'),
  );
  await expect(getItemRow(page, 'Glute bridge')).toBeInViewport();
});

test('a duplicated exercise follows its original', async ({server, open}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme));
  await getItemRow(page, 'Step-up').click();
  await selectMenuItem(page, 'Options for Step-up', 'Duplicate');
  await expectOrder(page, ['Wall squat', 'Step-up', 'Step-up', 'Glute bridge']);
});
