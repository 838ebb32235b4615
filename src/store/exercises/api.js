import reject from 'lodash/reject.js';
import {byName} from '../../../domain/exercises/search.js';
import {api} from '../api.js';
import {keepOffline} from '../saved/keepOffline.js';

const unlessFailed = (tags) => (_answer, error) => (error ? [] : tags);

/** Shows a confirmed change in the list without waiting for it to load again. */
const changingList =
  (change) =>
  (arg, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) =>
        dispatch(
          api.util.updateQueryData('listExercises', undefined, (list) =>
            change(list, data, arg),
          ),
        ),
      // Whoever started the call shows its error.
      () => null,
    );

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
        onQueryStarted: changingList((list, saved) =>
          saved.deletedAt
            ? list
            : [...reject(list, {id: saved.id}), saved].sort(byName),
        ),
        invalidatesTags: unlessFailed(['Exercises']),
      }),
      deleteExercise: build.mutation({
        query: (id) => ({url: `/exercises/${id}`, method: 'DELETE'}),
        onQueryStarted: changingList((list, _answer, id) => reject(list, {id})),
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
