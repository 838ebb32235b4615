import {mdiCalendarBlankOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {withKey} from '../../../../../domain/programmes/plan.js';
import {EmptyState} from '../../../../components/index.js';
import Scroller from '../Scroller.js';
import Readiness from '../workout/Readiness.js';
import DaysCard from './DaysCard.js';
import ItemsCard from './ItemsCard.js';
import WorkoutTabs from './WorkoutTabs.js';

/** One workout at a time. */
export default function PhoneBody({work, group, place, children}) {
  const {t} = useTranslation();
  const here = place.groupKey === group?.key ? place : undefined;
  const isNew = !work.published || !withKey(work.savedPlan.groups, group?.key);
  return (
    <Scroller>
      {children}
      <WorkoutTabs plan={work.plan} selectedGroup={group} />
      {group ? (
        <>
          <DaysCard group={group} place={here} asksName={isNew} />
          <Readiness group={group} />
          <ItemsCard key={group.key} group={group} place={here} />
        </>
      ) : (
        <EmptyState
          compact
          icon={mdiCalendarBlankOutline}
          title={t('programmes.workout.none')}
          message={t('programmes.workout.noneHint')}
        />
      )}
    </Scroller>
  );
}
