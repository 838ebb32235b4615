import assert from 'node:assert/strict';
import {test} from 'node:test';
import {caseloadOf} from '../../../domain/clients/caseload.js';
import {searchConditions} from '../../../domain/clients/conditions.js';

const client = (name, {reason, ...fields} = {}) => ({
  name,
  email: `${name.length}@example.com`,
  status: 'active',
  stage: 'rehab',
  conditionTags: [],
  painFlag: reason === 'pain_flag',
  attention: reason ? [{type: reason}] : [],
  ...fields,
});

const clients = [
  client('Aiko', {stage: 'performance', reason: 'no_programme'}),
  client('Gracie', {status: 'archived', reason: 'pain_flag'}),
  client('Lou', {status: 'invited'}),
  client('Tomás', {conditionTags: [{code: 'M54.2', title: 'Neck pain'}]}),
];

function shown(filters) {
  const {needingAttention, others} = caseloadOf(clients, filters);
  return [...needingAttention, ...others].map(({name}) => name);
}

test('the most urgent come first, and a pain flag shows under every status', () => {
  assert.deepEqual(shown({}), ['Gracie', 'Aiko', 'Tomás']);
  assert.deepEqual(shown({status: 'invited'}), ['Gracie', 'Lou']);
  assert.deepEqual(shown({stage: 'performance'}), ['Aiko']);
});

test('search covers name, email and condition, blind to case and accents', () => {
  for (const search of ['TOMAS', '5@example', 'pain neck', 'm54'])
    assert.deepEqual(shown({search}), ['Tomás']);
});

test('search goes to the status that has the match, unless one was chosen', () => {
  assert.deepEqual(shown({search: 'lou'}), ['Lou']);
  assert.deepEqual(shown({search: 'lou', status: 'active'}), []);
});

test('a condition is found by its title, its clinical name or its code', () => {
  for (const query of ['acl right', 'Anterior cruciate', 's83511']) {
    assert.deepEqual(searchConditions(query)[0], {
      code: 'S83.511D',
      title: 'ACL sprain, right knee',
    });
  }
  assert.equal(searchConditions('MS')[0].title, 'Multiple sclerosis');
});

test('each built-in condition has its own well-formed code and its own title', () => {
  const all = searchConditions('');
  for (const {code} of all) assert.match(code, /^[A-Z]\d\d(\.[\dX]{1,3}D?)?$/);
  assert.equal(new Set(all.flatMap(Object.values)).size, 2 * all.length);
});
