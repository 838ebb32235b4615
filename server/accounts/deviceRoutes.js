import {byId, listOf, noContent, wholeList} from '../answers.js';
import {signedIn} from '../policies.js';
import {sessionAnswer} from './answers.js';
import {listDevices, signOutDevice, signOutOtherDevices} from './devices.js';

const tags = ['Account'];
const config = {access: signedIn};

export default async function deviceRoutes(app) {
  const {services} = app;

  app.get(
    '/me/sessions',
    {
      config,
      schema: {
        tags,
        summary: 'Your signed-in devices',
        response: {200: listOf(sessionAnswer)},
      },
    },
    async ({user}) => wholeList(await listDevices(services, user)),
  );

  app.delete(
    '/me/sessions',
    {
      config,
      schema: {
        tags,
        summary: 'Sign out all your other devices',
        response: noContent,
      },
    },
    async ({user}, reply) => {
      await signOutOtherDevices(services, user);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/sessions/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Sign out one of your devices',
        params: byId,
        response: noContent,
      },
    },
    async ({user, params}, reply) => {
      await signOutDevice(services, user, params.id);
      return reply.code(204).send();
    },
  );
}
