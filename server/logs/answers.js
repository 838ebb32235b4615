import {z} from '../../domain/fields.js';
import {weekItemAnswer} from '../programmes/answers.js';

const amount = z.number().nullable();

export const logAnswer = z.object({
  id: z.string(),
  clientId: z.string(),
  programmeId: z.string(),
  programmeVersion: z.number(),
  workoutId: z.string(),
  groupId: z.string(),
  workoutName: z.string(),
  dueDate: z.string(),
  completedAt: z.string(),
  scheduled: z.boolean().describe('Its version had the workout due on dueDate'),
  partial: z.boolean().describe('A prescribed set was left out'),
  entries: z.array(
    z.object({
      exerciseId: z.string(),
      order: z.number(),
      setIndex: z.number(),
      reps: amount,
      seconds: amount,
      metres: amount,
      loadKg: amount,
    }),
  ),
  skips: z.array(z.object({order: z.number(), reason: z.string()})),
  effort: z.number(),
  pain: z.number(),
  comment: z.string(),
  inClinic: z.boolean(),
  loggedByName: z.string().nullable().describe('Who logged it in the clinic'),
  correctedAt: z.string().nullable(),
  flag: z
    .object({
      pain: z.number(),
      raisedAt: z.string(),
      openedAt: z.string().nullable(),
      openedByName: z.string().nullable(),
    })
    .nullable()
    .describe('Its latest pain flag'),
  syncState: z.literal('synced').default('synced'),
});

export const logWithTargetsAnswer = logAnswer.extend({
  targets: z
    .array(weekItemAnswer)
    .describe('Its version’s items for that week'),
  programmeTitle: z.string(),
  week: z.number(),
  client: z.object({
    name: z.string(),
    tz: z.string(),
    threadId: z.string(),
    publishedProgrammeId: z.string().nullable(),
    deletionRequestedAt: z.string().nullable(),
  }),
});

export const soreReportAnswer = z.object({
  id: z.string(),
  clientId: z.string(),
  pain: z.number(),
  comment: z.string(),
  reportedAt: z.string(),
  syncState: logAnswer.shape.syncState,
});
