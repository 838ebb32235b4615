import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {countSets} from '../../../domain/logs/session.js';
import {useFormat, useLeaveGuard, useToast} from '../../hooks/index.js';
import {Button, Columns, Screen, Section} from '../index.js';
import FeedbackFields from './FeedbackFields.js';
import SetList from './SetList.js';
import {useFeedbackForm} from './useFeedbackForm.js';

/**
 * A screen with a whole log on one page. `entry` comes from useLogSession,
 * and other props are the Screen's.
 */
export default function LogForm({
  entry,
  saveTitle,
  savedMessage,
  onSave,
  ...screen
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const format = useFormat();
  const {session, update, whenValid} = entry;
  const allowLeaving = useLeaveGuard(entry.isChanged, {
    onDiscard: entry.discard,
  });
  const form = useFeedbackForm(session, async (feedback) => {
    if (countSets(session).done === 0)
      return toast.error({message: t('logs.sets.none')});
    await onSave(feedback);
    toast(savedMessage);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      {...screen}
      offlineText={t('common.connection.offlineSaving')}
      footer={<Button title={saveTitle} onPress={whenValid(form.submit)} />}
    >
      <Columns>
        <FeedbackFields form={form} update={update} />
        <Section title={t('logs.sets.hint')}>
          {session.about.targets.map((item, at) => (
            <SetList
              key={item.order}
              session={session}
              at={at}
              update={update}
              title={item.name}
              subtitle={format.plainDose(item)}
            />
          ))}
        </Section>
      </Columns>
    </Screen>
  );
}
