// fast-check arbitraries. An edit is a pure function from a value to its edited copy.
import fc from 'fast-check';
import flow from 'lodash/flow.js';
import {
  addItems,
  changeItem,
  duplicateItem,
  moveItem,
  newItem,
  removeItem,
} from '../../../domain/programmes/editing.js';
import {progress} from '../../../domain/programmes/progression.js';
import {setTargets} from '../../../domain/programmes/weekly.js';
import {EXERCISES, KNEE_PLAN, STEP_UP, WEEK_COUNT} from './fixtures.js';

const LOAD_PROGRESSION = {field: 'targetLoadKg', by: 2, every: 1, upTo: 12};

export const weekArbitrary = fc.integer({min: 1, max: WEEK_COUNT});

const itemIndexArbitrary = fc.nat(3);

export const targetsArbitrary = fc.oneof(
  fc.record({sets: fc.integer({min: 1, max: 5})}),
  fc.record({targetReps: fc.integer({min: 1, max: 20})}),
  fc.record({targetLoadKg: fc.option(fc.nat(20))}),
  fc.record({restSeconds: fc.option(fc.nat(90))}),
  fc.record({resistance: fc.constantFrom(null, 'red band')}),
);

const createAssignEdit = (fields) => (value) => ({...value, ...fields});

const itemEditArbitrary = fc.oneof(
  fc.tuple(targetsArbitrary, weekArbitrary, fc.boolean()).map(
    ([targets, week, only]) =>
      (item) =>
        setTargets(item, targets, {week, only}),
  ),
  weekArbitrary.map(
    (week) => (item) =>
      progress(item, LOAD_PROGRESSION, {week, weeks: WEEK_COUNT, units: 'kg'}),
  ),
  fc
    .constantFrom({side: 'left'}, {side: 'right'}, {notes: 'Go slowly'})
    .map(createAssignEdit),
);

/** Calls `operation(group, itemKey, argument)` for the item at `index` modulo the item count. */
function applyAtIndex(group, index, operation, argument) {
  if (group.items.length === 0) return group;
  return operation(
    group,
    group.items[index % group.items.length].key,
    argument,
  );
}

const singleGroupEditArbitrary = fc.oneof(
  fc.tuple(itemIndexArbitrary, itemEditArbitrary).map(
    ([index, edit]) =>
      (group) =>
        applyAtIndex(group, index, changeItem, edit),
  ),
  fc
    .constantFrom(...EXERCISES)
    .map((exercise) => (group) => addItems(group, [newItem(exercise)])),
  itemIndexArbitrary.map(
    (index) => (group) => applyAtIndex(group, index, removeItem),
  ),
  itemIndexArbitrary.map(
    (index) => (group) => applyAtIndex(group, index, duplicateItem),
  ),
  fc.tuple(itemIndexArbitrary, itemIndexArbitrary).map(
    ([fromIndex, toIndex]) =>
      (group) =>
        moveItem(group, fromIndex, toIndex),
  ),
  fc
    .constantFrom(
      {weekdays: [1, 3, 5]},
      {timesADay: 3},
      {weekNumbers: [2, 3]},
      {name: 'Legs'},
    )
    .map(createAssignEdit),
);

export const groupEditArbitrary = fc
  .array(singleGroupEditArbitrary, {maxLength: 6})
  .map((edits) => flow(edits));

export const itemArbitrary = fc
  .array(itemEditArbitrary, {maxLength: 5})
  .map((edits) => flow(edits)(newItem(STEP_UP)));

export const planEditArbitrary = fc
  .tuple(groupEditArbitrary, groupEditArbitrary)
  .map((edits) => (plan) => ({
    ...plan,
    groups: plan.groups.map((group, index) => edits[index](group)),
  }));

export const planArbitrary = planEditArbitrary.map((edit) => edit(KNEE_PLAN));
