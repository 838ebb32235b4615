import {
  accountChangesSchema,
  codeSchema,
  emailSchema,
  provenEmailSchema,
} from '../../domain/accounts/schema.js';
import {noContent} from '../answers.js';
import {signedIn} from '../policies.js';
import {userAnswer} from './answers.js';
import {askToChangeEmail, changeEmail, changeProfile} from './profile.js';
import {acceptProof, askForProof} from './proof.js';

const tags = ['Account'];
const config = {access: signedIn};

export default async function profileRoutes(app) {
  const {services} = app;

  app.get(
    '/me',
    {
      config,
      schema: {tags, summary: 'Your account', response: {200: userAnswer}},
    },
    async ({user}) => user,
  );

  app.patch(
    '/me',
    {
      config,
      schema: {
        tags,
        summary: 'Change your name, time zone, units or clinic',
        body: accountChangesSchema,
        response: {200: userAnswer},
      },
    },
    ({user, body}) => changeProfile(services, user, body),
  );

  app.post(
    '/me/proof/request',
    {
      config,
      schema: {
        tags,
        summary: 'Email a code that confirms it is you',
        response: noContent,
      },
    },
    async ({user}, reply) => {
      await askForProof(services, user);
      return reply.code(204).send();
    },
  );

  app.post(
    '/me/proof/verify',
    {
      config,
      schema: {
        tags,
        summary: 'Confirm it is you, after a call answered proof_needed',
        body: codeSchema,
        response: noContent,
      },
    },
    async ({user, body}, reply) => {
      await acceptProof(services, user, body.code);
      return reply.code(204).send();
    },
  );

  app.post(
    '/me/email/request',
    {
      config,
      schema: {
        tags,
        summary: 'Email a code to your new address',
        body: emailSchema,
        response: noContent,
      },
    },
    async ({user, body}, reply) => {
      await askToChangeEmail(services, user, body.email);
      return reply.code(204).send();
    },
  );

  app.post(
    '/me/email/verify',
    {
      config,
      schema: {
        tags,
        summary: 'Change your email, with the code sent to the new address',
        body: provenEmailSchema,
        response: {200: userAnswer},
      },
    },
    ({user, body}) => changeEmail(services, user, body),
  );
}
