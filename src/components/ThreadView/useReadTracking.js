import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {isUnreadFor} from '../../../domain/messages/thread.js';
import {useDevice, useUser} from '../../hooks/index.js';
import {threadLeft, threadOpened} from '../../store/messages/slice.js';
import {markRead} from '../../store/messages/thunks.js';

/** The instant at which the screen last became visible, or null while it is hidden. */
function useVisibleSince() {
  const {clock, foreground} = useDevice();
  const [isActive, setActive] = useState(
    AppState.currentState !== 'background',
  );
  const [visibleSince, setVisibleSince] = useState(null);
  const isVisible = useIsFocused() && isActive;

  useEffect(() => foreground.subscribe(setActive), [foreground]);
  useEffect(() => {
    setVisibleSince(isVisible ? clock.now() : null);
  }, [clock, isVisible]);

  return visibleSince;
}

/**
 * Marks messages as read while the screen is visible, unless `isScrolledBack`.
 * Returns `unreadCount`, and `dividerSeq`: the first message under "New messages".
 */
export function useReadTracking({id, members, messages}, isScrolledBack) {
  const dispatch = useDispatch();
  const user = useUser();
  const visibleSince = useVisibleSince();
  const [dividerSeq, setDividerSeq] = useState(null);

  const isVisible = visibleSince !== null;
  const isReading = isVisible && !isScrolledBack;
  const newestSeq = messages[0]?.seq ?? 0;
  const readUpTo = members.find((member) => member.id === user.id)?.readUpTo;
  const unread = messages.filter(
    (message) => message.seq > readUpTo && isUnreadFor(user, message),
  );

  // Messages sent before the screen opened can load after it, over the cached page.
  const oldestUnread = unread.at(-1);
  const wasMissed =
    oldestUnread && (!isReading || oldestUnread.sentAt < visibleSince);
  if (wasMissed && oldestUnread.seq !== dividerSeq)
    setDividerSeq(oldestUnread.seq);

  useEffect(() => {
    if (!isVisible) return undefined;
    dispatch(threadOpened(id));
    return () => dispatch(threadLeft(id));
  }, [dispatch, id, isVisible]);

  useEffect(() => {
    if (isReading && newestSeq > readUpTo) dispatch(markRead(id, newestSeq));
  }, [dispatch, id, isReading, newestSeq, readUpTo]);

  return {dividerSeq, unreadCount: unread.length};
}
