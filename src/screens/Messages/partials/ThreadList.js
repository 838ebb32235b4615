import {mdiMagnify, mdiMessageOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getPreviewMessage} from '../../../../domain/messages/thread.js';
import {matcherFor} from '../../../../domain/search.js';
import {EmptyState, List} from '../../../components/index.js';
import ThreadRow from './ThreadRow.js';

const renderRow = ({item}) => <ThreadRow thread={item} />;

function NoThreads({isSearching}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return isSearching ? (
    <EmptyState
      icon={mdiMagnify}
      title={t('messages.noMatch.title')}
      message={t('messages.noMatch.message')}
    />
  ) : (
    <EmptyState
      icon={mdiMessageOutline}
      title={t('messages.noThreads.title')}
      message={t('messages.noThreads.message')}
      action={{
        title: t('messages.noThreads.action'),
        onPress: () => navigation.navigate('InviteClient'),
      }}
    />
  );
}

export default function ThreadList({threads, search, header, onRefresh}) {
  const {t} = useTranslation();
  const sections = useMemo(() => {
    const matches = matcherFor(search);
    const [started, silent] = partition(
      threads.filter(({clientName}) => matches(clientName)),
      'lastMessage',
    );
    // Unread threads come first, so that automatic reminders can't displace them.
    const [unread, read] = partition(
      orderBy(started, (thread) => getPreviewMessage(thread).sentAt, 'desc'),
      'unreadCount',
    );
    return [
      {key: 'unread', title: t('messages.sections.unread'), data: unread},
      {key: 'read', title: t('messages.sections.recent'), data: read},
      {
        key: 'silent',
        title: t('messages.noMessages'),
        data: silent.filter(({clientStatus}) => clientStatus !== 'archived'),
      },
    ].filter(({data}) => data.length > 0);
  }, [threads, search, t]);

  return (
    <List
      sections={sections}
      renderItem={renderRow}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoThreads isSearching={search !== ''} />}
    />
  );
}
