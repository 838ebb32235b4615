import {EventEmitter} from 'node:events';
import {openPage} from '../../server/browserApp.js';

/** The server half of a PushGateway that keeps each push, newest first. */
export function createPushRecorder() {
  const items = [];
  const events = new EventEmitter().setMaxListeners(0);
  return {
    items,
    events,
    async send(userId, title, body, {link} = {}) {
      items.unshift({userId, title, body});
      events.emit('push', {userId, title, body, link});
    },
  };
}

/** Stands for a vendor's network: passes each push on to the dev apps that are open. */
export async function pushRelay(app) {
  const {events} = app.services.push;
  app.get('/dev/pushes/live', {...openPage, websocket: true}, (socket) => {
    const pass = (push) => socket.send(JSON.stringify(push));
    events.on('push', pass);
    socket.on('close', () => events.off('push', pass));
  });
}
