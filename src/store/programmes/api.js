import {api, clientTag} from '../api.js';
import {
  getItems,
  invalidateClientAndList,
  provideClientTag,
} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';

export const programmesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProgrammes: build.query({
      query: (clientId) => ({url: '/programmes', params: {clientId}}),
      transformResponse: getItems,
      providesTags: provideClientTag,
    }),
    getProgramme: build.query({
      query: ({id, version}) => ({url: `/programmes/${id}`, params: {version}}),
      providesTags: (programme) =>
        programme ? [clientTag(programme.clientId)] : [],
    }),
    getPrescribing: build.query({
      query: (clientId) => `/clients/${clientId}/prescribing`,
      providesTags: provideClientTag,
    }),
    /** Without `baseVersion` it starts a programme. */
    saveProgramme: build.mutation({
      query: (body) =>
        body.baseVersion
          ? {url: `/programmes/${body.id}`, method: 'PUT', body}
          : {url: '/programmes', method: 'POST', body},
      invalidatesTags: invalidateClientAndList,
    }),
    deleteDraft: build.mutation({
      query: ({id}) => ({url: `/programmes/${id}`, method: 'DELETE'}),
      invalidatesTags: invalidateClientAndList,
    }),
    cancelSchedule: build.mutation({
      query: ({id}) => ({url: `/programmes/${id}/schedule`, method: 'DELETE'}),
      invalidatesTags: invalidateClientAndList,
    }),
  }),
});

keepOffline(programmesApi.endpoints.listProgrammes);
keepOffline(programmesApi.endpoints.getPrescribing);
keepOffline(programmesApi.endpoints.getProgramme, {
  when: ({version}) => !version,
});

const cached = (arg, value) => ({endpointName: 'getProgramme', arg, value});

/** Shows a save's answer as the latest version at once, and keeps the one before at hand. */
export const programmeSaved = (programme, earlier = programme) =>
  programmesApi.util.upsertQueryEntries([
    cached({id: programme.id}, programme),
    cached({id: earlier.id, version: earlier.version}, earlier),
  ]);

export const {
  useCancelScheduleMutation,
  useDeleteDraftMutation,
  useGetPrescribingQuery,
  useGetProgrammeQuery,
  useListProgrammesQuery,
  useSaveProgrammeMutation,
} = programmesApi;
