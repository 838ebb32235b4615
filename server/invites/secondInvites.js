// An invite to someone who is already a client. They keep their one record, and
// the record that the invite started is folded into it if they agree.
import {MERGED} from '../../domain/clients/schema.js';
import {archiveClient, restoreClient} from '../clients/archiving.js';
import {listCareTeam} from '../clients/careTeam.js';
import {changeRecord, deleteRecord} from '../clients/records.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';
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

export const acceptSecondInvite = (outer, user, code) =>
  changeRecord(outer, user.clientId, async (services, target) => {
    const {clientId} = await requireOwnInvite(services, user, code);
    await changeRecord(services, clientId, async (_, source) => {
      // It may have been voided while this waited for the record.
      const {proId} = await requireOwnInvite(services, user, code);
      await mergeRecords(services, proId, source, target);
    });
  });

export async function declineSecondInvite(services, user, code) {
  const {clientId} = await requireOwnInvite(services, user, code);
  await revokeInvite(services, clientId);
}
