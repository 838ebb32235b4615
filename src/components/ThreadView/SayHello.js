import {mdiHandWaveOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {getFirstName} from '../../../domain/names.js';
import {space} from '../../assets/styles/index.js';
import {useUser} from '../../hooks/index.js';
import {EmptyState} from '../index.js';
import Typing from './Typing.js';
import {useGreeting} from './useGreeting.js';

export default function SayHello({thread, onStarted}) {
  const {t} = useTranslation();
  const {role} = useUser();
  const {hasDraftText, insertGreeting} = useGreeting(thread);
  const name = getFirstName(thread.clientName);

  function startGreeting() {
    insertGreeting();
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
          action: hasDraftText
            ? undefined
            : {title: t('messages.sayHello'), onPress: startGreeting},
        })}
      />
      <Typing threadId={thread.id} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.sm},
});
