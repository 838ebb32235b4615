import {mdiFormatListBulleted} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../../components/index.js';
import {useEditor} from '../context.js';

export default function AllWorkoutsChip({count}) {
  const {t} = useTranslation();
  const {openSheet} = useEditor();
  return (
    <Chip
      icon={mdiFormatListBulleted}
      tone="link"
      title={t('programmes.workout.showAll', {count})}
      onPress={() => openSheet('workoutList')}
    />
  );
}
