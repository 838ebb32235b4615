import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {getDateTicks, getValueTicks} from '../../../domain/charts/axes.js';
import {layOutMarkerRows} from '../../../domain/charts/markers.js';
import {
  getLineVertices,
  positionPoints,
} from '../../../domain/charts/points.js';
import {datesBetween, daysBetween} from '../../../domain/dates.js';
import {holds} from '../../support/property.js';

const FROM = '2027-03-01';
const TO = '2027-03-28';

test('value ticks are round numbers', () => {
  assert.deepEqual(getValueTicks([66], {min: 0, max: 100}), [0, 50, 100]);
  assert.deepEqual(getValueTicks([4, 12.5], {min: 0}), [0, 5, 10, 15]);
  assert.deepEqual(getValueTicks([-8, -1]), [-8, -6, -4, -2, 0]);
});

test('integer values get integer ticks', () => {
  assert.deepEqual(getValueTicks([1, 2], {min: 0}), [0, 1, 2]);
});

test('an axis of only zeros still has a height', () => {
  assert.deepEqual(getValueTicks([0, 0], {min: 0}), [0, 1]);
});

test('2 to 5 distinct value ticks span any values', () => {
  const value = fc
    .integer({min: -1e8, max: 1e8})
    .map((hundredths) => hundredths / 100);
  holds(
    fc.property(fc.array(value, {minLength: 1}), (values) => {
      const ticks = getValueTicks(values);
      assert.ok(ticks.length >= 2 && ticks.length <= 5);
      assert.equal(new Set(ticks).size, ticks.length);
      assert.ok(ticks[0] <= Math.min(...values));
      assert.ok(ticks.at(-1) >= Math.max(...values));
    }),
  );
});

test('a short period has date ticks on Mondays', () => {
  assert.deepEqual(getDateTicks(FROM, TO, 3), {
    unit: 'week',
    dates: ['2027-03-01', '2027-03-15'],
  });
});

test('a long period has date ticks on firsts of months', () => {
  assert.deepEqual(getDateTicks('2025-03-10', TO, 4), {
    unit: 'month',
    dates: ['2025-04-01', '2025-10-01', '2026-04-01', '2026-10-01'],
  });
});

const getDayOffsets = (dates) =>
  positionPoints(
    dates.map((date) => ({date})),
    FROM,
    TO,
  ).map(({dayOffset}) => dayOffset);

test('points are positioned by date, not by index', () => {
  assert.deepEqual(getDayOffsets([FROM, '2027-03-02', TO]), [0, 1, 27]);
});

test('points outside the period are dropped', () => {
  assert.deepEqual(getDayOffsets(['2027-02-28', '2027-03-29']), []);
});

test('points that share a date are spread across it', () => {
  assert.deepEqual(getDayOffsets(['2027-03-02', '2027-03-02']), [0.75, 1.25]);
});

const dailyPoints = positionPoints(
  datesBetween(FROM, TO).map((date, index) => ({date, pain: index})),
  FROM,
  TO,
);

test('a line joins every point when the width fits them', () => {
  assert.deepEqual(
    getLineVertices(dailyPoints, ['pain'], {dayCount: 27, width: 300}),
    {
      vertices: dailyPoints,
      isAveraged: false,
    },
  );
});

test('a line joins weekly averages when the width does not fit the points', () => {
  const {vertices} = getLineVertices(dailyPoints, ['pain'], {
    dayCount: 27,
    width: 100,
  });
  assert.deepEqual(
    vertices.map(({pain}) => pain),
    [3, 10, 17, 24],
  );
});

const plot = {
  width: 270,
  getX: (date) => 10 * daysBetween(FROM, date),
  measureLabel: () => 20,
};
const listShownLabels = (markers) =>
  layOutMarkerRows(markers, plot).map((row) =>
    row.filter(({labelBox}) => labelBox).map(({label}) => label),
  );

test('of two overlapping marker labels, the later one is shown', () => {
  const markers = [
    {date: '2027-03-10', label: 'v2'},
    {date: '2027-03-11', label: 'v3'},
  ];
  assert.deepEqual(listShownLabels(markers), [['v3']]);
});

test('a major marker’s label has its own row', () => {
  const markers = [
    {date: '2027-03-10', label: 'v2'},
    {date: '2027-03-10', label: 'Performance', isMajor: true},
  ];
  assert.deepEqual(listShownLabels(markers), [['Performance'], ['v2']]);
});

test('a marker label at the edge stays inside the plot', () => {
  const [[{labelBox}]] = layOutMarkerRows([{date: TO, label: 'v2'}], plot);
  assert.deepEqual(labelBox, {left: 250, width: 20});
});
