import sortBy from 'lodash/sortBy.js';
import {fold} from '../../../domain/search.js';
import {api} from '../api.js';
import {provideClientTag} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';
import {reconcileWithClientList} from './reconcile.js';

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
  }),
});

keepOffline(clientsApi.endpoints.listClients, {essential: true});
keepOffline(clientsApi.endpoints.getClient);

export const {useListClientsQuery, useGetClientQuery} = clientsApi;
