import {z} from '../../domain/fields.js';
import {messageSeq} from '../../domain/messages/schema.js';
import {byId, listOf} from '../answers.js';
import {careTeamOrClient, clientOf} from '../policies.js';
import {messageAnswer} from './answers.js';
import {listMessages} from './queries.js';

const tags = ['Messages'];
const threadInPath = clientOf('threads', 'params.id');

export default async function messageRoutes(app) {
  const {services} = app;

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
}
