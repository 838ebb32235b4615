import {api} from '../api.js';
import {
  getItems,
  invalidateClient,
  provideClientTag,
} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';

/** A mutation whose argument is `{clientId, ...fields}`; `toRequest` receives `fields`. */
const buildMutation = (build, toRequest) =>
  build.mutation({
    query: ({clientId, ...fields}) => toRequest(fields, clientId),
    invalidatesTags: invalidateClient,
  });

const measuresApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMeasures: build.query({
      query: (clientId) => `/clients/${clientId}/measures`,
      transformResponse: getItems,
      providesTags: provideClientTag,
    }),
    createMeasure: buildMutation(build, (body, clientId) => ({
      url: `/clients/${clientId}/measures`,
      method: 'POST',
      body,
    })),
    updateMeasure: buildMutation(build, ({measureId, ...body}) => ({
      url: `/measures/${measureId}`,
      method: 'PUT',
      body,
    })),
    deleteMeasure: buildMutation(build, ({measureId}) => ({
      url: `/measures/${measureId}`,
      method: 'DELETE',
    })),
    addMeasureValue: buildMutation(build, ({measureId, ...body}) => ({
      url: `/measures/${measureId}/values`,
      method: 'POST',
      body,
    })),
    updateMeasureValue: buildMutation(
      build,
      ({measureId, valueId, ...body}) => ({
        url: `/measures/${measureId}/values/${valueId}`,
        method: 'PUT',
        body,
      }),
    ),
    deleteMeasureValue: buildMutation(build, ({measureId, valueId}) => ({
      url: `/measures/${measureId}/values/${valueId}`,
      method: 'DELETE',
    })),
  }),
});

keepOffline(measuresApi.endpoints.listMeasures);

export const {
  useListMeasuresQuery,
  useCreateMeasureMutation,
  useUpdateMeasureMutation,
  useDeleteMeasureMutation,
  useAddMeasureValueMutation,
  useUpdateMeasureValueMutation,
  useDeleteMeasureValueMutation,
} = measuresApi;
