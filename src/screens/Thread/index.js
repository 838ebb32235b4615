import {mdiCardAccountDetailsOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Avatar, Button, IconButton, Screen} from '../../components/index.js';
import ThreadView from '../../components/ThreadView/index.js';
import {useUser, useWide} from '../../hooks/index.js';
import {useGetLogQuery} from '../../store/logs/api.js';
import {useGetThreadQuery} from '../../store/messages/api.js';

function useQuote(logId) {
  const {currentData: log} = useGetLogQuery(logId, {skip: !logId});
  if (!logId || !log) return undefined;
  const {workoutName, dueDate, effort, pain} = log;
  return {logId, workoutName, dueDate, effort, pain};
}

function useHeader(thread, navigation) {
  const {t} = useTranslation();
  const {role} = useUser();
  const wide = useWide();
  const names = thread?.members
    .filter((member) => member.role === 'pro')
    .map(({name}) => name)
    .join(', ');

  if (role === 'client')
    return {title: t('messages.careTeam'), subtitle: names};
  if (!thread) return {title: t('messages.title')};
  const label = t('messages.openRecord');
  const openRecord = () =>
    navigation.navigate('ClientDetail', {clientId: thread.clientId});
  return {
    title: thread.clientName,
    subtitle: t('messages.careTeamNames', {names}),
    leading: wide && <Avatar name={thread.clientName} />,
    actions: wide ? (
      <Button variant="outline" small title={label} onPress={openRecord} />
    ) : (
      <IconButton
        icon={mdiCardAccountDetailsOutline}
        label={label}
        onPress={openRecord}
      />
    ),
  };
}

export default function Thread({navigation, route, isPaneDefault}) {
  const {t} = useTranslation();
  const {threadId, logId} = route.params;
  const header = useHeader(useGetThreadQuery(threadId).currentData, navigation);
  const quote = useQuote(logId);
  // Beside the list there is nothing to go back to, unless another screen led here.
  const besideList =
    useWide() &&
    (isPaneDefault || navigation.getState().routes[1]?.key === route.key);

  return (
    <Screen
      {...header}
      nav={besideList ? 'none' : 'back'}
      scroll={false}
      offlineText={t('common.connection.offlineSaving')}
    >
      <ThreadView
        threadId={threadId}
        quote={quote}
        onQuoteDone={() => navigation.setParams({logId: undefined})}
      />
    </Screen>
  );
}
