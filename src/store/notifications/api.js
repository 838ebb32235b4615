import {api} from '../api.js';

const url = '/me/notifications';

const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotificationSettings: build.query({query: () => url}),
    changeNotificationSettings: build.mutation({
      query: (body) => ({url, method: 'PATCH', body}),
      // A switch moves at once, and moves back if the save fails.
      onQueryStarted(changes, {dispatch, queryFulfilled}) {
        const {undo} = dispatch(
          api.util.updateQueryData(
            'getNotificationSettings',
            undefined,
            (settings) => Object.assign(settings, changes),
          ),
        );
        queryFulfilled.catch(undo);
      },
    }),
  }),
});

export const {
  useGetNotificationSettingsQuery,
  useChangeNotificationSettingsMutation,
} = notificationsApi;
