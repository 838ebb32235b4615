import {api} from '../api.js';
import {updateOptimistically} from '../endpointOptions.js';

const url = '/me/notifications';

const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotificationSettings: build.query({query: () => url}),
    changeNotificationSettings: build.mutation({
      query: (body) => ({url, method: 'PATCH', body}),
      onQueryStarted: (changes, lifecycle) =>
        updateOptimistically(
          lifecycle,
          'getNotificationSettings',
          undefined,
          (settings) => ({...settings, ...changes}),
        ),
    }),
  }),
});

export const {
  useGetNotificationSettingsQuery,
  useChangeNotificationSettingsMutation,
} = notificationsApi;
