import {View} from 'react-native';
import {
  AnimatedCircularProgress,
  CircularProgress,
} from 'react-native-circular-progress';
import {useColors} from '../../assets/styles/index.js';
import {useReducedMotion} from '../../hooks/useReducedMotion.js';
import {useFormat} from '../../hooks/useFormat.js';
import Text from './Text.js';

/** `percent` is 0 to 100, or null. It is written inside unless children are. */
export default function ProgressRing({
  percent,
  label,
  size = 52,
  width = 5,
  tone = 'good',
  trackTone = 'line',
  animated,
  children,
}) {
  const colors = useColors();
  const still = useReducedMotion();
  const written = useFormat().percent(percent);
  const Ring = animated && !still ? AnimatedCircularProgress : CircularProgress;

  return (
    <View accessible role="img" aria-label={label ?? written}>
      <Ring
        size={size}
        width={width}
        fill={percent ?? 0}
        rotation={0}
        lineCap="round"
        tintColor={colors[tone]}
        backgroundColor={colors[trackTone]}
      >
        {() =>
          children ?? (
            <Text variant="caption" weight="semibold" allowFontScaling={false}>
              {written}
            </Text>
          )
        }
      </Ring>
    </View>
  );
}
