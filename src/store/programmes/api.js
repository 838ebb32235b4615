import {api, clientChangeTags, clientTag} from '../api.js';
import {keepOffline} from '../saved/keepOffline.js';

const ofClient = (_answer, _error, clientId) => [clientTag(clientId)];
const clientChanged = (_answer, _error, {clientId}) =>
  clientChangeTags(clientId);

export const programmesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProgrammes: build.query({
      query: (clientId) => ({url: '/programmes', params: {clientId}}),
      transformResponse: ({items}) => items,
      providesTags: ofClient,
    }),
    getProgramme: build.query({
      query: ({id, version}) => ({url: `/programmes/${id}`, params: {version}}),
      providesTags: (programme) =>
        programme ? [clientTag(programme.clientId)] : [],
    }),
    getPrescribing: build.query({
      query: (clientId) => `/clients/${clientId}/prescribing`,
      providesTags: ofClient,
    }),
    /** Without `baseVersion` it starts a programme. */
    saveProgramme: build.mutation({
      query: (body) =>
        body.baseVersion
          ? {url: `/programmes/${body.id}`, method: 'PUT', body}
          : {url: '/programmes', method: 'POST', body},
      invalidatesTags: clientChanged,
    }),
    deleteDraft: build.mutation({
      query: ({id}) => ({url: `/programmes/${id}`, method: 'DELETE'}),
      invalidatesTags: clientChanged,
    }),
    cancelSchedule: build.mutation({
      query: ({id}) => ({url: `/programmes/${id}/schedule`, method: 'DELETE'}),
      invalidatesTags: clientChanged,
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
