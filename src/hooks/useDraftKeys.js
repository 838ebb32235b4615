import {useSyncExternalStore} from 'react';
import {useServices} from './useServices.js';

/** The keys of the stored drafts that match `predicate`. */
export function useDraftKeys(predicate) {
  const {drafts} = useServices();
  // Serialised because useSyncExternalStore compares snapshots by identity.
  const keysJson = useSyncExternalStore(drafts.subscribe, () =>
    JSON.stringify(drafts.keys().filter(predicate)),
  );
  return JSON.parse(keysJson);
}
