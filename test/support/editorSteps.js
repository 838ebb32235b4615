// Records and steps that the Programme Editor's browser tests share.
import {expect} from './browser.js';
import {addExercise, addProgramme} from './records.js';

export const button = (within, name) =>
  within.getByRole('button', {name, exact: true});
export const field = (within, name) =>
  within.getByRole('textbox', {name, exact: true});
export const tick = (within, name) => within.getByRole('checkbox', {name});

/** An item's row on a phone, or its name in the grid. */
export const row = (page, name) =>
  page.getByRole('button', {name: new RegExp(`^${name}(?!,)`)});

export const editorOf = ({clientId, id = 'new'}) =>
  `clients/${clientId}/programmes/${id}`;

/** Eight weeks of Mondays and Thursdays, with step-ups that rise from 5 kg by 1 kg a week. */
export async function kneeRehab(server, {clientFields, ...fields} = {}) {
  const pro = await server.addPro();
  const client = await server.addClient(pro, clientFields);
  const item = async (name, measure, dose) => ({
    exerciseId: (await addExercise(pro, {name, measure})).id,
    sets: 3,
    ...dose,
  });
  const steps = [2, 3, 4, 5, 6].map((week) => ({
    fromWeek: week,
    targetLoadKg: 4 + week,
  }));
  const items = [
    await item('Wall squat', 'time', {targetSeconds: 45}),
    await item('Step-up', 'reps', {
      targetReps: 10,
      targetLoadKg: 5,
      side: 'right',
      steps,
    }),
    await item('Glute bridge', 'reps', {targetReps: 12}),
  ];
  const programme = await addProgramme(pro, client, {
    weeks: 8,
    weekdays: [1, 4],
    items,
    ...fields,
  });
  return {
    pro,
    client,
    programme,
    latest: () => pro.get(`/programmes/${programme.id}`),
  };
}

/** `tap(locator)` clicks, `tap(locator, text)` types, and `tap.count` counts both. */
export function countedTaps() {
  function tap(locator, text) {
    tap.count += 1;
    return text === undefined ? locator.click() : locator.fill(text);
  }
  tap.count = 0;
  return tap;
}

export async function publish(page, version, tap = countedTaps()) {
  await tap(button(page, 'Publish'));
  await confirmPublishing(page, version, tap);
}

export async function confirmPublishing(page, version, tap = countedTaps()) {
  await tap(button(page, `Publish version ${version}`));
  await expect(
    page.getByText(`Version ${version} is published.`),
  ).toBeVisible();
}

export async function saveDraft(page, version) {
  await button(page, 'Save draft').click();
  await expect(page.getByText(`Saved as version ${version}.`)).toBeVisible();
}

export async function choose(page, menu, name) {
  await button(page, menu).click();
  await page.getByRole('menuitem', {name}).click();
}
