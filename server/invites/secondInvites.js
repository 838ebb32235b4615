// An invite to someone who is already a client. They keep their one record, and
// the record that the invite started is folded into it if they agree.
import {MERGED} from '../../domain/clients/schema.js';
import {archiveClient, restoreClient} from '../clients/archiving.js';
import {listCareTeam, withCareTeamLock} from '../clients/careTeam.js';
import {deleteRecord, lockRecord} from '../clients/records.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';
import {announceChange} from '../live/announce.js';
import {revokeInvite} from './issuing.js';
import {findLiveInvite, findLiveInvitesTo} from './queries.js';
import {repostMessages, transferPreparedData} from './transfer.js';

const findAnyLog = prepared('select from logs where client_id = $1 limit 1');

async function requireOwnInvite(services, user, code) {
  const invite = await findLiveInvite(services, {code});
  if (invite?.email !== user.email) throw forbidden();
  return invite;
}

export async function listSecondInvites(services, user) {
  const invites = await findLiveInvitesTo(services, user.email);
  return Promise.all(
    invites.map(async (invite) => {
      const members = await listCareTeam(services, invite.clientId);
      return {...invite, careTeamNames: members.map(({name}) => name)};
    }),
  );
}

async function mergeRecords(services, inviterId, source, target) {
  const members = await listCareTeam(services, source.id);
  const pro = members.find(({id}) => id === inviterId) ?? members[0];
  await restoreClient(services, target.id);
  await transferPreparedData(services, pro, source, target);
  await repostMessages(services, source, target);

  // Logs can't move without their publications, which would rewrite the target's schedule.
  const logs = await findAnyLog(services.db, source.id);
  if (logs.length > 0) await archiveClient(services, source.id, MERGED);
  else await deleteRecord(services, source.id);
}

export async function acceptSecondInvite(outer, user, code) {
  const {clientId} = await requireOwnInvite(outer, user, code);
  await withCareTeamLock(outer, clientId, async (services) => {
    const target = await lockRecord(services, user.clientId);
    const source = await lockRecord(services, clientId);
    // It may have been voided while this waited for the locks.
    const {proId} = await requireOwnInvite(services, user, code);
    await mergeRecords(services, proId, source, target);
    await announceChange(services, target.id);
  });
}

export async function declineSecondInvite(services, user, code) {
  const {clientId} = await requireOwnInvite(services, user, code);
  await revokeInvite(services, clientId);
}
