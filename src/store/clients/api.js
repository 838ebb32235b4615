import sortBy from 'lodash/sortBy.js';
import {fold} from '../../../domain/search.js';
import {api, clientChangeTags, clientTag} from '../api.js';
import {keepOffline} from '../saved/keepOffline.js';
import {clientsListed} from '../saved/slice.js';

/** A mutation on one record. Its argument is `{clientId, …the body}`. */
export const recordChange = (build, method, path = '') =>
  build.mutation({
    query: ({clientId, ...body}) => ({
      url: `/clients/${clientId}${path}`,
      method,
      ...(method !== 'DELETE' && {body}),
    }),
    invalidatesTags: (_answer, _error, {clientId}) =>
      clientChangeTags(clientId),
  });

export const clientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listClients: build.query({
      async queryFn(_arg, {dispatch}, _options, call) {
        const {data, error} = await call('/clients');
        if (error) return {error};
        dispatch(clientsListed(data.items.map(({id}) => id)));
        return {data: sortBy(data.items, ({name}) => fold(name), 'id')};
      },
      providesTags: ['Clients'],
    }),
    getClient: build.query({
      query: (clientId) => `/clients/${clientId}`,
      providesTags: (_client, _error, clientId) => [clientTag(clientId)],
    }),
    accessHistory: build.infiniteQuery({
      query: ({queryArg: clientId, pageParam: cursor}) => ({
        url: `/clients/${clientId}/access-history`,
        params: cursor ? {cursor} : undefined,
      }),
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: ({nextCursor}) => nextCursor,
      },
      providesTags: (_pages, _error, clientId) => [clientTag(clientId)],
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
