import throttle from 'lodash/throttle.js';
import {createSocket} from '../../services/socket.js';
import {api} from '../api.js';
import {checkSession} from '../session/thunks.js';
import {createFrameHandlers} from './frameHandlers.js';

const INVALIDATION_INTERVAL_MS = 300;

/** Opens the user's socket as `context.socket`. Returns a cleanup function. */
export function startLiveUpdates(context) {
  const {dispatch, device, outbox, user} = context;
  const staleTags = [];
  let isInForeground = true;

  // Throttled, so that a burst of frames refetches each list once or twice.
  const flushStaleTags = throttle(() => {
    dispatch(api.util.invalidateTags(staleTags.splice(0)));
    if (isInForeground) socket.send({type: 'seen'});
  }, INVALIDATION_INTERVAL_MS);

  function invalidate(tags) {
    staleTags.push(...tags);
    flushStaleTags();
  }

  const {handlers, clearTimers} = createFrameHandlers(context, invalidate);
  const socket = createSocket({
    open: () => device.openSocket('/ws'),
    userId: user.id,
    onFrame: (frame) => handlers[frame.type]?.(frame),
    onReady() {
      handlers.resync();
      outbox.flush();
    },
    onPossibleAuthFailure: () => dispatch(checkSession()),
  });
  context.socket = socket;

  const unsubscribeNetwork = device.network.subscribe((isOnline) =>
    isOnline ? socket.check() : socket.drop(),
  );
  const unsubscribeForeground = device.foreground.subscribe((isActive) => {
    isInForeground = isActive;
    if (!isActive) return;
    socket.check();
    socket.send({type: 'seen'});
  });

  return () => {
    socket.stop();
    flushStaleTags.cancel();
    clearTimers();
    unsubscribeNetwork();
    unsubscribeForeground();
  };
}
