import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import {mayBePro} from '../../domain/accounts/rules.js';
import {inTransaction} from '../database/transaction.js';
import {invalid} from '../errors.js';
import {announceChange} from '../live/announce.js';
import {queueEmail} from '../mail/send.js';
import {sendCode, spendCode} from './codes.js';
import {emailChangedEmail} from './emails.js';
import {requireProof} from './proof.js';
import {PRO_DOMAINS_ONLY} from './signup.js';

const UNIQUE_VIOLATION = '23505';

async function saveAccount(services, user, changes) {
  if (isEmpty(changes)) return user;
  await services.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', user.id)
    .execute();
  if (user.clientId) await announceChange(services, user.clientId);
  return {...user, ...changes};
}

export const changeProfile = (services, user, changes) =>
  saveAccount(
    services,
    user,
    user.role === 'pro' ? changes : omit(changes, 'clinicName', 'clinicPhone'),
  );

/** Answers alike whether or not the address is taken: only its owner learns that. */
export async function askToChangeEmail(services, user, email) {
  if (email === user.email)
    throw invalid({email: 'This is already your email.'});
  const {proEmailDomains} = services.settings;
  if (user.role === 'pro' && !mayBePro(email, proEmailDomains))
    throw invalid({email: PRO_DOMAINS_ONLY});
  await requireProof(services, user);
  await sendCode(services, {email, userId: user.id, purpose: 'newEmail'});
}

const recordPreviousEmail = ({db, clock}, user) =>
  db
    .insertInto('previousEmails')
    .values({userId: user.id, email: user.email, replacedAt: clock.now()})
    .execute();

export async function changeEmail(outside, user, {email, code}) {
  await spendCode(outside, {email, code, userId: user.id, purpose: 'newEmail'});
  try {
    return await inTransaction(outside, async (services) => {
      await queueEmail(services, user, emailChangedEmail(email));
      await recordPreviousEmail(services, user);
      return saveAccount(services, user, {email});
    });
  } catch (error) {
    if (error.code !== UNIQUE_VIOLATION) throw error;
    throw invalid(
      {email: 'This address already has a Stepwell account. Use another.'},
      'email_taken',
    );
  }
}
