import {api, clientChangeTags} from '../api.js';
import {buildRecordMutation} from '../clients/recordApi.js';

const invitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    inviteClient: build.mutation({
      query: (body) => ({url: '/invites', method: 'POST', body}),
      invalidatesTags: (invite) =>
        invite ? clientChangeTags(invite.clientId) : [],
    }),
    replaceInvite: buildRecordMutation(build, 'PUT', '/invite'),
    revokeInvite: buildRecordMutation(build, 'DELETE', '/invite'),
    emailInvite: buildRecordMutation(build, 'POST', '/invite/email'),
    detachAccount: buildRecordMutation(build, 'POST', '/detach'),
  }),
});

export const {
  useInviteClientMutation,
  useReplaceInviteMutation,
  useRevokeInviteMutation,
  useEmailInviteMutation,
  useDetachAccountMutation,
} = invitesApi;
