// An invite to someone who is already a client. They keep their one record, and
// the record that the invite started is folded into it if they agree.
import {restoreClient} from '../clients/archiving.js';
import {changeRecord, deleteRecord} from '../clients/records.js';
import {forbidden} from '../errors.js';
import {handOnPrepared} from './handingOn.js';
import {revokeInvite} from './issuing.js';
import {findLiveInvite, findLiveInvitesTo} from './queries.js';

const careTeamOf = ({db}, clientId) =>
  db
    .selectFrom('careTeam')
    .innerJoin('users', 'users.id', 'careTeam.proId')
    .select(['id', 'name', 'role'])
    .where('clientId', '=', clientId)
    .orderBy('addedAt')
    .execute();

async function requireOwnInvite(services, user, code) {
  const invite = await findLiveInvite(services, {code});
  if (invite?.email !== user.email) throw forbidden();
  return invite;
}

export async function listSecondInvites(services, user) {
  const invites = await findLiveInvitesTo(services, user.email);
  return Promise.all(
    invites.map(async (invite) => {
      const members = await careTeamOf(services, invite.clientId);
      return {...invite, careTeamNames: members.map(({name}) => name)};
    }),
  );
}

export const acceptSecondInvite = (outer, user, code) =>
  changeRecord(outer, user.clientId, async (services, own) => {
    const {clientId} = await requireOwnInvite(services, user, code);
    await changeRecord(services, clientId, async (_, prepared) => {
      // It may have been voided while this waited for the record.
      const {proId} = await requireOwnInvite(services, user, code);
      const members = await careTeamOf(services, clientId);
      const pro = members.find(({id}) => id === proId) ?? members[0];
      await restoreClient(services, own.id);
      await handOnPrepared(services, pro, prepared, own);
      await deleteRecord(services, clientId);
    });
  });

export async function declineSecondInvite(services, user, code) {
  const {clientId} = await requireOwnInvite(services, user, code);
  await revokeInvite(services, clientId);
}
