import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Badge,
  ListRow,
  ProgressRing,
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

export default memo(function ClientRow({client, selected}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const words = useClientWords(client);
  const subtitle = useSubtitle(client);
  const {id, name, status, adherence, unreadCount} = client;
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
      right={
        isActive && (
          <ProgressRing
            percent={adherence}
            label={words.adherence}
            tone={adherence < LOW_ADHERENCE ? 'warning' : 'good'}
          />
        )
      }
    >
      <RowTags client={client} />
    </ListRow>
  );
});
