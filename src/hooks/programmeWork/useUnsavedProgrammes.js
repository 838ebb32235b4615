import {useDraftKeys} from '../useDraftKeys.js';
import {parseNewWorkKey} from './unsavedWork.js';

/** `[{key, source}]` for each never-saved programme of `clientId` on this device. */
export function useUnsavedProgrammes(clientId) {
  const keys = useDraftKeys(
    (key) => parseNewWorkKey(key)?.clientId === clientId,
  );
  return keys.map((key) => ({
    key,
    source: parseNewWorkKey(key).source,
  }));
}
