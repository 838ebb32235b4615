import {mdiImageOffOutline, mdiSend} from '@mdi/js';
import throttle from 'lodash/throttle.js';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import {useDispatch} from 'react-redux';
import {messageText} from '../../../domain/messages/schema.js';
import {TYPING_EVERY_MS} from '../../../domain/messages/socket.js';
import {space} from '../../assets/styles/index.js';
import {useDevice, useServices, useToast} from '../../hooks/index.js';
import {usePermission} from '../../hooks/usePermission.js';
import {sayTyping} from '../../store/messages/thunks.js';
import {getThreadLane} from '../../store/messages/unsent.js';
import {Column, IconButton, Row, Text} from '../index.js';
import AttachButton from './AttachButton.js';
import Attachments from './Attachments.js';
import MessageInput from './MessageInput.js';
import {Note} from './ThreadNotes.js';
import {useMessageDraft} from './useMessageDraft.js';

function useTypingSignal(threadId) {
  const dispatch = useDispatch();
  return useMemo(
    () =>
      throttle(() => dispatch(sayTyping(threadId)), TYPING_EVERY_MS, {
        trailing: false,
      }),
    [dispatch, threadId],
  );
}

export default function Composer({threadId, inputRef, quote, onQuoteDone}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {outbox} = useServices();
  const {files, permissions, platform} = useDevice();
  const [photoAccess, askForPhotos] = usePermission('photos');
  const [draft, updateDraft] = useMessageDraft(threadId);
  const signalTyping = useTypingSignal(threadId);
  const {photo} = draft;
  const {data: text, error} = messageText.safeParse(draft.text);
  const canSend = !error && Boolean(text || photo);
  const canAttach = photoAccess !== 'denied';

  const quotedLogId = quote?.logId;
  useEffect(() => {
    if (quotedLogId) inputRef.current.focus();
  }, [inputRef, quotedLogId]);

  function setText(value) {
    updateDraft({text: value});
    if (value) signalTyping();
  }

  function setPhoto(next) {
    updateDraft({photo: next});
    return photo && files.release(photo);
  }

  // The input empties at once, ready for the next message, and fills again if storing fails.
  function sendMessage() {
    if (!canSend) return;
    const payload = {threadId, text, photo, quote};
    outbox
      .add({
        id: uuid.v4(),
        kind: 'message',
        lane: getThreadLane(threadId),
        payload,
      })
      .catch((failure) => {
        updateDraft(draft);
        toast.error(failure);
      });
    updateDraft({text: '', photo: null});
    signalTyping.cancel();
    if (quote) onQuoteDone();
    // A browser moves the focus to the pressed button, which closes its keyboard.
    if (platform === 'web' && text) inputRef.current.focus();
  }

  return (
    <>
      {!canAttach && (
        <Note
          icon={mdiImageOffOutline}
          text={t('messages.attach.denied')}
          action={
            permissions.openSettings && {
              title: t('messages.attach.settings'),
              onPress: () => permissions.openSettings('photos'),
            }
          }
        />
      )}
      <Column gap="sm" style={styles.composer}>
        <Attachments
          photo={photo}
          quote={quote}
          onRemovePhoto={() => setPhoto(null)}
          onRemoveQuote={onQuoteDone}
        />
        <Row style={styles.line}>
          {canAttach && (
            <AttachButton askForPhotos={askForPhotos} onPhoto={setPhoto} />
          )}
          <MessageInput
            ref={inputRef}
            value={draft.text}
            invalid={Boolean(error)}
            onChangeText={setText}
            onSubmitEditing={sendMessage}
          />
          <IconButton
            icon={mdiSend}
            size={20}
            variant="solid"
            label={t('messages.send')}
            disabled={!canSend}
            onPress={sendMessage}
          />
        </Row>
        {error && (
          <Text role="alert" variant="small" tone="bad">
            {error.issues[0].message}
          </Text>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  composer: {paddingHorizontal: space.lg, paddingVertical: space.md},
  line: {alignItems: 'flex-end'},
});
