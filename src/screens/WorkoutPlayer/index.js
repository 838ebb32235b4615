import {mdiCalendarRemoveOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {date} from '../../../domain/fields.js';
import {prescriptionOn} from '../../../domain/today/prescription.js';
import {EmptyState, QueryState, Screen} from '../../components/index.js';
import {useDraft, useToday} from '../../hooks/index.js';
import {usePlan} from '../../hooks/usePlan.js';
import {getWorkoutDraftKey} from '../../store/drafts/keys.js';
import Player from './partials/Player.js';
import Preview from './partials/Preview.js';

/** A workout under way keeps its prescription. One from long ago has its version fetched. */
function usePrescription({workoutId, dueDate}) {
  const [draft] = useDraft(getWorkoutDraftKey({workoutId, dueDate}));
  const isDate = date.safeParse(dueDate).success;
  const findIn = ({currentData: plan}) =>
    draft?.about ??
    (plan && isDate && prescriptionOn(plan, workoutId, dueDate));
  const held = usePlan();
  const isOlder = findIn(held) === null;
  const older = usePlan({date: dueDate, skip: !isOlder});
  const query = isOlder ? older : held;
  return {query, prescription: findIn(query)};
}

export default function WorkoutPlayer({navigation, route}) {
  const {t} = useTranslation();
  const today = useToday();
  const {query, prescription} = usePrescription(route.params);
  const plan = query.currentData;

  if (plan && prescription) {
    const Shown = prescription.dueDate > today ? Preview : Player;
    return <Shown plan={plan} prescription={prescription} />;
  }
  return (
    <Screen title={t('today.player.title')} nav="close">
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={mdiCalendarRemoveOutline}
            title={t('today.player.goneTitle')}
            message={t('today.player.goneMessage')}
            action={{
              title: t('today.player.toToday'),
              onPress: () => navigation.navigate('Today'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
