import {api, clientTag} from '../api.js';
import {keepOffline} from '../saved/keepOffline.js';

// What a rule will do changes with its clients too.
const providesTags = ['Rules', 'Clients'];
const invalidatesTags = ['Rules'];

/** Shows a change at once, and takes it back if the server refuses it. */
const atOnce =
  (patchFor) =>
  (arg, {dispatch, queryFulfilled}) => {
    queryFulfilled.catch(
      dispatch(api.util.updateQueryData(...patchFor(arg))).undo,
    );
  };

const engagementApi = api
  .enhanceEndpoints({addTagTypes: ['Rules']})
  .injectEndpoints({
    endpoints: (build) => ({
      listRules: build.query({query: () => '/rules', providesTags}),
      previewRule: build.query({
        query: (body) => ({url: '/rules/preview', method: 'POST', body}),
      }),
      sentByRules: build.infiniteQuery({
        query: ({queryArg: {ruleId}, pageParam}) => ({
          url: '/rules/events',
          params: {ruleId, cursor: pageParam || undefined},
        }),
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: ({nextCursor}) => nextCursor,
        },
        providesTags,
      }),
      clientRules: build.query({
        query: (clientId) => `/clients/${clientId}/rules`,
        providesTags: (_rules, _error, clientId) => [
          'Rules',
          clientTag(clientId),
        ],
      }),
      saveRule: build.mutation({
        query: ({id, ...body}) =>
          id
            ? {url: `/rules/${id}`, method: 'PATCH', body}
            : {url: '/rules', method: 'POST', body},
        invalidatesTags,
        onQueryStarted: atOnce((changes) => [
          'listRules',
          undefined,
          (rules) => {
            rules.items = rules.items.map((rule) =>
              rule.id === changes.id
                ? {...rule, ...changes, next: undefined}
                : rule,
            );
          },
        ]),
      }),
      deleteRule: build.mutation({
        query: (id) => ({url: `/rules/${id}`, method: 'DELETE'}),
        invalidatesTags,
      }),
      addStarterRules: build.mutation({
        query: () => ({url: '/rules/starter', method: 'POST'}),
        invalidatesTags,
      }),
      leaveOutOfRules: build.mutation({
        query: ({clientId, ...body}) => ({
          url: `/clients/${clientId}/rules`,
          method: 'PATCH',
          body,
        }),
        invalidatesTags,
        onQueryStarted: atOnce(({clientId, leftOut}) => [
          'clientRules',
          clientId,
          (rules) => ({...rules, leftOut}),
        ]),
      }),
    }),
  });

keepOffline(engagementApi.endpoints.listRules);
keepOffline(engagementApi.endpoints.clientRules);

export const {
  useAddStarterRulesMutation,
  useClientRulesQuery,
  useDeleteRuleMutation,
  useLazyPreviewRuleQuery,
  useLeaveOutOfRulesMutation,
  useListRulesQuery,
  usePreviewRuleQuery,
  useSaveRuleMutation,
  useSentByRulesInfiniteQuery,
} = engagementApi;
