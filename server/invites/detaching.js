import {DETACH_DAYS, mayDetach} from '../../domain/clients/invites.js';
import {DETACHED} from '../../domain/clients/schema.js';
import {archiveClient} from '../clients/archiving.js';
import {withCareTeamLock} from '../clients/careTeam.js';
import {changeRecord, updateClient} from '../clients/records.js';
import {conflict} from '../errors.js';
import {recordErasedSessions} from '../privacy/erasedSessions.js';
import {inviteClient} from './issuing.js';
import {transferPreparedData} from './transfer.js';

/** Archives the record and deletes its account. Returns the record as it was. */
const removeAccount = (outer, clientId) =>
  changeRecord(outer, clientId, async (services, client) => {
    if (!mayDetach(client, services.clock.now())) {
      throw conflict(
        'cannot_detach',
        `An account can be detached only in the ${DETACH_DAYS} days after it joins.`,
      );
    }
    await archiveClient(services, clientId, DETACHED);
    await updateClient(services, clientId, {userId: null});
    // Makes their devices delete drafts and logs that hold this record's programme.
    await recordErasedSessions(services.db, client.userId);
    await services.db
      .deleteFrom('users')
      .where('id', '=', client.userId)
      .execute();
    return client;
  });

/**
 * For when the wrong person has joined. Their account goes, and the right person
 * is invited to a new record that has all that the care team prepared. What the
 * wrong person entered stays behind in the archive, neither lost nor shown to them.
 */
export const detachAccount = (outer, pro, clientId, person) =>
  withCareTeamLock(outer, clientId, async (services) => {
    const source = await removeAccount(services, clientId);
    const invite = await inviteClient(services, pro, person);
    await changeRecord(services, invite.clientId, async (_, target) => {
      await transferPreparedData(services, pro, source, target);
      await updateClient(services, target.id, {
        stage: source.stage,
        leftOutOfRules: source.leftOutOfRules,
      });
    });
    return invite;
  });
