import {mdiCalendarBlankOutline, mdiPause, mdiSpaOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {breakOn} from '../../../../domain/schedule.js';
import {
  Card,
  EmptyState,
  IconTile,
  ListRow,
  Section,
} from '../../../components/index.js';
import DayCard from '../../../components/workout/DayCard.js';
import {useFormat} from '../../../hooks/index.js';

function FreeDay({paused}) {
  const {t} = useTranslation();
  return (
    <Card list>
      <ListRow
        left={
          <IconTile tone="neutral" icon={paused ? mdiPause : mdiSpaOutline} />
        }
        title={t(paused ? 'today.programme.paused' : 'logs.status.rest')}
      />
    </Card>
  );
}

/** The workouts of these days. A free day shows only when it is today or stands alone. */
export default function Agenda({plan, days, today}) {
  const {t} = useTranslation();
  const format = useFormat();
  const isPaused = ({date}) => breakOn(plan.breaks, date)?.kind === 'pause';
  const shown = days.filter(
    ({date, due}) => due.length > 0 || date === today || days.length === 1,
  );

  if (shown.length === 0) {
    return (
      <EmptyState
        icon={mdiCalendarBlankOutline}
        title={t('today.programme.emptyWeek')}
        message={days.some(isPaused) && t('today.programme.pausedWeek')}
      />
    );
  }
  return shown.map((day) => (
    <Section
      key={day.date}
      title={
        day.date === today ? t('common.today') : format.date(day.date, 'long')
      }
    >
      {day.due.length > 0 ? (
        <DayCard plan={plan} day={day} today={today} />
      ) : (
        <FreeDay paused={isPaused(day)} />
      )}
    </Section>
  ));
}
