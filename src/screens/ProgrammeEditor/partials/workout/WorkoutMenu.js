import {mdiContentCopy, mdiPencilOutline, mdiTrashCanOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Menu} from '../../../../components/index.js';
import {useEditor} from '../context.js';
import {useWorkouts} from './useWorkouts.js';

export default function WorkoutMenu({group}) {
  const {t} = useTranslation();
  const {openSheet} = useEditor();
  const workouts = useWorkouts();
  return (
    <Menu
      label={t('programmes.optionsFor', {name: group.name})}
      items={[
        {
          title: t('programmes.workout.edit'),
          icon: mdiPencilOutline,
          onPress: () => openSheet('workout', {groupKey: group.key}),
        },
        {
          title: t('programmes.duplicate'),
          icon: mdiContentCopy,
          onPress: () => workouts.duplicate(group),
        },
        {
          title: t('common.remove'),
          icon: mdiTrashCanOutline,
          danger: true,
          onPress: () => workouts.remove(group),
        },
      ]}
    />
  );
}
