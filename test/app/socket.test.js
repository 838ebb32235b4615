import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {CLOSE_CODES} from '../../domain/messages/socket.js';
import {createSocket} from '../../src/services/socket.js';
import {startEchoServer} from '../support/echoServer.js';

const hello = {
  type: 'message.send',
  threadId: 't',
  clientMsgId: 'm',
  text: 'Hello',
};

async function connect(t, options) {
  const echo = await startEchoServer('sam');
  const events = new EventEmitter();
  const retries = [];
  const socket = createSocket({
    open: echo.open,
    userId: 'sam',
    onFrame: (frame) => events.emit(frame.type, frame),
    onReady: () => events.emit('ready'),
    onPossibleAuthFailure: () => {},
    retryDelay(failures) {
      retries.push(failures);
      events.emit('dropped');
      return 1;
    },
    ...options,
  });
  t.after(socket.stop);
  t.after(echo.close);
  return {echo, events, socket, retries};
}

test('what is sent while connecting waits for the connection', async (t) => {
  const {socket, events} = await connect(t);
  socket.sendWhenReady({type: 'read', threadId: 't', upTo: 3});
  const [[read], {message}] = await Promise.all([
    once(events, 'read'),
    socket.request(hello),
  ]);
  assert.deepEqual([read.upTo, message.text], [3, 'Hello']);
});

test('the heartbeat notices a silent connection, and retries back off until one works', async (t) => {
  const {echo, events, socket, retries} = await connect(t, {
    heartbeatMs: 5,
    pongTimeoutMs: 200,
  });
  await once(events, 'ready');
  retries.length = 0;
  echo.silent = true;
  await once(events, 'dropped');
  await assert.rejects(socket.request(hello), {code: 'network'});
  assert.deepEqual(retries, [0, 1]);

  echo.silent = false;
  await once(events, 'ready');
  echo.hangUp();
  await once(events, 'dropped');
  assert.equal(retries.at(-1), 0);
});

test('a socket closed for signing out reports a possible authentication failure', async (t) => {
  const onPossibleAuthFailure = t.mock.fn();
  const {echo, events} = await connect(t, {onPossibleAuthFailure});
  for (const code of [1001, CLOSE_CODES.signedOut]) {
    await once(events, 'ready');
    echo.hangUp(code);
    await once(events, 'dropped');
  }
  assert.equal(onPossibleAuthFailure.mock.callCount(), 1);
});

test('nothing is sent on a socket that turns out to be someone else’s', async (t) => {
  const {socket} = await connect(t, {userId: 'noor'});
  await assert.rejects(socket.request(hello), {code: 'network'});
});

test('waitUntilReady resolves once the server answers', async (t) => {
  const onReady = t.mock.fn();
  const {socket} = await connect(t, {onReady});
  await socket.waitUntilReady();
  assert.equal(onReady.mock.callCount(), 1);
});

test('waitUntilReady rejects if the connection attempt fails', async (t) => {
  const {echo, socket} = await connect(t);
  echo.close();
  await assert.rejects(socket.waitUntilReady(), {code: 'network'});
});
