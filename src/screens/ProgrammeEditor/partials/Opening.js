import {mdiHistory} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Notice} from '../../../components/index.js';
import {useConflictTitle} from '../../../components/ProgrammeConflict/index.js';
import {useFormat} from '../../../hooks/index.js';
import {useEditor} from './context.js';
import DetailsFields from './DetailsFields.js';

/** Above the workouts: what to know first and, until it is published, the programme's details. */
export default function Opening({work, place, isSaving}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {editPlan, openSheet} = useEditor();
  const conflictTitle = useConflictTitle(work.saved);
  const [isRestored, setIsRestored] = useState(work.isUnsaved);
  if (isRestored && !work.isUnsaved) setIsRestored(false);
  const scheduled = work.saved?.scheduled;

  return (
    <>
      {work.isBehind && !isSaving && (
        <Notice
          role="alert"
          tone="warning"
          message={conflictTitle}
          action={{
            title: t('programmes.conflict.see'),
            onPress: () => openSheet('conflict'),
          }}
        />
      )}
      {isRestored && (
        <Notice
          icon={mdiHistory}
          message={t('programmes.editor.restored')}
          action={{
            title: t('common.leave.confirm'),
            onPress: () => editPlan(() => work.savedPlan),
          }}
        />
      )}
      {scheduled && (
        <Notice
          message={t('programmes.editor.scheduled', {
            version: scheduled.version,
            date: format.date(scheduled.startDate),
          })}
        />
      )}
      {!work.published && (
        <Card>
          <DetailsFields work={work} place={place} />
        </Card>
      )}
    </>
  );
}
