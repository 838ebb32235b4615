import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addTime} from '../../../domain/dates.js';
import {withOrders} from '../../../domain/logs/entries.js';
import {
  addSet,
  endTimer,
  enterValue,
  finishExercise,
  finishSet,
  markEverything,
  markSet,
  moveTo,
  outcomeOf,
  secondsLeft,
  skipExercise,
  startSession,
  startTimer,
} from '../../../domain/logs/session.js';
import {compareSet, isLikelyTypo} from '../../../domain/logs/targets.js';
import {fromKg, toKg} from '../../../domain/numbers.js';
import {holds} from '../../support/property.js';

const NOW = '2027-03-01T09:00:00.000Z';

const targetsOf = (...items) =>
  items.map((item, order) => ({
    exerciseId: 'step-up',
    order,
    sets: 3,
    targetReps: 10,
    targetSeconds: null,
    targetMetres: null,
    targetLoadKg: 8,
    restSeconds: 60,
    ...item,
  }));
const sessionOf = (...items) => startSession({targets: targetsOf(...items)});

const anyItems = fc.array(
  fc.record({
    exerciseId: fc.constantFrom('a', 'b'),
    sets: fc.integer({min: 1, max: 4}),
  }),
  {minLength: 1, maxLength: 5},
);

test('a log reopened for correction holds exactly what was saved', () => {
  const anyStep = fc.tuple(fc.nat(2), fc.nat(), fc.nat(), fc.nat(20));
  holds(
    fc.property(
      anyItems,
      fc.array(anyStep, {maxLength: 30}),
      (items, steps) => {
        let session = sessionOf(...items);
        for (const [kind, a, b, value] of steps) {
          const at = a % items.length;
          const setIndex = b % session.rounds[at].sets.length;
          session = [
            markSet(session, at, setIndex, value > 3),
            addSet(session, at),
            enterValue(session, at, setIndex, 'loadKg', value),
          ][kind];
        }
        const saved = outcomeOf(session);
        assert.deepEqual(
          outcomeOf(startSession({...session.about, ...saved})),
          saved,
        );
      },
    ),
  );
});

test('entries sent without an order find the items they were made for', () => {
  holds(
    fc.property(anyItems, fc.nat(1), (items, firstSet) => {
      const entries = outcomeOf(
        markEverything(sessionOf(...items)),
      ).entries.map((entry) => ({
        ...entry,
        setIndex: entry.setIndex + firstSet,
      }));
      const bare = entries.map(({order, ...entry}) => entry);
      assert.deepEqual(withOrders(bare, targetsOf(...items)), entries);
    }),
  );
});

test('a set number that comes round again starts the exercise’s next item', () => {
  const entries = [0, 0, 1, 2].map((setIndex) => ({
    exerciseId: 'step-up',
    setIndex,
  }));
  assert.deepEqual(
    withOrders(entries, targetsOf({}, {})).map(({order}) => order),
    [0, 1, 1, 1],
  );
});

test('a changed load carries on to later sets, and changed reps don’t', () => {
  let session = enterValue(sessionOf({}), 0, 1, 'loadKg', 6);
  session = enterValue(session, 0, 1, 'reps', 7);
  assert.deepEqual(
    outcomeOf(finishExercise(session)).entries.map(({reps, loadKg}) => [
      reps,
      loadKg,
    ]),
    [
      [10, 8],
      [7, 6],
      [10, 6],
    ],
  );
});

test('skipping keeps the sets done, and the reason goes once the rest are done after all', () => {
  const skipped = skipExercise(finishSet(sessionOf({}), 0, NOW), 'pain');
  const {entries, skips, partial} = outcomeOf(skipped);
  assert.deepEqual(
    [entries.length, skips, partial],
    [1, [{order: 0, reason: 'pain'}], true],
  );
  assert.deepEqual(outcomeOf(finishExercise(moveTo(skipped, 0))).skips, []);
});

test('a rest follows every set but the last, and runs on while nobody looks', () => {
  const resting = finishSet(sessionOf({sets: 2}), 0, NOW);
  assert.equal(secondsLeft(resting.timer, addTime(NOW, 40_000)), 20);
  assert.equal(finishSet(resting, 1, NOW).timer, null);
});

test('a timed set is ticked when its timer ends, and the rest counts from then', () => {
  const ended = endTimer(
    startTimer(sessionOf({}), {kind: 'set', setIndex: 0, seconds: 30}, NOW),
  );
  assert.equal(outcomeOf(ended).entries.length, 1);
  assert.equal(secondsLeft(ended.timer, NOW), 90);
});

test('a target typed back in pounds is met', () => {
  holds(
    fc.property(fc.integer({min: 0, max: 400}), (halves) => {
      const [item] = targetsOf({targetLoadKg: halves / 2});
      const loadKg = toKg(fromKg(item.targetLoadKg, 'lb'), 'lb');
      assert.equal(compareSet({reps: 10, loadKg}, item), 'met');
      assert.equal(compareSet({reps: 9, loadKg: loadKg + 1}, item), 'under');
    }),
  );
});

const completeHold = (session) =>
  endTimer(startTimer(session, {kind: 'hold', setIndex: 0, seconds: 5}, NOW));

test('each hold timer that reaches zero is counted', () => {
  assert.equal(completeHold(completeHold(sessionOf({}))).holdCount, 2);
});

test('the hold count restarts with the next set or exercise', () => {
  const session = completeHold(sessionOf({}, {}));
  assert.equal(finishSet(session, 0, NOW).holdCount, 0);
  assert.equal(moveTo(session, 1).holdCount, 0);
});

test('an extra digit or a missed decimal point is a likely typo', () => {
  const [item] = targetsOf({targetReps: 10, targetLoadKg: 2.5});
  assert.equal(isLikelyTypo({reps: 88, loadKg: 2.5}, item), true);
  assert.equal(isLikelyTypo({reps: 10, loadKg: 25}, item), true);
});

test('doing double, doing less or adding a load is not a likely typo', () => {
  const [item] = targetsOf({targetReps: 10, targetLoadKg: 0});
  assert.equal(isLikelyTypo({reps: 20, loadKg: 0}, item), false);
  assert.equal(isLikelyTypo({reps: 1, loadKg: 0}, item), false);
  assert.equal(isLikelyTypo({reps: 10, loadKg: 5}, item), false);
});
