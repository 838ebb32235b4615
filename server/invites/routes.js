import {inviteSchema} from '../../domain/clients/schema.js';
import {byId, noContent} from '../answers.js';
import {anyPro, careTeam, clientAt} from '../policies.js';
import {inviteAnswer} from './answers.js';
import {detachAccount} from './detaching.js';
import {emailInvite} from './emailing.js';
import {inviteClient, replaceInvite, revokeInvite} from './issuing.js';

const tags = ['Invites'];
const config = {access: careTeam(clientAt('params.id'))};

export default async function inviteRoutes(app) {
  const {services} = app;

  app.post(
    '/invites',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Start a client’s record and get their code; sends no email',
        body: inviteSchema,
        response: {201: inviteAnswer},
      },
    },
    async ({user, body}, reply) =>
      reply.code(201).send(await inviteClient(services, user, body)),
  );

  app.put(
    '/clients/:id/invite',
    {
      config,
      schema: {
        tags,
        summary: 'Replace an invite, which voids its code and links',
        params: byId,
        body: inviteSchema,
        response: {200: inviteAnswer},
      },
    },
    ({user, client, body}) => replaceInvite(services, user, client.id, body),
  );

  app.delete(
    '/clients/:id/invite',
    {
      config,
      schema: {
        tags,
        summary: 'Revoke an invite, keeping the record',
        params: byId,
        response: noContent,
      },
    },
    async ({client}, reply) => {
      await revokeInvite(services, client.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/clients/:id/invite/email',
    {
      config,
      schema: {
        tags,
        summary: 'Email an invite, provided that it is still for this address',
        params: byId,
        body: inviteSchema.pick({email: true}),
        response: {200: inviteAnswer},
      },
    },
    ({user, client, body}) =>
      emailInvite(services, user, client.id, body.email),
  );

  app.post(
    '/clients/:id/detach',
    {
      config,
      schema: {
        tags,
        summary:
          'Remove the wrong person’s account, and invite the right one to a new record',
        params: byId,
        body: inviteSchema,
        response: {200: inviteAnswer},
      },
    },
    ({user, client, body}) => detachAccount(services, user, client.id, body),
  );
}
