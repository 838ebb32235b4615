import throttle from 'lodash/throttle.js';
import {TYPING_EVERY_MS} from '../../../domain/messages/socket.js';
import {createSocket} from '../../services/socket.js';
import {api, clientChangeTags} from '../api.js';
import {accessLost} from '../saved/slice.js';
import {checkSession} from '../session/thunks.js';
import {selectTypist, typistChanged} from './slice.js';
import {messageArrived, readArrived} from './thunks.js';

const REFRESH_EVERY_MS = 300;
const TYPING_SHOWS_MS = 2 * TYPING_EVERY_MS;

/** Opens the user's socket as `context.socket`, and acts on its events. Returns its stop. */
export function goLive(context) {
  const {dispatch, getState, device, outbox, user} = context;
  const typingTimers = new Map();
  const staleTags = [];
  let inForeground = true;

  // A burst of events, such as a handover of many clients, loads each list once or twice.
  const refresh = throttle(() => {
    dispatch(api.util.invalidateTags(staleTags.splice(0)));
    if (inForeground) socket.send({type: 'seen'});
  }, REFRESH_EVERY_MS);

  function invalidate(...tags) {
    staleTags.push(...tags);
    refresh();
  }

  const recordChanged = ({clientId}) =>
    invalidate(...clientChangeTags(clientId));
  const resync = () =>
    invalidate('Client', 'Clients', 'Team', 'Thread', 'Threads');
  const endTyping = (threadId) => dispatch(typistChanged({threadId}));

  const handlers = {
    'message.new'({message, threadId, clientId}) {
      dispatch(messageArrived(user, message));
      if (selectTypist(getState(), threadId)?.userId === message.senderId)
        endTyping(threadId);
      if (user.role === 'pro' && !message.automated) recordChanged({clientId});
    },
    read(frame) {
      dispatch(readArrived(user, frame));
      if (user.role === 'pro' && frame.userId === user.id) recordChanged(frame);
    },
    typing({threadId, userId, name}) {
      dispatch(typistChanged({threadId, typist: {userId, name}}));
      clearTimeout(typingTimers.get(threadId));
      typingTimers.set(
        threadId,
        setTimeout(endTyping, TYPING_SHOWS_MS, threadId),
      );
    },
    'record.changed': recordChanged,
    'record.removed'({clientId}) {
      dispatch(accessLost({clientId}));
      invalidate('Threads', ...clientChangeTags(clientId));
    },
    'team.changed'() {
      dispatch(checkSession());
      // The team also determines which notes are visible.
      invalidate('Team', 'Client');
    },
    'flag.pain': recordChanged,
    'thread.changed': () => invalidate('Thread'),
    resync,
  };

  const socket = createSocket({
    open: () => device.openSocket('/ws'),
    userId: user.id,
    onFrame: (frame) => handlers[frame.type]?.(frame),
    onReady() {
      resync();
      outbox.flush();
    },
    onDoubt: () => dispatch(checkSession()),
  });
  context.socket = socket;

  const stops = [
    socket.stop,
    refresh.cancel,
    () => typingTimers.forEach((timer) => clearTimeout(timer)),
    device.network.subscribe((online) =>
      online ? socket.check() : socket.drop(),
    ),
    device.foreground.subscribe((active) => {
      inForeground = active;
      if (!active) return;
      socket.check();
      socket.send({type: 'seen'});
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
