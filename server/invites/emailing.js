import {joinLink} from '../../domain/clients/invites.js';
import {dateIn} from '../../domain/dates.js';
import {formatDate} from '../../domain/dateText.js';
import {getFirstName} from '../../domain/names.js';
import {createToken, hashToken} from '../accounts/tokens.js';
import {findUserByEmail} from '../accounts/users.js';
import {conflict} from '../errors.js';
import {enqueue} from '../jobs/queue.js';
import {announceChange} from '../live/announce.js';
import {sendFromJob, sendNow} from '../mail/send.js';
import {rateLimit} from '../rateLimits.js';
import {findInviteOf, findLiveInvite} from './queries.js';

const EMAILS_AN_HOUR = 5;

const emailLimit = rateLimit({
  name: 'invite-emails',
  points: EMAILS_AN_HOUR,
  seconds: 3600,
  message: `An invite can be emailed ${EMAILS_AN_HOUR} times an hour.`,
});

async function newLinkToken({db}, code) {
  const token = createToken();
  await db
    .insertInto('inviteLinks')
    .values({tokenHash: hashToken(token), code})
    .execute();
  return token;
}

async function howToJoin(services, {code, email}) {
  const {publicUrl} = services.settings;
  if (await findUserByEmail(services, email)) {
    return {
      how: 'This address already has an account. Sign in as a client to accept or decline.',
      button: {label: 'Open Stepwell', url: `${publicUrl}/app/`},
    };
  }
  const token = await newLinkToken(services, code);
  return {
    how: 'Join with the link below, or enter this code in the app.',
    code,
    button: {label: 'Join Stepwell', url: joinLink(publicUrl, {code, token})},
  };
}

async function buildInviteEmail(services, invite) {
  const {name, proName, clinicName, expiresAt, tz} = invite;
  const {how, ...ways} = await howToJoin(services, invite);
  return {
    subject: `${proName} has invited you to Stepwell`,
    heading: `Hello ${getFirstName(name)}`,
    paragraphs: [
      `${clinicName ? `${proName} of ${clinicName}` : proName} has invited you to Stepwell, where you can follow your programme and keep in touch.`,
      how,
    ],
    ...ways,
    footnote: `This invite is for you alone, so please don’t forward it. It works until ${formatDate(dateIn(expiresAt, tz), 'D MMMM')}. If you weren’t expecting it, you can ignore it.`,
  };
}

const markEmailed = ({db, clock}, {code}) =>
  db
    .updateTable('invites')
    .set({emailedAt: clock.now()})
    .where('code', '=', code)
    .execute();

/** `email` is the address that the professional was shown: it goes there or nowhere. */
export async function emailInvite(services, pro, clientId, email) {
  const invite = await findInviteOf(services, clientId);
  if (invite?.email !== email || invite.expiresAt <= services.clock.now()) {
    throw conflict(
      'invite_changed',
      'This invite has changed or expired, so it wasn’t emailed.',
    );
  }
  const sender = `${pro.id} ${email}`;
  await emailLimit.spend(services, sender);
  try {
    await sendNow(services, email, await buildInviteEmail(services, invite));
  } catch (error) {
    await emailLimit.refund(services, sender);
    throw error;
  }
  await markEmailed(services, invite);
  await announceChange(services, clientId);
  return findInviteOf(services, clientId);
}

export async function queueInviteEmails(services, clientIds) {
  const invites = await services.db
    .selectFrom('invites')
    .select('code')
    .where('clientId', 'in', clientIds)
    .execute();
  for (const invite of invites)
    await enqueue(services, 'emailQueuedInvite', invite);
}

/** The queued task. An invite that was voided meanwhile isn't sent. */
export async function emailQueuedInvite(services, {code}) {
  const invite = await findLiveInvite(services, {code});
  if (!invite || invite.emailedAt) return;
  const content = await buildInviteEmail(services, invite);
  const isSent = await sendFromJob(services, {to: invite.email, content});
  if (isSent) await markEmailed(services, invite);
}
