import Animated, {FadeInDown} from 'react-native-reanimated';

// Reanimated skips it when the system's reduced-motion setting is on.
const ENTERING = FadeInDown.duration(160);

export const SlideIn = (props) => (
  <Animated.View entering={ENTERING} {...props} />
);
