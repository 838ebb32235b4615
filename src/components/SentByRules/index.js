import {mdiCheck} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {outcomeOf} from '../../../domain/engagement/effect.js';
import {useNow} from '../../hooks/index.js';
import {useClientTimeText} from '../../hooks/useClientTimeText.js';
import {useSentByRulesInfiniteQuery} from '../../store/engagement/api.js';
import {
  Button,
  Card,
  ListRow,
  QueryState,
  Section,
  Sheet,
  Tag,
  Text,
} from '../index.js';
import AutomaticBubble from './AutomaticBubble.js';

function SentRow({event}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatClientTime = useClientTimeText(event.tz);
  const outcome = outcomeOf(event, useNow());
  const [isOpen, setOpen] = useState(false);
  const heading = {
    title: event.clientName,
    subtitle: `${t(`engagement.types.${event.type}.sent`)} · ${formatClientTime(event.firedAt, {midSentence: true})}`,
  };

  function openRecord() {
    setOpen(false);
    navigation.navigate('ClientDetail', {clientId: event.clientId});
  }

  return (
    <>
      <ListRow
        {...heading}
        chevron={false}
        onPress={() => setOpen(true)}
        right={
          <Tag
            title={t(`engagement.record.${outcome}`)}
            {...(event.logged && {tone: 'good', icon: mdiCheck})}
          />
        }
      />
      <Sheet
        {...heading}
        visible={isOpen}
        onClose={() => setOpen(false)}
        footer={
          <Button
            variant="outline"
            title={t('engagement.record.openClient')}
            onPress={openRecord}
          />
        }
      >
        <AutomaticBubble text={event.text} />
      </Sheet>
    </>
  );
}

/** What the user's rules have sent, or with `ruleId` what one has. */
export default function SentByRules({ruleId}) {
  const {t} = useTranslation();
  const sent = useSentByRulesInfiniteQuery({ruleId});

  return (
    <Section title={t('engagement.record.title')}>
      <QueryState query={sent} compact>
        {({pages}) => {
          const events = pages.flatMap(({items}) => items);
          return (
            <Card list={events.length > 0}>
              {events.length === 0 && (
                <Text variant="small" tone="muted">
                  {t('engagement.record.none')}
                </Text>
              )}
              {events.map((event) => (
                <SentRow key={event.id} event={event} />
              ))}
            </Card>
          );
        }}
      </QueryState>
      {sent.hasNextPage && (
        <Button
          variant="clear"
          title={t('engagement.record.more')}
          onPress={() => sent.fetchNextPage()}
        />
      )}
    </Section>
  );
}
