import {setTimeout as wait} from 'node:timers/promises';
import keyBy from 'lodash/keyBy.js';
import {HEARTBEAT_MS} from '../../domain/messages/socket.js';
import {prepared} from '../database/prepared.js';
import {findMessagesWithMembers} from '../messages/queries.js';
import {listen} from './listener.js';

const BATCH = 500;
const RETRY_MS = 500;

const findSessions = prepared('select id from sessions where id = any($1)');

/** Passes announcements, in their order, to the sockets that this process holds. */
export async function startHub(services) {
  const {db, log} = services;
  const byUser = new Map();
  const waiting = [];
  let gaps = 0;
  let working = null;
  let stopped = false;

  const connectionsOf = (userIds) =>
    userIds.flatMap((id) => byUser.get(id) ?? []);
  const everyConnection = () => [...byUser.values()].flat();

  async function loadMessages(announcements) {
    const ids = announcements
      .filter(({event}) => event.type === 'message.new')
      .map(({event}) => event.messageId);
    if (ids.length === 0) return {};
    return keyBy(await findMessagesWithMembers(db, JSON.stringify(ids)), 'id');
  }

  function send(userIds, frame) {
    for (const connection of connectionsOf(userIds)) connection.send(frame);
  }

  function pass({userIds, event}, messages) {
    const {type, clientId} = event;
    if (type === 'session.ended') {
      connectionsOf(userIds)
        .filter(({sessionId}) => sessionId === event.sessionId)
        .forEach((connection) => connection.signOut());
    } else if (type === 'typing') {
      send(
        userIds.filter((id) => id !== event.userId),
        event,
      );
    } else if (type !== 'message.new') {
      send(userIds, event);
    } else if (messages[event.messageId]) {
      const {memberIds, ...message} = messages[event.messageId];
      send(memberIds, {type, clientId, threadId: message.threadId, message});
    }
  }

  /** Sign-outs may have been missed along with everything else. */
  async function mendGap() {
    const connections = everyConnection();
    const sessions = await findSessions(
      db,
      connections.map(({sessionId}) => sessionId),
    );
    const live = keyBy(sessions, 'id');
    for (const connection of connections) {
      if (live[connection.sessionId]) connection.send({type: 'resync'});
      else connection.signOut();
    }
  }

  async function work() {
    do {
      try {
        for (; gaps > 0; gaps--) await mendGap();
        const batch = waiting.slice(0, BATCH);
        const messages = await loadMessages(batch);
        waiting.splice(0, batch.length);
        for (const announcement of batch) pass(announcement, messages);
      } catch (err) {
        log.warn({err}, 'Live events wait for the database');
        await wait(RETRY_MS);
      }
    } while (!stopped && (gaps > 0 || waiting.length > 0));
    working = null;
  }

  const stopListening = await listen(services, {
    onAnnouncement(announcement) {
      if (!announcement.userIds.some((id) => byUser.has(id))) return;
      waiting.push(announcement);
      working ??= work();
    },
    onGap() {
      gaps += 1;
      working ??= work();
    },
  });
  const heartbeat = setInterval(
    () => everyConnection().forEach((connection) => connection.checkAlive()),
    HEARTBEAT_MS,
  );

  return {
    /** Returns the function that removes it again. */
    add(connection) {
      const {userId} = connection;
      byUser.set(userId, [...connectionsOf([userId]), connection]);
      return () => {
        const rest = byUser.get(userId).filter((other) => other !== connection);
        if (rest.length > 0) byUser.set(userId, rest);
        else byUser.delete(userId);
      };
    },
    async stop() {
      stopped = true;
      clearInterval(heartbeat);
      await Promise.all([stopListening(), working]);
    },
  };
}
