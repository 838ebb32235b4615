import {mdiChevronRight} from '@mdi/js';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useBusyPress} from '../../hooks/useBusyPress.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/**
 * `left` (or `icon`) and `right` are part of what is pressed. A `control`, such
 * as a switch or a menu, stands apart so that it can be reached on its own.
 * `badge` follows the title, and children go under the subtitle.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  left,
  badge,
  right,
  value,
  control,
  tone,
  selected,
  onPress,
  chevron = Boolean(onPress) && !control,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const [press] = useBusyPress(onPress);
  const Main = onPress ? Touchable : View;

  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      <Main
        {...(onPress && {onPress: press})}
        aria-current={selected || undefined}
        {...props}
        style={styles.main}
      >
        {icon ? <Icon path={icon} tone={tone ?? 'accent'} /> : left}
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="strong" tone={tone} style={styles.title}>
              {title}
            </Text>
            {badge}
          </View>
          {Boolean(subtitle) && (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {value != null && (
          <Text variant="small" tone="muted" align="right" style={styles.value}>
            {value}
          </Text>
        )}
        {right && <View>{right}</View>}
        {chevron && (
          <Icon
            path={mdiChevronRight}
            size={22}
            tone="muted"
            style={styles.chevron}
          />
        )}
      </Main>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const useStyles = makeStyles(({colors, sizes, space}) => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  selected: {backgroundColor: colors.tint},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: space.md,
  },
  texts: {flex: 1, gap: 1},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flexShrink: 1},
  value: {maxWidth: '50%'},
  chevron: {marginHorizontal: -space.xs},
  control: {flexDirection: 'row', alignItems: 'center', paddingRight: space.sm},
}));
