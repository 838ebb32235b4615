import {z} from '../../domain/fields.js';

export const inviteAnswer = z.object({
  code: z.string(),
  clientId: z.string(),
  proId: z.string(),
  name: z.string(),
  email: z.string(),
  expiresAt: z.string(),
  emailedAt: z.string().nullable(),
  usedAt: z.string().nullable(),
});

export const checkAnswer = z.object({
  proName: z.string(),
  clinicName: z.string(),
  name: z.string().optional().describe('For an emailed link only'),
  email: z.string().optional().describe('For an emailed link only'),
  hasAccount: z.boolean().optional().describe('For an emailed link only'),
});

export const secondInviteAnswer = z.object({
  code: z.string(),
  proName: z.string(),
  clinicName: z.string(),
  careTeamNames: z
    .array(z.string())
    .describe('Everyone who joins the care team on a yes'),
});
