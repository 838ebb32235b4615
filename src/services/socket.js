import {CLOSE_CODES, HEARTBEAT_MS} from '../../domain/messages/socket.js';
import {HttpError} from './http.js';
import {backoff} from './outbox.js';
import {unreachable} from './transfers.js';

const PATIENCE_MS = 10_000;

/**
 * One user's socket, which reconnects until it is stopped. `open` gives a
 * WebSocket. Nothing is replayed, so `onReady` must fetch what was missed.
 * `onDoubt` means that the sign-in may have ended.
 */
export function createSocket({
  open,
  userId,
  onFrame,
  onReady,
  onDoubt,
  retryDelay = backoff,
  heartbeatMs = HEARTBEAT_MS,
  patienceMs = PATIENCE_MS,
}) {
  const requests = new Map();
  const unsent = [];
  const readyWaiters = [];
  let line = null;
  let ready = false;
  let stopped = false;
  let failures = 0;
  let nextStep;
  let deadline = null;

  const write = (frame) => line.send(JSON.stringify(frame));

  function after(ms, step) {
    clearTimeout(nextStep);
    if (!stopped) nextStep = setTimeout(step, ms);
  }

  function stopWaiting() {
    clearTimeout(deadline);
    deadline = null;
  }

  function drop() {
    if (line) {
      line.onopen = line.onmessage = line.onclose = null;
      line.close();
    }
    line = null;
    ready = false;
    stopWaiting();
    requests.forEach(({reject}) => reject(unreachable()));
    requests.clear();
    readyWaiters.splice(0).forEach(({reject}) => reject(unreachable()));
    after(retryDelay(failures++), check);
  }

  /** Connects if need be. A dead connection looks open, so only an answer counts. */
  function check() {
    if (stopped) return;
    deadline ??= setTimeout(drop, patienceMs);
    if (ready) write({type: 'ping'});
    line ??= Object.assign(open(), {
      onopen: () => write({type: 'ping'}),
      onmessage: ({data}) => receive(JSON.parse(data)),
      // A close follows every error.
      onerror() {},
      onclose({code}) {
        // A refused handshake doesn't say why.
        if (!ready || code === CLOSE_CODES.signedOut) onDoubt();
        drop();
      },
    });
  }

  function receivePong(pong) {
    // Browser tabs share one cookie, which may be someone else's by now.
    if (pong.userId !== userId) {
      onDoubt();
      drop();
      return;
    }
    stopWaiting();
    after(heartbeatMs, check);
    if (ready) return;
    ready = true;
    failures = 0;
    unsent.splice(0).forEach(write);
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
    sendWhenReady: (frame) => (ready ? write(frame) : unsent.push(frame)),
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
