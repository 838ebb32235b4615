import {api, clientTag} from '../api.js';
import {CURSOR_PAGINATION} from '../endpointOptions.js';

export const {useVersionsInfiniteQuery} = api.injectEndpoints({
  endpoints: (build) => ({
    versions: build.infiniteQuery({
      query: ({queryArg: {id}, pageParam}) => ({
        url: `/programmes/${id}/versions`,
        params: {cursor: pageParam},
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      providesTags: (_pages, _error, {clientId}) => [clientTag(clientId)],
    }),
  }),
});
