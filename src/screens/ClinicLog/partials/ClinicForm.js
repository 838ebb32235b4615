import {useTranslation} from 'react-i18next';
import {markEverything} from '../../../../domain/logs/session.js';
import LogForm from '../../../components/workout/LogForm.js';
import {useFormat} from '../../../hooks/index.js';
import {newSession, useLogSession} from '../../../hooks/useLogSession.js';

/** Starts with every set done as prescribed, which is the usual case. */
export default function ClinicForm({draftKey, client, prescription}) {
  const {t} = useTranslation();
  const format = useFormat();
  const entry = useLogSession(draftKey, () =>
    markEverything(newSession({client}, prescription)),
  );
  const {about} = entry.session;

  return (
    <LogForm
      entry={entry}
      title={about.workoutName}
      subtitle={t('logs.clinic.subtitle', {
        name: about.client.name,
        date: format.date(about.dueDate),
      })}
      saveTitle={t('logs.clinic.save')}
      savedMessage={t('logs.clinic.saved')}
      onSave={entry.saveLog}
    />
  );
}
