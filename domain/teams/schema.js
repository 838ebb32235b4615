import {email, line, recordId, z} from '../fields.js';
import {LIMITS} from '../limits.js';

/** Members plus pending invites. */
export const MAX_TEAM_SIZE = 100;

export const MAX_CARE_TEAM_SIZE = 20;

export const teamSchema = z.object({name: line(80, 'Give the team a name.')});

export const teamInviteSchema = z.object({email});

export const handOverSchema = z.object({
  clientIds: z
    .array(recordId)
    .min(1, 'Choose at least one client.')
    .max(LIMITS.importRows),
  toProId: z.string().min(1, 'Choose a teammate.').pipe(recordId),
  copyRules: z
    .boolean()
    .default(false)
    .describe('Copy the caller’s rules that reach these clients'),
  shareNotes: z
    .boolean()
    .default(false)
    .describe(
      'Share the caller’s private notes on these clients with the team',
    ),
  stayOnCareTeam: z.boolean().default(false),
});

export const takeBackSchema = z.object({
  clientIds: handOverSchema.shape.clientIds,
  fromProId: recordId,
});
