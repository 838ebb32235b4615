import {api} from '../api.js';

const importsApi = api.injectEndpoints({
  endpoints: (build) => ({
    importClients: build.mutation({
      query: (body) => ({url: '/imports', method: 'POST', body}),
      invalidatesTags: ['Clients'],
    }),
  }),
});

export const {useImportClientsMutation} = importsApi;
