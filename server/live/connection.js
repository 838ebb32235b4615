import {CLOSE_CODES} from '../../domain/messages/socket.js';
import {authenticate} from '../accounts/sessions.js';
import {Refusal, serverFault} from '../errors.js';
import {answerFrame, readFrame} from './frames.js';

const MOST_WAITING = {frames: 500, bytes: 2 * 1024 * 1024};
const MOST_UNSENT_BYTES = 4 * 1024 * 1024;

/**
 * One socket. Its frames are answered one at a time, so its messages keep their
 * order and it never holds more than one database connection.
 */
export function openConnection(services, socket, {id, sessionId}, token) {
  const waiting = {frames: 0, bytes: 0};
  let lastTurn = Promise.resolve();
  let answeredPing = true;

  const isOpen = () => socket.readyState === socket.OPEN;

  const connection = {
    userId: id,
    sessionId,
    send(frame) {
      if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
      else if (isOpen()) socket.send(JSON.stringify(frame));
    },
    signOut: () => socket.close(CLOSE_CODES.signedOut, 'Signed out'),
    checkSignIn: () => authenticate(services, token).catch(refuse),
    checkAlive() {
      if (answeredPing) socket.ping();
      else socket.terminate();
      answeredPing = false;
    },
  };

  function refuse(error, frame) {
    if (error.statusCode === 401) return connection.signOut();
    const isRefusal = error instanceof Refusal;
    if (!isRefusal) services.log.error({err: error}, 'A frame failed');
    const refusal = isRefusal ? error : serverFault();
    return connection.send({
      type: 'error',
      status: refusal.statusCode,
      ...refusal.toJSON(),
      ...(typeof frame?.clientMsgId === 'string' && {
        clientMsgId: frame.clientMsgId,
      }),
    });
  }

  async function answer(data) {
    let frame;
    try {
      frame = readFrame(data);
      const user = await authenticate(services, token);
      const reply = await answerFrame(services, user, frame, connection);
      if (reply) connection.send(reply);
    } catch (error) {
      refuse(error, frame);
    }
  }

  let isFlooding = false;
  socket.on('message', (data) => {
    waiting.frames += 1;
    waiting.bytes += data.length;
    isFlooding ||=
      waiting.frames > MOST_WAITING.frames ||
      waiting.bytes > MOST_WAITING.bytes;
    if (isFlooding) {
      socket.close(CLOSE_CODES.flooding, 'Too many frames at once');
      return;
    }
    lastTurn = lastTurn.then(async () => {
      if (!isFlooding) await answer(data);
      waiting.frames -= 1;
      waiting.bytes -= data.length;
    });
  });
  socket.on('pong', () => {
    answeredPing = true;
  });

  return connection;
}
