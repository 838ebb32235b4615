import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useTabNavigator} from '../components/index.js';
import {useWide} from '../hooks/index.js';
import RouteScreen from './RouteScreen.js';

const Tab = createBottomTabNavigator();

// A browser's Back retraces every step; Android's returns to the first tab.
const BACK_BEHAVIOUR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export default function Tabs({tabs}) {
  const {t} = useTranslation();
  const wide = useWide();
  const navigator = useTabNavigator();

  return (
    <Tab.Navigator
      {...navigator}
      {...(wide && {tabBar: () => null})}
      backBehavior={BACK_BEHAVIOUR}
    >
      {tabs.map((tab) => {
        const {name, icon, useBadge} = tab;
        const title = t(`common.tabs.${name}`);
        return (
          <Tab.Screen
            key={name}
            name={name}
            options={{title, tabBarLabel: title, icon, useBadge}}
          >
            {(props) => (
              <RouteScreen
                {...props}
                kind="tab"
                load={(wide && tab.paneScreen) || tab.screen}
              />
            )}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}
