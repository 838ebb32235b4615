// A tap often replaces the control under the finger: with a confirmation, the
// next exercise or another screen. The second tap of a double tap would press
// the new control unseen, so a transparent view covers that point briefly.
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../assets/styles/index.js';

const DOUBLE_TAP_INTERVAL_MS = 400;

const GuardContext = createContext(null);
const BlockedPointContext = createContext(null);

/** Returns `recordTap(pressEvent)`, and `blockLastTapPoint()` to call when the content changes. */
export const useDoubleTapGuard = () => useContext(GuardContext);

export function DoubleTapGuardProvider({children}) {
  const lastTapPointRef = useRef(null);
  const [blockedPoint, setBlockedPoint] = useState(null);

  useEffect(() => {
    if (!blockedPoint) return undefined;
    const timer = setTimeout(
      () => setBlockedPoint(null),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [blockedPoint]);

  const guard = useMemo(
    () => ({
      recordTap(pressEvent) {
        // A press by keyboard or screen reader has no coordinates.
        const {pageX, pageY} = pressEvent?.nativeEvent ?? {};
        lastTapPointRef.current = pageX ? {left: pageX, top: pageY} : null;
      },
      blockLastTapPoint: () => setBlockedPoint(lastTapPointRef.current),
    }),
    [],
  );

  return (
    <GuardContext value={guard}>
      <BlockedPointContext value={blockedPoint}>{children}</BlockedPointContext>
    </GuardContext>
  );
}

/** Absorbs taps on the blocked point. The root view and each modal render one. */
export function TapBlocker() {
  const blockedPoint = useContext(BlockedPointContext);
  if (!blockedPoint) return null;
  return <View collapsable={false} style={[styles.blocker, blockedPoint]} />;
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    zIndex: 2,
    width: sizes.control,
    height: sizes.control,
    margin: -sizes.control / 2,
  },
});
