import {api} from '../api.js';
import {
  getItems,
  invalidateClient,
  provideClientTag,
} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';

const notesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotes: build.query({
      query: (clientId) => `/clients/${clientId}/notes`,
      transformResponse: getItems,
      providesTags: provideClientTag,
    }),
    getNoteSummary: build.query({
      query: (clientId) => `/clients/${clientId}/notes/summary`,
      providesTags: provideClientTag,
    }),
    createNote: build.mutation({
      query: ({clientId, ...body}) => ({
        url: `/clients/${clientId}/notes`,
        method: 'POST',
        body,
      }),
      invalidatesTags: invalidateClient,
    }),
    editNote: build.mutation({
      query: ({id, text}) => ({
        url: `/notes/${id}`,
        method: 'PUT',
        body: {text},
      }),
      invalidatesTags: invalidateClient,
    }),
    shareNote: build.mutation({
      query: ({id}) => ({url: `/notes/${id}/share`, method: 'POST'}),
      invalidatesTags: invalidateClient,
    }),
  }),
});

keepOffline(notesApi.endpoints.listNotes);
keepOffline(notesApi.endpoints.getNoteSummary);

export const {
  useListNotesQuery,
  useGetNoteSummaryQuery,
  useCreateNoteMutation,
  useEditNoteMutation,
  useShareNoteMutation,
} = notesApi;
