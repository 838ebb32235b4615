import {
  NavigationContext,
  NavigationRouteContext,
  StackActions,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../assets/styles/index.js';
import RouteScreen from './RouteScreen.js';

/** A tab's list, outside the stack so that it stays as its items are opened. */
export default function ListPane({siteMap, tab, root, openParams, hidden}) {
  const styles = useStyles();
  const route = useMemo(
    () => ({key: `${tab.name}-pane`, name: tab.name}),
    [tab],
  );
  const navigation = useMemo(
    () => ({
      ...root,
      // Choosing another item swaps what is open, so the stack doesn't pile up.
      navigate(name, params) {
        const swaps =
          root.getRootState().index > 0 && siteMap.named(name)?.pane;
        if (swaps) root.dispatch(StackActions.replace(name, params));
        else root.navigate(name, params);
      },
    }),
    [root, siteMap],
  );

  return (
    <View role="complementary" style={[styles.pane, hidden && styles.hidden]}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <RouteScreen
            kind="pane"
            load={tab.screen}
            openParams={openParams}
            navigation={navigation}
            route={route}
          />
        </NavigationRouteContext>
      </NavigationContext>
    </View>
  );
}

const useStyles = makeStyles(({colors, sizes}) => ({
  pane: {
    width: '30%',
    minWidth: 320,
    maxWidth: sizes.pane,
    borderColor: colors.line,
    borderRightWidth: 1,
  },
  hidden: {display: 'none'},
}));
