import {INVITE_DAYS} from '../../domain/clients/invites.js';
import {addTime, DAY} from '../../domain/dates.js';
import {MAX_TEAM_SIZE} from '../../domain/teams/schema.js';
import {findUserByEmail} from '../accounts/users.js';
import {inTransaction} from '../database/transaction.js';
import {forbidden, invalid} from '../errors.js';
import {queueEmail} from '../mail/send.js';
import {rateLimit} from '../rateLimits.js';
import {buildTeamInviteEmail} from './emails.js';
import {lockTeam} from './locks.js';
import {addMember, announceTeamChange, requireNoTeam} from './membership.js';
import {getTeamOverview} from './queries.js';

const senderLimit = rateLimit({
  name: 'team-invites',
  points: MAX_TEAM_SIZE,
  seconds: 3600,
  message: `You can send ${MAX_TEAM_SIZE} team invites an hour.`,
});

const recipientLimit = rateLimit({
  name: 'team-invite-emails',
  points: 5,
  seconds: 3600,
  message: 'An invite can be emailed 5 times an hour.',
});

async function announceInviteChange(services, {teamId, email}) {
  const invitee = await findUserByEmail(services, email);
  const inviteeIds = invitee?.role === 'pro' ? [invitee.id] : [];
  await announceTeamChange(services, teamId, inviteeIds);
}

function requireInvitable({members, invites}, email) {
  const member = members.find((other) => other.email === email);
  if (member) throw invalid({email: `${member.name} is already in this team.`});
  const otherInvites = invites.filter((invite) => invite.email !== email);
  if (members.length + otherInvites.length >= MAX_TEAM_SIZE) {
    throw invalid({
      email: `A team can have at most ${MAX_TEAM_SIZE} members and invites.`,
    });
  }
}

/**
 * Creates or renews an invite and emails it. The result does not reveal
 * whether `email` has an account, or its role.
 */
export async function inviteToTeam(outer, pro, email) {
  await senderLimit.spend(outer, pro.id);
  await recipientLimit.spend(outer, `${pro.id} ${email}`);
  await inTransaction(outer, async (services) => {
    const {db, clock, settings} = services;
    await lockTeam(services, pro.teamId);
    const {team} = await getTeamOverview(services, pro);
    // `pro` may have been removed while this transaction waited for the lock.
    if (team?.id !== pro.teamId) throw forbidden();
    requireInvitable(team, email);

    const key = {teamId: team.id, email};
    const fields = {
      invitedBy: pro.id,
      expiresAt: addTime(clock.now(), INVITE_DAYS * DAY),
    };
    await db
      .insertInto('teamInvites')
      .values({...key, ...fields})
      .onConflict((row) => row.columns(['teamId', 'email']).doUpdateSet(fields))
      .execute();
    // Queued under the inviter's id, because the invitee may have no account.
    await queueEmail(
      services,
      {id: pro.id, email},
      buildTeamInviteEmail(settings, pro, team),
    );
    await announceInviteChange(services, key);
  });
}

/** Deletes the invite that matches every column in `filter`, or throws 403. */
const deleteInvite = (outer, filter) =>
  inTransaction(outer, async (services) => {
    const invite = await services.db
      .deleteFrom('teamInvites')
      .where((row) => row.and(filter))
      .returning(['teamId', 'email'])
      .executeTakeFirstOrThrow(forbidden);
    await announceInviteChange(services, invite);
  });

export const revokeTeamInvite = (services, pro, inviteId) =>
  deleteInvite(services, {id: inviteId, teamId: pro.teamId});

export const declineTeamInvite = (services, pro, inviteId) =>
  deleteInvite(services, {id: inviteId, email: pro.email});

export const acceptTeamInvite = (outer, pro, inviteId) =>
  inTransaction(outer, async (services) => {
    const {teamId} = await services.db
      .selectFrom('teamInvites')
      .select('teamId')
      .where((row) => row.and({id: inviteId, email: pro.email}))
      .where('expiresAt', '>', services.clock.now())
      .executeTakeFirstOrThrow(forbidden);
    await requireNoTeam(services, pro);
    await lockTeam(services, teamId);
    await deleteInvite(services, {id: inviteId});
    await addMember(services, teamId, pro.id);
  });
