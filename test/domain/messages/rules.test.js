import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import {addTime, HOUR, MINUTE, timeBetween} from '../../../domain/dates.js';
import {quietUntil} from '../../../domain/messages/notifications.js';
import {mergeMessages} from '../../../domain/messages/thread.js';
import {holds} from '../../support/property.js';

const NIGHT = {from: '21:00', to: '07:00'};

test('quiet hours begin at their start and end at their end, also across a clock change', () => {
  const until = (now, hours = NIGHT) => quietUntil(now, 'Europe/Berlin', hours);
  assert.equal(until('2027-03-27T19:59:00.000Z'), null);
  assert.equal(until('2027-03-27T20:00:00.000Z'), '2027-03-28T05:00:00.000Z');
  assert.equal(until('2027-03-28T04:59:00.000Z'), '2027-03-28T05:00:00.000Z');
  assert.equal(until('2027-03-28T05:00:00.000Z'), null);
  assert.equal(
    until('2027-03-27T12:30:00.000Z', {from: '13:00', to: '15:00'}),
    '2027-03-27T14:00:00.000Z',
  );
});

test('a held push is released later, and within a day', () => {
  const time = fc
    .integer({min: 0, max: 47})
    .map((halves) =>
      new Date(halves * 30 * MINUTE).toISOString().slice(11, 16),
    );
  holds(
    fc.property(
      fc.constantFrom(
        '2027-03-13',
        '2027-03-27',
        '2027-04-02',
        '2027-10-30',
        '2027-11-06',
      ),
      fc.nat(3 * 24 * 60),
      fc.constantFrom(
        'Europe/Berlin',
        'Asia/Kathmandu',
        'Pacific/Auckland',
        'America/St_Johns',
      ),
      fc.uniqueArray(time, {minLength: 2, maxLength: 2}),
      (date, minutes, tz, [from, to]) => {
        const now = addTime(date, minutes * MINUTE);
        const until = quietUntil(now, tz, {from, to});
        return (
          until === null ||
          (until > now && timeBetween(now, until) <= 25 * HOUR)
        );
      },
    ),
  );
});

test('however messages arrive, those shown run unbroken down from the newest', () => {
  const batch = fc.array(fc.record({seq: fc.integer({min: 1, max: 12})}), {
    minLength: 1,
  });
  holds(
    fc.property(fc.array(batch, {minLength: 1}), (batches) => {
      const shown = batches.reduce(mergeMessages, []).map(({seq}) => seq);
      const newest = Math.max(...batches.flat().map(({seq}) => seq));
      assert.deepEqual(
        shown,
        range(newest, newest - Math.max(shown.length, 1)),
      );
    }),
  );
});
