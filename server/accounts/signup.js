import {mayBePro} from '../../domain/accounts/rules.js';
import {addTime, HOUR} from '../../domain/dates.js';
import {inTransaction} from '../database/transaction.js';
import {invalid, Refusal} from '../errors.js';
import {findLiveInvitesTo} from '../invites/queries.js';
import {createToken, hashToken} from './tokens.js';
import {createUser} from './users.js';

const expired = () =>
  invalid(
    {signupToken: 'That took a little too long. Ask for a new code.'},
    'signup_expired',
  );

const isLive = (clock, token) => (row) =>
  row('tokenHash', '=', hashToken(token)).and('expiresAt', '>', clock.now());

/** For a proven address with no account: the token that lets it make one. */
export async function startSignup(services, email) {
  const {db, clock, settings} = services;
  const signupToken = createToken();
  await db
    .insertInto('signups')
    .values({
      tokenHash: hashToken(signupToken),
      email,
      expiresAt: addTime(clock.now(), HOUR),
    })
    .execute();
  return {
    signupToken,
    invited: (await findLiveInvitesTo(services, email)).length > 0,
    mayBePro: mayBePro(email, settings.proEmailDomains),
  };
}

/** The address that a signupToken proves. */
export async function emailOfSignup({db, clock}, signupToken) {
  const {email} = await db
    .selectFrom('signups')
    .select('email')
    .where(isLive(clock, signupToken))
    .executeTakeFirstOrThrow(expired);
  return email;
}

/** The same, using the token up. Call it in the transaction that makes the account. */
export async function spendSignup({db, clock}, signupToken) {
  const {email} = await db
    .deleteFrom('signups')
    .where(isLive(clock, signupToken))
    .returning('email')
    .executeTakeFirstOrThrow(expired);
  return email;
}

export const PRO_DOMAINS_ONLY =
  'Professional accounts here need one of the clinic’s own email addresses.';

export const signUpPro = (outside, {signupToken, ...profile}) =>
  inTransaction(outside, async (services) => {
    const email = await spendSignup(services, signupToken);
    if (!mayBePro(email, services.settings.proEmailDomains))
      throw new Refusal(403, 'forbidden', PRO_DOMAINS_ONLY);
    return createUser(services, {...profile, email, role: 'pro'});
  });
