// Fixtures, locators and steps shared by the programme browser tests.
import {expect} from './browser.js';
import {addExercise, addProgramme} from './records.js';
import {getButton, getField} from './workoutSteps.js';

export {getButton, getField};

export const SECOND_MONDAY = '2027-03-08';

export const getCheckbox = (scope, name) => scope.getByRole('checkbox', {name});

/** An item's row on a phone, or its name cell in the week grid. */
export const getItemRow = (page, name) =>
  getButton(page, new RegExp(`^${name}(?!,)`));

export const getEditorPath = ({clientId, id = 'new'}) =>
  `clients/${clientId}/programmes/${id}`;

/** Publishes eight weeks of Mondays and Thursdays. Step-up rises from 5 kg by 1 kg a week. */
export async function seedKneeRehab(server, programmeFields) {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  const createItem = async (name, measure, dose) => ({
    exerciseId: (await addExercise(pro, {name, measure})).id,
    sets: 3,
    ...dose,
  });
  const steps = [2, 3, 4, 5, 6].map((week) => ({
    fromWeek: week,
    targetLoadKg: 4 + week,
  }));
  const items = [
    await createItem('Wall squat', 'time', {targetSeconds: 45}),
    await createItem('Step-up', 'reps', {
      targetReps: 10,
      targetLoadKg: 5,
      side: 'right',
      steps,
    }),
    await createItem('Glute bridge', 'reps', {targetReps: 12}),
  ];
  const programme = await addProgramme(pro, client, {
    weeks: 8,
    weekdays: [1, 4],
    items,
    ...programmeFields,
  });
  return {
    pro,
    client,
    programme,
    fetchLatest: () => pro.get(`/programmes/${programme.id}`),
  };
}

/** The latest version of the only programme of `clientId`. */
export async function fetchOnlyProgramme(pro, clientId) {
  const {items} = await pro.get(`/programmes?clientId=${clientId}`);
  expect(items).toHaveLength(1);
  return pro.get(`/programmes/${items[0].id}`);
}

export async function publishVersion(page, version) {
  await getButton(page, 'Publish').click();
  await confirmPublishing(page, version);
}

export async function confirmPublishing(page, version) {
  await getButton(page, `Publish version ${version}`).click();
  await expect(
    page.getByText(`Version ${version} is published.`),
  ).toBeVisible();
}

export async function saveDraft(page, version) {
  await getButton(page, 'Save draft').click();
  await expect(page.getByText(`Saved as version ${version}.`)).toBeVisible();
}

export async function incrementSets(page, exerciseName) {
  await getItemRow(page, exerciseName).click();
  await getButton(page, 'Increase Sets').click();
}
