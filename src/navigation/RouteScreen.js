import memoize from 'lodash/memoize.js';
import {Suspense, lazy, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBoundary, Screen, Skeleton} from '../components/index.js';
import {PlacementContext} from '../hooks/usePlacement.js';

const componentFor = memoize(lazy);

function Loaded({load, ...props}) {
  const Component = componentFor(load);
  return <Component {...props} />;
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
      <ErrorBoundary
        onRetry={() => componentFor.cache.delete(load)}
        onBack={covers ? navigation.goBack : undefined}
      >
        <Suspense fallback={loading}>
          <Loaded load={load} navigation={navigation} route={route} />
        </Suspense>
      </ErrorBoundary>
    </PlacementContext>
  );
}
