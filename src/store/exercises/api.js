import {api} from '../api.js';
import {keepOffline} from '../saved/keepOffline.js';

const unlessFailed = (tags) => (_answer, error) => (error ? [] : tags);

const exercisesApi = api
  .enhanceEndpoints({addTagTypes: ['Exercises', 'Templates']})
  .injectEndpoints({
    endpoints: (build) => ({
      listExercises: build.query({
        query: () => '/exercises',
        transformResponse: ({items}) => items,
        providesTags: ['Exercises'],
      }),
      getExercise: build.query({
        query: (id) => `/exercises/${id}`,
        providesTags: ['Exercises'],
      }),
      getExerciseUsage: build.query({
        query: (id) => `/exercises/${id}/usage`,
        providesTags: ['Clients', 'Templates'],
      }),
      saveExercise: build.mutation({
        query: ({id, ...body}) =>
          id
            ? {url: `/exercises/${id}`, method: 'PATCH', body}
            : {url: '/exercises', method: 'POST', body},
        invalidatesTags: unlessFailed(['Exercises']),
      }),
      deleteExercise: build.mutation({
        query: (id) => ({url: `/exercises/${id}`, method: 'DELETE'}),
        invalidatesTags: unlessFailed(['Exercises']),
      }),
      addStarterSet: build.mutation({
        query: () => ({url: '/exercises/starter', method: 'POST'}),
        invalidatesTags: unlessFailed(['Exercises', 'Templates']),
      }),
    }),
  });

keepOffline(exercisesApi.endpoints.listExercises);

export const {
  useAddStarterSetMutation,
  useDeleteExerciseMutation,
  useGetExerciseQuery,
  useGetExerciseUsageQuery,
  useListExercisesQuery,
  useSaveExerciseMutation,
} = exercisesApi;
