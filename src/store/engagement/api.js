import {api, clientTag} from '../api.js';
import {CURSOR_PAGINATION, updateOptimistically} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';

// What a rule will do changes with its clients too.
const providesTags = ['Rules', 'Clients'];
const invalidatesTags = ['Rules'];

// `next` is unknown until the server has computed it for the changed rule.
const applyRuleChanges = (rules, changes) => ({
  ...rules,
  items: rules.items.map((rule) =>
    rule.id === changes.id ? {...rule, ...changes, next: undefined} : rule,
  ),
});

const engagementApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRules: build.query({query: () => '/rules', providesTags}),
    previewRule: build.query({
      query: (body) => ({url: '/rules/preview', method: 'POST', body}),
    }),
    sentByRules: build.infiniteQuery({
      query: ({queryArg: {ruleId}, pageParam}) => ({
        url: '/rules/events',
        params: {ruleId, cursor: pageParam},
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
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
      onQueryStarted: (changes, lifecycle) =>
        updateOptimistically(lifecycle, 'listRules', undefined, (rules) =>
          applyRuleChanges(rules, changes),
        ),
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
      onQueryStarted: ({clientId, leftOut}, lifecycle) =>
        updateOptimistically(lifecycle, 'clientRules', clientId, (rules) => ({
          ...rules,
          leftOut,
        })),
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
