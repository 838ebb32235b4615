import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {delayed, weeksLost} from '../../../domain/clients/pause.js';
import {addDays, datesBetween, latestOf} from '../../../domain/dates.js';
import {itemInWeek} from '../../../domain/doses.js';
import {lastDayOf, weekOn, workoutsOn} from '../../../domain/schedule.js';
import {holds} from '../../support/property.js';

const startDate = '2027-03-03';

const someWeeks = fc
  .uniqueArray(fc.integer({min: 1, max: 52}), {maxLength: 20})
  .map((weeks) => weeks.sort((a, b) => a - b));

const workouts = fc.array(
  fc.record({
    weekday: fc.integer({min: 1, max: 7}),
    weekNumbers: someWeeks,
    items: someWeeks.map((weeks) => [
      {sets: 0, steps: weeks.map((fromWeek) => ({fromWeek, sets: fromWeek}))},
    ]),
  }),
  {minLength: 1, maxLength: 4},
);

const situations = (mostWeeks) =>
  fc
    .record({
      workouts,
      weeks: fc.integer({min: 1, max: mostWeeks}),
      begins: fc.integer({min: -10, max: 200}),
      lasts: fc.integer({min: 7, max: 60}),
      notice: fc.integer({min: -5, max: 30}),
    })
    .map(({begins, lasts, notice, ...content}) => {
      const before = {startDate, ...content};
      const from = addDays(startDate, begins);
      const to = addDays(from, lasts - 1);
      const today = addDays(from, -notice);
      const weeks = weeksLost(before, {from, to}, today);
      const after = delayed(before, {from, weeks, today});
      return {before, after, from, to, today, weeks};
    });

const dosesOn = (programme, date) =>
  workoutsOn(programme, date).map(({items}) =>
    itemInWeek(items[0], weekOn(programme, date)),
  );

test('the days before a pause stay as they were, within the longest programme', () =>
  holds(
    fc.property(situations(52), ({before, after, today, from}) => {
      assert.ok(after.weeks <= 52);
      for (const date of datesBetween(today, addDays(from, -1)))
        assert.deepEqual(dosesOn(after, date), dosesOn(before, date));
    }),
  ));

test('every day from the pause on comes after it, with its own doses', () =>
  holds(
    fc.property(situations(43), ({before, after, from, to, weeks}) => {
      const left = datesBetween(latestOf(from, startDate), lastDayOf(before));
      for (const date of left) {
        const moved = addDays(date, 7 * weeks);
        assert.ok(moved > to);
        assert.deepEqual(dosesOn(after, moved), dosesOn(before, date));
      }
    }),
  ));

test('a full year’s programme gives up weeks that are over rather than its last', () => {
  const year = {startDate, weeks: 52, workouts: []};
  const today = addDays(startDate, 70);
  const after = delayed(year, {from: today, weeks: 2, today});
  assert.equal(lastDayOf(after), addDays(lastDayOf(year), 14));
});
