import {mdiHandWaveOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {firstNameOf} from '../../../domain/names.js';
import {space} from '../../assets/styles/index.js';
import {useUser} from '../../hooks/index.js';
import {EmptyState} from '../index.js';
import Typing from './Typing.js';
import {useMessageDraft} from './useMessageDraft.js';

export default function SayHello({thread, onStarted}) {
  const {t} = useTranslation();
  const {role} = useUser();
  const [draft, change] = useMessageDraft(thread.id);
  const name = firstNameOf(thread.clientName);

  function start() {
    change({
      text:
        draft.text ||
        t(role === 'pro' ? 'messages.hello' : 'messages.helloTeam', {name}),
    });
    onStarted();
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={mdiHandWaveOutline}
        title={t('messages.noMessages')}
        {...(!thread.closed && {
          message: t(`messages.empty.${role}`, {name}),
          action: {title: t('messages.sayHello'), onPress: start},
        })}
      />
      <Typing threadId={thread.id} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.sm},
});
