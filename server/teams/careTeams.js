import {MAX_CARE_TEAM_SIZE} from '../../domain/teams/schema.js';
import {recordAccess} from '../clients/accessHistory.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {conflict, forbidden, Refusal} from '../errors.js';
import {
  announceChange,
  announceThreadChange,
  announceTo,
} from '../live/announce.js';
import {notify} from '../notifications/notify.js';
import {removeScheduleAuthor} from '../programmes/scheduling.js';
import {lockTeammate} from './locks.js';

const lockClientRows = prepared(
  'select from clients where id = any($1) order by id for no key update',
);

const findClientsWithCareTeam = prepared(`
  select id, name, stage, deletion_requested_at,
    array(select pro_id from care_team where client_id = clients.id) as pro_ids
  from clients where id = any($1)`);

const findSharedClients = prepared(`
  select client_id from care_team where pro_id = $1
  intersect
  select client_id from care_team where pro_id = $2`);

const reassignInvites = prepared(`
  update invites set pro_id = successor.pro_id
  from (
    select distinct on (client_id) client_id, pro_id from care_team
    where client_id = any($2) order by client_id, added_at) successor
  where invites.client_id = successor.client_id and invites.pro_id = $1`);

/**
 * Locks and returns the clients, each with `proIds`. Access is checked after
 * locking, so two professionals cannot remove each other concurrently.
 */
export async function lockOwnClients({db}, pro, clientIds) {
  await lockClientRows(db, clientIds);
  const clients = await findClientsWithCareTeam(db, clientIds);
  const ownClients = clients.filter(({proIds}) => proIds.includes(pro.id));
  if (ownClients.length < clientIds.length) throw forbidden();
  return ownClients;
}

async function announceCareTeamChange(services, clientIds) {
  await announceChange(services, ...clientIds);
  await announceThreadChange(services, ...clientIds);
}

export const recordCareTeamChange = (services, pro, clientIds) =>
  recordAccess(services, {
    clientIds,
    proId: pro.id,
    area: 'Teams',
    action: 'changed',
  });

/** Adds `proId` to the care teams of the locked `clients` that lack it. */
export async function grantAccess(services, proId, clients) {
  const newClients = clients.filter(({proIds}) => !proIds.includes(proId));
  if (newClients.length === 0) return;
  const fullClient = newClients.find(
    ({proIds}) => proIds.length >= MAX_CARE_TEAM_SIZE,
  );
  if (fullClient) {
    const message = `${fullClient.name}’s care team has reached the limit of ${MAX_CARE_TEAM_SIZE} professionals.`;
    throw new Refusal(400, 'care_team_full', message);
  }

  const clientIds = newClients.map(({id}) => id);
  const addedAt = services.clock.now();
  await services.db
    .insertInto('careTeam')
    .values(clientIds.map((clientId) => ({clientId, proId, addedAt})))
    .execute();
  await announceCareTeamChange(services, clientIds);
  await notify(
    services,
    clientIds.map((clientId) => ({kind: 'careTeamJoined', clientId})),
  );
}

/** Removes `proId` from the care teams of `clientIds`, which the caller has locked. */
export async function revokeAccess(services, proId, clientIds) {
  const {db} = services;
  await db
    .deleteFrom('careTeam')
    .where('proId', '=', proId)
    .where('clientId', 'in', clientIds)
    .execute();
  await reassignInvites(db, proId, clientIds);
  await removeScheduleAuthor(services, proId, clientIds);
  await announceCareTeamChange(services, clientIds);
  for (const clientId of clientIds)
    await announceTo(services, [proId], {type: 'record.removed', clientId});
}

export const addToCareTeam = (outer, pro, clientId, teammateId) =>
  inTransaction(outer, async (services) => {
    await lockTeammate(services, pro, teammateId);
    const clients = await lockOwnClients(services, pro, [clientId]);
    await grantAccess(services, teammateId, clients);
  });

export const removeFromCareTeam = (outer, pro, clientId, memberId) =>
  inTransaction(outer, async (services) => {
    const [{name, proIds}] = await lockOwnClients(services, pro, [clientId]);
    if (!proIds.includes(memberId)) throw forbidden();
    if (proIds.length === 1) {
      throw conflict(
        'last_professional',
        `You’re the only professional for ${name}. Hand over to a teammate instead.`,
      );
    }
    await revokeAccess(services, memberId, [clientId]);
  });

/** Removes `memberId` from every care team that `pro` is also on. Requires a transaction. */
export async function removeFromSharedCareTeams(services, pro, memberId) {
  const rows = await findSharedClients(services.db, pro.id, memberId);
  const clientIds = rows.map(({clientId}) => clientId);
  if (clientIds.length === 0) return;
  await lockOwnClients(services, pro, clientIds);
  await revokeAccess(services, memberId, clientIds);
  await recordCareTeamChange(services, pro, clientIds);
}
