import {useTranslation} from 'react-i18next';
import {TextField} from '../../../../components/index.js';
import {problemAt} from '../context.js';
import {useWorkouts} from './useWorkouts.js';

export default function NameField({group, place}) {
  const {t} = useTranslation();
  const workouts = useWorkouts();
  return (
    <TextField
      selectTextOnFocus
      label={t('programmes.subjects.name')}
      value={group.name}
      error={problemAt(place, 'name')}
      onChange={(name) => workouts.set(group, {name}, {typing: group.key})}
    />
  );
}
