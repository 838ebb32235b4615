// A professional's actions on one record.
import {api} from '../api.js';
import {
  CURSOR_PAGINATION,
  invalidateClientAndList,
  provideClientTag,
} from '../endpointOptions.js';

/** A mutation on one record. Its argument is `{clientId, …the body}`. */
export const buildRecordMutation = (build, method, path = '') =>
  build.mutation({
    query: ({clientId, ...body}) => ({
      url: `/clients/${clientId}${path}`,
      method,
      ...(method !== 'DELETE' && {body}),
    }),
    invalidatesTags: invalidateClientAndList,
  });

const recordApi = api.injectEndpoints({
  endpoints: (build) => ({
    accessHistory: build.infiniteQuery({
      query: ({queryArg: clientId, pageParam: cursor}) => ({
        url: `/clients/${clientId}/access-history`,
        params: {cursor},
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      providesTags: provideClientTag,
    }),
    changeClient: buildRecordMutation(build, 'PATCH'),
    deleteClient: buildRecordMutation(build, 'DELETE'),
    dismissReason: buildRecordMutation(build, 'POST', '/dismissals'),
    pauseClient: buildRecordMutation(build, 'POST', '/pause'),
    endPause: buildRecordMutation(build, 'DELETE', '/pause'),
    archiveClient: buildRecordMutation(build, 'POST', '/archive'),
    restoreClient: buildRecordMutation(build, 'POST', '/restore'),
  }),
});

export const {
  useAccessHistoryInfiniteQuery,
  useChangeClientMutation,
  useDeleteClientMutation,
  useDismissReasonMutation,
  usePauseClientMutation,
  useEndPauseMutation,
  useArchiveClientMutation,
  useRestoreClientMutation,
} = recordApi;
