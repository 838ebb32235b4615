import {
  date,
  deviceId,
  instant,
  orNull,
  recordId,
  text,
  wholeNumber,
  z,
} from '../fields.js';
import {LIMITS} from '../limits.js';
import {TARGET_RANGES, versionNumber, workoutId} from '../programmes/schema.js';

export const SKIP_REASONS = [
  'pain',
  'tired',
  'equipment',
  'time',
  'unsure',
  'other',
];

export const SCORE_RANGES = {effort: [1, 10], pain: [0, 10]};

/** A client may do more sets than were prescribed. */
export const MOST_SETS = 2 * LIMITS.sets;

/** The highest of each value that a set records. */
export const SET_LIMITS = {
  reps: TARGET_RANGES.targetReps[1],
  seconds: TARGET_RANGES.targetSeconds[1],
  metres: TARGET_RANGES.targetMetres[1],
  loadKg: TARGET_RANGES.targetLoadKg[1],
};

const order = wholeNumber(0, 10_000);
const comment = text(500)
  .nullish()
  .overwrite((value) => value ?? '')
  .default('');

function score(name) {
  const [min, max] = SCORE_RANGES[name];
  const error = `Choose a number from ${min} to ${max}.`;
  return z.int(error).min(min, error).max(max, error);
}

export const setSchema = z.object({
  reps: orNull(wholeNumber(0, SET_LIMITS.reps)),
  seconds: orNull(wholeNumber(0, SET_LIMITS.seconds)),
  metres: orNull(z.number().min(0).max(SET_LIMITS.metres)),
  loadKg: orNull(z.number().min(0).max(SET_LIMITS.loadKg)),
});

const entrySchema = z.object({
  exerciseId: recordId,
  order: order.nullish().describe('Its item’s; worked out if left out'),
  setIndex: wholeNumber(0, LIMITS.items * MOST_SETS).describe(
    'From 0 or from 1',
  ),
  ...setSchema.shape,
});

/** How a workout went. */
export const feedbackSchema = z.object({
  effort: score('effort'),
  pain: score('pain'),
  comment,
});

/** All that a correction can change. */
const resultSchema = feedbackSchema.extend({
  entries: z
    .array(entrySchema)
    .min(1, 'Log at least one set.')
    .max(LIMITS.items * MOST_SETS),
  skips: z
    .array(z.object({order, reason: z.enum(SKIP_REASONS)}))
    .max(LIMITS.items)
    .default([]),
});

export const logSchema = resultSchema.extend({
  id: deviceId,
  clientId: recordId,
  workoutId,
  programmeVersion: versionNumber,
  dueDate: date,
  completedAt: instant,
});

export const correctionSchema = resultSchema.extend({
  id: deviceId,
  correctedAt: instant,
});

export const sorenessSchema = z.object({pain: score('pain'), comment});

export const soreReportSchema = sorenessSchema.extend({
  id: deviceId,
  clientId: recordId,
  reportedAt: instant,
});
