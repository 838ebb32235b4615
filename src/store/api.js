import {createApi} from '@reduxjs/toolkit/query/react';
import {plainError} from '../services/http.js';

async function baseQuery(call, {extra}) {
  try {
    const options = typeof call === 'string' ? {url: call} : call;
    return {data: await extra.http.request(options)};
  } catch (error) {
    return {error: plainError(error)};
  }
}

/** Each subject injects its endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'AwayNotice',
    'Client',
    'Clients',
    'Devices',
    'Exercises',
    'Passkeys',
    'Rules',
    'Team',
    'Templates',
    'Thread',
    'Threads',
  ],
  keepUnusedDataFor: 30 * 60,
  refetchOnMountOrArgChange: 10,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

/** What every query about one client provides. */
export const clientTag = (id) => ({type: 'Client', id});

/** What a change to one client's record invalidates. */
export const clientChangeTags = (id) => [clientTag(id), 'Clients'];
