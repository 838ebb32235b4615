import {mdiHandWaveOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Card,
  EmptyState,
  Notice,
  QueryState,
  Screen,
} from '../../../components/index.js';
import {useGreeting} from '../../../components/ThreadView/useGreeting.js';
import {useWide} from '../../../hooks/index.js';
import {selectUnsent} from '../../../store/messages/unsent.js';
import ThreadRow from './ThreadRow.js';

function Summary({thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const wide = useWide();
  const hasUnsent = useSelector(
    (state) => selectUnsent(state, thread.id).length > 0,
  );
  const {insertGreeting} = useGreeting(thread);

  function openWithGreeting() {
    insertGreeting();
    navigation.navigate('Thread', {threadId: thread.id});
  }

  if (!thread.lastMessage && !hasUnsent && !wide) {
    return (
      <EmptyState
        icon={mdiHandWaveOutline}
        title={t('messages.noMessages')}
        message={t('messages.empty.client')}
        action={{
          title: t('messages.sayHello'),
          onPress: openWithGreeting,
        }}
      />
    );
  }
  return (
    <>
      <Card list>
        <ThreadRow thread={thread} />
      </Card>
      <Notice message={t('messages.notForEmergencies')} />
    </>
  );
}

/** A client has one thread, which their whole care team shares. */
export default function OwnThread({threads}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('messages.title')} onRefresh={threads.refetch}>
      <QueryState query={threads}>
        {(list) =>
          list.map((thread) => <Summary key={thread.id} thread={thread} />)
        }
      </QueryState>
    </Screen>
  );
}
