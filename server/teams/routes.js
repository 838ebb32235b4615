import {z} from '../../domain/fields.js';
import {teamInviteSchema, teamSchema} from '../../domain/teams/schema.js';
import {byId} from '../answers.js';
import {anyPro} from '../policies.js';
import {teamOverviewResponse} from './answers.js';
import {
  acceptTeamInvite,
  declineTeamInvite,
  inviteToTeam,
  revokeTeamInvite,
} from './invites.js';
import {createTeam, leaveTeam, removeMember, renameTeam} from './membership.js';
import {getTeamOverview} from './queries.js';

const tags = ['Teams'];
const response = {200: teamOverviewResponse};

const removalSchema = z.object({
  removeFromCareTeams: z
    .boolean()
    .default(false)
    .describe('Also remove them from every care team that the caller is on'),
});

export default async function teamRoutes(app) {
  const {services} = app;

  app.get(
    '/team',
    {
      config: {access: anyPro},
      schema: {tags, summary: 'Your team, and team invites to you', response},
    },
    ({user}) => getTeamOverview(services, user),
  );

  app.post(
    '/team',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Create a team that you own',
        body: teamSchema,
        response,
      },
    },
    async ({user, body}) => {
      await createTeam(services, user, body.name);
      return getTeamOverview(services, user);
    },
  );

  app.patch(
    '/team',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Rename the team that you own',
        body: teamSchema,
        response,
      },
    },
    async ({user, body}) => {
      await renameTeam(services, user, body.name);
      return getTeamOverview(services, user);
    },
  );

  app.post(
    '/team/leave',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Leave your team, keeping your clients',
        response,
      },
    },
    async ({user}) => {
      await leaveTeam(services, user);
      return getTeamOverview(services, user);
    },
  );

  app.post(
    '/team/members/:id/remove',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Remove a member from the team that you own',
        params: byId,
        body: removalSchema,
        response,
      },
    },
    async ({user, params, body}) => {
      await removeMember(services, user, params.id, body);
      return getTeamOverview(services, user);
    },
  );

  app.post(
    '/team/invites',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Email a colleague an invite, or resend it',
        body: teamInviteSchema,
        response,
      },
    },
    async ({user, body}) => {
      await inviteToTeam(services, user, body.email);
      return getTeamOverview(services, user);
    },
  );

  app.delete(
    '/team/invites/:id',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Revoke an invite to your team',
        params: byId,
        response,
      },
    },
    async ({user, params}) => {
      await revokeTeamInvite(services, user, params.id);
      return getTeamOverview(services, user);
    },
  );

  app.post(
    '/team/invites/:id/accept',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Join the team that invited you',
        params: byId,
        response,
      },
    },
    async ({user, params}) => {
      await acceptTeamInvite(services, user, params.id);
      return getTeamOverview(services, user);
    },
  );

  app.post(
    '/team/invites/:id/decline',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Decline a team invite',
        params: byId,
        response,
      },
    },
    async ({user, params}) => {
      await declineTeamInvite(services, user, params.id);
      return getTeamOverview(services, user);
    },
  );
}
