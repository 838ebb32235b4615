import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  addItems,
  changeGroup,
  moveItem,
  newItem,
  removeGroup,
  removeItem,
} from '../../../domain/programmes/editing.js';
import {mergePlans} from '../../../domain/programmes/merging.js';
import {planOf} from '../../../domain/programmes/plan.js';
import {holds} from '../../support/property.js';
import {
  groupEditArbitrary,
  planArbitrary,
  planEditArbitrary,
} from './arbitraries.js';
import {
  CALF_RAISE,
  editStepUp,
  editStrengthGroup,
  GLUTE_BRIDGE_ITEM,
  KNEE_PLAN,
  setStepUpTargets,
  STRENGTH_GROUP,
  toVersion,
} from './fixtures.js';

/** Round-trips `remote` through a stored version, as it is when it reaches the editor. */
const mergeWithRemote = (base, local, remote) =>
  mergePlans(base, local, planOf(toVersion(remote)));

const addCalfRaise = (group) => addItems(group, [newItem(CALF_RAISE)]);

function assertMerge(result, expectedPlan, expectedConflicts = []) {
  assert.deepEqual(result.clashes, expectedConflicts);
  assert.deepEqual(toVersion(result.plan), toVersion(expectedPlan));
}

test('edits to different workouts always merge without loss', () => {
  holds(
    fc.property(
      planArbitrary,
      groupEditArbitrary,
      groupEditArbitrary,
      (base, localEdit, remoteEdit) => {
        const [first, second] = base.groups;
        const local = changeGroup(base, first.key, localEdit);
        const remote = changeGroup(base, second.key, remoteEdit);
        assertMerge(
          mergeWithRemote(base, local, remote),
          changeGroup(local, second.key, remoteEdit),
        );
      },
    ),
    60,
  );
});

test('identical edits on both sides apply once, without a conflict', () => {
  holds(
    fc.property(planArbitrary, planEditArbitrary, (base, edit) => {
      assertMerge(mergeWithRemote(base, edit(base), edit(base)), edit(base));
    }),
    60,
  );
});

test('a dose edit and a note edit to one item merge', () => {
  const addNote = (item) => ({...item, notes: 'Go slowly'});
  const local = setStepUpTargets(KNEE_PLAN, {sets: 2});
  const remote = editStepUp(KNEE_PLAN, addNote);
  assertMerge(
    mergeWithRemote(KNEE_PLAN, local, remote),
    editStepUp(local, addNote),
  );
});

test('an item appended remotely stays last after a local reorder', () => {
  const replaceLastItem = (group) =>
    addCalfRaise(removeItem(group, GLUTE_BRIDGE_ITEM.key));
  const local = editStrengthGroup(KNEE_PLAN, (group) => moveItem(group, 1, 0));
  const remote = editStrengthGroup(KNEE_PLAN, replaceLastItem);
  assertMerge(
    mergeWithRemote(KNEE_PLAN, local, remote),
    editStrengthGroup(local, replaceLastItem),
  );
});

test('two edits to one dose conflict, and the local dose is kept whole', () => {
  const local = setStepUpTargets(KNEE_PLAN, {sets: 5});
  const remote = setStepUpTargets(KNEE_PLAN, {targetLoadKg: 20});
  assertMerge(mergeWithRemote(KNEE_PLAN, local, remote), local, [
    {subject: 'exercise', workoutName: 'Strength', name: 'Step-up'},
  ]);
});

test('an edit to a remotely removed workout conflicts, and is kept', () => {
  const local = editStrengthGroup(KNEE_PLAN, addCalfRaise);
  const remote = removeGroup(KNEE_PLAN, STRENGTH_GROUP.key);
  assertMerge(mergeWithRemote(KNEE_PLAN, local, remote), local, [
    {subject: 'workout', workoutName: 'Strength'},
  ]);
});
