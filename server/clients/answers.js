import {ATTENTION_TYPES} from '../../domain/clients/attention.js';
import {ONSET_KINDS, STAGES, STATUSES} from '../../domain/clients/schema.js';
import {z} from '../../domain/fields.js';
import {inviteAnswer} from '../invites/answers.js';

const textOrNull = z.string().nullable();

const reasonAnswer = z.object({
  type: z.enum(ATTENTION_TYPES),
  occasion: z.string().describe('Names this occurrence, for dismissing it'),
  at: z.string().optional(),
  date: z.string().optional(),
  count: z.number().optional(),
  pain: z.number().optional(),
  painBefore: z.number().optional(),
  comment: z.string().optional(),
  logId: z.string().optional(),
  workoutName: z.string().optional(),
});

export const clientSummaryAnswer = z.object({
  id: z.string(),
  clientUserId: textOrNull,
  careTeamProIds: z.array(z.string()),
  threadId: z.string(),
  name: z.string(),
  email: z.string(),
  tz: z.string(),
  status: z.enum(STATUSES),
  stage: z.enum(STAGES),
  goals: z.string(),
  conditionTags: z.array(z.object({code: z.string(), title: z.string()})),
  createdAt: z.string(),
  joinedAt: textOrNull,
  archivedAt: textOrNull,
  outcome: textOrNull,
  deletionRequestedAt: textOrNull.describe('Once set, the record is read-only'),
  inviteExpiresAt: textOrNull,
  pause: z
    .object({from: z.string(), to: z.string()})
    .nullable()
    .describe('Under way or still to come'),
  adherence: z.number().nullable().describe('Over the last 7 days'),
  dueToday: z.boolean().describe('Whether a workout is still to do today'),
  lastActivityAt: textOrNull,
  unreadCount: z.number(),
  painFlag: z.boolean(),
  attention: z.array(reasonAnswer).describe('Most urgent first'),
});

export const clientAnswer = clientSummaryAnswer.extend({
  precautions: z.string(),
  phone: z.string(),
  onsetKind: z.enum(ONSET_KINDS),
  onsetDate: textOrNull,
  careTeam: z.array(z.object({id: z.string(), name: z.string()})),
  stageHistory: z
    .array(
      z.object({
        stage: z.enum(STAGES),
        changedAt: z.string(),
        changedByName: z.string(),
      }),
    )
    .describe('Newest first'),
  invite: inviteAnswer.nullable(),
});

export const accessAnswer = z.object({
  id: z.number(),
  proName: z.string(),
  area: z.string(),
  action: z.enum(['opened', 'changed']),
  at: z.string(),
});
