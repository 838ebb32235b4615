import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays, datesBetween} from '../../domain/dates.js';
import {
  calendarOf,
  publicationOn,
  recentAdherence,
  workoutsOn,
} from '../../domain/schedule.js';
import {holds} from '../support/property.js';

const MONDAY = '2027-01-04';
const day = (offset) => addDays(MONDAY, offset);
const workout = (weekday, weekNumbers = []) => ({
  id: `w${weekday}`,
  name: 'Knee',
  weekday,
  weekNumbers,
});
const published = (weekdays, fields) => ({
  publishedOn: MONDAY,
  startDate: MONDAY,
  weeks: 4,
  workouts: weekdays.map((weekday) => workout(weekday)),
  ...fields,
});
const log = (weekday, dueDate, scheduled = true) => ({
  workoutId: `w${weekday}`,
  dueDate,
  scheduled,
});
const scheduleOf = (publications, fields) => ({
  publications,
  breaks: [],
  logs: [],
  ...fields,
});
const dueDates = (schedule) =>
  datesBetween(day(-14), day(40)).filter(
    (date) => calendarOf(schedule)(date).due.length > 0,
  );

test('a workout is due on its weekday from the start until the last week ends', () => {
  assert.deepEqual(
    dueDates(scheduleOf([published([1])])),
    [0, 7, 14, 21].map(day),
  );
});

test('weeks count from the start date, whatever weekday that is', () => {
  const programme = {startDate: day(3), weeks: 4, workouts: [workout(1, [2])]};
  assert.equal(workoutsOn(programme, day(7)).length, 0);
  assert.equal(workoutsOn(programme, day(14)).length, 1);
});

test('adherence rounds down, and is null with nothing due', () => {
  const logs = [log(1, day(0)), log(2, day(1))];
  assert.equal(
    recentAdherence(scheduleOf([published([1, 2, 3])], {logs}), day(6)),
    66,
  );
  assert.equal(recentAdherence(scheduleOf([]), day(6)), null);
});

test('repeats and unscheduled logs don’t raise adherence', () => {
  const logs = [log(1, day(0)), log(1, day(0)), log(1, day(4), false)];
  assert.equal(
    recentAdherence(scheduleOf([published([1, 2])], {logs}), day(6)),
    50,
  );
});

test('nothing is due during a break', () => {
  const breaks = [
    {from: day(7), to: day(7)},
    {from: day(20), to: null},
  ];
  assert.deepEqual(
    dueDates(scheduleOf([published([1])], {breaks})),
    [0, 14].map(day),
  );
});

test('a start in the past fills only days that had no schedule', () => {
  const first = published([1], {weeks: 1});
  const second = published([2], {publishedOn: day(10), startDate: day(-7)});
  assert.deepEqual(
    dueDates(scheduleOf([first, second])),
    [-6, 0, 8, 15].map(day),
  );
});

test('a workout done this morning counts after it is moved this afternoon', () => {
  const schedule = scheduleOf([published([1]), published([2])], {
    logs: [log(1, MONDAY)],
  });
  assert.equal(recentAdherence(schedule, MONDAY), 100);
});

test('publishing never changes an earlier day that had a schedule', () => {
  const steps = fc.array(
    fc.record({
      wait: fc.nat(15),
      start: fc.integer({min: -20, max: 60}),
      weeks: fc.integer({min: 1, max: 6}),
    }),
    {minLength: 2, maxLength: 6},
  );
  holds(
    fc.property(steps, (history) => {
      let offset = 0;
      const all = history.map(({wait, start, weeks}) =>
        published([1], {
          publishedOn: day((offset += wait)),
          startDate: day(start),
          weeks,
        }),
      );
      for (const date of datesBetween(day(-20), day(offset - 1))) {
        const before = publicationOn(all.slice(0, -1), date);
        if (before) assert.equal(publicationOn(all, date), before);
      }
    }),
  );
});
