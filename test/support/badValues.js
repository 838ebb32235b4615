// Bad input for whatever a JSON Schema describes.
import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';

const word = fc.stringMatching(/^[g-z]{1,4}$/);

/** One of each kind of value that a request is spoiled with. */
export const spoilers = fc.record({
  ofType: fc.record({
    string: word,
    number: fc.integer(),
    boolean: fc.boolean(),
    array: fc.array(fc.jsonValue(), {maxLength: 3}),
    object: fc.dictionary(word, fc.jsonValue(), {maxKeys: 3}),
    null: fc.constant(null),
  }),
  withNul: fc.tuple(word, word).map((words) => words.join('\0')),
  longText: word.map((text) => text.repeat(30_000)),
  hugeNumber: fc.integer({min: 2 ** 31, max: Number.MAX_SAFE_INTEGER}),
  noSuchDate: fc.constantFrom(
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '0000-01-01',
  ),
});

const choicesOf = (schema) =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(choicesOf) ??
  [schema.type]
    .flat()
    .map((type) => ({...schema, type: type === 'integer' ? 'number' : type}));

const EXAMPLES = {
  date: '2027-03-01',
  'date-time': '2027-03-01T08:00:00Z',
  email: 'someone@example.com',
};

/** A value of the right shape. `known` gives a field's value by its name. */
export function exampleOf(schema, known) {
  const [first] = choicesOf(schema);
  const {type, properties, items, format, minimum} = first;
  if (type === 'object')
    return mapValues(
      properties,
      (field, name) => known[name] ?? exampleOf(field, known),
    );
  if (type === 'array') return [exampleOf(items, known)];
  const plain = {
    string: 'Plain-text',
    number: Math.max(1, minimum ?? 1),
    boolean: false,
  };
  return first.const ?? first.enum?.[0] ?? EXAMPLES[format] ?? plain[type];
}

function* badOfOwnType(
  {type, format},
  {withNul, longText, hugeNumber, noSuchDate},
) {
  if (type === 'string') yield* [withNul, longText];
  if (type === 'number') yield* [hugeNumber, -hugeNumber, 1e308];
  if (format === 'date') yield noSuchDate;
  if (format === 'date-time') yield `${noSuchDate}T08:00:00Z`;
}

/** Each `[path, value]` that the schema rules out, at every depth. Undefined is a missing field. */
export function* mistakesFor(schema, spoiler, path = []) {
  const choices = choicesOf(schema);
  for (const [wrongType, value] of Object.entries(spoiler.ofType))
    if (choices.every(({type}) => type && type !== wrongType))
      yield [path, value];
  for (const choice of choices)
    for (const value of badOfOwnType(choice, spoiler)) yield [path, value];

  const [{properties = {}, required = [], items}] = choices;
  for (const name of required) yield [[...path, name], undefined];
  for (const [name, field] of Object.entries(properties))
    yield* mistakesFor(field, spoiler, [...path, name]);
  if (items) yield* mistakesFor(items, spoiler, [...path, 0]);
}
