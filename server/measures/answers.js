import {STAGES} from '../../domain/clients/schema.js';
import {z} from '../../domain/fields.js';
import {DIRECTIONS} from '../../domain/measures/schema.js';

const valueResponse = z.object({
  id: z.string(),
  date: z.string(),
  value: z.number(),
  recordedByName: z.string(),
});

export const measureResponse = z.object({
  id: z.string(),
  clientId: z.string(),
  preset: z.string().nullable(),
  name: z.string(),
  unit: z.string(),
  direction: z.enum(DIRECTIONS).describe('Which values are better'),
  target: z.number().nullable(),
  criterionStage: z
    .enum(STAGES)
    .nullable()
    .describe('The stage for which the target is an entry criterion'),
  values: z.array(valueResponse).describe('Oldest first, at most one per date'),
});
