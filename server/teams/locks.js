// To avoid deadlocks, transactions lock rows in this order: user, team, clients.
import {forbidden} from '../errors.js';

/** Locks the user's row and returns its current values. */
export const lockUser = ({db}, userId) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'teamId'])
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(forbidden);

/** Like lockUser, but throws 403 unless `teammateId` is another member of `pro`'s team. */
export async function lockTeammate(services, pro, teammateId) {
  if (pro.teamId === null || teammateId === pro.id) throw forbidden();
  const teammate = await lockUser(services, teammateId);
  if (teammate.teamId !== pro.teamId) throw forbidden();
  return teammate;
}

/** Locks and returns the team. Throws 403 if `teamId` is null or was deleted. */
export const lockTeam = ({db}, teamId) =>
  db
    .selectFrom('teams')
    .selectAll()
    .where('id', '=', teamId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(forbidden);
