import {mdiAlertCircleOutline, mdiCloudOffOutline, mdiTimerSand} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {makeStyles} from '../../assets/styles/index.js';
import {
  selectConnection,
  selectLoadFailed,
  storageFailureChanged,
} from '../../store/connection/slice.js';
import {retryLoading} from '../../store/connection/watch.js';
import Button from '../common/Button.js';
import Icon from '../common/Icon.js';
import Text from '../common/Text.js';

function Strip({icon = mdiAlertCircleOutline, message, action}) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon path={icon} size={20} tone="warning" />
      <Text variant="small" tone="warning" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="clear" small tone="warning" {...action} />}
    </View>
  );
}

/** The offline strip and the retry bar. It notices every query by itself. */
export default function ConnectionBar({offlineText, onRetry}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {online, slowCalls, storageFailed} = useSelector(selectConnection);
  const failed = useSelector(selectLoadFailed) || Boolean(onRetry);
  const retry = {
    title: t('common.retry'),
    onPress: onRetry ?? (() => dispatch(retryLoading())),
  };

  if (storageFailed) {
    const onPress = () => dispatch(storageFailureChanged(false));
    return (
      <Strip
        message={t('common.connection.storageFailed')}
        action={{title: t('common.dismiss'), onPress}}
      />
    );
  }
  if (!online) {
    return (
      <Strip
        icon={mdiCloudOffOutline}
        message={offlineText ?? t('common.connection.offline')}
        action={failed && retry}
      />
    );
  }
  if (failed) {
    return <Strip message={t('common.connection.failed')} action={retry} />;
  }
  return (
    slowCalls > 0 && (
      <Strip
        icon={mdiTimerSand}
        message={t('common.connection.slow')}
        action={retry}
      />
    )
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.warningFill,
  },
  message: {flex: 1, paddingVertical: space.sm + 2},
}));
