import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {makeStyles, space} from '../../assets/styles/index.js';
import {useKeyboardVisible} from '../../hooks/useKeyboardVisible.js';
import {usePlacement} from '../../hooks/usePlacement.js';
import {useWide} from '../../hooks/useWide.js';
import Badge from '../common/Badge.js';
import Icon from '../common/Icon.js';
import Text from '../common/Text.js';
import Touchable from '../common/Touchable.js';
import TabScene from './TabScene.js';

// Below this window width, the longest label needs more than an equal share.
const EQUAL_TABS_MIN_WIDTH = 360;

const useNoBadge = () => 0;

/** A tab's count, and the props that announce it. */
export function useTab({title, selected, badge, useBadge = useNoBadge}) {
  const {t} = useTranslation();
  const count = useBadge() || badge;
  const label = count ? t('common.withUnread', {label: title, count}) : title;
  return [count, {role: 'tab', label, 'aria-selected': selected}];
}

function BottomTab({icon, onPress, ...tab}) {
  const styles = useStyles();
  const [count, announced] = useTab(tab);
  const tone = tab.selected ? 'accent' : 'muted';
  const {width, fontScale} = useWindowDimensions();
  const hasEqualWidth = width >= EQUAL_TABS_MIN_WIDTH * fontScale;
  return (
    <Touchable
      {...announced}
      onPress={onPress}
      style={[styles.bottomTab, hasEqualWidth && styles.equalWidth]}
    >
      <View>
        <Icon path={icon} size={26} tone={tone} />
        <Badge count={count} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        tone={tone}
        weight={tab.selected ? 'semibold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {tab.title}
      </Text>
    </Touchable>
  );
}

function TopTab({onPress, ...tab}) {
  const styles = useStyles();
  const [count, announced] = useTab(tab);
  return (
    <Touchable {...announced} onPress={onPress} style={styles.topTab}>
      <Text
        variant={tab.selected ? 'strong' : 'body'}
        tone={tab.selected ? 'link' : 'muted'}
      >
        {tab.title}
      </Text>
      <Badge count={count} />
      {tab.selected && <View style={styles.underline} />}
    </Touchable>
  );
}

function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles();
  const wide = useWide();
  const {kind} = usePlacement();
  const isKeyboardVisible = useKeyboardVisible();
  const Tab = wide ? TopTab : BottomTab;

  // Inside a Screen, a bottom bar would sit between the keyboard and the input.
  if (kind === 'nested' && !wide && isKeyboardVisible) return null;

  function open({key, name, params}) {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View
      role="tablist"
      style={
        wide
          ? styles.top
          : [styles.bottom, {paddingBottom: Math.max(insets.bottom, space.xs)}]
      }
    >
      {state.routes.map((route, index) => {
        const {options} = descriptors[route.key];
        return (
          <Tab
            key={route.key}
            title={options.tabBarLabel}
            icon={options.icon}
            badge={options.tabBarBadge}
            useBadge={options.useBadge}
            selected={index === state.index}
            onPress={() => open(route)}
          />
        );
      })}
    </View>
  );
}

/**
 * Props for a bottom-tabs navigator: its bar is at the bottom on phones, and
 * underlined at the top when wide. A screen's options are `tabBarLabel`, `icon`
 * and, for a count, `tabBarBadge` or the hook `useBadge`.
 */
export function useTabNavigator() {
  const wide = useWide();
  return {
    tabBar: (props) => <TabBar {...props} />,
    screenOptions: {
      headerShown: false,
      tabBarPosition: wide ? 'top' : 'bottom',
    },
    screenLayout: ({children}) => <TabScene>{children}</TabScene>,
  };
}

const useStyles = makeStyles(({colors, radius, sizes}) => ({
  bottom: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderTopWidth: 1,
  },
  bottomTab: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  equalWidth: {flexBasis: 0},
  badge: {position: 'absolute', top: -space.xs, left: space.lg},
  top: {
    flexDirection: 'row',
    // Covers the header's own line, so that the two read as one bar.
    marginTop: -1,
    paddingHorizontal: sizes.wideMargin - space.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  topTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
  },
  underline: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: -1,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
