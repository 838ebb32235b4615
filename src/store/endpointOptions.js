// Endpoint options that several subjects share.
import {api, clientChangeTags, clientTag} from './api.js';

/** `transformResponse` for a list that has one page. */
export const getItems = ({items}) => items;

/** `infiniteQueryOptions` for a list whose page parameter is the server's cursor. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: ({nextCursor}) => nextCursor,
};

/** `providesTags` for a query whose argument is a client's id. */
export const provideClientTag = (_data, _error, clientId) => [
  clientTag(clientId),
];

/** `invalidatesTags` for a mutation whose argument has `clientId`. */
export const invalidateClient = (_data, _error, {clientId}) => [
  clientTag(clientId),
];

/** Like `invalidateClient`, for a change that the client list shows too. */
export const invalidateClientAndList = (_data, _error, {clientId}) =>
  clientChangeTags(clientId);

/** In `onQueryStarted`: the response, or undefined on failure, which the caller's hook reports. */
export const waitForData = (queryFulfilled) =>
  queryFulfilled.then(
    ({data}) => data,
    () => undefined,
  );

/** In `onQueryStarted`: applies `recipe` to a cached query, and reverts it on failure. */
export function updateOptimistically(
  {dispatch, queryFulfilled},
  endpointName,
  arg,
  recipe,
) {
  const {undo} = dispatch(api.util.updateQueryData(endpointName, arg, recipe));
  queryFulfilled.catch(undo);
}
