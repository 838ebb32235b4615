import {secretToken, signupSchema} from '../../domain/accounts/schema.js';
import {inviteCode} from '../../domain/clients/invites.js';
import {z} from '../../domain/fields.js';
import {signInAnswer} from '../accounts/answers.js';
import {completeSignIn} from '../accounts/sessionTransport.js';
import {listOf, noContent, wholeList} from '../answers.js';
import {anyClient, anyone} from '../policies.js';
import {checkAnswer, secondInviteAnswer} from './answers.js';
import {checkInvite, redeemInvite} from './joining.js';
import {
  acceptSecondInvite,
  declineSecondInvite,
  listSecondInvites,
} from './secondInvites.js';

const tags = ['Invites'];

const codeOrLink = {
  code: inviteCode.optional(),
  token: secretToken.optional().describe('From the emailed link'),
};

const neededWithoutLink = (field) =>
  z.refine((body) => body.token || body[field], {
    path: [field],
    error: 'Fill this in.',
  });

const redeemSchema = signupSchema
  .omit({name: true, clinicName: true})
  .partial({signupToken: true})
  .extend(codeOrLink)
  .check(neededWithoutLink('code'), neededWithoutLink('signupToken'));

export default async function joinRoutes(app) {
  const {services} = app;

  app.post(
    '/invites/check',
    {
      config: {access: anyone},
      schema: {
        tags,
        summary: 'Who a code or an emailed link is from, if it still works',
        body: z.object(codeOrLink).check(neededWithoutLink('code')),
        response: {200: checkAnswer},
      },
    },
    ({ip, body}) => checkInvite(services, ip, body),
  );

  app.post(
    '/invites/redeem',
    {
      config: {access: anyone},
      schema: {
        tags,
        summary:
          'Join as a client, with a signupToken and a code or with an emailed link',
        body: redeemSchema,
        response: {200: signInAnswer},
      },
    },
    async ({body}, reply) => {
      const user = await redeemInvite(services, body);
      return completeSignIn(services, reply, user.id, body);
    },
  );

  app.get(
    '/me/invites',
    {
      config: {access: anyClient},
      schema: {
        tags,
        summary: 'Invites from professionals who would join your care team',
        response: {200: listOf(secondInviteAnswer)},
      },
    },
    async ({user}) => wholeList(await listSecondInvites(services, user)),
  );

  app.post(
    '/me/invites/answer',
    {
      config: {access: anyClient},
      schema: {
        tags,
        summary: 'Let them see your history and thread, or decline',
        body: z.object({code: inviteCode, accept: z.boolean()}),
        response: noContent,
      },
    },
    async ({user, body}, reply) => {
      const answer = body.accept ? acceptSecondInvite : declineSecondInvite;
      await answer(services, user, body.code);
      return reply.code(204).send();
    },
  );
}
