import {recordId, z} from '../../domain/fields.js';
import {handOverSchema, takeBackSchema} from '../../domain/teams/schema.js';
import {byId, noContent} from '../answers.js';
import {anyPro, careTeam, clientAt} from '../policies.js';
import {addToCareTeam, removeFromCareTeam} from './careTeams.js';
import {handOverClients, takeBackClients} from './handOver.js';

const tags = ['Teams'];
const clientInPath = clientAt('params.id');

export default async function careTeamRoutes(app) {
  const {services} = app;

  app.post(
    '/clients/:id/care-team',
    {
      config: {access: careTeam(clientInPath)},
      schema: {
        tags,
        summary: 'Add a teammate to a care team',
        params: byId,
        body: z.object({proId: recordId}),
        response: noContent,
      },
    },
    async ({user, client, body}, reply) => {
      await addToCareTeam(services, user, client.id, body.proId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/clients/:id/care-team/:proId',
    {
      config: {access: careTeam(clientInPath)},
      schema: {
        tags,
        summary: 'Remove a professional from a care team, or leave it',
        params: byId.extend({proId: recordId}),
        response: noContent,
      },
    },
    async ({user, client, params}, reply) => {
      await removeFromCareTeam(services, user, client.id, params.proId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/hand-overs',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Hand over clients to a teammate',
        body: handOverSchema,
        response: noContent,
      },
    },
    async ({user, body}, reply) => {
      await handOverClients(services, user, body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/take-backs',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Remove a teammate from several of the caller’s care teams',
        body: takeBackSchema,
        response: noContent,
      },
    },
    async ({user, body}, reply) => {
      await takeBackClients(services, user, body);
      return reply.code(204).send();
    },
  );
}
