import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {EmptyState, Screen, useTabNavigator} from '../components/index.js';
import {useWide} from '../hooks/index.js';
import RouteScreen from './RouteScreen.js';

const Tab = createBottomTabNavigator();

// A browser's Back retraces every step; Android's returns to the first tab.
const BACK_BEHAVIOUR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

/** What stands beside a list pane until something in it is opened. */
function NothingOpen({tab}) {
  const {t} = useTranslation();
  return (
    <Screen header={null}>
      <EmptyState icon={tab.icon} title={t(tab.paneHint)} />
    </Screen>
  );
}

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
            {(props) =>
              wide && tab.paneHint ? (
                <NothingOpen tab={tab} />
              ) : (
                <RouteScreen {...props} kind="tab" load={tab.screen} />
              )
            }
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}
