import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../domain/names.js';
import {useUser} from '../../hooks/index.js';
import {useMessageDraft} from './useMessageDraft.js';

/** `insertGreeting` starts the thread's draft with a greeting, unless `hasDraftText`. */
export function useGreeting(thread) {
  const {t} = useTranslation();
  const {role} = useUser();
  const [draft, updateDraft] = useMessageDraft(thread.id);
  const greeting = t(role === 'pro' ? 'messages.hello' : 'messages.helloTeam', {
    name: getFirstName(thread.clientName),
  });
  return {
    hasDraftText: draft.text !== '',
    insertGreeting: () => updateDraft({text: draft.text || greeting}),
  };
}
