import isEqual from 'lodash/isEqual.js';
import {api} from '../api.js';
import {deleteOrphanedDrafts} from '../drafts/cleanup.js';
import {waitForData} from '../endpointOptions.js';
import {clientsListed} from '../saved/slice.js';

/** The fields of `clients` that the thread list depends on. */
const getThreadFields = (clients) =>
  clients.map(({id, name, status, deletionRequestedAt}) => [
    id,
    name,
    status,
    deletionRequestedAt,
  ]);

/**
 * The client list's `onQueryStarted`. The list is the authority on access, so it
 * evicts the offline records and drafts of every client that it omits.
 */
export async function reconcileWithClientList(
  _arg,
  {dispatch, extra, getCacheEntry, queryFulfilled},
) {
  const {device, drafts, onStorageError} = extra;
  const previousClients = getCacheEntry().data;
  // A draft created during the request may belong to a client newer than the response.
  const draftKeys = drafts.keys();

  const clients = await waitForData(queryFulfilled);
  if (!clients) return;

  dispatch(clientsListed(clients.map(({id}) => id)));
  if (
    previousClients &&
    !isEqual(getThreadFields(previousClients), getThreadFields(clients))
  ) {
    dispatch(api.util.invalidateTags(['Threads']));
  }
  await deleteOrphanedDrafts({device, drafts}, draftKeys, clients).catch(
    onStorageError,
  );
}
