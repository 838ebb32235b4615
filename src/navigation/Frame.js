import {useNavigation} from '@react-navigation/native';
import {StatusBar, StyleSheet, View, useColorScheme} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWide} from '../hooks/index.js';
import ListPane from './ListPane.js';
import SideRail from './SideRail.js';
import {TABS} from './siteMap.js';

/** Shows a tab, closing whatever covers it. */
export const openTab = (navigation, screen, params) =>
  navigation.navigate(TABS, {screen, params}, {pop: true});

function currentTab(siteMap, {routes, index}) {
  const open = siteMap.named(routes[index].name);
  const tabs = routes[0].state;
  const beneath = tabs && siteMap.named(tabs.routes[tabs.index ?? 0].name);
  return (open?.pane && siteMap.tabOf(open)) || beneath || siteMap.tabs[0];
}

/** What stands around the stack when wide: the side rail, and a list pane. */
export default function Frame({siteMap, state, children}) {
  const root = useNavigation();
  const wide = useWide();
  const dark = useColorScheme() === 'dark';
  const {left, right} = useSafeAreaInsets();
  const tab = wide ? currentTab(siteMap, state) : undefined;
  const open = state.routes[state.index];
  const isBeside = siteMap.named(open.name)?.pane;

  return (
    <View style={[styles.frame, {paddingLeft: left, paddingRight: right}]}>
      <StatusBar barStyle={wide && !dark ? 'dark-content' : 'light-content'} />
      {tab && (
        <SideRail
          tabs={siteMap.tabs}
          current={tab}
          onOpen={(name) => openTab(root, name)}
        />
      )}
      {tab?.paneScreen && (
        <ListPane
          key={tab.name}
          siteMap={siteMap}
          tab={tab}
          root={root}
          openParams={isBeside ? open.params : undefined}
          hidden={!isBeside && open.name !== TABS}
        />
      )}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, flexDirection: 'row'},
  main: {flex: 1},
});
