import {useTranslation} from 'react-i18next';
import {contentOf, withKey} from '../../../../domain/programmes/plan.js';
import {Button, Sheet} from '../../../components/index.js';
import ProgrammeConflict from '../../../components/ProgrammeConflict/index.js';
import SaveTemplateSheet from '../../../components/SaveTemplateSheet/index.js';
import {useEditor} from './context.js';
import DetailsFields from './DetailsFields.js';
import ProgressionSheet from './item/ProgressionSheet.js';
import ExercisePicker from './library/ExercisePicker.js';
import WorkoutFields from './workout/WorkoutFields.js';
import WorkoutListSheet from './workout/WorkoutListSheet.js';

/** Whichever sheet is open over the editor. */
export default function Sheets({sheet, work, place}) {
  const {t} = useTranslation();
  const {editPlan, closeSheet} = useEditor();
  const group = withKey(work.plan.groups, sheet?.groupKey);
  const editsAtOnce = {
    onClose: closeSheet,
    footer: <Button title={t('common.done')} onPress={closeSheet} />,
  };

  function resolve(plan) {
    editPlan(() => plan, {baseVersion: work.saved.version});
    closeSheet();
  }

  // Someone else's save can take a workout away while its sheet is open.
  if (sheet?.groupKey && !group) return null;
  switch (sheet?.name) {
    case 'details':
      return (
        <Sheet title={t('programmes.details.edit')} {...editsAtOnce}>
          <DetailsFields work={work} place={place} />
        </Sheet>
      );
    case 'workout':
      return (
        <Sheet title={t('programmes.workout.edit')} {...editsAtOnce}>
          <WorkoutFields group={group} place={place} />
        </Sheet>
      );
    case 'workoutList':
      return <WorkoutListSheet groups={work.plan.groups} />;
    case 'exercises':
      return <ExercisePicker group={group} />;
    case 'progression':
      return (
        <ProgressionSheet
          group={group}
          itemKey={sheet.itemKey}
          week={sheet.week}
        />
      );
    case 'template':
      return (
        <SaveTemplateSheet
          programme={contentOf(work.plan)}
          onClose={closeSheet}
        />
      );
    case 'conflict':
      return (
        work.isBehind && (
          <ProgrammeConflict
            work={work}
            onChoose={resolve}
            onClose={closeSheet}
          />
        )
      );
    default:
      return null;
  }
}
