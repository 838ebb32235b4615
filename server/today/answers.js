import {z} from '../../domain/fields.js';
import {logAnswer, soreReportAnswer} from '../logs/answers.js';
import {workoutAnswer} from '../programmes/answers.js';

const version = {
  programmeId: z.string(),
  version: z.number(),
  title: z.string(),
  startDate: z.string(),
  weeks: z.number(),
};

export const planAnswer = z.object({
  client: z.object({
    id: z.string(),
    name: z.string(),
    tz: z.string(),
    status: z.string(),
  }),
  since: z.string().describe('The schedule is complete from this date on'),
  publications: z
    .array(
      z.object({
        ...version,
        publishedOn: z.string(),
        workouts: z.array(workoutAnswer.omit({groupId: true, items: true})),
      }),
    )
    .describe('Oldest first'),
  breaks: z.array(
    z.object({kind: z.string(), from: z.string(), to: z.string().nullable()}),
  ),
  logs: z.array(
    logAnswer.pick({
      id: true,
      workoutId: true,
      workoutName: true,
      dueDate: true,
      scheduled: true,
      partial: true,
    }),
  ),
  recentLogs: z
    .array(logAnswer)
    .describe(
      'Those that can still be corrected and each workout’s last, newest first',
    ),
  versions: z.array(
    z.object({
      ...version,
      authorName: z.string().nullable(),
      workouts: z.array(
        workoutAnswer.omit({items: true}).extend({
          itemList: z.number().describe('Its items’ place in itemLists'),
        }),
      ),
      itemLists: z.array(workoutAnswer.shape.items),
    }),
  ),
  exercises: z.array(
    z.object({
      id: z.string(),
      instructions: z.string(),
      mediaUrl: z.string().nullable(),
      mediaType: z.string().nullable(),
      equipment: z.array(z.string()),
    }),
  ),
  careTeam: z.array(
    z.object({
      name: z.string(),
      clinicName: z.string(),
      clinicPhone: z.string(),
    }),
  ),
  soreReport: soreReportAnswer.nullable().describe('The latest'),
});
