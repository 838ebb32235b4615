import {z} from '../../domain/fields.js';

const versionResponse = z.object({
  version: z.number(),
  text: z.string(),
  savedAt: z.string(),
});

export const noteResponse = versionResponse.extend({
  id: z.string(),
  clientId: z.string(),
  authorId: z.string().nullable(),
  authorName: z.string(),
  teamId: z.string().nullable().describe('Null if only its author can read it'),
  createdAt: z.string(),
  earlierVersions: z.array(versionResponse).describe('Newest first'),
});

const loadGainResponse = z.object({
  exerciseId: z.string(),
  name: z.string(),
  fromKg: z.number(),
  toKg: z.number(),
});

const commentResponse = z.object({
  logId: z.string().nullable().describe('Null for a “Too sore today” report'),
  at: z.string(),
  pain: z.number(),
  text: z.string(),
});

export const noteSummaryResponse = z.object({
  lastNoteAt: z
    .string()
    .nullable()
    .describe('If null, the summary covers the last 28 days'),
  adherence: z.number().nullable(),
  dueCount: z.number(),
  doneCount: z.number(),
  pain: z
    .object({from: z.number(), to: z.number(), max: z.number()})
    .nullable(),
  loadGains: z.array(loadGainResponse).describe('Largest gain first'),
  comments: z.array(commentResponse).describe('Newest first'),
});
