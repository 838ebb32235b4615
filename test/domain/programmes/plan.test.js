import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import {planOf} from '../../../domain/programmes/plan.js';
import {holds} from '../../support/property.js';
import {planArbitrary, planEditArbitrary} from './arbitraries.js';
import {KNEE_PLAN, toVersion} from './fixtures.js';

const findFirstOccurrence = ({workouts}, {groupId, weekday}) =>
  workouts.find(
    (workout) => workout.groupId === groupId && workout.weekday === weekday,
  );

test('a version round-trips through a plan unchanged', () => {
  holds(
    fc.property(planArbitrary, (plan) => {
      const version = toVersion(plan);
      assert.deepEqual(toVersion(planOf(version)), version);
    }),
    60,
  );
});

test('a workout keeps its id from version to version', () => {
  holds(
    fc.property(planArbitrary, planEditArbitrary, (plan, edit) => {
      const before = toVersion(plan);
      for (const workout of before.workouts) workout.id = randomUUID();
      const after = toVersion(edit(planOf(before)));
      for (const workout of after.workouts) {
        const original = findFirstOccurrence(before, workout);
        if (original)
          assert.equal(findFirstOccurrence(after, workout).id, original.id);
      }
    }),
    60,
  );
});

test('workouts that share a groupId but differ round-trip unchanged', () => {
  const version = toVersion(KNEE_PLAN);
  const [monday, thursday] = version.workouts;
  version.workouts.push(
    {...monday, id: 'repeated'},
    {
      ...thursday,
      id: 'shortened',
      weekday: 6,
      items: thursday.items.slice(0, 1),
    },
  );
  assert.deepEqual(
    sortBy(toVersion(planOf(version)).workouts, 'id'),
    sortBy(version.workouts, 'id'),
  );
});
