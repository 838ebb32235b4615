import {z} from '../../domain/fields.js';

export const userAnswer = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(['pro', 'client']),
  tz: z.string(),
  units: z.enum(['kg', 'lb']),
  clinicName: z.string(),
  clinicPhone: z.string(),
  teamId: z.string().nullable(),
  clientId: z.string().nullable(),
  threadId: z.string().nullable(),
  createdAt: z.string(),
  deletionRequestedAt: z.string().nullable(),
});

export const signInAnswer = z.object({
  token: z.string().optional(),
  user: userAnswer,
});

export const newAddressAnswer = z.object({
  signupToken: z.string(),
  invited: z.boolean().describe('Whether a live invite names this address'),
  mayBePro: z.boolean(),
});

export const passkeyAnswer = z.object({
  id: z.string(),
  deviceName: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});

export const sessionAnswer = passkeyAnswer.extend({current: z.boolean()});
