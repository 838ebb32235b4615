import {DESK, expect, test} from '../support/browser.js';
import {
  fetchOnlyProgramme,
  getButton,
  getEditorPath,
  getField,
  getItemRow,
  incrementSets,
  publishVersion,
  saveDraft,
  seedKneeRehab,
} from '../support/editorSteps.js';
import {editOf} from '../support/records.js';
import {listStoredKeys} from '../support/browserStorage.js';

const NETWORK_ERROR = 'Check your connection and try again.';

test('unsaved work survives a reload', async ({server, open}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme));
  await incrementSets(page, 'Glute bridge');
  await expect
    .poll(() => page.evaluate(listStoredKeys))
    .toContainEqual(expect.stringMatching(`^draft/.*${programme.id}$`));
  await page.reload();
  await expect(
    page.getByText('Your unsaved changes are still here.'),
  ).toBeVisible();
  await expect(getItemRow(page, 'Glute bridge')).toContainText('4 × 12');
});

test('a copy kept for later is listed in the record and reopens', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const {clientId} = await server.addClient(pro);
  const page = await open(
    pro,
    `${getEditorPath({clientId})}?copyOf=${programme.id}`,
  );
  await getField(page, 'Title').fill('Hip rehab');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep for later').click();
  await getButton(page, /^Hip rehab Unsaved/).click();
  await expect(getField(page, 'Title')).toHaveValue('Hip rehab');
});

test('work done without a connection is saved once it returns', async ({
  server,
  open,
}) => {
  const {pro, programme, fetchLatest} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme), {viewport: DESK});
  await expect(getItemRow(page, 'Glute bridge')).toBeVisible();
  await page.context().setOffline(true);
  await incrementSets(page, 'Glute bridge');
  await getButton(page, 'Save draft').click();
  await expect(page.getByText(NETWORK_ERROR)).toBeVisible();
  await page.context().setOffline(false);
  await saveDraft(page, 2);
  expect((await fetchLatest()).workouts[0].items[2].sets).toBe(4);
});

test('a new programme whose save response is lost is created once', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const {clientId} = await server.addClient(pro);
  const page = await open(
    pro,
    `${getEditorPath({clientId})}?copyOf=${programme.id}`,
  );
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/programmes', dropResponse, {times: 1});
  await getButton(page, 'Save draft').click();
  await expect(page.getByText(NETWORK_ERROR)).toBeVisible();
  await getField(page, 'Title').fill('Hip rehab');
  await saveDraft(page, 2);
  expect(await fetchOnlyProgramme(pro, clientId)).toMatchObject({
    title: 'Hip rehab',
  });
});

test('Case: two devices save one programme, the second is told, and neither loses work', async ({
  server,
  open,
}) => {
  const {pro, programme, fetchLatest} = await seedKneeRehab(server);
  const desk = await open(pro, getEditorPath(programme), {viewport: DESK});
  const phone = await open(pro, 'about:blank');
  // With the socket muted, only the 409 response can report the conflict.
  await phone.routeWebSocket('**/ws', () => {});
  await phone.goto(getEditorPath(programme));
  await incrementSets(desk, 'Wall squat');
  await incrementSets(phone, 'Glute bridge');
  await saveDraft(desk, 2);

  await getButton(phone, 'Save draft').click();
  await expect(phone.getByText('3 × 45 s → 4 × 45 s')).toBeVisible();
  await getButton(phone, 'Combine both').click();
  await publishVersion(phone, 3);
  expect((await fetchLatest()).workouts[0].items.map(({sets}) => sets)).toEqual(
    [4, 3, 4],
  );
});

test('undoing “Use only theirs” restores the local edit and the conflict', async ({
  server,
  open,
}) => {
  const {pro, programme} = await seedKneeRehab(server);
  const page = await open(pro, getEditorPath(programme));
  await incrementSets(page, 'Glute bridge');
  await pro.put(`/programmes/${programme.id}`, editOf(programme, {sets: 2}));
  await getButton(page, 'Save draft').click();
  await getButton(page, 'Use only theirs').click();
  await expect(getItemRow(page, 'Glute bridge')).toContainText('2 × 12');
  await getButton(page, 'Undo').click();
  await expect(getItemRow(page, 'Glute bridge')).toContainText('4 × 12');
  await expect(getButton(page, 'See what changed')).toBeVisible();
});
