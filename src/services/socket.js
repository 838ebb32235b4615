import {CLOSE_CODES, HEARTBEAT_MS} from '../../domain/messages/socket.js';
import {HttpError} from './http.js';
import {getRetryDelay} from './retryDelay.js';
import {unreachable} from './transfers.js';

const PONG_TIMEOUT_MS = 10_000;

/**
 * One user's socket, which reconnects until it is stopped. `open` gives a
 * WebSocket. Nothing is replayed, so `onReady` must fetch what was missed.
 * `onPossibleAuthFailure` means that the sign-in may have ended.
 */
export function createSocket({
  open,
  userId,
  onFrame,
  onReady,
  onPossibleAuthFailure,
  retryDelay = getRetryDelay,
  heartbeatMs = HEARTBEAT_MS,
  pongTimeoutMs = PONG_TIMEOUT_MS,
}) {
  const requests = new Map();
  const queuedFrames = [];
  const readyWaiters = [];
  let webSocket = null;
  let ready = false;
  let stopped = false;
  let failureCount = 0;
  let checkTimer;
  let pongTimer = null;

  // A closing socket can't send, and its close event then rejects the open requests.
  function write(frame) {
    if (webSocket.readyState === webSocket.OPEN)
      webSocket.send(JSON.stringify(frame));
  }

  function scheduleCheck(delayMs) {
    clearTimeout(checkTimer);
    if (!stopped) checkTimer = setTimeout(check, delayMs);
  }

  function clearPongTimer() {
    clearTimeout(pongTimer);
    pongTimer = null;
  }

  function drop() {
    if (webSocket) {
      webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
      webSocket.close();
    }
    webSocket = null;
    ready = false;
    clearPongTimer();
    requests.forEach(({reject}) => reject(unreachable()));
    requests.clear();
    readyWaiters.splice(0).forEach(({reject}) => reject(unreachable()));
    scheduleCheck(retryDelay(failureCount++));
  }

  function connect() {
    webSocket = open();
    webSocket.onopen = () => write({type: 'ping'});
    webSocket.onmessage = ({data}) => receive(JSON.parse(data));
    // A close event follows every error event.
    webSocket.onerror = () => {};
    webSocket.onclose = ({code}) => {
      // A rejected handshake exposes no status code.
      if (!ready || code === CLOSE_CODES.signedOut) onPossibleAuthFailure();
      drop();
    };
  }

  /** Connects or pings. A dead connection looks open, so only a pong counts. */
  function check() {
    if (stopped) return;
    pongTimer ??= setTimeout(drop, pongTimeoutMs);
    if (ready) write({type: 'ping'});
    else if (!webSocket) connect();
  }

  function receivePong(pong) {
    // Browser tabs share one cookie, which may be someone else's by now.
    if (pong.userId !== userId) {
      onPossibleAuthFailure();
      drop();
      return;
    }
    clearPongTimer();
    scheduleCheck(heartbeatMs);
    if (ready) return;
    ready = true;
    failureCount = 0;
    queuedFrames.splice(0).forEach(write);
    requests.forEach(({frame}) => write(frame));
    readyWaiters.splice(0).forEach(({resolve}) => resolve());
    onReady();
  }

  function receive(frame) {
    const request = requests.get(frame.clientMsgId);
    requests.delete(frame.clientMsgId);
    if (frame.type === 'pong') receivePong(frame);
    else if (frame.type === 'error')
      request?.reject(new HttpError(frame.status, frame));
    else if (request) request.resolve(frame);
    else if (ready) onFrame(frame);
  }

  check();
  return {
    check,
    drop,
    /** For a frame that is worth nothing later. */
    send: (frame) => ready && write(frame),
    sendWhenReady: (frame) => (ready ? write(frame) : queuedFrames.push(frame)),
    /** Resolves to the server's answer, which names the frame's clientMsgId. */
    request: (frame) =>
      new Promise((resolve, reject) => {
        if (stopped) throw unreachable();
        requests.set(frame.clientMsgId, {frame, resolve, reject});
        if (ready) write(frame);
        check();
      }),
    /** Resolves once connected, and rejects if the connection attempt fails. */
    async waitUntilReady() {
      if (stopped) throw unreachable();
      if (ready) return;
      await new Promise((resolve, reject) => {
        readyWaiters.push({resolve, reject});
        check();
      });
    },
    stop() {
      stopped = true;
      drop();
    },
  };
}
