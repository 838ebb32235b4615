import {ActivityIndicator} from 'react-native';
import {makeStyles, useColors} from '../../assets/styles/index.js';
import {useBusyPress} from '../../hooks/useBusyPress.js';
import {useGround} from './ground.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const ICON_TONES = {solid: 'onPrimary', tint: 'link', outline: 'link'};

/** `variant` is clear, tint, solid or outline. It must have a `label`. */
export default function IconButton({
  icon,
  variant = 'clear',
  tone,
  size,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const {onBrand} = useGround();
  const [press, busy] = useBusyPress(onPress);
  const iconTone =
    tone ?? ICON_TONES[variant] ?? (onBrand ? 'onPrimary' : 'ink');

  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={press}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[iconTone]} />
      ) : (
        <Icon path={icon} size={size} tone={iconTone} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, radius, sizes}) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  solid: {backgroundColor: colors.primary},
  tint: {backgroundColor: colors.tint},
  outline: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
