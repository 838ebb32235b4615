import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../assets/styles/index.js';
import {
  Avatar,
  Badge,
  ListRow,
  ProgressRing,
  Text,
} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';
import {useClientWords} from '../../../hooks/useClientWords.js';
import RowTags from './RowTags.js';

const LOW_ADHERENCE = 50;

function useSubtitle(client) {
  const {t} = useTranslation();
  const format = useFormat(client.tz);
  const {status, stage, email, outcome, archivedAt, lastActivityAt} = client;
  if (status === 'invited') return email;
  if (status === 'archived') {
    const why = outcome
      ? t(`clients.archive.outcomes.${outcome}`)
      : t('clients.statuses.archived');
    return `${why} · ${format.date(archivedAt, 'short')}`;
  }
  const activity = lastActivityAt
    ? format.ago(lastActivityAt)
    : t('clients.row.noActivity');
  return `${t(`common.stages.${stage}`)} · ${activity}`;
}

function Adherence({client}) {
  const {t} = useTranslation();
  const words = useClientWords(client);
  const {adherence, dueToday} = client;
  return (
    <View style={styles.adherence}>
      <ProgressRing
        percent={adherence}
        label={words.adherence}
        tone={adherence < LOW_ADHERENCE ? 'warning' : 'good'}
      />
      {dueToday && (
        <Text variant="caption" tone="muted">
          {t('clients.row.dueToday')}
        </Text>
      )}
    </View>
  );
}

export default memo(function ClientRow({client, selected}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const subtitle = useSubtitle(client);
  const {id, name, status, unreadCount} = client;
  const isActive = status === 'active';

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      selected={selected}
      chevron={!isActive}
      onPress={() => navigation.navigate('ClientDetail', {clientId: id})}
      left={<Avatar name={name} onTint={selected} />}
      badge={
        unreadCount > 0 && (
          <Badge
            count={unreadCount}
            label={t('clients.row.unread', {count: unreadCount})}
          />
        )
      }
      right={isActive && <Adherence client={client} />}
    >
      <RowTags client={client} />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  // The minimum width aligns rings with and without a caption.
  adherence: {
    alignItems: 'center',
    gap: 2,
    minWidth: 60,
    marginLeft: -space.sm,
    marginRight: -space.xs,
  },
});
