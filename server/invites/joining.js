import {emailOfSignup, spendSignup} from '../accounts/signup.js';
import {createUser, findUserByEmail} from '../accounts/users.js';
import {attachAccount, changeRecord} from '../clients/records.js';
import {invalid} from '../errors.js';
import {rateLimit} from '../rateLimits.js';
import {findLiveInvite, invalidInvite} from './queries.js';

const wrongCodesAnHour = (name, points) =>
  rateLimit({
    name,
    points,
    seconds: 3600,
    message: `The limit is ${points} wrong invite codes an hour.`,
  });

const byEmail = wrongCodesAnHour('invite-codes', 10);
// A whole clinic may be behind one IP address.
const byIp = wrongCodesAnHour('invite-checks', 60);

async function requireLiveInvite(services, codeOrToken) {
  const invite = await findLiveInvite(services, codeOrToken);
  if (!invite) throw invalidInvite();
  return invite;
}

/** Who an invite is from. A code can be guessed, so only a link says whom it is for. */
export async function checkInvite(services, ip, {code, token}) {
  if (token) {
    const invite = await requireLiveInvite(services, {token});
    const account = await findUserByEmail(services, invite.email);
    return {...invite, hasAccount: Boolean(account)};
  }
  await byIp.spend(services, ip);
  const {proName, clinicName} = await requireLiveInvite(services, {code});
  await byIp.refund(services, ip);
  return {proName, clinicName};
}

async function inviteForProvenAddress(services, {signupToken, code}) {
  const email = await emailOfSignup(services, signupToken);
  await byEmail.spend(services, email);
  const invite = await requireLiveInvite(services, {code});
  if (invite.email !== email) {
    throw invalid(
      {
        code: 'This invite is for a different email address. Use the one you were invited with, or ask for the invite to be corrected.',
      },
      'wrong_address',
    );
  }
  await byEmail.refund(services, email);
  return invite;
}

/** Makes the account, once a link or a signupToken and code prove both address and invite. */
export async function redeemInvite(outer, {token, signupToken, code, ...own}) {
  const invite = token
    ? await requireLiveInvite(outer, {token})
    : await inviteForProvenAddress(outer, {signupToken, code});

  return changeRecord(outer, invite.clientId, async (services) => {
    // It may have been used or voided while this waited for the record.
    const {name, email} = await requireLiveInvite(services, invite);
    if (!token) await spendSignup(services, signupToken);
    const user = await createUser(services, {
      ...own,
      name,
      email,
      role: 'client',
    });
    await attachAccount(services, invite.clientId, user);
    await services.db
      .updateTable('invites')
      .set({usedAt: services.clock.now()})
      .where('code', '=', invite.code)
      .execute();
    return user;
  });
}
