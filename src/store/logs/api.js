import {api, clientTag} from '../api.js';
import {
  CURSOR_PAGINATION,
  invalidateClientAndList,
  provideClientTag,
} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';

const PAGE_SIZES = {first: 5, later: 20};

const logsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listLogs: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: clientId, pageParam: cursor}) => ({
        url: '/logs',
        params: {
          clientId,
          cursor,
          limit: cursor ? PAGE_SIZES.later : PAGE_SIZES.first,
        },
      }),
      providesTags: provideClientTag,
    }),
    getLog: build.query({
      query: (id) => `/logs/${id}`,
      providesTags: (log) => [log ? clientTag(log.clientId) : 'Clients'],
    }),
    openLog: build.mutation({
      query: ({id}) => ({url: `/logs/${id}/open`, method: 'POST'}),
      invalidatesTags: invalidateClientAndList,
    }),
  }),
});
keepOffline(logsApi.endpoints.getLog);

export const {
  useGetLogQuery,
  useLazyGetLogQuery,
  useListLogsInfiniteQuery,
  useOpenLogMutation,
} = logsApi;
