import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const STATE_BY_ROLE = {
  button: 'aria-pressed',
  checkbox: 'aria-checked',
  radio: 'aria-checked',
  tab: 'aria-selected',
};

export default function Chip({
  title,
  selected,
  icon,
  iconRight,
  tone = 'ink',
  role = 'button',
  ...props
}) {
  const styles = useStyles();
  const textTone = selected ? 'onPrimary' : tone;
  return (
    <Touchable
      role={role}
      {...{[STATE_BY_ROLE[role]]: selected}}
      {...props}
      style={styles.target}
      shadeStyle={styles.shade}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon path={icon} size={16} tone={textTone} />}
        <Text
          variant="small"
          weight="medium"
          tone={textTone}
          style={styles.title}
        >
          {title}
        </Text>
        {iconRight && (
          <Icon
            path={iconRight}
            size={18}
            tone={textTone}
            style={styles.iconRight}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, radius, sizes, space}) => ({
  target: {
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  shade: {top: space.xs, bottom: space.xs},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.target - space.sm,
    minWidth: sizes.target,
    paddingHorizontal: space.md,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  selected: {
    backgroundColor: colors.primaryDark,
    borderColor: colors.primaryDark,
  },
  title: {flexShrink: 1},
  iconRight: {marginHorizontal: -space.xs},
}));
