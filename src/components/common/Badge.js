import {Badge as BaseBadge} from '@rneui/themed';
import {makeStyles, weights} from '../../assets/styles/index.js';

/** A count, hidden at zero. `label` says what is counted. */
export default function Badge({count, label, onBrand, style}) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <BaseBadge
      {...(label && {accessible: true, role: 'img', 'aria-label': label})}
      value={count > 99 ? '99+' : count}
      containerStyle={style}
      badgeStyle={[styles.badge, onBrand && styles.white]}
      textStyle={[styles.count, onBrand && styles.blue]}
    />
  );
}

const useStyles = makeStyles(({colors, radius, type}) => ({
  badge: {
    height: 'auto',
    minHeight: 20,
    minWidth: 20,
    borderRadius: radius.round,
    borderWidth: 0,
  },
  count: {
    ...type.caption,
    fontWeight: weights.semibold,
    color: colors.onPrimary,
    paddingHorizontal: 5,
  },
  white: {backgroundColor: colors.onPrimary},
  blue: {color: colors.brand},
}));
