// The kinds of field that schemas are made of. Take `z` from here, so that
// every problem is a sentence that can stand beside a form's field.
import * as z from 'zod';
import {timeZones} from './dates.js';

export {z};

/** An id that can't name a record is answered like one that names none. */
export const UNKNOWN_RECORD = 'This record isn’t available to you.';

const REQUIRED = 'Fill this in.';
const EXPECTED = {
  array: 'This must be a list.',
  boolean: 'This must be true or false.',
  int: 'Enter a whole number.',
  number: 'Enter a number.',
  object: 'This must be an object.',
  string: 'This must be text.',
};

const amount = (number) => Number(number).toLocaleString('en-GB');

function sentenceFor({
  code,
  input,
  expected,
  origin,
  minimum,
  maximum,
  values,
}) {
  switch (code) {
    case 'invalid_type':
      return input == null ? REQUIRED : EXPECTED[expected];
    case 'invalid_value':
      return `Choose one of: ${values.join(', ')}.`;
    case 'too_small':
      if (origin === 'array') return `Add at least ${amount(minimum)}.`;
      if (origin !== 'string') return `Enter ${amount(minimum)} or more.`;
      return minimum === 1 ? REQUIRED : `Use at least ${minimum} characters.`;
    case 'too_big':
      if (origin === 'array') return `The limit is ${amount(maximum)}.`;
      if (origin !== 'string') return `Enter ${amount(maximum)} or less.`;
      return `Use at most ${amount(maximum)} characters.`;
  }
}

// Without `jitless`, zod probes `eval`, which a strict content policy reports.
z.config({customError: sentenceFor, jitless: 'window' in globalThis});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text of at most `max` characters, where an emoji counts as one. */
export const text = (max) =>
  z
    .string()
    .trim()
    .refine(
      (value) =>
        value.length <= max ||
        (value.length <= 2 * max && [...value].length <= max),
      `Use at most ${amount(max)} characters.`,
    )
    .refine(
      (value) => !UNSTORABLE.test(value),
      'This holds a character that can’t be saved.',
    )
    .meta({maxLength: max});

export const requiredText = (max, message = REQUIRED) =>
  text(max).min(1, message);

/** A name or title: required, on one line. */
export const line = (max, message) =>
  requiredText(max, message).overwrite((value) => value.replace(/\s+/g, ' '));

export const personName = line(80, 'Enter a name.');

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, {error: 'Enter an email address.', abort: true})
  .max(254, {abort: true})
  .check(z.email('Enter an email address such as name@example.com.'));

/** Empty, or text with at least three digits. */
export const phoneNumber = text(40).regex(
  /^$|(\d\D*){3}/,
  'Enter a phone number such as 020 7946 0123.',
);

export const wholeNumber = (min, max) => z.int().min(min).max(max);

const isPlausible = (value) => value >= '1900' && value < '2200';
const IMPLAUSIBLE = 'Enter a year from 1900 to 2199.';

export const date = z.iso
  .date({error: 'Enter a real date.', abort: true})
  .refine(isPlausible, IMPLAUSIBLE);

export const instant = z.iso
  .datetime({offset: true, error: 'Enter a real date and time.', abort: true})
  .refine(isPlausible, {error: IMPLAUSIBLE, abort: true})
  .overwrite((value) => new Date(value).toISOString());

export const timeOfDay = z.iso.time({
  precision: -1,
  error: 'Enter a time from 00:00 to 23:59.',
});

export const timeZone = z
  .string()
  .refine(
    (name) => timeZones().includes(name),
    'Choose a time zone such as Europe/London.',
  );

/** The id of a record that the server made. */
export const recordId = z.string().toLowerCase().check(z.guid(UNKNOWN_RECORD));

/** An id that a device made. */
export const deviceId = z
  .string()
  .regex(
    /^[\w.~-]{8,64}$/,
    'Use 8 to 64 letters, digits, hyphens or underscores.',
  );

/** May be left out or null, and is null then. */
export const orNull = (schema) => schema.nullable().default(null);

/** For a PATCH: any of an object's fields, with no default for those left out. */
export const changesTo = (schema) =>
  z.object(
    Object.fromEntries(
      Object.entries(schema.shape).map(([name, field]) => [
        name,
        (field instanceof z.ZodDefault ? field.unwrap() : field).optional(),
      ]),
    ),
  );

/** The first problem with each field, by its dotted path. */
export function problemsByField(issues) {
  const fields = new Map();
  for (const {path, message} of issues) {
    const name = path.join('.');
    if (!fields.has(name)) fields.set(name, message);
  }
  return Object.fromEntries(fields);
}
