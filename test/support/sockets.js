import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import WebSocket from 'ws';

const PATIENCE_MS = 20_000;

export const socketTo = (url, {token}, options) =>
  new WebSocket(`${url.replace('http', 'ws')}/ws`, {
    ...options,
    headers: token && {authorization: `Bearer ${token}`},
  });

/** A person's open socket. `next(type)` takes the oldest such frame not yet taken. */
export async function connect(url, person, options) {
  const socket = socketTo(url, person, options);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (frame) => socket.send(JSON.stringify(frame));
  async function next(type) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const place = () => frames.findIndex((frame) => frame.type === type);
    while (place() < 0) await once(socket, 'message', {signal});
    return frames.splice(place(), 1)[0];
  }
  return {socket, frames, closed, send, next};
}

/** Writes in a client's thread through the API. */
export const say = (sender, {threadId}, text, fields) =>
  sender.post(`/threads/${threadId}/messages`, {
    clientMsgId: randomUUID(),
    text,
    ...fields,
  });
