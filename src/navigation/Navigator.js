import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useColors} from '../assets/styles/index.js';
import AccountOffers from '../components/AccountOffers/index.js';
import {useDoubleTapGuard} from '../components/overlays/DoubleTapGuard.js';
import {useDevice} from '../hooks/index.js';
import {openTab} from './Frame.js';
import PushLinks from './PushLinks.js';
import RootStack from './RootStack.js';
import routes from './routes/index.js';
import {usePreload} from './screenCode.js';
import {createSiteMap} from './siteMap.js';

function useNavigationTheme() {
  const {primary, canvas, surface, ink, line} = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        primary,
        background: canvas,
        card: surface,
        text: ink,
        border: line,
        notification: primary,
      },
    }),
    [primary, canvas, surface, ink, line],
  );
}

/** The screens of one user, or of a guest. `bookmark` outlasts it. */
export default function Navigator({user, bookmark}) {
  const {t} = useTranslation();
  const {serverUrl} = useDevice();
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef();
  const {blockLastTapPoint} = useDoubleTapGuard();
  const [siteMap] = useState(() =>
    createSiteMap(routes, user?.role ?? 'guest'),
  );
  const [initialState] = useState(() => bookmark.openingState(siteMap, user));
  usePreload(siteMap);

  const linking = {
    prefixes: [serverUrl],
    config: siteMap.config,
    // After launch, the address at hand is the last user's and isn't followed.
    ...(initialState && {getInitialURL: () => null}),
    getStateFromPath(path) {
      if (initialState && !navigation.isReady()) return undefined;
      const state = siteMap.stateAt(path);
      if (!state && !user) bookmark.keep(path);
      return state;
    },
  };

  function onStateChange(state) {
    blockLastTapPoint();
    bookmark.follow(siteMap, user, state);
  }

  // A tab is out of the stack's sight, so navigate('Clients') arrives here.
  function onUnhandledAction({type, payload}) {
    if (siteMap.tabs.some(({name}) => name === payload?.name)) {
      openTab(navigation, payload.name, payload.params);
    } else if (type !== 'GO_BACK') {
      console.error(`No screen handles ${type} ${payload?.name ?? ''}`);
    }
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{
        formatter: (options) =>
          options?.title
            ? t('common.pageTitle', {title: options.title})
            : t('common.appName'),
      }}
      onReady={() => bookmark.follow(siteMap, user, navigation.getRootState())}
      onStateChange={onStateChange}
      onUnhandledAction={onUnhandledAction}
    >
      <RootStack siteMap={siteMap} />
      {user && <AccountOffers user={user} />}
      {user && <PushLinks siteMap={siteMap} />}
    </NavigationContainer>
  );
}
