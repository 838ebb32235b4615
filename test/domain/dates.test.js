import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  addDays,
  dateIn,
  instantAt,
  mondayOf,
  timeIn,
  timeZones,
  weekdayOf,
} from '../../domain/dates.js';
import {holds} from '../support/property.js';

const instants = fc
  .date({
    min: new Date('2020-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  })
  .map((date) => date.toISOString());
const zones = fc.constantFrom(...timeZones());

test('00:55 in Kolkata belongs to the new day', () => {
  assert.equal(
    dateIn('2027-01-17T19:25:00.000Z', 'Asia/Kolkata'),
    '2027-01-18',
  );
});

test('08:00 in Berlin moves with the clock change', () => {
  assert.equal(
    instantAt('2027-03-27', '08:00', 'Europe/Berlin'),
    '2027-03-27T07:00:00.000Z',
  );
  assert.equal(
    instantAt('2027-03-28', '08:00', 'Europe/Berlin'),
    '2027-03-28T06:00:00.000Z',
  );
});

test('a skipped time moves forward, and a repeated one is the first', () => {
  assert.equal(
    instantAt('2027-03-28', '02:30', 'Europe/Berlin'),
    '2027-03-28T01:30:00.000Z',
  );
  assert.equal(
    instantAt('2027-10-31', '02:30', 'Europe/Berlin'),
    '2027-10-31T00:30:00.000Z',
  );
});

test('weeks begin on Monday, before 1970 too', () => {
  assert.equal(weekdayOf('2027-03-01'), 1);
  assert.equal(weekdayOf('1969-07-20'), 7);
  assert.equal(mondayOf('2027-01-03'), '2026-12-28');
});

test('dates and times agree with moment in every zone', () => {
  holds(
    fc.property(
      instants,
      zones,
      fc.integer({min: -400, max: 400}),
      (instant, tz, days) => {
        const local = moment.tz(instant, tz);
        const date = dateIn(instant, tz);
        assert.equal(
          `${date} ${timeIn(instant, tz)}`,
          local.format('YYYY-MM-DD HH:mm'),
        );
        assert.equal(weekdayOf(date), local.isoWeekday());
        assert.equal(
          addDays(date, days),
          moment.utc(date).add(days, 'days').format('YYYY-MM-DD'),
        );
      },
    ),
  );
});
