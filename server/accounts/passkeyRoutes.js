import {
  newPasskeySchema,
  passkeySignInSchema,
} from '../../domain/accounts/passkeys.js';
import {z} from '../../domain/fields.js';
import {byId, listOf, noContent, wholeList} from '../answers.js';
import {anyone, signedIn} from '../policies.js';
import {passkeyAnswer, signInAnswer} from './answers.js';
import {
  addPasskey,
  listPasskeys,
  offerNewPasskey,
  offerPasskeySignIn,
  provePasskey,
  removePasskey,
} from './passkeys.js';
import {completeSignIn} from './sessionTransport.js';

const tags = ['Passkeys'];
const webAuthnOptions = z.looseObject({challenge: z.string()});

export default async function passkeyRoutes(app) {
  const {services} = app;

  app.post(
    '/auth/passkey/options',
    {
      config: {access: anyone},
      schema: {
        tags,
        summary: 'The WebAuthn options for signing in',
        response: {200: webAuthnOptions},
      },
    },
    () => offerPasskeySignIn(services),
  );

  app.post(
    '/auth/passkey',
    {
      config: {access: anyone},
      schema: {
        tags,
        summary: 'Sign in with a WebAuthn assertion',
        body: passkeySignInSchema,
        response: {200: signInAnswer},
      },
    },
    async ({body}, reply) =>
      completeSignIn(services, reply, await provePasskey(services, body), body),
  );

  app.post(
    '/me/passkeys/options',
    {
      config: {access: signedIn},
      schema: {
        tags,
        summary: 'The WebAuthn options for a new passkey',
        response: {200: webAuthnOptions},
      },
    },
    ({user}) => offerNewPasskey(services, user),
  );

  app.post(
    '/me/passkeys',
    {
      config: {access: signedIn},
      schema: {
        tags,
        summary: 'Add a passkey',
        body: newPasskeySchema,
        response: {201: passkeyAnswer},
      },
    },
    async ({user, body}, reply) =>
      reply.code(201).send(await addPasskey(services, user, body)),
  );

  app.get(
    '/me/passkeys',
    {
      config: {access: signedIn},
      schema: {
        tags,
        summary: 'Your passkeys',
        response: {200: listOf(passkeyAnswer)},
      },
    },
    async ({user}) => wholeList(await listPasskeys(services, user)),
  );

  app.delete(
    '/me/passkeys/:id',
    {
      config: {access: signedIn},
      schema: {
        tags,
        summary: 'Remove a passkey',
        params: byId,
        response: noContent,
      },
    },
    async ({user, params}, reply) => {
      await removePasskey(services, user, params.id);
      return reply.code(204).send();
    },
  );
}
