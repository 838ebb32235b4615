import debounce from 'lodash/debounce.js';
import {useEffect, useMemo, useRef} from 'react';

// Up to this scroll offset, a new message scrolls into view and counts as read.
const AUTOSCROLL_OFFSET = 80;
const MAINTAIN_POSITION = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: AUTOSCROLL_OFFSET,
};
const SCROLL_DEBOUNCE_MS = 100;
const OFFSET_DELTA_BY_KEY = {
  ArrowUp: 60,
  ArrowDown: -60,
  PageUp: 400,
  PageDown: -400,
};

/**
 * Returns the scroll props for the inverted FlatList in `listRef`. Calls
 * `onScrolledBackChange` with whether the newest message is out of view.
 */
export function useInvertedScroll(listRef, onScrolledBackChange) {
  const offsetRef = useRef(0);

  // Debounced, because a new row raises the offset until the autoscroll ends.
  const reportOffset = useMemo(
    () =>
      debounce(
        (offset) => onScrolledBackChange(offset > AUTOSCROLL_OFFSET),
        SCROLL_DEBOUNCE_MS,
      ),
    [onScrolledBackChange],
  );
  useEffect(() => reportOffset.cancel, [reportOffset]);

  return {
    maintainVisibleContentPosition: MAINTAIN_POSITION,
    // Android's default detaches off-screen rows, which shifts the child indexes
    // that maintainVisibleContentPosition relies on.
    removeClippedSubviews: false,
    // Above 16 ms, phones can drop the last event and leave a stale offset.
    scrollEventThrottle: 16,
    onScroll({nativeEvent}) {
      offsetRef.current = nativeEvent.contentOffset.y;
      reportOffset(offsetRef.current);
    },
    // A browser's own key scrolling runs backwards in an inverted list.
    onKeyDown(event) {
      const delta = OFFSET_DELTA_BY_KEY[event.nativeEvent.key];
      if (!delta) return;
      event.preventDefault();
      listRef.current.scrollToOffset({
        offset: offsetRef.current + delta,
        animated: false,
      });
    },
  };
}
