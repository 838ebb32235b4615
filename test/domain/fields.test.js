import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  changesTo,
  date,
  email,
  instant,
  personName,
  text,
  z,
} from '../../domain/fields.js';
import {matcherFor} from '../../domain/search.js';

const problem = (schema, value) =>
  schema.safeParse(value).error?.issues[0].message;

test('emails and names are tidied', () => {
  assert.equal(email.parse('  Sam@Example.COM '), 'sam@example.com');
  assert.equal(personName.parse(' Sam\r\n  Rivera '), 'Sam Rivera');
});

test('a limit counts characters of any script alike', () => {
  assert.equal(problem(text(3), '🙂🙂🙂'), undefined);
  assert.equal(problem(text(3), 'abcd'), 'Use at most 3 characters.');
});

test('text that the database can’t hold is refused', () => {
  assert.match(problem(text(9), 'a\0b'), /can’t be saved/);
  assert.match(problem(text(9), 'a\ud83d'), /can’t be saved/);
});

test('impossible dates are refused, and instants come out in UTC', () => {
  assert.equal(problem(date, '2027-02-30'), 'Enter a real date.');
  assert.match(problem(date, '0027-02-03'), /year/);
  assert.match(problem(instant, 'soon'), /real date/);
  assert.equal(
    instant.parse('2027-01-18T00:55:00+05:30'),
    '2027-01-17T19:25:00.000Z',
  );
});

test('a change leaves the fields that it doesn’t name alone', () => {
  const schema = z.object({name: personName, notes: text(9).default('')});
  assert.deepEqual(changesTo(schema).parse({name: 'Sam'}), {name: 'Sam'});
});

test('search is blind to case, accents and word order', () => {
  assert.ok(matcherFor('ferreira TOMAS')('Tomás Ferreira'));
  assert.ok(matcherFor('lukasz nguyen')('Łukasz Nguyễn'));
  assert.ok(!matcherFor('tomas lind')('Tomás Ferreira'));
});
