import uniqBy from 'lodash/uniqBy.js';
import {fold, matcherFor} from '../search.js';

/** Those whose name and equipment hold every word of `search`, and that pass the filters given. */
export function filterExercises(exercises, {search = '', measure, equipment}) {
  const matches = matcherFor(search);
  return exercises.filter(
    (exercise) =>
      (!measure || exercise.measure === measure) &&
      (!equipment || exercise.equipment.map(fold).includes(fold(equipment))) &&
      matches([exercise.name, ...exercise.equipment].join(' ')),
  );
}

const {compare} = new Intl.Collator('en', {numeric: true});

export const byName = (a, b) => compare(a.name, b.name);

/** Each piece of equipment once, however it was spelt, in alphabetical order. */
export const equipmentOf = (exercises) =>
  uniqBy(
    exercises.flatMap(({equipment}) => equipment),
    fold,
  ).sort(compare);
