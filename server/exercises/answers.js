import {MEASURES} from '../../domain/exercises/schema.js';
import {z} from '../../domain/fields.js';

export const exerciseAnswer = z.object({
  id: z.string(),
  ownerProId: z.string().nullable(),
  name: z.string(),
  instructions: z.string(),
  mediaUrl: z.string().nullable(),
  mediaType: z.enum(['image', 'video']).nullable(),
  measure: z.enum(MEASURES),
  defaultDose: z.record(z.string(), z.number()).nullable(),
  equipment: z.array(z.string()),
  starterKey: z
    .string()
    .nullable()
    .describe('Set if it came from the starter set'),
  deletedAt: z.string().nullable(),
});

export const usageAnswer = z.object({
  programmes: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      status: z.string(),
      clientId: z.string(),
      clientName: z.string(),
      current: z.boolean().describe('False if only past versions hold it'),
    }),
  ),
  templates: z.array(z.object({id: z.string(), title: z.string()})),
});

export const starterAnswer = z
  .object({exercises: z.int(), templates: z.int()})
  .describe('How many were added');
