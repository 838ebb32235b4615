import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {makeStyles} from '../../assets/styles/index.js';
import {useReducedMotion} from '../../hooks/index.js';
import {Row} from '../index.js';

const RISE_MS = 420;
const DELAYS_MS = [0, 140, 280];

function Dot({delay}) {
  const styles = useStyles();
  const still = useReducedMotion();
  const lift = useSharedValue(0);

  useEffect(() => {
    lift.set(
      still
        ? 0
        : withDelay(
            delay,
            withRepeat(withTiming(1, {duration: RISE_MS}), -1, true),
          ),
    );
  }, [lift, delay, still]);

  const lifted = useAnimatedStyle(() => ({
    opacity: 0.45 + 0.55 * lift.get(),
    transform: [{translateY: 1 - 4 * lift.get()}],
  }));
  return <Animated.View style={[styles.dot, lifted]} />;
}

export default function TypingDots() {
  return (
    <Row gap="xs" aria-hidden>
      {DELAYS_MS.map((delay) => (
        <Dot key={delay} delay={delay} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
