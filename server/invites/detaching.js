import {DETACH_DAYS, mayDetach} from '../../domain/clients/invites.js';
import {DETACHED} from '../../domain/clients/schema.js';
import {archiveClient} from '../clients/archiving.js';
import {changeRecord, updateClient} from '../clients/records.js';
import {conflict} from '../errors.js';
import {handOnPrepared} from './handingOn.js';
import {inviteClient} from './issuing.js';

/**
 * For when the wrong person has joined. Their account goes, and the right person
 * is invited to a new record that has all that the care team prepared. What the
 * wrong person entered stays behind in the archive, neither lost nor shown to them.
 */
export const detachAccount = (outer, pro, clientId, person) =>
  changeRecord(outer, clientId, async (services, old) => {
    if (!mayDetach(old, services.clock.now())) {
      throw conflict(
        'cannot_detach',
        `An account can be detached only in the ${DETACH_DAYS} days after it joins.`,
      );
    }
    await archiveClient(services, clientId, DETACHED);
    await updateClient(services, clientId, {userId: null});
    await services.db
      .deleteFrom('users')
      .where('id', '=', old.userId)
      .execute();

    const invite = await inviteClient(services, pro, person);
    await changeRecord(services, invite.clientId, async (_, fresh) => {
      await handOnPrepared(services, pro, old, fresh);
      await updateClient(services, fresh.id, {stage: old.stage});
    });
    return invite;
  });
