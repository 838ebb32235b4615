import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectEnding, selectUser} from '../store/session/slice.js';
import {signOut} from '../store/session/thunks.js';
import {useConfirm} from './useOverlays.js';
import {useServices} from './useServices.js';

export const useUser = () => useSelector(selectUser);

/** `{reason: 'expired' | 'deleted', message}` if the server ended the sign-in. */
export function useSignInNotice() {
  const ending = useSelector(selectEnding);
  return ending?.message ? ending : null;
}

/** Signs out, asking first if there is unsent or unsaved work. */
export function useSignOut() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const {outbox, drafts} = useServices();

  return async () => {
    const count = outbox.items().length;
    const warnings = [
      count > 0 && t('common.signOut.unsent', {count}),
      drafts.keys().length > 0 && t('common.signOut.drafts'),
    ].filter(Boolean);
    const agreed =
      warnings.length === 0 ||
      (await confirm({
        title: t('common.signOut.title'),
        message: warnings.join(' '),
        confirmTitle: t('common.signOut.confirm'),
        cancelTitle: t('common.signOut.cancel'),
        danger: true,
      }));
    if (agreed) await dispatch(signOut());
  };
}
