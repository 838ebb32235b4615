import {api, clientChangeTags, clientTag} from '../api.js';
import {recordChange} from '../clients/api.js';

const invitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    inviteClient: build.mutation({
      query: (body) => ({url: '/invites', method: 'POST', body}),
      invalidatesTags: (invite) =>
        invite ? clientChangeTags(invite.clientId) : [],
    }),
    replaceInvite: recordChange(build, 'PUT', '/invite'),
    revokeInvite: recordChange(build, 'DELETE', '/invite'),
    emailInvite: recordChange(build, 'POST', '/invite/email'),
    detachAccount: recordChange(build, 'POST', '/detach'),
    listSecondInvites: build.query({
      query: () => '/me/invites',
      transformResponse: ({items}) => items,
      providesTags: (_invites, _error, clientId) => [clientTag(clientId)],
    }),
    answerSecondInvite: build.mutation({
      query: ({clientId, ...body}) => ({
        url: '/me/invites/answer',
        method: 'POST',
        body,
      }),
      invalidatesTags: (_answer, _error, {clientId}) =>
        clientChangeTags(clientId),
    }),
  }),
});

export const {
  useInviteClientMutation,
  useReplaceInviteMutation,
  useRevokeInviteMutation,
  useEmailInviteMutation,
  useDetachAccountMutation,
  useListSecondInvitesQuery,
  useAnswerSecondInviteMutation,
} = invitesApi;
