import {useDraft} from '../../hooks/index.js';
import {getMessageDraftKey} from '../../store/drafts/keys.js';

const EMPTY = {text: '', photo: null};

/** `[{text, photo}, change]`. An empty draft isn't kept, so it never counts as unsaved work. */
export function useMessageDraft(threadId) {
  const [draft = EMPTY, setDraft] = useDraft(getMessageDraftKey(threadId));
  const change = (changes) =>
    setDraft((before = EMPTY) => {
      const next = {...before, ...changes};
      return next.text || next.photo ? next : undefined;
    });
  return [draft, change];
}
