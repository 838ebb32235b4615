import {endSessions} from '../accounts/sessions.js';
import {archiveClient} from '../clients/archiving.js';
import {listCareTeam} from '../clients/careTeam.js';
import {changeRecord} from '../clients/records.js';
import {inTransaction} from '../database/transaction.js';
import {queueEmail} from '../mail/send.js';
import {notify} from '../notifications/notify.js';
import {cancelClientSchedules} from '../programmes/scheduling.js';
import {revokeAccess} from '../teams/careTeams.js';
import {leaveTeam} from '../teams/membership.js';
import {deletionEmail} from './notices.js';

async function retireClient(services, {clientId}) {
  await archiveClient(services, clientId);
  await notify(services, [{kind: 'clientLeaving', clientId}]);
}

const leaveCareTeam = (outer, proId, clientId) =>
  changeRecord(outer, clientId, async (services, {status}) => {
    // First, because revokeAccess would pass the invite to a colleague.
    await services.db
      .deleteFrom('invites')
      .where((row) => row.and({clientId, proId}))
      .execute();
    await revokeAccess(services, proId, [clientId]);
    const colleagues = await listCareTeam(services, clientId);
    if (colleagues.length > 0) return;

    await cancelClientSchedules(services, clientId);
    if (status === 'archived') return;
    await archiveClient(services, clientId);
    await notify(services, [{kind: 'careEnded', clientId}]);
  });

async function retirePro(services, pro) {
  const {db} = services;
  if (pro.teamId) await leaveTeam(services, pro);
  await db.deleteFrom('rules').where('proId', '=', pro.id).execute();
  const caseload = await db
    .selectFrom('careTeam')
    .select('clientId')
    .where('proId', '=', pro.id)
    .orderBy('clientId')
    .execute();
  for (const {clientId} of caseload)
    await leaveCareTeam(services, pro.id, clientId);
}

/** Closes the account at once. erasure.js removes its data when the time is up. */
export const requestDeletion = (outer, user) =>
  inTransaction(outer, async (services) => {
    const ended = await endSessions(services, 'userId', '=', user.id);
    const leaver = await services.db
      .updateTable('users')
      .set({
        deletionRequestedAt: services.clock.now(),
        endedTokenHashes: ended.map(({tokenHash}) => tokenHash),
      })
      .where('id', '=', user.id)
      .where('deletionRequestedAt', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (!leaver) return;
    await (user.role === 'pro' ? retirePro : retireClient)(services, user);
    await queueEmail(services, leaver, deletionEmail(leaver));
  });
