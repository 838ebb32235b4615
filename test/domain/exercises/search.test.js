import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  equipmentOf,
  filterExercises,
} from '../../../domain/exercises/search.js';

const library = [
  {name: 'Plié squat', measure: 'reps', equipment: ['Mat']},
  {name: 'Wall squat', measure: 'time', equipment: []},
  {name: 'Side plank', measure: 'time', equipment: ['mat', 'band']},
];
const found = (filters) =>
  filterExercises(library, filters).map(({name}) => name);

test('search ignores case, accents and word order, and reads equipment too', () => {
  assert.deepEqual(found({search: 'SQUAT plie'}), ['Plié squat']);
  assert.deepEqual(found({search: 'band'}), ['Side plank']);
});

test('filters combine, and equipment is one kind however it was spelt', () => {
  assert.deepEqual(equipmentOf(library), ['band', 'Mat']);
  assert.deepEqual(found({measure: 'time', equipment: 'Mat'}), ['Side plank']);
});
