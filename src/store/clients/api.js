import sortBy from 'lodash/sortBy.js';
import {fold} from '../../../domain/search.js';
import {api} from '../api.js';
import {
  CURSOR_PAGINATION,
  invalidateClientAndList,
  provideClientTag,
} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';
import {reconcileWithClientList} from './reconcile.js';

/** A mutation on one record. Its argument is `{clientId, …the body}`. */
export const recordChange = (build, method, path = '') =>
  build.mutation({
    query: ({clientId, ...body}) => ({
      url: `/clients/${clientId}${path}`,
      method,
      ...(method !== 'DELETE' && {body}),
    }),
    invalidatesTags: invalidateClientAndList,
  });

export const clientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listClients: build.query({
      query: () => '/clients',
      transformResponse: ({items}) =>
        sortBy(items, ({name}) => fold(name), 'id'),
      onQueryStarted: reconcileWithClientList,
      providesTags: ['Clients'],
    }),
    getClient: build.query({
      query: (clientId) => `/clients/${clientId}`,
      providesTags: provideClientTag,
    }),
    accessHistory: build.infiniteQuery({
      query: ({queryArg: clientId, pageParam: cursor}) => ({
        url: `/clients/${clientId}/access-history`,
        params: {cursor},
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      providesTags: provideClientTag,
    }),
    changeClient: recordChange(build, 'PATCH'),
    deleteClient: recordChange(build, 'DELETE'),
    dismissReason: recordChange(build, 'POST', '/dismissals'),
    pauseClient: recordChange(build, 'POST', '/pause'),
    endPause: recordChange(build, 'DELETE', '/pause'),
    archiveClient: recordChange(build, 'POST', '/archive'),
    restoreClient: recordChange(build, 'POST', '/restore'),
  }),
});

keepOffline(clientsApi.endpoints.listClients, {essential: true});
keepOffline(clientsApi.endpoints.getClient);

export const {
  useListClientsQuery,
  useGetClientQuery,
  useAccessHistoryInfiniteQuery,
  useChangeClientMutation,
  useDeleteClientMutation,
  useDismissReasonMutation,
  usePauseClientMutation,
  useEndPauseMutation,
  useArchiveClientMutation,
  useRestoreClientMutation,
} = clientsApi;
