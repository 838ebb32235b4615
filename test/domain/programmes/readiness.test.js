import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  lastLoggedOf,
  readinessOf,
} from '../../../domain/programmes/readiness.js';
import {STEP_UP_ITEM} from './fixtures.js';

const FULL_SET = {order: 0, setIndex: 0, reps: 10, loadKg: 8};
const EASY_LOG = {
  targets: [{order: 0, sets: 2, targetReps: 10, targetLoadKg: 8}],
  entries: [FULL_SET, FULL_SET],
  pain: 3,
  effort: 6,
};

const getReadiness = (middleLogFields) =>
  readinessOf([EASY_LOG, {...EASY_LOG, ...middleLogFields}, EASY_LOG]);

test('three logs on target with low pain and effort are ready', () => {
  assert.deepEqual(getReadiness({}), {ready: true, highPain: null});
});

test('two logs are not enough to be ready', () => {
  assert.equal(readinessOf([EASY_LOG, EASY_LOG]).ready, false);
});

test('pain of 7 in any of the last three logs is reported', () => {
  assert.deepEqual(getReadiness({pain: 7}), {ready: false, highPain: 7});
});

for (const [description, fields] of Object.entries({
  'pain of 4': {pain: 4},
  'effort of 7': {effort: 7},
  'a skipped set': {entries: [FULL_SET]},
  'too few reps': {entries: [FULL_SET, {...FULL_SET, reps: 9}]},
  'too little load': {entries: [FULL_SET, {...FULL_SET, loadKg: 7}]},
})) {
  test(`a log with ${description} is not ready`, () => {
    assert.equal(getReadiness(fields).ready, false);
  });
}

test('an exercise prescribed once per side matches its own side’s log after a reorder', () => {
  const left = {...STEP_UP_ITEM, side: 'left'};
  const right = {...STEP_UP_ITEM, side: 'right'};
  const leftLog = {...left, order: 0, groupId: 'legs'};
  const rightLog = {...right, order: 1, groupId: 'legs'};
  assert.equal(
    lastLoggedOf(right, {groupId: 'legs', items: [right, left]}, [
      leftLog,
      rightLog,
    ]),
    rightLog,
  );
});
