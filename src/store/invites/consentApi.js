// The invites that a client receives after joining.
import {api} from '../api.js';
import {
  getItems,
  invalidateClientAndList,
  provideClientTag,
} from '../endpointOptions.js';

const consentApi = api.injectEndpoints({
  endpoints: (build) => ({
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

export const {useListSecondInvitesQuery, useAnswerSecondInviteMutation} =
  consentApi;
