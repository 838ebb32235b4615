import {api, clientChangeTags} from '../api.js';
import {recordChange} from '../clients/api.js';
import {
  getItems,
  invalidateClientAndList,
  provideClientTag,
} from '../endpointOptions.js';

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
      transformResponse: getItems,
      providesTags: provideClientTag,
    }),
    answerSecondInvite: build.mutation({
      query: ({clientId, ...body}) => ({
        url: '/me/invites/answer',
        method: 'POST',
        body,
      }),
      invalidatesTags: invalidateClientAndList,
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
