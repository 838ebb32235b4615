import {TYPING_EVERY_MS} from '../../../domain/messages/socket.js';
import {clientChangeTags} from '../api.js';
import {accessLost} from '../saved/slice.js';
import {checkSession} from '../session/thunks.js';
import {selectTypist, typistChanged} from './slice.js';
import {messageArrived, readArrived} from './thunks.js';

const TYPING_TIMEOUT_MS = 2 * TYPING_EVERY_MS;

/**
 * Returns `handlers`, by the type of the server's frame, and `clearTimers`.
 * `invalidate` takes the cache tags that a frame makes stale.
 */
export function createFrameHandlers({dispatch, getState, user}, invalidate) {
  const typingTimers = new Map();
  const isPro = user.role === 'pro';
  const invalidateRecord = ({clientId}) =>
    invalidate(clientChangeTags(clientId));
  const clearTypist = (threadId) => dispatch(typistChanged({threadId}));

  const handlers = {
    'message.new'({message, threadId, clientId}) {
      dispatch(messageArrived(user, message));
      if (selectTypist(getState(), threadId)?.userId === message.senderId)
        clearTypist(threadId);
      if (isPro && !message.automated) invalidateRecord({clientId});
    },
    read(frame) {
      dispatch(readArrived(user, frame));
      if (isPro && frame.userId === user.id) invalidateRecord(frame);
    },
    typing({threadId, userId, name}) {
      dispatch(typistChanged({threadId, typist: {userId, name}}));
      clearTimeout(typingTimers.get(threadId));
      typingTimers.set(
        threadId,
        setTimeout(clearTypist, TYPING_TIMEOUT_MS, threadId),
      );
    },
    'record.changed': invalidateRecord,
    'flag.pain': invalidateRecord,
    'record.removed'({clientId}) {
      dispatch(accessLost({clientId}));
      invalidate(['Threads', ...clientChangeTags(clientId)]);
    },
    'team.changed'() {
      dispatch(checkSession());
      // The team also determines which notes and templates are visible.
      invalidate(['Team', 'Client', 'Templates']);
    },
    'thread.changed': () => invalidate(['Thread']),
    resync: () =>
      invalidate(['Client', 'Clients', 'Team', 'Thread', 'Threads']),
  };

  const clearTimers = () =>
    typingTimers.forEach((timer) => clearTimeout(timer));
  return {handlers, clearTimers};
}
