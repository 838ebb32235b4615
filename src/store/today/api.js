import {mediaToKeep} from '../../../domain/today/prescription.js';
import {api, clientTag} from '../api.js';
import {waitForData} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';

const todayApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Without `clientId`, the signed-in client's own. */
    getPlan: build.query({
      query: ({clientId, date}) => ({
        url: clientId ? `/clients/${clientId}/today` : '/today',
        params: {date},
      }),
      providesTags: (_plan, _error, {clientId}) => [
        clientId ? clientTag(clientId) : 'Clients',
      ],
      async onQueryStarted({clientId, date}, {extra, queryFulfilled}) {
        if (clientId || date) return;
        // The retry bar reports a failed load, and the next load fetches any media still missing.
        const plan = await waitForData(queryFulfilled);
        if (plan) await extra.device.media.keep(mediaToKeep(plan));
      },
    }),
  }),
});
keepOffline(todayApi.endpoints.getPlan, {
  essential: true,
  when: ({clientId, date}) => !clientId && !date,
});

export const {getPlan} = todayApi.endpoints;
export const {useGetPlanQuery} = todayApi;
