import {useEffect, useRef, useState} from 'react';
import {useDraft} from '../../../hooks/index.js';

/** Keeps a form's unsaved values through a reload. Returns the function that forgets them for good. */
export function useKeptDraft({reset, subscribe}, key) {
  const [draft, setDraft, clearDraft] = useDraft(key);
  const [restored] = useState(draft);
  const stopKeeping = useRef(null);

  useEffect(() => {
    if (restored)
      reset(restored, {keepDefaultValues: true, keepDirtyValues: false});
    stopKeeping.current = subscribe({
      formState: {values: true, isDirty: true},
      callback: ({values, isDirty}) =>
        setDraft(isDirty ? {...values} : undefined),
    });
    return stopKeeping.current;
  }, [restored, reset, subscribe, setDraft]);

  return () => {
    stopKeeping.current();
    clearDraft();
  };
}
