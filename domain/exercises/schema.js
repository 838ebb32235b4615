import {MEASURE_FIELDS} from '../doses.js';
import {line, text, z} from '../fields.js';

export const MEASURES = Object.keys(MEASURE_FIELDS);

export const exerciseSchema = z.object({
  name: line(80, 'Give the exercise a name.'),
  instructions: text(2000).default(''),
  measure: z.enum(MEASURES),
  equipment: z.array(line(40)).max(20).default([]),
});
