import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useDevice} from './useDevice.js';
import {useConfirmDiscard} from './useOverlays.js';

/**
 * Asks before the screen is left with unsaved changes. Returns `allowLeaving`,
 * to call between a successful save and navigating away.
 */
export function useLeaveGuard(unsaved, {onDiscard, ...question} = {}) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const {warnBeforeClosing} = useDevice();
  const allowed = useRef(false);

  useEffect(() => {
    allowed.current = false;
    return unsaved ? warnBeforeClosing() : undefined;
  }, [unsaved, warnBeforeClosing]);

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
