import {mdiCalendarCheckOutline, mdiDownload} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {weekIn, weeksIn} from '../../../domain/today/days.js';
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
} from '../../components/index.js';
import {useDevice, useToday, useWide} from '../../hooks/index.js';
import {usePlan} from '../../hooks/usePlan.js';
import Agenda from './partials/Agenda.js';
import WeekPicker from './partials/WeekPicker.js';

function Weeks({plan, ...screen}) {
  const {t} = useTranslation();
  const {files} = useDevice();
  const wide = useWide();
  const today = useToday();
  const [chosen, choose] = useState({});
  const programme = plan.publications.at(-1);
  const weeks = weeksIn(plan, today);
  const week =
    chosen.week >= weeks.first && chosen.week <= weeks.last
      ? chosen.week
      : weeks.nearest;
  const days = weekIn(plan, week);
  const chosenDay = days.find(({date}) => date === chosen.date);
  const download = () =>
    files.download(
      `/programmes/${programme.programmeId}/handout`,
      'programme.pdf',
    );

  return (
    <Screen
      {...screen}
      subtitle={wide && programme.title}
      actions={
        <Button
          variant="outline"
          icon={mdiDownload}
          title={t('today.programme.pdf')}
          label={t('today.programme.pdfLabel')}
          onPress={download}
        />
      }
      hero={
        <WeekPicker
          week={week}
          weeks={weeks}
          onWeek={(other) => choose({week: other})}
          days={days}
          today={today}
          chosen={chosen.date}
          onChoose={(date) =>
            choose({week, date: date === chosen.date ? null : date})
          }
        />
      }
    >
      <Agenda plan={plan} days={chosenDay ? [chosenDay] : days} today={today} />
      {chosenDay && (
        <Button
          variant="clear"
          title={t('today.programme.wholeWeek')}
          onPress={() => choose({week})}
        />
      )}
      {week !== weeks.nearest && (
        <Button
          variant="clear"
          title={t('today.programme.backToNow')}
          onPress={() => choose({})}
        />
      )}
    </Screen>
  );
}

export default function Programme() {
  const {t} = useTranslation();
  const query = usePlan();
  const screen = {
    title: t('common.tabs.Programme'),
    width: 'narrow',
    onRefresh: query.refetch,
  };

  if (query.currentData?.publications.length > 0)
    return <Weeks plan={query.currentData} {...screen} />;
  return (
    <Screen {...screen}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={mdiCalendarCheckOutline}
            title={t('today.day.none.title')}
            message={t('today.day.none.message')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
