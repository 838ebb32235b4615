import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Section,
  Text,
} from '../../../components/index.js';
import DayCard from '../../../components/workout/DayCard.js';
import {useFormat} from '../../../hooks/index.js';

const WAYS_ON = {
  none: {text: 'message', screen: 'Messages'},
  finished: {text: 'progress', screen: 'Progress'},
  archived: {text: 'progress', screen: 'Progress'},
};

/** Why nothing is due today, and what comes next. */
export default function QuietDay({plan, day: {kind, next, until}, today}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const date = kind === 'waiting' ? plan.publications.at(-1).startDate : until;
  const words = date ? {date: format.date(date, 'long')} : {context: 'open'};
  const wayOn = WAYS_ON[kind];

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="heading" heading={2}>
            {t(`today.day.${kind}.title`, words)}
          </Text>
          <Text tone="muted">{t(`today.day.${kind}.message`, words)}</Text>
        </Column>
        {wayOn && (
          <Button
            variant="outline"
            title={t(`today.day.${wayOn.text}`)}
            onPress={() => navigation.navigate(wayOn.screen)}
          />
        )}
      </Card>
      {next && (
        <Section title={`${t('today.day.next')} · ${format.day(next.date)}`}>
          <DayCard plan={plan} day={next} today={today} />
        </Section>
      )}
    </>
  );
}
