// Keeps the cached threads in step with what the socket says.
import {isUnreadFor} from '../../../domain/messages/thread.js';
import {messagesApi, messagesWith, threadTag} from './api.js';

const {endpoints, util} = messagesApi;

/**
 * Changes a cached answer in place. It is fetched again if `change` returns
 * false, or if an answer from before the change is still on its way.
 */
const amend = (name, arg, tag, change) => (dispatch, getState) => {
  let isStale = endpoints[name].select(arg)(getState()).isLoading;
  dispatch(
    util.updateQueryData(name, arg, (data) => {
      if (data && change(data) === false) isStale = true;
    }),
  );
  if (isStale) dispatch(util.invalidateTags([tag]));
};

const amendThread = (id, change) =>
  amend('getThread', id, threadTag(id), change);

const amendListed = (id, change) =>
  amend('listThreads', undefined, 'Threads', (threads) => {
    const listed = threads.find((thread) => thread.id === id);
    return Boolean(listed) && change(listed);
  });

/** Safe to repeat: the sender hears of a message both as news and as an answer. */
export const messageArrived = (user, message) => (dispatch) => {
  const ifNext = (latest, append) => {
    const next = (latest?.seq ?? 0) + 1;
    if (message.seq === next) append();
    return message.seq <= next;
  };
  dispatch(
    amendThread(message.threadId, (thread) =>
      ifNext(thread.messages[0], () => {
        thread.messages = messagesWith(thread, [message]);
      }),
    ),
  );
  dispatch(
    amendListed(message.threadId, (listed) =>
      ifNext(listed.lastMessage, () => {
        listed.lastMessage = message;
        if (isUnreadFor(user, message)) {
          listed.unreadCount += 1;
          listed.lastUnreadMessage = message;
        }
      }),
    ),
  );
};

export const readArrived =
  (user, {threadId, userId, upTo}) =>
  (dispatch) => {
    dispatch(
      amendThread(threadId, ({members}) => {
        const reader = members.find(({id}) => id === userId);
        if (reader) reader.readUpTo = Math.max(reader.readUpTo, upTo);
        return Boolean(reader);
      }),
    );
    if (userId !== user.id) return;
    dispatch(
      amendListed(threadId, (listed) => {
        const readAll = upTo >= listed.lastMessage?.seq;
        if (readAll) {
          listed.unreadCount = 0;
          listed.lastUnreadMessage = null;
        }
        return readAll;
      }),
    );
  };

export const markRead =
  (threadId, upTo) =>
  (dispatch, _getState, {session}) => {
    if (!session) return;
    const {socket, user} = session.context;
    socket.sendWhenReady({type: 'read', threadId, upTo});
    dispatch(readArrived(user, {threadId, userId: user.id, upTo}));
  };

export const sayTyping =
  (threadId) =>
  (_dispatch, _getState, {session}) =>
    session?.context.socket.send({type: 'typing', threadId});
