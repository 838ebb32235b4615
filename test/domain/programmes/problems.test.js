import assert from 'node:assert/strict';
import {test} from 'node:test';
import {copiedGroup} from '../../../domain/programmes/editing.js';
import {WEEKDAYS} from '../../../domain/programmes/plan.js';
import {planProblem} from '../../../domain/programmes/problems.js';
import {
  editStrengthGroup,
  KNEE_PLAN,
  setStepUpTargets,
  STEP_UP_ITEM,
  STRENGTH_GROUP,
} from './fixtures.js';

const AS_DRAFT = {publishing: false};

const setGroupFields = (fields) =>
  editStrengthGroup(KNEE_PLAN, (group) => ({...group, ...fields}));

test('an out-of-range target is reported with its group, item and week', () => {
  assert.deepEqual(
    planProblem(setStepUpTargets(KNEE_PLAN, {sets: 21}, 3), AS_DRAFT),
    {
      field: 'sets',
      message: 'Enter 20 or less.',
      groupKey: STRENGTH_GROUP.key,
      itemKey: STEP_UP_ITEM.key,
      name: 'Step-up',
      week: 3,
    },
  );
});

test('an unparsable number is reported', () => {
  const plan = setStepUpTargets(KNEE_PLAN, {targetLoadKg: NaN});
  assert.equal(planProblem(plan, AS_DRAFT).field, 'targetLoadKg');
});

test('a workout without weekdays is reported', () => {
  assert.equal(
    planProblem(setGroupFields({weekdays: []}), AS_DRAFT).field,
    'weekdays',
  );
});

test('an empty workout is reported only when publishing', () => {
  const plan = setGroupFields({items: []});
  assert.equal(planProblem(plan, AS_DRAFT), undefined);
  assert.equal(planProblem(plan, {publishing: true}).field, 'items');
});

test('the workout limit counts every weekday and repetition', () => {
  const dailyGroup = {...STRENGTH_GROUP, weekdays: WEEKDAYS, timesADay: 4};
  const groups = Array.from({length: 15}, (_, index) =>
    copiedGroup(dailyGroup, `group-${index}`, 'Daily'),
  );
  assert.match(
    planProblem({...KNEE_PLAN, groups}, AS_DRAFT).message,
    /at most 400 .* 420/,
  );
});
