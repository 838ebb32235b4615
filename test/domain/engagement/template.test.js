import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  fillTemplate,
  templateProblem,
  tidyTemplate,
} from '../../../domain/engagement/template.js';
import {holds} from '../../support/property.js';

test('a variable may be typed in any case, with spaces', () => {
  assert.equal(
    tidyTemplate('Hi { First name }, {DAYS}'),
    'Hi {firstName}, {days}',
  );
});

test('unknown names and stray braces are refused', () => {
  assert.match(
    templateProblem('Hi {constructor}'),
    /\{constructor\} can’t be filled in/,
  );
  assert.match(templateProblem('Hi {{firstName}}'), /stray/);
  assert.match(templateProblem('Hi {firstName'), /stray/);
  assert.equal(templateProblem('Hi {firstName}'), null);
});

test('any value is inserted once, as text', () => {
  const values = fc.oneof(fc.string(), fc.constantFrom('{days}', '$&', '<b>'));
  holds(
    fc.property(values, (firstName) => {
      assert.equal(
        fillTemplate('Hi {firstName}: {days}', {firstName, days: 3}),
        `Hi ${firstName}: 3`,
      );
    }),
  );
});
