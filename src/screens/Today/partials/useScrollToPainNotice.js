import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {painfulLog} from '../../../../domain/today/plan.js';
import {useNow} from '../../../hooks/index.js';

/** Returns a ScrollView ref. Pain notices are at the top, so each new one scrolls there. */
export function useScrollToPainNotice(plan) {
  const now = useNow();
  const isFocused = useIsFocused();
  const noticeKey =
    plan && [painfulLog(plan, now)?.id, plan.soreReport?.id].join();
  const scrollRef = useRef(null);
  const previousKey = useRef(noticeKey);

  useEffect(() => {
    if (!isFocused || noticeKey === previousKey.current) return;
    previousKey.current = noticeKey;
    scrollRef.current.scrollTo({y: 0, animated: false});
  }, [isFocused, noticeKey]);

  return scrollRef;
}
