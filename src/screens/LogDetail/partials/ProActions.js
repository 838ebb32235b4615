import {mdiPencilOutline, mdiReplyOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/index.js';

export default function ProActions({log: {id: logId, clientId, client}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {threadId, publishedProgrammeId, deletionRequestedAt} = client;

  if (deletionRequestedAt) {
    return (
      <Button
        variant="outline"
        title={t('logs.detail.openRecord')}
        onPress={() => navigation.navigate('ClientDetail', {clientId})}
      />
    );
  }
  return (
    <>
      <Button
        fit
        variant="outline"
        icon={mdiReplyOutline}
        title={t('logs.detail.reply')}
        onPress={() => navigation.navigate('Thread', {threadId, logId})}
      />
      <Button
        icon={mdiPencilOutline}
        title={t('logs.detail.adjust')}
        onPress={() =>
          navigation.navigate('ProgrammeEditor', {
            clientId,
            programmeId: publishedProgrammeId ?? 'new',
          })
        }
      />
    </>
  );
}
