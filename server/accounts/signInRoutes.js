import {
  codeSignInSchema,
  emailSchema,
  signupSchema,
} from '../../domain/accounts/schema.js';
import {z} from '../../domain/fields.js';
import {noContent} from '../answers.js';
import {anyone, signedIn} from '../policies.js';
import {newAddressAnswer, signInAnswer, userAnswer} from './answers.js';
import {sendCode, spendCode} from './codes.js';
import {endSessions, findSignedIn} from './sessions.js';
import {
  completeSignIn,
  completeSignOut,
  getRequestToken,
} from './sessionTransport.js';
import {signUpPro, startSignup} from './signup.js';
import {findUserByEmail} from './users.js';

const tags = ['Signing in'];

async function signInByCode(services, reply, {email, code, ...options}) {
  await spendCode(services, {email, code, purpose: 'signIn'});
  const user = await findUserByEmail(services, email);
  return user
    ? completeSignIn(services, reply, user.id, options)
    : startSignup(services, email);
}

export default async function signInRoutes(app) {
  const {services} = app;

  app.post(
    '/auth/code/request',
    {
      config: {access: anyone},
      schema: {
        tags,
        summary: 'Email a one-time code',
        body: emailSchema,
        response: noContent,
      },
    },
    async ({body}, reply) => {
      await sendCode(services, {email: body.email, purpose: 'signIn'});
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/code/verify',
    {
      config: {access: anyone},
      schema: {
        tags,
        summary: 'Sign in with a code, or prove a new address',
        body: codeSignInSchema,
        response: {200: z.union([signInAnswer, newAddressAnswer])},
      },
    },
    ({body}, reply) => signInByCode(services, reply, body),
  );

  app.post(
    '/auth/signup',
    {
      config: {access: anyone},
      schema: {
        tags,
        summary: 'Make a professional’s account for a proven address',
        body: signupSchema,
        response: {200: signInAnswer},
      },
    },
    async ({body}, reply) => {
      const user = await signUpPro(services, body);
      return completeSignIn(services, reply, user.id, body);
    },
  );

  app.get(
    '/auth/session',
    {
      config: {access: anyone},
      schema: {
        tags,
        summary: 'Who is signed in, if anyone',
        response: {200: z.object({user: userAnswer.nullable()})},
      },
    },
    async (request) => ({
      user: await findSignedIn(services, getRequestToken(request)),
    }),
  );

  app.post(
    '/auth/signout',
    {
      config: {access: signedIn},
      schema: {tags, summary: 'End this sign-in', response: noContent},
    },
    async ({user}, reply) => {
      await endSessions(services, 'id', '=', user.sessionId);
      return completeSignOut(reply);
    },
  );
}
