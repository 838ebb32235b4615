import {useSyncExternalStore} from 'react';
import {useServices} from '../index.js';
import {parseNewWorkKey} from './unsavedWork.js';

/** `[{key, source}]` for each never-saved programme of `clientId` on this device. */
export function useUnsavedProgrammes(clientId) {
  const {drafts} = useServices();
  // Serialised because useSyncExternalStore compares snapshots by identity.
  const keysJson = useSyncExternalStore(drafts.subscribe, () =>
    JSON.stringify(
      drafts
        .keys()
        .filter((key) => parseNewWorkKey(key)?.clientId === clientId),
    ),
  );
  return JSON.parse(keysJson).map((key) => ({
    key,
    source: parseNewWorkKey(key).source,
  }));
}
