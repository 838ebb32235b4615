import {createStackNavigator} from '@react-navigation/stack';
import {StyleSheet} from 'react-native';
import {useReducedMotion, useWide} from '../hooks/index.js';
import Frame from './Frame.js';
import RouteScreen from './RouteScreen.js';
import {TABS, addressParams} from './siteMap.js';
import Tabs from './Tabs.js';

const Stack = createStackNavigator();

// Each record gets a screen of its own, so nothing typed for one reaches another.
const recordOf = (route, params) =>
  Object.values(addressParams(route, params)).join('/') || undefined;

export default function RootStack({siteMap}) {
  const wide = useWide();
  const still = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName={siteMap.first}
      layout={({state, children}) => (
        <Frame siteMap={siteMap} state={state}>
          {children}
        </Frame>
      )}
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        ...((wide || still) && {animation: 'none'}),
      }}
    >
      {siteMap.first === TABS && (
        <Stack.Screen name={TABS}>
          {() => <Tabs tabs={siteMap.tabs} />}
        </Stack.Screen>
      )}
      {siteMap.details.map((route) => (
        <Stack.Screen
          key={route.name}
          name={route.name}
          getId={({params}) => recordOf(route, params)}
        >
          {(props) => (
            <RouteScreen {...props} kind="detail" load={route.screen} />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

// Without this a browser lets the card grow, and nothing inside it scrolls.
const styles = StyleSheet.create({card: {flex: 1}});
