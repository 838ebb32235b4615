import {mdiFlag, mdiTrendingUp} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {holdGroup} from '../../../../../domain/programmes/editing.js';
import {isHeldFrom} from '../../../../../domain/programmes/weekly.js';
import {Notice} from '../../../../components/index.js';
import {useEditor} from '../context.js';

/** What the workout's latest logs suggest, with the action that follows. */
export default function Readiness({group, style}) {
  const {t} = useTranslation();
  const {client, thisWeek, weeks, editGroup, openSheet} = useEditor();
  const {ready, highPain} =
    client.readiness.find(({groupId}) => groupId === group.groupId) ?? {};

  if (ready) {
    return (
      <Notice
        tone="good"
        icon={mdiTrendingUp}
        title={t('programmes.readiness.ready')}
        message={t('programmes.readiness.why')}
        action={
          group.items.length > 0 && {
            title: t('programmes.progression.title'),
            onPress: () => openSheet('progression', {groupKey: group.key}),
          }
        }
        style={style}
      />
    );
  }
  if (!highPain) return null;

  const isHeld = group.items.every((item) => isHeldFrom(item, thisWeek, weeks));
  return (
    <Notice
      tone="bad"
      icon={mdiFlag}
      title={t('programmes.readiness.pain', {pain: highPain})}
      message={t(`programmes.readiness.${isHeld ? 'held' : 'rises'}`)}
      action={
        !isHeld && {
          title: t('programmes.readiness.hold'),
          onPress: () =>
            editGroup(group.key, (current) => holdGroup(current, thisWeek)),
        }
      }
      style={style}
    />
  );
}
