import {api, clientTag} from '../api.js';
import {keepOffline} from '../saved/keepOffline.js';

const providesTags = (_result, _error, clientId) => [clientTag(clientId)];
const invalidatesTags = (_note, _error, {clientId}) => [clientTag(clientId)];

const notesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotes: build.query({
      query: (clientId) => `/clients/${clientId}/notes`,
      transformResponse: ({items}) => items,
      providesTags,
    }),
    getNoteSummary: build.query({
      query: (clientId) => `/clients/${clientId}/notes/summary`,
      providesTags,
    }),
    createNote: build.mutation({
      query: ({clientId, ...body}) => ({
        url: `/clients/${clientId}/notes`,
        method: 'POST',
        body,
      }),
      invalidatesTags,
    }),
    editNote: build.mutation({
      query: ({id, text}) => ({
        url: `/notes/${id}`,
        method: 'PUT',
        body: {text},
      }),
      invalidatesTags,
    }),
    shareNote: build.mutation({
      query: ({id}) => ({url: `/notes/${id}/share`, method: 'POST'}),
      invalidatesTags,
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
