// Fixtures, locators and steps that the client's browser tests share.
import {expect} from './browser.js';
import {addExercise, addProgramme} from './records.js';

export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const getField = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

export const getHeading = (page, name) =>
  page.getByRole('heading', {name, exact: true});

export const getSetCheckbox = (page, setNumber) =>
  page.getByRole('checkbox', {name: `Set ${setNumber} done`});

export const getScore = (page, name) =>
  page.getByRole('radio', {name, exact: true});

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

export const startWorkout = (page) => getButton(page, /Start workout/).click();

export async function submitFeedback(page, {effort = 5, pain = 2} = {}) {
  await getScore(page, `Effort ${effort}`).click();
  await getScore(page, `Pain ${pain}`).click();
  await getButton(page, 'Finish workout').click();
}

/** Completes the last exercise and submits the feedback form. */
export async function finishWorkout(page, scores) {
  await getButton(page, 'All sets done').click();
  await submitFeedback(page, scores);
}

/**
 * Adds a professional and a client with a published programme. Each of `items` is
 * `{exercise, ...targets}`, and other options are `addProgramme`'s.
 */
export async function addClientWithProgramme(
  server,
  {clientFields, items = [{targetLoadKg: 8}], ...programmeFields} = {},
) {
  const pro = await server.addPro();
  const client = await server.addClient(pro, clientFields);
  const addItem = async ({exercise, ...targets}) => ({
    exerciseId: (await addExercise(pro, exercise)).id,
    sets: 3,
    targetReps: 10,
    ...targets,
  });
  const programme = await addProgramme(pro, client, {
    items: await Promise.all(items.map(addItem)),
    ...programmeFields,
  });
  return {pro, client, programme};
}

export const createItems = (exerciseNames) =>
  exerciseNames.map((name) => ({exercise: {name}}));

export const listLogs = async (client) =>
  (await client.get(`/logs?clientId=${client.clientId}`)).items;

/** Waits until the server has exactly one log for `client`, and returns it. */
export async function waitForLog(client) {
  await expect.poll(() => listLogs(client)).toHaveLength(1);
  const [{id}] = await listLogs(client);
  return client.get(`/logs/${id}`);
}

/** Resolves once the service worker has precached the app and controls `page`. */
export const waitForServiceWorker = (page) =>
  page.waitForFunction(
    () => globalThis.navigator.serviceWorker.controller,
    null,
    {timeout: 60_000},
  );
