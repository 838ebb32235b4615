import {mdiClipboardTextOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DateField,
  EmptyState,
  QueryState,
  Screen,
} from '../../components/index.js';
import {useDraft, useToday} from '../../hooks/index.js';
import {usePlan} from '../../hooks/usePlan.js';
import {getClinicLogDraftKey} from '../../store/drafts/keys.js';
import ClinicForm from './partials/ClinicForm.js';
import WorkoutChoices from './partials/WorkoutChoices.js';

export default function ClinicLog({route}) {
  const {t} = useTranslation();
  const {clientId} = route.params;
  const draftKey = getClinicLogDraftKey(clientId);
  const [draft] = useDraft(draftKey);
  const [prescription, choose] = useState(draft?.about);
  const [pickedDate, setDate] = useState();
  const client = usePlan({clientId}).currentData?.client;
  const query = usePlan({clientId, date: pickedDate});
  const today = useToday(client?.tz);
  const date = pickedDate || today;

  if (prescription)
    return (
      <ClinicForm
        draftKey={draftKey}
        client={client}
        prescription={prescription}
      />
    );
  return (
    <Screen
      width="narrow"
      title={t('logs.clinic.title')}
      subtitle={client?.name}
    >
      <DateField
        label={t('logs.clinic.date')}
        value={date}
        max={today}
        error={date > today && t('logs.clinic.futureDate')}
        onChange={setDate}
      />
      <QueryState query={query}>
        {(plan) =>
          plan.publications.length === 0 ? (
            <EmptyState
              icon={mdiClipboardTextOutline}
              title={t('logs.clinic.emptyTitle')}
              message={t('logs.clinic.emptyMessage')}
            />
          ) : (
            date <= today && (
              <WorkoutChoices
                plan={plan}
                date={date}
                today={today}
                onChoose={choose}
              />
            )
          )
        }
      </QueryState>
    </Screen>
  );
}
