import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {isUnreadFor} from '../../../domain/messages/thread.js';
import {useDevice, useUser} from '../../hooks/index.js';
import {threadLeft, threadOpened} from '../../store/messages/slice.js';
import {markRead} from '../../store/messages/thunks.js';

function useInSight() {
  const {foreground} = useDevice();
  const [active, setActive] = useState(AppState.currentState !== 'background');
  useEffect(() => foreground.subscribe(setActive), [foreground]);
  return useIsFocused() && active;
}

/**
 * Marks messages as read while the thread is in sight. Gives the seq of the
 * first one that was unread on opening.
 */
export function useReading({id, members, messages}) {
  const dispatch = useDispatch();
  const user = useUser();
  const inSight = useInSight();
  const newest = messages[0]?.seq ?? 0;
  const readUpTo = members.find((member) => member.id === user.id)?.readUpTo;
  const [firstUnread] = useState(
    () =>
      messages.findLast(
        (message) => message.seq > readUpTo && isUnreadFor(user, message),
      )?.seq,
  );

  useEffect(() => {
    if (!inSight) return undefined;
    dispatch(threadOpened(id));
    return () => dispatch(threadLeft(id));
  }, [dispatch, id, inSight]);

  useEffect(() => {
    if (inSight && newest > readUpTo) dispatch(markRead(id, newest));
  }, [dispatch, id, inSight, newest, readUpTo]);

  return firstUnread;
}
