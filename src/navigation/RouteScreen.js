import {Suspense, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBoundary, Screen, Skeleton} from '../components/index.js';
import {PlacementContext} from '../hooks/usePlacement.js';
import {useScreenCode} from './screenCode.js';

function Loaded({load, loading, ...props}) {
  const Component = useScreenCode(load);
  return Component ? <Component {...props} /> : loading;
}

/** Loads a screen's code when it is first shown, and keeps its faults to itself. */
export default function RouteScreen({
  load,
  kind,
  openParams,
  navigation,
  route,
}) {
  const {t} = useTranslation();
  const placement = useMemo(() => ({kind, openParams}), [kind, openParams]);
  const covers = kind === 'detail' && navigation.canGoBack();
  const loading = (
    <Screen
      title={kind === 'detail' ? '' : t(`common.tabs.${route.name}`)}
      nav={covers ? 'back' : 'none'}
    >
      <Skeleton />
    </Screen>
  );

  return (
    <PlacementContext value={placement}>
      <ErrorBoundary onBack={covers ? navigation.goBack : undefined}>
        <Suspense fallback={loading}>
          <Loaded
            load={load}
            loading={loading}
            navigation={navigation}
            route={route}
          />
        </Suspense>
      </ErrorBoundary>
    </PlacementContext>
  );
}
