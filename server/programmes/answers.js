import {z} from '../../domain/fields.js';

const amount = z.number().nullable();

export const targets = {
  sets: z.number(),
  targetReps: amount,
  targetSeconds: amount,
  targetMetres: amount,
  targetLoadKg: amount,
  holdSeconds: amount,
  restSeconds: amount,
  resistance: z.string().nullable(),
};

/** An item as prescribed for one week. */
export const weekItemAnswer = z.object({
  exerciseId: z.string(),
  name: z.string(),
  measure: z.string(),
  order: z.number(),
  ...targets,
  side: z.string().nullable(),
  notes: z.string(),
});

export const workoutAnswer = z.object({
  id: z.string(),
  groupId: z.string(),
  name: z.string(),
  weekday: z.number(),
  weekNumbers: z.array(z.number()),
  items: z.array(
    weekItemAnswer.extend({
      steps: z.array(z.object({fromWeek: z.number(), ...targets})),
    }),
  ),
});

export const programmeSummaryAnswer = z.object({
  id: z.string(),
  clientId: z.string(),
  title: z.string(),
  startDate: z.string(),
  weeks: z.number(),
  status: z.enum(['draft', 'published', 'archived']),
  version: z.number(),
  publishedVersion: z
    .number()
    .nullable()
    .describe('The last version that was published'),
  scheduled: z
    .object({version: z.number(), startDate: z.string()})
    .nullable()
    .describe('The version that will be published on its start date'),
  updatedAt: z.string(),
  updatedByProId: z.string().nullable(),
  updatedByName: z.string(),
});

export const programmeAnswer = programmeSummaryAnswer.extend({
  workouts: z.array(workoutAnswer.extend({programmeId: z.string()})),
});
