import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getFirstName, getInitials} from '../../domain/names.js';

const CASES = [
  ['Sam Rivera', 'Sam', 'SR'],
  ['Cher', 'Cher', 'C'],
  ['Mrs. Edna Smith', 'Edna', 'ES'],
  ['mrs smith', 'mrs smith', 'S'],
  ['Prof. Dr. Łukasz van der Berg', 'Łukasz', 'ŁB'],
  ['Dr. Kate Moss, PT, DPT', 'Kate', 'KM'],
  ['Smith, Edna', 'Edna', 'ES'],
  ['Drew Dame', 'Drew', 'DD'],
  ['Dame', 'Dame', 'D'],
  ['𠮷田 花子', '𠮷田', '𠮷花'],
];

for (const [name, expectedFirstName, expectedInitials] of CASES) {
  test(`"${name}" is greeted as "${expectedFirstName}"`, () => {
    assert.equal(getFirstName(name), expectedFirstName);
  });

  test(`"${name}" has the initials "${expectedInitials}"`, () => {
    assert.equal(getInitials(name), expectedInitials);
  });
}
