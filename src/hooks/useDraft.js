import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from './useServices.js';

/**
 * `[draft, setDraft, clearDraft]` for JSON that must survive a reload. The
 * draft is undefined while there is none; `setDraft` also takes an updater.
 */
export function useDraft(key) {
  const {drafts} = useServices();
  const draft = useSyncExternalStore(drafts.subscribe, () => drafts.get(key));
  const setDraft = useCallback(
    (next) => {
      drafts.set(
        key,
        typeof next === 'function' ? next(drafts.get(key)) : next,
      );
    },
    [drafts, key],
  );
  const clearDraft = useCallback(() => setDraft(undefined), [setDraft]);
  return [draft, setDraft, clearDraft];
}
