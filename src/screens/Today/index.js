import {useTranslation} from 'react-i18next';
import {todayIn} from '../../../domain/today/days.js';
import {
  Card,
  Column,
  Columns,
  HeaderBar,
  Mark,
  QueryState,
  Screen,
  Skeleton,
  Text,
} from '../../components/index.js';
import InviteConsent from './partials/InviteConsent.js';
import NotificationPermissionBanner from '../../components/NotificationPermissionBanner/index.js';
import ProgrammeNews from '../../components/ProgrammeNews/index.js';
import WeekStrip from '../../components/WeekStrip/index.js';
import RefusedWork from '../../components/workout/RefusedWork.js';
import SoreButton from '../../components/workout/SoreButton.js';
import {useFormat, useToday, useWide} from '../../hooks/index.js';
import {usePlan} from '../../hooks/usePlan.js';
import Hero from './partials/Hero.js';
import PainNotices from './partials/PainNotices.js';
import QuietDay from './partials/QuietDay.js';
import {useScrollToPainNotice} from './partials/useScrollToPainNotice.js';
import Workouts from './partials/Workouts.js';

export default function Today({navigation}) {
  const {t} = useTranslation();
  const wide = useWide();
  const today = useToday();
  const format = useFormat();
  const query = usePlan();
  const day = query.currentData && todayIn(query.currentData, today);
  const hasOpenWorkout = day?.due.some(({log}) => !log);
  const scrollRef = useScrollToPainNotice(query.currentData);
  const hero = <Hero plan={query.currentData} day={day} today={today} />;

  const body = (
    <Column>
      <RefusedWork />
      <InviteConsent />
      <QueryState query={query} skeleton={<Skeleton rows={2} />}>
        {(plan) => (
          <>
            <PainNotices plan={plan} today={today} />
            <Workouts plan={plan} due={day.due} today={today} />
            {day.kind !== 'training' && (
              <QuietDay plan={plan} day={day} today={today} />
            )}
            {day.kind === 'training' && !hasOpenWorkout && (
              <QuietDay
                plan={plan}
                day={{...day, kind: 'complete'}}
                today={today}
              />
            )}
            {day.kind !== 'archived' && (
              <ProgrammeNews plan={plan} today={today} />
            )}
            {hasOpenWorkout && (
              <SoreButton onPress={() => navigation.navigate('SoreReport')} />
            )}
          </>
        )}
      </QueryState>
      <NotificationPermissionBanner />
    </Column>
  );

  const screen = {
    title: t('common.tabs.Today'),
    onRefresh: query.refetch,
    scrollRef,
  };
  return wide ? (
    <Screen {...screen} subtitle={format.date(today, 'long')}>
      <Columns>
        <>
          {hero}
          {['training', 'rest'].includes(day?.kind) && (
            <Card title={t('today.thisWeek')}>
              <WeekStrip />
            </Card>
          )}
        </>
        {body}
      </Columns>
    </Screen>
  ) : (
    <Screen
      {...screen}
      hero={hero}
      header={
        <HeaderBar
          leading={<Mark named />}
          actions={
            <Text variant="small" weight="medium">
              {format.date(today)}
            </Text>
          }
        />
      }
    >
      {body}
    </Screen>
  );
}
