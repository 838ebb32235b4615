import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {plainDose, setText, shortDose} from '../../domain/doseText.js';
import {
  addStep,
  decimalProblem,
  fromKg,
  parseDecimal,
  toKg,
} from '../../domain/numbers.js';
import {holds} from '../support/property.js';

test('numbers are read as people type them', () => {
  const typed = {
    '65,5': 65.5,
    ' 65.5 ': 65.5,
    ',5': 0.5,
    '8.': 8,
    '1 500': 1500,
    '１２': 12,
    '0,125': 0.125,
    '−5': -5,
    0: 0,
    '': null,
  };
  for (const [text, value] of Object.entries(typed))
    assert.equal(parseDecimal(text), value, text);
});

test('a number that reads two ways is refused with the way out', () => {
  assert.equal(parseDecimal('1,500'), NaN);
  assert.equal(
    decimalProblem('1.500'),
    'Type 1500, or use at most two decimals.',
  );
  assert.equal(decimalProblem('1e3'), 'Enter a number.');
});

test('pounds read back as they were typed', () => {
  holds(
    fc.property(fc.integer({min: 0, max: 220_000}), (hundredths) => {
      assert.equal(
        fromKg(toKg(hundredths / 100, 'lb'), 'lb'),
        hundredths / 100,
      );
    }),
    2000,
  );
});

test('doses read in short and in plain words', () => {
  const dose = {sets: 3, targetReps: 10, targetLoadKg: 8, side: 'right'};
  assert.equal(shortDose(dose), '3 × 10 · 8 kg · right side');
  assert.equal(plainDose(dose), '3 sets of 10 · 8 kg · right side');
  assert.equal(
    plainDose({sets: 1, targetSeconds: 150}),
    '1 set of 2 minutes 30 seconds',
  );
  assert.equal(
    shortDose({sets: 2, targetMetres: 1500}, {locale: 'de'}),
    '2 × 1,5 km',
  );
});

test('a load of 0 is shown, not dropped', () => {
  assert.equal(setText({reps: 10, loadKg: 0}), '10 reps · 0 kg');
});

test('a round value moves by a whole step', () => {
  assert.equal(addStep(65.5, 1), 66.5);
  assert.equal(addStep(29, -5), 24);
});

test('a converted value steps to the nearest multiple in that direction', () => {
  assert.equal(addStep(4.41, 1), 5);
  assert.equal(addStep(4.41, -1), 4);
});
