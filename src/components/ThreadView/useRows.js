import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {dateIn} from '../../../domain/dates.js';
import {readByOtherSide} from '../../../domain/messages/thread.js';
import {useOnline, useUser} from '../../hooks/index.js';
import {selectUnsent} from '../../store/messages/unsent.js';

function sentRows({messages, members}, user, dividerSeq) {
  const readUpTo = readByOtherSide(members, user.role);
  const clientUserId = members.find(({role}) => role === 'client')?.id;
  return messages.map((message) => {
    const isOwn = message.senderId === user.id;
    const isOurs =
      isOwn || (user.role === 'pro' && message.senderId !== clientUserId);
    return {
      ...message,
      // An unsent message keeps its row when the server confirms it.
      key: (isOwn && message.clientMsgId) || message.id,
      side:
        (isOwn && !message.automated && 'own') || (isOurs ? 'team' : 'other'),
      status: isOurs && (message.seq <= readUpTo ? 'read' : 'sent'),
      isFirstUnread: message.seq === dividerSeq,
    };
  });
}

function unsentRows(items, user, online) {
  // They go in order, so one that failed holds up those behind it.
  const isStuck =
    !online || items.some(({status, error}) => error && status !== 'refused');
  return items.map(({id, payload, createdAt, status, error}) => ({
    key: id,
    side: 'own',
    senderName: user.name,
    text: payload.text,
    quote: payload.quote,
    localPhotoUri: payload.photo?.uri,
    sentAt: createdAt,
    status: isStuck || status === 'refused' ? 'unsent' : 'sending',
    refusal: status === 'refused' ? error.message : null,
  }));
}

/** What the list draws, newest first: the outbox's messages, then the server's. */
export function useRows(thread, dividerSeq) {
  const user = useUser();
  const online = useOnline();
  const unsent = useSelector(
    (state) => selectUnsent(state, thread.id),
    shallowEqual,
  );

  return useMemo(() => {
    const sent = sentRows(thread, user, dividerSeq);
    const waiting = unsent.filter(({id}) => !sent.some(({key}) => key === id));
    const dayOf = (row) => row && dateIn(row.sentAt, user.tz);
    return [...unsentRows(waiting, user, online).reverse(), ...sent].map(
      (row, index, rows) => ({
        ...row,
        startsDay: dayOf(row) !== dayOf(rows[index + 1]),
      }),
    );
  }, [thread, dividerSeq, user, online, unsent]);
}
