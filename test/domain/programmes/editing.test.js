import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  copiedPlan,
  createContinuationPlan,
  newItem,
} from '../../../domain/programmes/editing.js';
import {planOf} from '../../../domain/programmes/plan.js';
import {targetsIn} from '../../../domain/programmes/weekly.js';
import {holds} from '../../support/property.js';
import {planArbitrary, weekArbitrary} from './arbitraries.js';
import {
  editStrengthGroup,
  KNEE_PLAN,
  setStepUpTargets,
  toVersion,
  WALL_SQUAT,
} from './fixtures.js';

const WALL_SQUAT_WITH_DEFAULT = {
  ...WALL_SQUAT,
  defaultDose: {sets: 2, targetSeconds: 20},
};

const listItems = ({groups}) => groups.flatMap(({items}) => items);

const copyPlan = (plan, keepPersonal) =>
  copiedPlan(toVersion(plan), {
    startDate: '2027-05-03',
    keepPersonal,
    newId: randomUUID,
  });

const continuePlan = (plan, today = KNEE_PLAN.startDate) =>
  createContinuationPlan(toVersion(plan), {today, newId: randomUUID});

const pickDose = ({sets, targetSeconds, targetLoadKg}) => ({
  sets,
  targetSeconds,
  targetLoadKg,
});

test('a copy omits loads, sides and notes, and keeps the other targets', () => {
  holds(
    fc.property(planArbitrary, weekArbitrary, (plan, week) => {
      const originals = listItems(plan);
      listItems(copyPlan(plan, false)).forEach((item, index) => {
        assert.deepEqual([item.side, item.notes], [null, '']);
        assert.deepEqual(targetsIn(item, week), {
          ...targetsIn(originals[index], week),
          targetLoadKg: null,
        });
      });
    }),
    60,
  );
});

test('a copy with `keepPersonal` keeps every item whole', () => {
  holds(
    fc.property(planArbitrary, (plan) => {
      assert.deepEqual(
        listItems(copyPlan(plan, true)),
        listItems(planOf(toVersion(plan))),
      );
    }),
    60,
  );
});

test('a continuation keeps the final week’s dose in every week', () => {
  const [, stepUp] = listItems(
    continuePlan(setStepUpTargets(KNEE_PLAN, {targetLoadKg: 12}, 6)),
  );
  assert.equal(stepUp.targetLoadKg, 12);
  assert.deepEqual(stepUp.steps, []);
});

test('a continuation omits workouts that ended before the final week', () => {
  const plan = editStrengthGroup(KNEE_PLAN, (group) => ({
    ...group,
    weekNumbers: [1, 2],
  }));
  assert.deepEqual(
    continuePlan(plan).groups.map(({name}) => name),
    ['Mobility'],
  );
});

test('a continuation starts the day after its source ends, but not in the past', () => {
  assert.equal(continuePlan(KNEE_PLAN).startDate, '2027-04-26');
  assert.equal(continuePlan(KNEE_PLAN, '2027-05-05').startDate, '2027-05-05');
});

test('a new item starts from the client’s last dose', () => {
  const lastDose = {sets: 4, targetSeconds: 60, targetLoadKg: 5};
  assert.deepEqual(
    pickDose(newItem(WALL_SQUAT_WITH_DEFAULT, lastDose)),
    lastDose,
  );
});

test('without a last dose, a new item starts from the exercise’s default dose', () => {
  assert.deepEqual(pickDose(newItem(WALL_SQUAT_WITH_DEFAULT)), {
    sets: 2,
    targetSeconds: 20,
    targetLoadKg: null,
  });
});

test('without either dose, a new item starts from its measure’s default with no load', () => {
  assert.deepEqual(pickDose(newItem(WALL_SQUAT)), {
    sets: 3,
    targetSeconds: 30,
    targetLoadKg: null,
  });
});
