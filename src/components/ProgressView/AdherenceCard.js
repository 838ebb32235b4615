import {useTranslation} from 'react-i18next';
import {addDays} from '../../../domain/dates.js';
import {useFormat} from '../../hooks/index.js';
import {Card} from '../index.js';
import LineChart from '../LineChart/index.js';
import {useTimeline} from './useTimeline.js';

export default function AdherenceCard({progress, height}) {
  const {t} = useTranslation();
  const format = useFormat();
  const timeline = useTimeline(progress);
  const title = t('progress.adherence.title');
  const currentMonday = progress.weeks.at(-1).date;

  function describeWeek({date, dueCount, doneCount}) {
    if (dueCount === 0) return t('progress.adherence.nothingDue');
    const key = date === currentMonday ? 'doneSoFar' : 'done';
    return t(`progress.adherence.${key}`, {dueCount, doneCount});
  }

  return (
    <Card title={title}>
      <LineChart
        {...timeline}
        label={title}
        height={height}
        series={[
          {
            key: 'adherence',
            label: t('progress.adherence.series'),
            tone: 'good',
          },
        ]}
        points={progress.weeks.map((week) => ({...week, id: week.date}))}
        min={0}
        max={100}
        formatValue={format.percent}
        formatDate={(monday) => format.dateRange(monday, addDays(monday, 6))}
        describePoint={describeWeek}
        emptyText={t('progress.adherence.empty')}
      />
    </Card>
  );
}
