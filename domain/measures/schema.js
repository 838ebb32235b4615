import {STAGES} from '../clients/schema.js';
import {date, line, orNull, text, z} from '../fields.js';
import {roundTo} from '../numbers.js';
import {CUSTOM_RANGE, getValueRange, MEASURE_PRESETS} from './presets.js';

export const MAX_MEASURES = 40;

/** Which way a value moves when the client improves. */
export const DIRECTIONS = ['higher', 'lower'];

// Stored with the precision that is displayed, so a target is met when it looks met.
const decimal = z
  .number()
  .min(CUSTOM_RANGE.min)
  .max(CUSTOM_RANGE.max)
  .overwrite((value) => roundTo(value, 2));

/** The error message for a `value` outside the range of `preset`, or null. */
export function getRangeError(preset, value) {
  const {min, max} = getValueRange(preset);
  return value < min || value > max
    ? `Enter a number from ${min} to ${max}.`
    : null;
}

export const measureSchema = z.object({
  name: line(80, 'Give the measure a name.'),
  unit: text(16),
  direction: z.enum(DIRECTIONS),
  target: orNull(decimal),
  criterionStage: orNull(z.enum(STAGES.slice(1))),
});

export const newMeasureSchema = measureSchema.extend({
  preset: orNull(z.enum(Object.keys(MEASURE_PRESETS))),
  firstValue: orNull(decimal).describe('Recorded for the client’s today'),
});

export const measureValueSchema = z.object({date, value: decimal});
