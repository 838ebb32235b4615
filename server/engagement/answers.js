import {z} from '../../domain/fields.js';
import {listOf} from '../answers.js';

const ruleSummary = z.object({
  id: z.string(),
  proId: z.string(),
  type: z.string(),
  thresholdDays: z.number().nullable(),
  timeOfDay: z.string().nullable(),
  onlyIfMissed: z.boolean(),
});

export const ruleAnswer = ruleSummary.extend({
  clientIds: z.union([z.literal('all'), z.array(z.string())]),
  stage: z.string().nullable(),
  messageTemplate: z.string(),
  enabled: z.boolean(),
  lastRunAt: z.string().nullable(),
});

const upcoming = z.object({
  clientId: z.string(),
  name: z.string(),
  tz: z.string(),
  at: z.string(),
  text: z.string(),
});

export const rulesAnswer = listOf(
  ruleAnswer.extend({
    effect: z
      .object({sent: z.number(), logged: z.number()})
      .describe(
        'Messages in the last 30 days, and those followed by a log within 48 hours',
      ),
    next: upcoming.extend({count: z.number()}).nullable(),
  }),
).extend({
  stalledSince: z
    .string()
    .nullable()
    .describe('The last run, if that was 45 minutes ago or more'),
});

export const previewAnswer = z.object({
  reachedCount: z.number(),
  hasDuplicate: z
    .boolean()
    .describe(
      'Another rule of this type and setting reaches one of these clients',
    ),
  nextRunAt: z.string(),
  nextRunCount: z.number(),
  upcomingCount: z.number(),
  upcoming: z.array(upcoming).describe('The first few, unless they log'),
  values: z
    .object({
      firstName: z.string(),
      proName: z.string(),
      days: z.number(),
      workout: z.string(),
    })
    .nullable()
    .describe('The template’s variables for one real client'),
});

export const eventsAnswer = listOf(
  z.object({
    id: z.string(),
    ruleId: z.string(),
    type: z.string(),
    clientId: z.string(),
    clientName: z.string(),
    tz: z.string(),
    text: z.string(),
    firedAt: z.string(),
    channel: z
      .enum(['push', 'message'])
      .describe('"push" if a push went with the message'),
    logged: z.boolean(),
  }),
);

export const clientRulesAnswer = listOf(
  ruleSummary.extend({
    proName: z.string(),
    next: upcoming.pick({at: true, text: true}).nullable(),
  }),
).extend({
  leftOut: z.boolean(),
  tz: z.string(),
  silence: z
    .object({reason: z.string(), date: z.string().nullish()})
    .nullable()
    .describe('Why no rule writes to this client now'),
});
