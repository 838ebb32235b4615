import {api, clientTag} from '../api.js';

export const {useVersionsInfiniteQuery} = api.injectEndpoints({
  endpoints: (build) => ({
    versions: build.infiniteQuery({
      query: ({queryArg: {id}, pageParam}) => ({
        url: `/programmes/${id}/versions`,
        params: {cursor: pageParam || undefined},
      }),
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: ({nextCursor}) => nextCursor,
      },
      providesTags: (_pages, _error, {clientId}) => [clientTag(clientId)],
    }),
  }),
});
