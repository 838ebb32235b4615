import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../assets/styles/index.js';
import {Badge, Icon, Mark, Text, Touchable} from '../components/index.js';
import {useTab} from '../components/layout/TabBar.js';

function RailTab({tab: {name, icon, useBadge}, selected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const title = t(`common.tabs.${name}`);
  const [count, announced] = useTab({title, selected, useBadge});
  const tone = selected ? 'link' : 'onPrimary';
  return (
    <Touchable
      {...announced}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <Icon path={icon} size={22} tone={tone} />
      <Text
        variant={selected ? 'strong' : 'body'}
        tone={tone}
        style={styles.title}
      >
        {title}
      </Text>
      <Badge count={count} onBrand={!selected} />
    </Touchable>
  );
}

export default function SideRail({tabs, current, onOpen}) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.rail, {paddingTop: top}]}>
      <Mark named style={styles.mark} />
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabs.map((tab) => (
          <RailTab
            key={tab.name}
            tab={tab}
            selected={tab === current}
            onPress={() => onOpen(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, sizes, space}) => ({
  rail: {
    minWidth: sizes.rail,
    paddingHorizontal: space.md,
    backgroundColor: colors.brand,
  },
  mark: {height: 88, paddingHorizontal: space.md},
  tabs: {gap: space.xs},
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selected: {backgroundColor: colors.surface},
  title: {flexGrow: 1},
}));
