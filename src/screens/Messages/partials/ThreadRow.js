import {mdiAccountGroupOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {dateIn} from '../../../../domain/dates.js';
import {
  getPreviewMessage,
  PREVIEW_LENGTH,
} from '../../../../domain/messages/thread.js';
import {DELETED_USER, getFirstName} from '../../../../domain/names.js';
import {
  Avatar,
  Badge,
  Column,
  IconTile,
  ListRow,
  Text,
} from '../../../components/index.js';
import {
  useDraft,
  useFormat,
  useOpenParams,
  useToday,
  useUser,
} from '../../../hooks/index.js';
import {getMessageDraftKey} from '../../../store/drafts/keys.js';
import {selectTypist} from '../../../store/messages/slice.js';
import {selectUnsent} from '../../../store/messages/unsent.js';

/** `[words, tone]` for what is going on in the thread, or was said last. */
function usePreview(thread, isOpen) {
  const {id, clientName, unreadCount} = thread;
  const message = getPreviewMessage(thread);
  const {t} = useTranslation();
  const user = useUser();
  const [draft] = useDraft(getMessageDraftKey(id));
  const typist = useSelector((state) => selectTypist(state, id));
  const stuck = useSelector((state) =>
    selectUnsent(state, id).find(({error}) => error),
  );

  function line(label, {text, photo, imageUrl}) {
    const words =
      [...text].slice(0, PREVIEW_LENGTH).join('') ||
      (photo || imageUrl ? t('messages.photo') : '');
    return label && words
      ? t('messages.labelled', {label, text: words})
      : words || label;
  }

  function senderOf({automated, senderId, senderName}) {
    if (automated) return t('messages.automatic');
    if (senderId === user.id) return t('messages.you');
    if (senderName === DELETED_USER) return senderName;
    return senderName === clientName ? '' : getFirstName(senderName);
  }

  if (typist)
    return [t('messages.typing', {name: getFirstName(typist.name)}), 'link'];
  if (stuck) return [line(t('messages.notSentShort'), stuck.payload), 'bad'];
  if (draft && !isOpen && !unreadCount)
    return [line(t('messages.draft'), draft), 'warning'];
  if (!message) return [t('messages.sayHello'), 'link'];
  return [line(senderOf(message), message), unreadCount ? 'ink' : 'muted'];
}

function Latest({thread}) {
  const {t} = useTranslation();
  const {tz} = useUser();
  const format = useFormat();
  const count = thread.unreadCount;
  const {sentAt} = getPreviewMessage(thread);
  const isToday = useToday() === dateIn(sentAt, tz);
  return (
    <Column gap="xs" style={styles.latest}>
      <Text
        variant="caption"
        tone={count ? 'link' : 'muted'}
        weight={count ? 'semibold' : 'regular'}
      >
        {isToday ? format.time(sentAt) : format.day(sentAt)}
      </Text>
      <Badge count={count} label={t('messages.unread', {count})} />
    </Column>
  );
}

export default memo(function ThreadRow({thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPro = useUser().role === 'pro';
  const isOpen = useOpenParams()?.threadId === thread.id;
  const [preview, tone] = usePreview(thread, isOpen);

  return (
    <ListRow
      title={isPro ? thread.clientName : t('messages.careTeam')}
      left={
        isPro ? (
          <Avatar name={thread.clientName} onTint={isOpen} />
        ) : (
          <IconTile round icon={mdiAccountGroupOutline} size={44} />
        )
      }
      right={thread.lastMessage && <Latest thread={thread} />}
      chevron={!thread.lastMessage}
      selected={isOpen}
      onPress={() => navigation.navigate('Thread', {threadId: thread.id})}
    >
      <Text variant="small" tone={tone} numberOfLines={isPro ? 1 : 2}>
        {preview}
      </Text>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  latest: {alignItems: 'flex-end', minHeight: 40},
});
