import {mdiMessageOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components/index.js';
import {useUser} from '../../hooks/index.js';
import Thread from '../Thread/index.js';

/** Fills the detail pane until a thread is opened. A client has only one to show. */
export default function MessagesPane({navigation}) {
  const {t} = useTranslation();
  const {threadId} = useUser();

  if (threadId)
    return (
      <Thread
        isPaneDefault
        navigation={navigation}
        route={{params: {threadId}}}
      />
    );
  return (
    <Screen header={null}>
      <EmptyState icon={mdiMessageOutline} title={t('messages.chooseThread')} />
    </Screen>
  );
}
