import {z} from '../../domain/fields.js';

const memberResponse = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  sharedClientCount: z
    .number()
    .describe('Care teams that include both this member and the caller'),
});

const teamResponse = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  members: z.array(memberResponse),
  invites: z.array(
    z.object({id: z.string(), email: z.string(), expiresAt: z.string()}),
  ),
  privateNoteClientIds: z
    .array(z.string())
    .describe('Clients on whom the caller has notes that no team can read'),
});

export const teamOverviewResponse = z.object({
  team: teamResponse.nullable(),
  receivedInvites: z.array(
    z.object({
      id: z.string(),
      teamName: z.string(),
      invitedByName: z.string(),
      invitedByEmail: z.string(),
    }),
  ),
});
