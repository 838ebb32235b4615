import reject from 'lodash/reject.js';
import {byName} from '../../../domain/exercises/search.js';
import {api} from '../api.js';
import {getItems, waitForData} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';

const unlessFailed = (tags) => (_answer, error) => (error ? [] : tags);

/** Returns an `onQueryStarted` that patches the cached list on success, before it is refetched. */
const updateListOnSuccess =
  (recipe) =>
  async (arg, {dispatch, queryFulfilled}) => {
    const data = await waitForData(queryFulfilled);
    if (data === undefined) return;
    dispatch(
      api.util.updateQueryData('listExercises', undefined, (list) =>
        recipe(list, data, arg),
      ),
    );
  };

const exercisesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listExercises: build.query({
      query: () => '/exercises',
      transformResponse: getItems,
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
      onQueryStarted: updateListOnSuccess((list, saved) =>
        saved.deletedAt
          ? list
          : [...reject(list, {id: saved.id}), saved].sort(byName),
      ),
      invalidatesTags: unlessFailed(['Exercises']),
    }),
    deleteExercise: build.mutation({
      query: (id) => ({url: `/exercises/${id}`, method: 'DELETE'}),
      onQueryStarted: updateListOnSuccess((list, _answer, id) =>
        reject(list, {id}),
      ),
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
