import {mdiClose} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton, Notice} from '../../../components/index.js';
import {useToast} from '../../../hooks/index.js';
import {useClientWords} from '../../../hooks/useClientWords.js';
import {useDismissReasonMutation} from '../../../store/clients/api.js';
import {programmesApi} from '../../../store/programmes/api.js';

/** For each type of reason, the way to what clears it. */
function useRemedies(clientId) {
  const {navigate} = useNavigation();
  const [listProgrammes] = programmesApi.useLazyListProgrammesQuery();
  const write = () => navigate('ClientMessages');

  const edit = (wanted) => async () => {
    const programmes = await listProgrammes(clientId, true).unwrap();
    const programme = programmes.find(({status}) => status === wanted);
    navigate('ProgrammeEditor', {
      clientId,
      programmeId: programme?.id ?? 'new',
    });
  };

  return {
    pain_flag: ({logId}) => navigate('LogDetail', {logId}),
    too_sore: write,
    unanswered: write,
    check_ins_unanswered: write,
    missed_days: write,
    dose_rising: edit('published'),
    pain_rising: edit('published'),
    programme_ending: edit('draft'),
    no_programme: edit('draft'),
  };
}

export default function AttentionNotices({client}) {
  const {t} = useTranslation();
  const toast = useToast();
  const words = useClientWords(client);
  const remedies = useRemedies(client.id);
  const [dismissReason] = useDismissReasonMutation();

  async function dismiss({type, occasion}) {
    const mark = (dismissed) =>
      dismissReason({clientId: client.id, type, occasion: dismissed}).unwrap();
    await mark(occasion);
    toast(t('clients.attention.dismissed'), {onUndo: () => mark(null)});
  }

  return client.attention.map((reason) => {
    const {type, comment} = reason;
    const {tone, icon, say} = words.reason(reason);
    return (
      <Notice
        key={type}
        tone={tone}
        icon={icon}
        title={say('title')}
        message={
          comment ? t('clients.attention.comment', {comment}) : say('detail')
        }
        action={{title: say('action'), onPress: () => remedies[type](reason)}}
        control={
          type !== 'pain_flag' && (
            <IconButton
              icon={mdiClose}
              size={20}
              tone="muted"
              label={t('clients.attention.dismiss', {title: say('title')})}
              onPress={() => dismiss(reason)}
            />
          )
        }
      />
    );
  });
}
