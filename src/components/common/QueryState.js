import {mdiCloudAlertOutline, mdiLockOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles/index.js';
import {isOutOfReach} from '../../services/http.js';
import EmptyState from './EmptyState.js';
import Skeleton from './Skeleton.js';

/**
 * Calls `children(data)` once a query has data, saved data included. Until then
 * it shows a skeleton, or why there is none. `keepPrevious` goes on showing the
 * last answer while a new search loads; `padded` is for a Screen that doesn't scroll.
 */
export default function QueryState({
  query,
  skeleton = <Skeleton />,
  keepPrevious,
  compact,
  padded,
  children,
}) {
  const {t} = useTranslation();
  const {error, refetch} = query;
  const data = keepPrevious && !error ? query.data : query.currentData;

  if (error && isOutOfReach(error)) {
    return (
      <EmptyState
        compact={compact}
        icon={mdiLockOutline}
        title={t('common.noAccess.title')}
        message={t('common.noAccess.message')}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (error) {
    return (
      <EmptyState
        compact={compact}
        icon={mdiCloudAlertOutline}
        tone="warning"
        title={t('common.loadFailed')}
        message={error.message}
        action={{
          title: t('common.tryAgain'),
          variant: 'outline',
          onPress: refetch,
        }}
      />
    );
  }
  return padded ? <View style={styles.padded}>{skeleton}</View> : skeleton;
}

const styles = StyleSheet.create({padded: {padding: space.lg}});
