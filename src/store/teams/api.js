import {api, clientTag} from '../api.js';
import {keepOffline} from '../saved/keepOffline.js';
import {checkSession} from '../session/thunks.js';

/** Team membership also determines `user.teamId` and which notes and templates are visible. */
const buildTeamMutation = (build, query) =>
  build.mutation({
    query,
    invalidatesTags: ['Team', 'Templates', 'Client', 'Clients'],
    async onQueryStarted(_arg, {dispatch, queryFulfilled}) {
      await Promise.allSettled([queryFulfilled]);
      dispatch(checkSession());
    },
  });

const getCareTeamTags = (clientIds) => [
  'Team',
  'Clients',
  ...clientIds.map(clientTag),
];

const teamsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTeam: build.query({query: () => '/team', providesTags: ['Team']}),
    createTeam: buildTeamMutation(build, (body) => ({
      url: '/team',
      method: 'POST',
      body,
    })),
    renameTeam: buildTeamMutation(build, (body) => ({
      url: '/team',
      method: 'PATCH',
      body,
    })),
    leaveTeam: buildTeamMutation(build, () => ({
      url: '/team/leave',
      method: 'POST',
    })),
    removeTeamMember: buildTeamMutation(build, ({memberId, ...body}) => ({
      url: `/team/members/${memberId}/remove`,
      method: 'POST',
      body,
    })),
    inviteToTeam: buildTeamMutation(build, (body) => ({
      url: '/team/invites',
      method: 'POST',
      body,
    })),
    revokeTeamInvite: buildTeamMutation(build, (inviteId) => ({
      url: `/team/invites/${inviteId}`,
      method: 'DELETE',
    })),
    acceptTeamInvite: buildTeamMutation(build, (inviteId) => ({
      url: `/team/invites/${inviteId}/accept`,
      method: 'POST',
    })),
    declineTeamInvite: buildTeamMutation(build, (inviteId) => ({
      url: `/team/invites/${inviteId}/decline`,
      method: 'POST',
    })),

    addToCareTeam: build.mutation({
      query: ({clientId, proId}) => ({
        url: `/clients/${clientId}/care-team`,
        method: 'POST',
        body: {proId},
      }),
      invalidatesTags: (_result, _error, {clientId}) =>
        getCareTeamTags([clientId]),
    }),
    removeFromCareTeam: build.mutation({
      query: ({clientId, proId}) => ({
        url: `/clients/${clientId}/care-team/${proId}`,
        method: 'DELETE',
      }),
      invalidatesTags: (_result, _error, {clientId}) =>
        getCareTeamTags([clientId]),
    }),
    takeBack: build.mutation({
      query: (body) => ({url: '/take-backs', method: 'POST', body}),
      invalidatesTags: (_result, _error, {clientIds}) =>
        getCareTeamTags(clientIds),
    }),
    handOver: build.mutation({
      query: (body) => ({url: '/hand-overs', method: 'POST', body}),
      invalidatesTags: (_result, _error, {clientIds}) =>
        getCareTeamTags(clientIds),
    }),
  }),
});

keepOffline(teamsApi.endpoints.getTeam);

export const {
  useGetTeamQuery,
  useCreateTeamMutation,
  useRenameTeamMutation,
  useLeaveTeamMutation,
  useRemoveTeamMemberMutation,
  useInviteToTeamMutation,
  useRevokeTeamInviteMutation,
  useAcceptTeamInviteMutation,
  useDeclineTeamInviteMutation,
  useAddToCareTeamMutation,
  useRemoveFromCareTeamMutation,
  useHandOverMutation,
  useTakeBackMutation,
} = teamsApi;
