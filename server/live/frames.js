// What a socket may send. docs/socket.md describes each frame.
import {recordId, z} from '../../domain/fields.js';
import {messageSchema, readSchema} from '../../domain/messages/schema.js';
import {TYPING_EVERY_MS} from '../../domain/messages/socket.js';
import {requireClient, requireWritable} from '../clients/access.js';
import {recordAccess} from '../clients/accessHistory.js';
import {Refusal} from '../errors.js';
import {markRead} from '../messages/reading.js';
import {sendMessage} from '../messages/sending.js';
import {markNoticesSeen} from '../notifications/emails.js';
import {checked} from '../plugins/schemas.js';
import {announce} from './announce.js';

const inThread = z.object({threadId: recordId});

const clientOfThread = (services, user, frame) =>
  requireClient(services, user, checked(inThread, frame).threadId, 'threads');

const handlers = {
  async 'message.send'(services, user, frame) {
    const client = await clientOfThread(services, user, frame);
    requireWritable(client);
    const {message} = await sendMessage(
      services,
      user,
      client,
      checked(messageSchema, frame),
    );
    if (user.role === 'pro') {
      await recordAccess(services, {
        clientIds: [client.id],
        proId: user.id,
        area: 'Messages',
        action: 'changed',
      });
    }
    return {type: 'message.sent', clientMsgId: frame.clientMsgId, message};
  },

  async typing(services, user, frame, connection) {
    const {id: clientId, threadId} = await clientOfThread(
      services,
      user,
      frame,
    );
    // However often one socket says it, the others hear it only now and then.
    const now = performance.now();
    if (now - connection.typedAt < TYPING_EVERY_MS / 4) return;
    connection.typedAt = now;
    await announce(services, [
      {type: 'typing', clientId, threadId, userId: user.id, name: user.name},
    ]);
  },

  async read(services, user, frame) {
    const client = await clientOfThread(services, user, frame);
    await markRead(services, user, client, checked(readSchema, frame).upTo);
  },

  async seen(services, user) {
    await markNoticesSeen(services, user);
  },

  ping: (services, user) => ({type: 'pong', userId: user.id}),
};

const anyFrame = z.object({type: z.enum(Object.keys(handlers))});

export function readFrame(data) {
  try {
    return JSON.parse(data);
  } catch {
    throw new Refusal(400, 'invalid', 'A frame must be JSON.');
  }
}

/** Resolves to the frame to send back, if there is one. */
export const answerFrame = (services, user, frame, connection) =>
  handlers[checked(anyFrame, frame).type](services, user, frame, connection);
