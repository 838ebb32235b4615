import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';

/** The professionals on a client's care team, in the order they were added. */
export const listCareTeam = ({db}, clientId) =>
  db
    .selectFrom('careTeam')
    .innerJoin('users', 'users.id', 'careTeam.proId')
    .select(['id', 'name', 'role', 'clinicName', 'clinicPhone'])
    .where('clientId', '=', clientId)
    .orderBy('addedAt')
    .execute();

const lockMembers = prepared(`
  select from users where id in (select pro_id from care_team where client_id = $1)
  order by id for no key update`);

/** Like withUserLock for every member, so that none requests deletion while `work` copies the team. */
export const withCareTeamLock = (outer, clientId, work) =>
  inTransaction(outer, async (services) => {
    await lockMembers(services.db, clientId);
    return work(services);
  });
