import {api} from '../api.js';

const templatesApi = api
  .enhanceEndpoints({addTagTypes: ['Templates']})
  .injectEndpoints({
    endpoints: (build) => ({
      getTemplate: build.query({
        query: (id) => `/templates/${id}`,
        providesTags: ['Templates'],
      }),
    }),
  });

export const {useGetTemplateQuery} = templatesApi;
