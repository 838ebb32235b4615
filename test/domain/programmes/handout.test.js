import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import {addDays, datesBetween} from '../../../domain/dates.js';
import {handoutOf} from '../../../domain/programmes/handout.js';
import {lastDayOf, workoutsOn} from '../../../domain/schedule.js';
import {holds} from '../../support/property.js';

const MONDAY = '2027-03-01';
const item = {
  exerciseId: 'a',
  sets: 3,
  steps: [
    {fromWeek: 3, sets: 2},
    {fromWeek: 5, sets: 4},
  ],
};
const workoutOf = (fields) => ({
  id: 'w',
  groupId: 'g',
  name: 'Knee',
  weekday: 1,
  weekNumbers: [],
  items: [item],
  ...fields,
});
const programme = {startDate: MONDAY, weeks: 6, workouts: [workoutOf()]};

test('the tick sheet has one box for each workout due on each day', () => {
  const workout = fc
    .record({
      name: fc.constantFrom('Knee', 'Walk'),
      weekday: fc.integer({min: 1, max: 7}),
      weekNumbers: fc.subarray([1, 2, 3, 4]),
    })
    .map(workoutOf);
  holds(
    fc.property(fc.nat(6), fc.array(workout), (offset, workouts) => {
      const version = {startDate: addDays(MONDAY, offset), weeks: 3, workouts};
      const boxes = new Map(
        handoutOf(version, MONDAY, []).tickWeeks.flatMap(({dates, rows}) =>
          dates.map((date, day) => [
            date,
            sumBy(rows, ({times}) => times[day]),
          ]),
        ),
      );
      for (const date of datesBetween(version.startDate, lastDayOf(version))) {
        assert.equal(boxes.get(date) ?? 0, workoutsOn(version, date).length);
      }
    }),
  );
});

test('weeks that are over are left out, with their doses', () => {
  const [{items}] = handoutOf(programme, '2027-03-17', []).workouts;
  assert.deepEqual(
    items[0].doses.map(({weeks, dose}) => [weeks, dose.sets]),
    [
      [[3, 4], 2],
      [[5, 6], 4],
    ],
  );
});

test('paused days have nothing to tick', () => {
  const {tickWeeks} = handoutOf(programme, MONDAY, [
    {from: '2027-03-08', to: '2027-03-15'},
  ]);
  assert.deepEqual(
    tickWeeks.map(({week}) => week),
    [1, 4, 5, 6],
  );
});
