import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  getNextStageCriteria,
  isTargetMet,
} from '../../../domain/measures/criteria.js';

const buildMeasure = (direction, target, numbers, criterionStage = null) => ({
  direction,
  target,
  criterionStage,
  values: numbers.map((value) => ({value})),
});

for (const [title, measure, expected] of [
  ['a value equal to the target', buildMeasure('higher', 120, [120]), true],
  [
    'a value that has dropped again',
    buildMeasure('higher', 120, [125, 119]),
    false,
  ],
  [
    'a lower value where lower is better',
    buildMeasure('lower', 12, [11.5]),
    true,
  ],
  ['a target of 0', buildMeasure('lower', 0, [0]), true],
  ['no values', buildMeasure('lower', 12, []), false],
  ['no target', buildMeasure('higher', null, [5]), false],
]) {
  test(`isTargetMet is ${expected} for ${title}`, () => {
    assert.equal(isTargetMet(measure), expected);
  });
}

const MEASURES = [
  buildMeasure('higher', 120, [125], 'return_to_activity'),
  buildMeasure('lower', 12, [14], 'return_to_activity'),
  buildMeasure('higher', 8, [9], 'performance'),
  buildMeasure('higher', 10, [11]),
];

test('only the next stage’s criteria are counted', () => {
  assert.deepEqual(getNextStageCriteria(MEASURES, 'rehab'), {
    stage: 'return_to_activity',
    measures: MEASURES.slice(0, 2),
    metCount: 1,
  });
});

test('the last stage has no next criteria', () => {
  assert.equal(getNextStageCriteria(MEASURES, 'performance'), null);
});
