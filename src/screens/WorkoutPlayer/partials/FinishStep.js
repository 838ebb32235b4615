import {mdiClipboardOffOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {countSets, moveTo} from '../../../../domain/logs/session.js';
import {Button, EmptyState, Screen} from '../../../components/index.js';
import FeedbackFields from '../../../components/workout/FeedbackFields.js';
import SoreButton from '../../../components/workout/SoreButton.js';
import {useFeedbackForm} from '../../../components/workout/useFeedbackForm.js';
import {
  useConfirm,
  useFormat,
  useToast,
  useToday,
} from '../../../hooks/index.js';

export default function FinishStep({
  entry: {session, update, saveLog, discard},
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const today = useToday();
  const format = useFormat();
  const {workoutName: name, dueDate} = session.about;
  const {done, total} = countSets(session);
  const form = useFeedbackForm(session, async (feedback) => {
    await saveLog(feedback);
    // Today itself shows only today's logs.
    if (dueDate !== today)
      toast(
        t('today.finish.savedFor', {name, date: format.date(dueDate, 'long')}),
      );
    navigation.navigate('Today');
  });

  function leave() {
    discard();
    navigation.navigate('Today');
  }

  function openSoreReport() {
    discard();
    navigation.replace('SoreReport');
  }

  async function askToDiscard() {
    const agreed = await confirm({
      title: t('today.finish.discardTitle'),
      message: t('today.finish.discardMessage'),
      confirmTitle: t('common.leave.confirm'),
      cancelTitle: t('today.finish.keep'),
      danger: true,
    });
    if (agreed) leave();
  }

  return (
    <Screen
      width="narrow"
      title={t('today.finish.title')}
      subtitle={t('today.finish.sets', {name, done, count: total})}
      onBack={() => update(moveTo, session.cameFrom)}
      offlineText={t('common.connection.offlineSaving')}
      footer={
        done > 0 ? (
          <Button title={t('today.finish.save')} onPress={form.submit} />
        ) : (
          <Button title={t('today.finish.leave')} onPress={leave} />
        )
      }
    >
      {done > 0 ? (
        <>
          <FeedbackFields form={form} update={update} />
          <Button
            small
            variant="clear"
            tone="muted"
            title={t('today.finish.discard')}
            onPress={askToDiscard}
          />
        </>
      ) : (
        <EmptyState
          icon={mdiClipboardOffOutline}
          title={t('today.finish.emptyTitle')}
          message={t('today.finish.emptyMessage')}
        >
          <SoreButton onPress={openSoreReport} />
        </EmptyState>
      )}
    </Screen>
  );
}
