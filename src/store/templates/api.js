import {api, clientTag} from '../api.js';
import {getItems} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';

const tags = ['Templates'];

const templatesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTemplates: build.query({
      query: () => '/templates',
      transformResponse: getItems,
      providesTags: tags,
    }),
    getTemplate: build.query({
      query: (id) => `/templates/${id}`,
      providesTags: tags,
    }),
    createTemplate: build.mutation({
      query: (body) => ({url: '/templates', method: 'POST', body}),
      invalidatesTags: tags,
    }),
    changeTemplate: build.mutation({
      query: ({id, ...body}) => ({
        url: `/templates/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: tags,
    }),
    deleteTemplate: build.mutation({
      query: (id) => ({url: `/templates/${id}`, method: 'DELETE'}),
      invalidatesTags: tags,
    }),
    applyTemplate: build.mutation({
      query: ({id, ...body}) => ({
        url: `/templates/${id}/apply`,
        method: 'POST',
        body,
      }),
      invalidatesTags: (_answer, _error, {clientIds}) => [
        'Clients',
        ...clientIds.map(clientTag),
      ],
    }),
  }),
});

keepOffline(templatesApi.endpoints.listTemplates);
keepOffline(templatesApi.endpoints.getTemplate);

export const {
  useApplyTemplateMutation,
  useChangeTemplateMutation,
  useCreateTemplateMutation,
  useDeleteTemplateMutation,
  useGetTemplateQuery,
  useListTemplatesQuery,
} = templatesApi;
