import {DISMISSIBLE_TYPES} from '../../domain/clients/attention.js';
import {profileSchema} from '../../domain/clients/schema.js';
import {changesTo, requiredText, z} from '../../domain/fields.js';
import {byId, listOf, noContent, wholeList} from '../answers.js';
import {anyPro, careTeam, careTeamOrClient, clientAt} from '../policies.js';
import {listAccess} from './accessHistory.js';
import {accessAnswer, clientAnswer, clientSummaryAnswer} from './answers.js';
import {changeProfile, dismissReason, readClient} from './profile.js';
import {deleteRecord} from './records.js';
import {listClients} from './summaries.js';

const tags = ['Clients'];
const inPath = clientAt('params.id');

export default async function clientRoutes(app) {
  const {services} = app;

  app.get(
    '/clients',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Everyone whose care team you are on, in no set order',
        response: {200: listOf(clientSummaryAnswer)},
      },
    },
    async ({user}) => wholeList(await listClients(services, user)),
  );

  app.get(
    '/clients/:id',
    {
      config: {access: careTeamOrClient(inPath)},
      schema: {
        tags,
        summary: 'A client’s record',
        params: byId,
        response: {200: clientAnswer},
      },
    },
    ({user, client}) => readClient(services, user, client.id),
  );

  app.patch(
    '/clients/:id',
    {
      config: {access: careTeam(inPath)},
      schema: {
        tags,
        summary: 'Change a client’s stage, goals, conditions or other details',
        params: byId,
        body: changesTo(profileSchema),
        response: {200: clientAnswer},
      },
    },
    async ({user, client, body}) => {
      await changeProfile(services, user, client.id, body);
      return readClient(services, user, client.id);
    },
  );

  app.delete(
    '/clients/:id',
    {
      config: {access: careTeam(inPath)},
      schema: {
        tags,
        summary: 'Delete a record that has no account',
        params: byId,
        response: noContent,
      },
    },
    async ({client}, reply) => {
      await deleteRecord(services, client.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/clients/:id/dismissals',
    {
      config: {access: careTeam(inPath)},
      schema: {
        tags,
        summary: 'Dismiss a reason for attention, until it next occurs',
        params: byId,
        body: z.object({
          type: z.enum(DISMISSIBLE_TYPES),
          occasion: requiredText(80)
            .nullable()
            .describe('Null takes the dismissal back'),
        }),
        response: noContent,
      },
    },
    async ({client, body}, reply) => {
      await dismissReason(services, client.id, body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/clients/:id/access-history',
    {
      config: {access: careTeam(inPath)},
      schema: {
        tags,
        summary: 'Who opened or changed a record, newest first',
        params: byId,
        querystring: z.object({
          cursor: z.coerce.number().pipe(z.int().min(1)).optional(),
        }),
        response: {200: listOf(accessAnswer)},
      },
    },
    ({client, query}) => listAccess(services, client.id, query.cursor),
  );
}
