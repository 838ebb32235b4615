import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fromKg, toKg} from '../../../domain/numbers.js';
import {
  progress,
  progressionsOf,
} from '../../../domain/programmes/progression.js';
import {
  setTargets,
  targetsIn,
  weeksFrom,
} from '../../../domain/programmes/weekly.js';
import {STEP_UP_ITEM, WEEK_COUNT} from './fixtures.js';

const ALL_WEEKS = {week: 1, weeks: WEEK_COUNT, units: 'kg'};
const FROM_WEEK_2 = {...ALL_WEEKS, week: 2};
const ONE_KG_WEEKLY = {field: 'targetLoadKg', by: 1, every: 1, upTo: 8};
const progressedItem = progress(
  {...STEP_UP_ITEM, targetLoadKg: 4},
  ONE_KG_WEEKLY,
  FROM_WEEK_2,
);

const listLoads = (item, units) =>
  weeksFrom(1, WEEK_COUNT).map((week) =>
    fromKg(targetsIn(item, week).targetLoadKg, units),
  );

const progressSets = (by) =>
  progress(STEP_UP_ITEM, {field: 'sets', by, every: 1, upTo: null}, ALL_WEEKS);

test('“+1 kg each week, up to 8 kg” fills the weeks', () => {
  assert.deepEqual(listLoads(progressedItem, 'kg'), [4, 4, 5, 6, 7, 8, 8, 8]);
});

test('a progression is derived back from the steps', () => {
  assert.deepEqual(progressionsOf(progressedItem, FROM_WEEK_2), [
    ONE_KG_WEEKLY,
  ]);
});

test('no progression is derived once its maximum is reached', () => {
  assert.deepEqual(progressionsOf(progressedItem, {...ALL_WEEKS, week: 6}), []);
});

test('an irregular sequence of doses derives null', () => {
  const item = setTargets(
    progressedItem,
    {targetLoadKg: 2},
    {week: 5, only: true},
  );
  assert.equal(progressionsOf(item, FROM_WEEK_2), null);
});

test('a progression in pounds increases in exact pounds', () => {
  const progression = {field: 'targetLoadKg', by: 2.5, every: 2, upTo: 31};
  const span = {...ALL_WEEKS, units: 'lb'};
  const item = progress(
    {...STEP_UP_ITEM, targetLoadKg: toKg(25, 'lb')},
    progression,
    span,
  );
  assert.deepEqual(listLoads(item, 'lb'), [25, 25, 27.5, 27.5, 30, 30, 31, 31]);
  assert.deepEqual(progressionsOf(item, span), [progression]);
});

test('a progression without `upTo` stops at the field’s limit', () => {
  assert.equal(targetsIn(progressSets(5), WEEK_COUNT).sets, 20);
});

test('a progression stops increasing after the programme’s last week', () => {
  assert.equal(targetsIn(progressSets(1), 52).sets, 10);
});
