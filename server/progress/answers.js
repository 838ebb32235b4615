import {z} from '../../domain/fields.js';

const percentage = z.number().nullable();
const total = z.number().optional();

const weekAnswer = z.object({
  date: z.string().describe('Its Monday'),
  dueCount: z.number(),
  doneCount: z.number(),
  adherence: percentage,
});

const logAnswer = z.object({
  id: z.string(),
  date: z.string().describe('Its dueDate'),
  workoutName: z.string(),
  pain: z.number(),
  effort: z.number(),
});

const exerciseAnswer = z.object({
  id: z.string(),
  name: z.string(),
  measure: z.string(),
  totals: z.array(
    z.object({
      logIndex: z.number().describe('An index into `logs`'),
      loadKg: total.describe('The heaviest set'),
      volumeKg: total.describe('The sum of reps × load'),
      reps: total,
      seconds: total,
      metres: total,
    }),
  ),
});

export const progressAnswer = z.object({
  from: z.string(),
  to: z.string().describe('Today in the client’s time zone'),
  lastLogDate: z.string().nullable().describe('May precede `from`'),
  recentAdherence: percentage.describe('Over the last 7 days'),
  weeks: z.array(weekAnswer),
  logs: z.array(logAnswer).describe('Oldest first'),
  exercises: z.array(exerciseAnswer),
  versionChanges: z.array(
    z.object({date: z.string(), title: z.string(), version: z.number()}),
  ),
  stageChanges: z.array(z.object({date: z.string(), stage: z.string()})),
});
