import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import times from 'lodash/times.js';
import {toKg} from '../../../domain/numbers.js';
import {
  filterMeasured,
  findLargestGain,
  getMetricSeries,
  listMetrics,
} from '../../../domain/progress/metrics.js';
import {getExerciseTotals} from '../../../domain/progress/totals.js';
import {holds} from '../../support/property.js';

const EMPTY_SET = {
  exerciseId: 'step-up',
  reps: null,
  seconds: null,
  metres: null,
  loadKg: null,
};

const getTotals = (sets) =>
  getExerciseTotals(sets.map((set) => ({...EMPTY_SET, ...set})));

function formatSeries(totals, metric, style = {units: 'kg'}) {
  const {points, formatValue} = getMetricSeries(
    {points: totals},
    metric,
    style,
  );
  return points.map(({value}) => formatValue(value));
}

test('load is the heaviest set and volume is the sum of reps × load', () => {
  const [{loadKg, volumeKg}] = getTotals([
    {reps: 10, loadKg: 8},
    {reps: 6, loadKg: 12.5},
  ]);
  assert.deepEqual({loadKg, volumeKg}, {loadKg: 12.5, volumeKg: 155});
});

test('time and distance are summed', () => {
  const [{seconds, metres}] = getTotals([
    {seconds: 200, metres: 400},
    {seconds: 190, metres: 400},
  ]);
  assert.deepEqual({seconds, metres}, {seconds: 390, metres: 800});
});

test('a set of 0 reps does not count as the heaviest', () => {
  const [{loadKg}] = getTotals([
    {reps: 5, loadKg: 40},
    {reps: 0, loadKg: 60},
  ]);
  assert.equal(loadKg, 40);
});

test('an exercise that a workout holds twice has one total', () => {
  const totals = getTotals([
    {order: 0, reps: 10},
    {order: 1, exerciseId: 'bridge', reps: 8},
    {order: 2, reps: 5},
  ]);
  assert.deepEqual(
    totals.map(({reps}) => reps),
    [15, 8],
  );
});

test('a load of 0 is charted, and a missing load is not', () => {
  const totals = [
    ...getTotals([{reps: 10}]),
    ...getTotals([{reps: 10, loadKg: 0}]),
  ];
  assert.deepEqual(formatSeries(totals, 'loadKg'), ['0 kg']);
});

test('loads entered in pounds give exact loads and volumes in pounds', () => {
  const pounds = fc.integer({min: 1, max: 1000}).map((halves) => halves / 2);
  const count = fc.integer({min: 1, max: 20});
  holds(
    fc.property(pounds, count, count, (load, reps, setCount) => {
      const totals = getTotals(
        times(setCount, () => ({reps, loadKg: toKg(load, 'lb')})),
      );
      const style = {units: 'lb'};
      assert.deepEqual(formatSeries(totals, 'loadKg', style), [`${load} lb`]);
      assert.deepEqual(formatSeries(totals, 'volumeKg', style), [
        `${load * reps * setCount} lb`,
      ]);
    }),
  );
});

test('times charted in minutes are still formatted to the second', () => {
  assert.deepEqual(formatSeries([{seconds: 50}, {seconds: 610}], 'seconds'), [
    '50 s',
    '10 min 10 s',
  ]);
});

test('the first metric follows the exercise’s measure', () => {
  const points = [{loadKg: 10, seconds: 30, metres: 20}];
  assert.deepEqual(
    ['reps', 'time', 'distance'].map(
      (measure) => listMetrics({measure, points})[0],
    ),
    ['loadKg', 'seconds', 'metres'],
  );
});

test('reps come first when every load is 0', () => {
  const points = getTotals([{reps: 10, loadKg: 0}]);
  assert.deepEqual(listMetrics({measure: 'reps', points}), [
    'reps',
    'loadKg',
    'volumeKg',
  ]);
});

test('an exercise whose sets record no value is not charted', () => {
  assert.deepEqual(
    filterMeasured([{measure: 'reps', points: getTotals([{}])}]),
    [],
  );
});

const createExercise = (name, loads) => ({
  name,
  measure: 'reps',
  points: loads.map((loadKg) => ({loadKg})),
});

test('the largest gain is proportional, not absolute', () => {
  const exercises = [
    createExercise('Leg press', [100, 110]),
    createExercise('Step-up', [4, 8]),
  ];
  assert.equal(
    findLargestGain(exercises, {units: 'kg'}).exercise.name,
    'Step-up',
  );
});

test('there is no gain when no exercise ends above its first value', () => {
  const exercises = [createExercise('Step-up', [8, 10, 8])];
  assert.equal(findLargestGain(exercises, {units: 'kg'}), undefined);
});
