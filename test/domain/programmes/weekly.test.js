import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {isHarder} from '../../../domain/doses.js';
import {LIMITS} from '../../../domain/limits.js';
import {
  holdFrom,
  isHeldFrom,
  setTargets,
  targetsIn,
  weeksFrom,
} from '../../../domain/programmes/weekly.js';
import {holds} from '../../support/property.js';
import {itemArbitrary, targetsArbitrary, weekArbitrary} from './arbitraries.js';
import {WEEK_COUNT} from './fixtures.js';

test('an edit sets only its own targets, from its week on or in that week only', () => {
  holds(
    fc.property(
      itemArbitrary,
      targetsArbitrary,
      weekArbitrary,
      fc.boolean(),
      (item, targets, editedWeek, only) => {
        const edited = setTargets(item, targets, {week: editedWeek, only});
        for (const week of [...weeksFrom(1, WEEK_COUNT), LIMITS.weeks]) {
          const isInScope = only ? week === editedWeek : week >= editedWeek;
          assert.deepEqual(targetsIn(edited, week), {
            ...targetsIn(item, week),
            ...(isInScope && targets),
          });
        }
      },
    ),
  );
});

test('after a hold, no later week is harder', () => {
  holds(
    fc.property(itemArbitrary, weekArbitrary, (item, heldWeek) => {
      const held = holdFrom(item, heldWeek);
      for (const week of weeksFrom(heldWeek + 1, WEEK_COUNT)) {
        assert.ok(!isHarder(targetsIn(item, heldWeek), targetsIn(held, week)));
      }
    }),
  );
});

test('a hold changes no week up to the held one', () => {
  holds(
    fc.property(itemArbitrary, weekArbitrary, (item, heldWeek) => {
      const held = holdFrom(item, heldWeek);
      for (const week of weeksFrom(1, heldWeek)) {
        assert.deepEqual(targetsIn(held, week), targetsIn(item, week));
      }
    }),
  );
});

test('an item counts as held exactly when a hold would change nothing', () => {
  holds(
    fc.property(itemArbitrary, weekArbitrary, (item, week) => {
      assert.equal(
        isHeldFrom(item, week, LIMITS.weeks),
        holdFrom(item, week) === item,
      );
    }),
  );
});
