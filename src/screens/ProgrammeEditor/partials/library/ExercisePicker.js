import {mdiCheckboxBlankCircleOutline, mdiCheckCircle} from '@mdi/js';
import xorBy from 'lodash/xorBy.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {roomIn} from '../../../../../domain/programmes/editing.js';
import {Button, Icon, Sheet} from '../../../../components/index.js';
import {useEditor} from '../context.js';
import Precautions from '../Precautions.js';
import {useWorkouts} from '../workout/useWorkouts.js';
import ExerciseBrowser from './ExerciseBrowser.js';

const TICKED = {path: mdiCheckCircle, tone: 'accent'};
const UNTICKED = {path: mdiCheckboxBlankCircleOutline, tone: 'outline'};

/** Adds several exercises at once, in the order that they were ticked. */
export default function ExercisePicker({group}) {
  const {t} = useTranslation();
  const {client, closeSheet} = useEditor();
  const workouts = useWorkouts();
  const [picked, setPicked] = useState([]);
  const toggle = (exercise) =>
    setPicked((others) => xorBy(others, [exercise], 'id'));

  function rowProps(exercise) {
    const isPicked = picked.some(({id}) => id === exercise.id);
    return {
      role: 'checkbox',
      'aria-checked': isPicked,
      right: <Icon {...(isPicked ? TICKED : UNTICKED)} />,
      onPress: () => toggle(exercise),
    };
  }

  return (
    <Sheet
      title={t('programmes.library.addExercises')}
      subtitle={group.name}
      scroll={false}
      onClose={closeSheet}
      footer={
        <Button
          title={t('programmes.library.add', {count: picked.length})}
          disabled={picked.length === 0}
          onPress={() =>
            workouts.addExercises(group.key, picked, roomIn(group)) &&
            closeSheet()
          }
        />
      }
    >
      <Precautions text={client.precautions} spaced />
      <ExerciseBrowser rowProps={rowProps} onCreated={toggle} />
    </Sheet>
  );
}
