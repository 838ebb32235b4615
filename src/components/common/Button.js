import {Button as BaseButton} from '@rneui/themed';
import {ActivityIndicator, PixelRatio, StyleSheet, View} from 'react-native';
import {makeStyles, useColors} from '../../assets/styles/index.js';
import {useBusyPress} from '../../hooks/useBusyPress.js';
import {useGround} from './ground.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

function lookOf({variant, danger, onBrand}) {
  if (onBrand) {
    return {text: 'onPrimary', border: variant !== 'clear' && 'onPrimary'};
  }
  if (variant === 'solid') {
    return {text: 'onPrimary', fill: danger ? 'danger' : 'primary'};
  }
  const text = danger ? 'bad' : 'link';
  if (variant === 'clear') return {text};
  return {text, fill: 'surface', border: danger ? 'bad' : 'accent'};
}

/**
 * `variant` is solid, outline or clear, and each can be `danger`. It is busy,
 * and ignores taps, until an async `onPress` settles; a failure is shown.
 */
export default function Button({
  title,
  variant = 'solid',
  danger,
  tone,
  icon,
  iconRight,
  small,
  fit,
  busy: busyOutside,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const {onBrand, inHeader, inRow} = useGround();
  const [press, pressBusy] = useBusyPress(busyOutside ? undefined : onPress);
  const busy = Boolean(busyOutside || pressBusy);
  const compact = small ?? inHeader;
  const look = lookOf({variant, danger, onBrand});
  const text = tone ?? look.text;
  const paint = {
    backgroundColor: colors[look.fill] ?? 'transparent',
    borderColor: colors[look.border] ?? 'transparent',
  };
  const drawIcon = (path) =>
    path && <Icon path={path} size={compact ? 18 : 20} tone={text} />;

  return (
    <BaseButton
      {...props}
      TouchableComponent={Touchable}
      android_ripple={null}
      aria-busy={busy}
      onPress={press}
      style={styles.shape}
      containerStyle={[styles.shape, inRow && !fit && styles.share, style]}
      buttonStyle={[
        styles.shape,
        styles.button,
        compact && styles.compact,
        paint,
      ]}
      disabledStyle={paint}
    >
      <View style={[styles.content, busy && styles.unseen]}>
        {drawIcon(icon)}
        <Text
          variant={compact ? 'label' : 'strong'}
          tone={text}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        {drawIcon(iconRight)}
      </View>
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={colors[text]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </BaseButton>
  );
}

const useStyles = makeStyles(({radius, sizes, space}) => ({
  shape: {borderRadius: radius.control},
  // With large text, a row wraps before a button's title has to.
  share: {
    flexGrow: 1,
    flexBasis: 120 * PixelRatio.getFontScale(),
    maxWidth: '100%',
  },
  button: {
    minHeight: sizes.control,
    minWidth: sizes.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
  },
  compact: {minHeight: sizes.target, paddingHorizontal: space.md},
  content: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6},
  title: {flexShrink: 1},
  unseen: {opacity: 0},
}));
