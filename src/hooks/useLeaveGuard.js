import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './useOverlays.js';

/** Gives a function that asks whether unsaved changes may be thrown away. */
export function useConfirmDiscard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return (question) =>
    confirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmTitle: t('common.leave.confirm'),
      cancelTitle: t('common.leave.cancel'),
      danger: true,
      ...question,
    });
}

/**
 * Asks before the screen is left with unsaved changes. Returns `allowLeaving`,
 * to call between a successful save and navigating away.
 */
export function useLeaveGuard(unsaved, {onDiscard, ...question} = {}) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const allowed = useRef(false);

  useEffect(() => {
    allowed.current = false;
  }, [unsaved]);

  usePreventRemove(unsaved, async ({data}) => {
    if (!allowed.current) {
      if (!(await confirmDiscard(question))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    allowed.current = true;
  }, []);
}
