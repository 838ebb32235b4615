import {api, clientTag} from '../api.js';
import {keepOffline} from '../saved/keepOffline.js';

const progressApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProgress: build.query({
      query: ({clientId, weekCount}) => ({
        url: `/clients/${clientId}/progress`,
        params: {weeks: weekCount},
      }),
      providesTags: (_progress, _error, {clientId}) => [clientTag(clientId)],
    }),
  }),
});
keepOffline(progressApi.endpoints.getProgress);

export const {useGetProgressQuery} = progressApi;
