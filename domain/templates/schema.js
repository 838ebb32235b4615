import {date, line, recordId, z} from '../fields.js';
import {programmeSchema} from '../programmes/schema.js';

const MOST_CLIENTS = 200;

export const templateDetails = z.object({
  title: line(120, 'Give the template a name.'),
  shared: z.boolean().default(false),
});

export const templateChoices = templateDetails.extend({
  keepPersonal: z
    .boolean()
    .default(false)
    .describe('Keep loads, sides and notes'),
});

export const templateSchema = templateChoices.extend(
  programmeSchema.pick({weeks: true, workouts: true}).shape,
);

export const applySchema = z.object({
  clientIds: z
    .array(recordId)
    .min(1, 'Choose at least one client.')
    .max(MOST_CLIENTS, `Choose at most ${MOST_CLIENTS} clients at a time.`),
  startDate: date,
  publish: z.boolean().default(false),
  requestId: recordId
    .optional()
    .describe('A UUID of your own makes the call safe to repeat'),
});
