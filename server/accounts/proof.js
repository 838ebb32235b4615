// Someone who finds a device unlocked mustn't be able to make the account
// theirs, so changing how it signs in needs a recent sign-in or a fresh code.
import {PROOF_LASTS} from '../../domain/accounts/rules.js';
import {timeBetween} from '../../domain/dates.js';
import {conflict} from '../errors.js';
import {sendCode, spendCode} from './codes.js';

const codeFor = ({id, email}) => ({email, userId: id, purpose: 'confirm'});

const proofNeeded = () =>
  conflict('proof_needed', 'Confirm that it’s you with an emailed code first.');

export const askForProof = (services, user) =>
  sendCode(services, codeFor(user));

export async function acceptProof(services, user, code) {
  await spendCode(services, {...codeFor(user), code});
  await services.db
    .updateTable('sessions')
    .set({confirmedAt: services.clock.now()})
    .where('id', '=', user.sessionId)
    .execute();
}

export async function requireProof({db, clock}, user) {
  const {createdAt, confirmedAt} = await db
    .selectFrom('sessions')
    .select(['createdAt', 'confirmedAt'])
    .where('id', '=', user.sessionId)
    .executeTakeFirstOrThrow(proofNeeded);
  if (timeBetween(confirmedAt ?? createdAt, clock.now()) > PROOF_LASTS)
    throw proofNeeded();
}
