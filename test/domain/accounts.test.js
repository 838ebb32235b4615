import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {oneTimeCode} from '../../domain/accounts/schema.js';
import {clocksDiffer, zonesInUse} from '../../domain/accounts/zones.js';
import {timeZone} from '../../domain/fields.js';
import {holds} from '../support/property.js';

test('a code parses the same with separators and surrounding text', () => {
  const padding = fc.constantFrom(
    '',
    ' ',
    '\n',
    '\u200b',
    ' within 10 minutes. ',
  );
  const inputParts = fc.record({
    code: fc.stringMatching(/^\d{6}$/),
    prefix: padding,
    separator: fc.constantFrom('', ' ', '-', '\u00a0'),
    suffix: padding,
  });
  holds(
    fc.property(inputParts, ({code, prefix, separator, suffix}) => {
      const input =
        prefix + code.slice(0, 3) + separator + code.slice(3) + suffix;
      assert.equal(oneTimeCode.parse(input), code);
    }),
  );
});

test('full-width digits parse as a code', () => {
  assert.equal(oneTimeCode.parse('０１２３４５'), '012345');
});

test('seven digits are rejected, not truncated', () => {
  assert.equal(oneTimeCode.safeParse('0123456').success, false);
});

test('time zones differ only while their UTC offsets differ', () => {
  const [winter, summer] = ['2027-01-15T12:00:00Z', '2027-07-15T12:00:00Z'];
  assert.equal(clocksDiffer(winter, 'Asia/Kolkata', 'Asia/Calcutta'), false);
  assert.equal(clocksDiffer(winter, 'Europe/London', 'UTC'), false);
  assert.equal(clocksDiffer(summer, 'Europe/London', 'UTC'), true);
});

test('every selectable time zone passes validation', () => {
  for (const tz of zonesInUse()) assert.equal(timeZone.parse(tz), tz);
});
