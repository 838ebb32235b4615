import {z} from '../../domain/fields.js';
import {
  awayNoticeSchema,
  messageSchema,
  messageSeq,
  readSchema,
} from '../../domain/messages/schema.js';
import {byId, listOf, noContent, wholeList} from '../answers.js';
import {anyPro, careTeamOrClient, clientOf, signedIn} from '../policies.js';
import {
  awayNoticeAnswer,
  messageAnswer,
  threadAnswer,
  threadSummaryAnswer,
} from './answers.js';
import {readAwayNotice, saveAwayNotice} from './awayNotices.js';
import {listMessages} from './queries.js';
import {markRead} from './reading.js';
import {sendMessage} from './sending.js';
import {listThreads, readThread} from './threads.js';

const tags = ['Messages'];
const threadInPath = clientOf('threads', 'params.id');

export default async function messageRoutes(app) {
  const {services} = app;

  app.get(
    '/threads',
    {
      config: {access: signedIn},
      schema: {
        tags,
        summary: 'Your threads, the one last written in first',
        response: {200: listOf(threadSummaryAnswer)},
      },
    },
    async ({user}) => wholeList(await listThreads(services, user)),
  );

  app.get(
    '/threads/:id',
    {
      config: {access: careTeamOrClient(threadInPath)},
      schema: {
        tags,
        summary: 'A thread, with its members and how far each has read',
        params: byId,
        response: {200: threadAnswer},
      },
    },
    ({user, client}) => readThread(services, user, client),
  );

  app.get(
    '/threads/:id/messages',
    {
      config: {access: careTeamOrClient(threadInPath)},
      schema: {
        tags,
        summary: 'A thread’s messages, newest first',
        params: byId,
        querystring: z.object({
          cursor: z.coerce.number().pipe(messageSeq).optional(),
        }),
        response: {200: listOf(messageAnswer)},
      },
    },
    ({params, query}) => listMessages(services, params.id, query.cursor),
  );

  app.post(
    '/threads/:id/messages',
    {
      config: {access: careTeamOrClient(threadInPath)},
      schema: {
        tags,
        summary: 'Send a message without a socket; 200 for a repeat',
        params: byId,
        body: messageSchema,
        response: {200: messageAnswer, 201: messageAnswer},
      },
    },
    async ({user, client, body}, reply) => {
      const {message, isRepeat} = await sendMessage(
        services,
        user,
        client,
        body,
      );
      return reply.code(isRepeat ? 200 : 201).send(message);
    },
  );

  app.post(
    '/threads/:id/read',
    {
      config: {access: careTeamOrClient(threadInPath, {viewing: true})},
      schema: {
        tags,
        summary: 'Mark messages as read without a socket',
        params: byId,
        body: readSchema,
        response: noContent,
      },
    },
    async ({user, client, body}, reply) => {
      await markRead(services, user, client, body.upTo);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/away-notice',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'What your clients see above their message box',
        response: {200: awayNoticeAnswer},
      },
    },
    ({user}) => readAwayNotice(services, user),
  );

  app.put(
    '/me/away-notice',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Set or clear your away notice',
        body: awayNoticeSchema,
        response: {200: awayNoticeAnswer},
      },
    },
    ({user, body}) => saveAwayNotice(services, user, body),
  );
}
