import uniqBy from 'lodash/uniqBy.js';
import {MEASURE_FIELDS} from '../doses.js';
import {line, orNull, text, z} from '../fields.js';
import {itemSchema} from '../programmes/schema.js';
import {fold} from '../search.js';

export const MEASURES = Object.keys(MEASURE_FIELDS);
export const NAME_LENGTH = 80;
export const INSTRUCTIONS_LENGTH = 2000;

const target = (field) => itemSchema.shape[field].unwrap().optional();

const doseSchema = z.object({
  sets: itemSchema.shape.sets,
  targetReps: target('targetReps'),
  targetSeconds: target('targetSeconds'),
  targetMetres: target('targetMetres'),
  holdSeconds: target('holdSeconds').nullable(),
});

export const exerciseSchema = z.object({
  name: line(NAME_LENGTH, 'Give the exercise a name.'),
  instructions: text(INSTRUCTIONS_LENGTH).default(''),
  mediaUrl: orNull(line(200)),
  measure: z.enum(MEASURES),
  defaultDose: orNull(doseSchema),
  equipment: z
    .array(line(40))
    .max(20)
    .overwrite((names) => uniqBy(names, fold))
    .default([]),
});

/** The part of a default dose that suits a measure, or null if it has no amount in it. */
export function doseFor(measure, dose) {
  const field = MEASURE_FIELDS[measure].target;
  if (dose?.[field] == null) return null;
  const {sets, holdSeconds} = dose;
  return {
    sets,
    [field]: dose[field],
    ...(measure === 'reps' && holdSeconds ? {holdSeconds} : {}),
  };
}
