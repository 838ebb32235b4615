import {mdiEyeCheckOutline, mdiFlag} from '@mdi/js';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/index.js';
import {
  useLazyGetLogQuery,
  useOpenLogMutation,
} from '../../../store/logs/api.js';

/**
 * Clears the flag that stands when the log comes on screen. One that a
 * correction raises later needs a tap, as nobody may be looking by then.
 */
export default function PainFlag({log, format}) {
  const {t} = useTranslation();
  const [openLog] = useOpenLogMutation();
  // The screen's own refetch would throw: with a cached log, this mounts before that query starts.
  const [fetchLog] = useLazyGetLogQuery();
  const {id, flag} = log;

  useFocusEffect(
    useCallback(() => {
      let onScreen = true;
      fetchLog(id).then(({data, isSuccess}) => {
        if (onScreen && isSuccess && data.flag?.openedAt === null)
          openLog(data);
      });
      return () => {
        onScreen = false;
      };
    }, [fetchLog, id, openLog]),
  );

  if (!flag) return null;
  const {pain, openedAt, openedByName: name} = flag;
  return openedAt ? (
    <Notice
      tone="neutral"
      icon={mdiEyeCheckOutline}
      title={t('logs.flag.seen', {pain, name})}
      message={t('logs.flag.seenMessage', {
        date: format.date(openedAt),
        time: format.time(openedAt),
      })}
    />
  ) : (
    <Notice
      tone="bad"
      icon={mdiFlag}
      title={t('logs.flag.open', {pain})}
      message={t('logs.flag.openMessage')}
      action={{
        title: t('logs.flag.markSeen'),
        onPress: () => openLog(log).unwrap(),
      }}
    />
  );
}
