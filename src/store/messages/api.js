import {original} from '@reduxjs/toolkit';
import sumBy from 'lodash/sumBy.js';
import {mergeMessages, PAGE_SIZE} from '../../../domain/messages/thread.js';
import {api, clientTag} from '../api.js';
import {getItems} from '../endpointOptions.js';
import {keepOffline} from '../saved/keepOffline.js';

export const threadTag = (id) => ({type: 'Thread', id});

/** The cached thread's messages with these among them. */
export const messagesWith = (cached, arrived) =>
  mergeMessages(original(cached).messages, arrived);

export const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listThreads: build.query({
      query: () => '/threads',
      transformResponse: getItems,
      providesTags: ['Threads'],
    }),
    /** A thread with its `messages`, newest first. */
    getThread: build.query({
      async queryFn(id, _api, _options, call) {
        const [thread, page] = await Promise.all([
          call(`/threads/${id}`),
          call(`/threads/${id}/messages`),
        ]);
        const error = thread.error ?? page.error;
        return error
          ? {error}
          : {data: {...thread.data, messages: page.data.items}};
      },
      merge: (cached, fresh) => ({
        ...fresh,
        messages: messagesWith(cached, fresh.messages),
      }),
      providesTags: (thread, _error, id) => [
        threadTag(id),
        thread && clientTag(thread.clientId),
      ],
    }),
    loadOlderMessages: build.mutation({
      async queryFn({id, cursor}, {dispatch}, _options, call) {
        const {data, error} = await call({
          url: `/threads/${id}/messages`,
          params: {cursor},
        });
        if (error) return {error};
        dispatch(
          api.util.updateQueryData('getThread', id, (thread) => {
            thread.messages = messagesWith(thread, data.items);
          }),
        );
        return {data: null};
      },
    }),
    getAwayNotice: build.query({
      query: () => '/me/away-notice',
      providesTags: ['AwayNotice'],
    }),
    saveAwayNotice: build.mutation({
      query: (body) => ({url: '/me/away-notice', method: 'PUT', body}),
      invalidatesTags: ['AwayNotice'],
    }),
  }),
});

keepOffline(messagesApi.endpoints.listThreads);
keepOffline(messagesApi.endpoints.getThread, {
  trim: (thread) => ({
    ...thread,
    messages: thread.messages.slice(0, PAGE_SIZE),
  }),
});

export const {
  useListThreadsQuery,
  useGetThreadQuery,
  useLoadOlderMessagesMutation,
  useGetAwayNoticeQuery,
  useSaveAwayNoticeMutation,
} = messagesApi;

const totalUnread = ({data}) => ({total: sumBy(data, 'unreadCount')});

export const useUnreadTotal = () =>
  useListThreadsQuery(undefined, {selectFromResult: totalUnread}).total;
