import {mdiChevronDown, mdiClose} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../assets/styles/index.js';
import {Button, IconButton, Notice} from '../../../components/index.js';
import {useToast} from '../../../hooks/index.js';
import {useClientWords} from '../../../hooks/useClientWords.js';
import {useDismissReasonMutation} from '../../../store/clients/recordApi.js';
import {programmesApi} from '../../../store/programmes/api.js';

// A longer list collapses to its first reason, so the programme stays in view.
const MAX_UNCOLLAPSED_REASONS = 2;

/** For each type of reason, the way to what clears it. */
function useRemedies(clientId) {
  const {navigate} = useNavigation();
  const [listProgrammes] = programmesApi.useLazyListProgrammesQuery();
  const write = () => navigate('ClientMessages');

  async function findProgrammeId(status) {
    const programmes = await listProgrammes(clientId, true).unwrap();
    return programmes.find((programme) => programme.status === status)?.id;
  }

  const openEditor = (status) => async () => {
    const programmeId = (await findProgrammeId(status)) ?? 'new';
    navigate('ProgrammeEditor', {clientId, programmeId});
  };

  async function openNextPhase() {
    const draftId = await findProgrammeId('draft');
    const params = draftId
      ? {programmeId: draftId}
      : {
          programmeId: 'new',
          continuationOf: await findProgrammeId('published'),
        };
    navigate('ProgrammeEditor', {clientId, ...params});
  }

  return {
    pain_flag: ({logId}) => navigate('LogDetail', {logId}),
    too_sore: write,
    unanswered: write,
    check_ins_unanswered: write,
    missed_days: write,
    dose_rising: openEditor('published'),
    pain_rising: openEditor('published'),
    programme_ending: openNextPhase,
    no_programme: openEditor('draft'),
  };
}

export default function AttentionNotices({client}) {
  const {t} = useTranslation();
  const toast = useToast();
  const words = useClientWords(client);
  const remedies = useRemedies(client.id);
  const [dismissReason] = useDismissReasonMutation();
  const [isExpanded, setExpanded] = useState(false);

  async function dismiss({type, occasion}) {
    const mark = (dismissed) =>
      dismissReason({clientId: client.id, type, occasion: dismissed}).unwrap();
    await mark(occasion);
    toast(t('clients.attention.dismissed'), {onUndo: () => mark(null)});
  }

  function renderNotice(reason) {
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
  }

  const reasons = client.attention;
  if (isExpanded || reasons.length <= MAX_UNCOLLAPSED_REASONS)
    return reasons.map(renderNotice);
  return (
    <>
      {renderNotice(reasons[0])}
      <Button
        small
        variant="clear"
        iconRight={mdiChevronDown}
        title={t('clients.attention.showMore', {count: reasons.length - 1})}
        onPress={() => setExpanded(true)}
        style={styles.expandButton}
      />
    </>
  );
}

const styles = StyleSheet.create({expandButton: {marginVertical: -space.md}});
