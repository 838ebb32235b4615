import {StyleSheet, View} from 'react-native';
import {
  radius,
  sizes,
  space,
  tones,
  useColors,
} from '../../assets/styles/index.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A small status. With `onPress` it keeps its look inside a full-size target. */
export default function Tag({title, tone = 'neutral', icon, style, ...props}) {
  const colors = useColors();
  const {text, fill} = tones[tone];
  const pill = (
    <View style={[styles.pill, {backgroundColor: colors[fill]}, style]}>
      {icon && <Icon path={icon} size={14} tone={text} />}
      <Text
        variant="caption"
        weight="semibold"
        tone={text}
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );

  if (!props.onPress) return pill;
  return (
    <Touchable {...props} style={styles.target} shadeStyle={styles.shade}>
      {pill}
    </Touchable>
  );
}

const PILL_HEIGHT = 22;
const MARGIN = (sizes.target - PILL_HEIGHT) / 2;

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: PILL_HEIGHT,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  title: {flexShrink: 1},
  target: {
    maxWidth: '100%',
    minWidth: sizes.target,
    paddingVertical: MARGIN,
    borderRadius: radius.card,
  },
  shade: {top: MARGIN, bottom: MARGIN},
});
