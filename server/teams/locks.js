import {lockUser} from '../accounts/users.js';
import {forbidden} from '../errors.js';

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
