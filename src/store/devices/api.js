import {api} from '../api.js';

const devicesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDevices: build.query({
      query: () => '/me/sessions',
      providesTags: ['Devices'],
    }),
    signOutDevice: build.mutation({
      query: (id) => ({url: `/me/sessions/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Devices'],
    }),
    signOutOtherDevices: build.mutation({
      query: () => ({url: '/me/sessions', method: 'DELETE'}),
      invalidatesTags: ['Devices'],
    }),
  }),
});

export const {
  useListDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} = devicesApi;
