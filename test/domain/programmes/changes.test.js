import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import fc from 'fast-check';
import {itemInWeek} from '../../../domain/doses.js';
import {changesBetween} from '../../../domain/programmes/changes.js';
import {
  addItems,
  newItem,
  removeItem,
} from '../../../domain/programmes/editing.js';
import {weeksFrom} from '../../../domain/programmes/weekly.js';
import {holds} from '../../support/property.js';
import {planArbitrary, planEditArbitrary} from './arbitraries.js';
import {
  CALF_RAISE,
  editStrengthGroup,
  GLUTE_BRIDGE_ITEM,
  KNEE_PLAN,
  setStepUpTargets,
  toVersion,
  WEEK_COUNT,
} from './fixtures.js';

const listChanges = (plan, options) =>
  changesBetween(toVersion(KNEE_PLAN), toVersion(plan), options);

const expandWeeks = ({workouts}) =>
  workouts.map(({items, ...workout}) => ({
    ...workout,
    itemsByWeek: weeksFrom(1, WEEK_COUNT).map((week) =>
      items.map((item) => itemInWeek(item, week)),
    ),
  }));

test('a change is listed once for all weekdays of a workout', () => {
  const plan = editStrengthGroup(KNEE_PLAN, (group) =>
    addItems(removeItem(group, GLUTE_BRIDGE_ITEM.key), [newItem(CALF_RAISE)]),
  );
  assert.deepEqual(
    listChanges(plan).map(({type, name}) => `${type} ${name}`),
    ['added Calf raise', 'removed Glute bridge'],
  );
});

test('a dose change has its week range and both doses', () => {
  const [change] = listChanges(setStepUpTargets(KNEE_PLAN, {sets: 2}, 4));
  const [{from, to, before, after}] = change.spans;
  assert.deepEqual([from, to], [4, WEEK_COUNT]);
  assert.deepEqual([before.sets, after.sets], [3, 2]);
});

test('the change list is empty exactly when every week is equal', () => {
  holds(
    fc.property(planArbitrary, planEditArbitrary, (plan, edit) => {
      const before = toVersion(plan);
      const after = toVersion(edit(plan));
      assert.equal(
        changesBetween(before, after).length === 0,
        isDeepStrictEqual(expandWeeks(before), expandWeeks(after)),
      );
    }),
    60,
  );
});
