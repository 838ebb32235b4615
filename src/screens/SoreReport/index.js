import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {sorenessSchema} from '../../../domain/logs/schema.js';
import {Button, Card, Screen, Text, TextField} from '../../components/index.js';
import ScorePicker from '../../components/workout/ScorePicker.js';
import {
  useDevice,
  useForm,
  useLeaveGuard,
  useServices,
  useUser,
} from '../../hooks/index.js';

/** "Too sore today": sends a pain score to the care team without creating a log. */
export default function SoreReport({navigation}) {
  const {t} = useTranslation();
  const {clientId} = useUser();
  const {clock} = useDevice();
  const {outbox} = useServices();
  const form = useForm({
    schema: sorenessSchema,
    defaultValues: {pain: null, comment: ''},
    async onSubmit(soreness) {
      const id = uuid.v4();
      await outbox.add({
        id,
        kind: 'soreReport',
        payload: {...soreness, id, clientId, reportedAt: clock.now()},
      });
      allowLeaving();
      navigation.navigate('Today');
    },
  });
  const allowLeaving = useLeaveGuard(form.isDirty);

  return (
    <Screen
      width="narrow"
      nav="close"
      title={t('today.sore.title')}
      offlineText={t('common.connection.offlineSaving')}
      footer={<Button title={t('today.sore.send')} onPress={form.submit} />}
    >
      <Text>{t('today.sore.subtitle')}</Text>
      <Card>
        <ScorePicker
          form={form}
          name="pain"
          scale="pain"
          label={t('today.sore.question')}
        />
      </Card>
      <TextField
        form={form}
        name="comment"
        lines={3}
        label={t('today.sore.comment')}
        placeholder={t('today.sore.placeholder')}
      />
    </Screen>
  );
}
