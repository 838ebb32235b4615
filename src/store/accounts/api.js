import {api} from '../api.js';
import {waitForData} from '../endpointOptions.js';
import {userChanged} from '../session/slice.js';
import {askDevice} from './passkeyPrompt.js';

const posting = (url) => ({query: (body) => ({url, method: 'POST', body})});

/** `onQueryStarted` for a mutation whose response is the user. */
async function storeUser(_arg, {dispatch, queryFulfilled}) {
  const user = await waitForData(queryFulfilled);
  if (user) dispatch(userChanged(user));
}

const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeAccount: build.mutation({
      query: (body) => ({url: '/me', method: 'PATCH', body}),
      onQueryStarted: storeUser,
      invalidatesTags: ['Client'],
    }),
    requestProof: build.mutation(posting('/me/proof/request')),
    verifyProof: build.mutation(posting('/me/proof/verify')),
    requestEmailChange: build.mutation(posting('/me/email/request')),
    verifyEmailChange: build.mutation({
      ...posting('/me/email/verify'),
      onQueryStarted: storeUser,
    }),
    listPasskeys: build.query({
      query: () => '/me/passkeys',
      providesTags: ['Passkeys'],
    }),
    beginPasskey: build.mutation(posting('/me/passkeys/options')),
    finishPasskey: build.mutation({
      ...posting('/me/passkeys'),
      invalidatesTags: ['Passkeys'],
    }),
    removePasskey: build.mutation({
      query: (id) => ({url: `/me/passkeys/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Passkeys'],
    }),
  }),
});

/** Resolves to the new passkey, or to null if the user cancels. */
export const addPasskey =
  () =>
  async (dispatch, _, {device}) => {
    const {beginPasskey, finishPasskey} = accountsApi.endpoints;
    const options = await dispatch(beginPasskey.initiate()).unwrap();
    const made = await askDevice(() => device.passkeys.create(options));
    if (!made) return null;
    return dispatch(
      finishPasskey.initiate({...made, deviceName: device.name}),
    ).unwrap();
  };

export const {
  useChangeAccountMutation,
  useRequestProofMutation,
  useVerifyProofMutation,
  useRequestEmailChangeMutation,
  useVerifyEmailChangeMutation,
  useListPasskeysQuery,
  useRemovePasskeyMutation,
} = accountsApi;
