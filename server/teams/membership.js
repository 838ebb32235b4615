import {lockUser} from '../accounts/users.js';
import {inTransaction} from '../database/transaction.js';
import {conflict, forbidden} from '../errors.js';
import {announceTo} from '../live/announce.js';
import {removeFromSharedCareTeams} from './careTeams.js';
import {lockTeam, lockTeammate} from './locks.js';

/** Oldest account first. */
async function listMemberIds({db}, teamId) {
  const members = await db
    .selectFrom('users')
    .select('id')
    .where('teamId', '=', teamId)
    .orderBy('createdAt')
    .execute();
  return members.map(({id}) => id);
}

/** Sends `team.changed` to the sockets of the members and of `otherUserIds`. */
export async function announceTeamChange(services, teamId, otherUserIds = []) {
  const userIds = [...(await listMemberIds(services, teamId)), ...otherUserIds];
  await announceTo(services, userIds, {type: 'team.changed'});
}

const setTeamId = ({db}, userId, teamId) =>
  db.updateTable('users').set({teamId}).where('id', '=', userId).execute();

/** Locks the user, and throws 409 if they are in a team. */
export async function requireNoTeam(services, pro) {
  const {teamId} = await lockUser(services, pro.id);
  if (teamId !== null) {
    throw conflict(
      'already_in_team',
      'You can be in one team at a time. Leave your current team first.',
    );
  }
}

async function requireOwner(services, pro) {
  const {ownerId} = await lockTeam(services, pro.teamId);
  if (ownerId !== pro.id) throw forbidden();
}

export async function addMember(services, teamId, proId) {
  await setTeamId(services, proId, teamId);
  await announceTeamChange(services, teamId);
}

export const createTeam = (outer, pro, name) =>
  inTransaction(outer, async (services) => {
    await requireNoTeam(services, pro);
    const team = await services.db
      .insertInto('teams')
      .values({name, ownerId: pro.id, createdAt: services.clock.now()})
      .returning('id')
      .executeTakeFirstOrThrow();
    await addMember(services, team.id, pro.id);
  });

export const renameTeam = (outer, pro, name) =>
  inTransaction(outer, async (services) => {
    await requireOwner(services, pro);
    await services.db
      .updateTable('teams')
      .set({name})
      .where('id', '=', pro.teamId)
      .execute();
    await announceTeamChange(services, pro.teamId);
  });

/**
 * Also revokes the invites that `member` sent. An owner is succeeded by the
 * oldest remaining account, and an empty team is deleted.
 */
export const leaveTeam = (outer, member) =>
  inTransaction(outer, async (services) => {
    const {db} = services;
    await setTeamId(services, member.id, null);
    const team = await lockTeam(services, member.teamId);
    await db
      .deleteFrom('teamInvites')
      .where('invitedBy', '=', member.id)
      .execute();

    const [successorId] = await listMemberIds(services, team.id);
    if (!successorId) {
      await db.deleteFrom('teams').where('id', '=', team.id).execute();
    } else if (team.ownerId === member.id) {
      await db
        .updateTable('teams')
        .set({ownerId: successorId})
        .where('id', '=', team.id)
        .execute();
    }
    await announceTeamChange(services, team.id, [member.id]);
  });

export const removeMember = (outer, owner, memberId, {removeFromCareTeams}) =>
  inTransaction(outer, async (services) => {
    const member = await lockTeammate(services, owner, memberId);
    await requireOwner(services, owner);
    await leaveTeam(services, member);
    if (removeFromCareTeams)
      await removeFromSharedCareTeams(services, owner, member.id);
  });
