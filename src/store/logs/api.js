import {api, clientChangeTags, clientTag} from '../api.js';
import {keepOffline} from '../saved/keepOffline.js';

const PAGE_SIZES = {first: 5, later: 20};

const logsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listLogs: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({nextCursor}) => nextCursor,
      },
      query: ({queryArg: clientId, pageParam: cursor}) => ({
        url: '/logs',
        params: {
          clientId,
          cursor,
          limit: cursor ? PAGE_SIZES.later : PAGE_SIZES.first,
        },
      }),
      providesTags: (_pages, _error, clientId) => [clientTag(clientId)],
    }),
    getLog: build.query({
      query: (id) => `/logs/${id}`,
      providesTags: (log) => [log ? clientTag(log.clientId) : 'Clients'],
    }),
    openLog: build.mutation({
      query: ({id}) => ({url: `/logs/${id}/open`, method: 'POST'}),
      invalidatesTags: (_answer, _error, {clientId}) =>
        clientChangeTags(clientId),
    }),
  }),
});
keepOffline(logsApi.endpoints.getLog);

export const {useGetLogQuery, useListLogsInfiniteQuery, useOpenLogMutation} =
  logsApi;
