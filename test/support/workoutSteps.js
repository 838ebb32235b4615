// A client's steps through a workout, for browser tests.
import {addExercise} from './records.js';

export const button = (page, name) =>
  page.getByRole('button', {name, exact: typeof name === 'string'});

export const startWorkout = (page) => button(page, /Start workout/).click();

export const setTick = (page, number) =>
  page.getByRole('checkbox', {name: `Set ${number} done`});

export const score = (page, name) =>
  page.getByRole('radio', {name, exact: true});

export async function finishWorkout(page, {effort = 5, pain = 2} = {}) {
  await score(page, `Effort ${effort}`).click();
  await score(page, `Pain ${pain}`).click();
  await button(page, 'Finish workout').click();
}

/** From Today to Today, for a workout of one exercise. */
export async function doWorkout(page, scores) {
  await startWorkout(page);
  await button(page, 'All sets done').click();
  await finishWorkout(page, scores);
}

/** Items of 3 × 10, one for each exercise name. */
export const itemsNamed = (pro, names, fields) =>
  Promise.all(
    names.map(async (name) => ({
      exerciseId: (await addExercise(pro, {name})).id,
      sets: 3,
      targetReps: 10,
      ...fields,
    })),
  );
