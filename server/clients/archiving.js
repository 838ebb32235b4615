import {DETACHED} from '../../domain/clients/schema.js';
import {addDays, dateIn} from '../../domain/dates.js';
import {conflict} from '../errors.js';
import {voidInvite} from '../invites/queries.js';
import {changeRecord, updateClient} from './records.js';

/** Nothing is due from today on. The outcome is null when no professional chose one. */
export const archiveClient = (outer, clientId, outcome = null) =>
  changeRecord(outer, clientId, async (services, {status, tz}) => {
    if (status === 'archived') return;
    const now = services.clock.now();
    if (status === 'invited') await voidInvite(services, clientId);
    await updateClient(services, clientId, {
      status: 'archived',
      archivedAt: now,
      outcome,
    });
    await services.db
      .insertInto('clientBreaks')
      .values({clientId, kind: 'archive', fromDate: dateIn(now, tz)})
      .execute();
  });

export const restoreClient = (outer, clientId) =>
  changeRecord(outer, clientId, async (services, client) => {
    if (client.status !== 'archived') return;
    if (client.outcome === DETACHED) {
      throw conflict(
        'detached',
        'This record holds what someone else entered, so it can’t be restored.',
      );
    }
    const now = services.clock.now();
    await updateClient(services, clientId, {
      status: client.userId ? 'active' : 'invited',
      archivedAt: null,
      outcome: null,
    });
    await services.db
      .updateTable('clientBreaks')
      .set({toDate: addDays(dateIn(now, client.tz), -1), endedAt: now})
      .where('clientId', '=', clientId)
      .where('toDate', 'is', null)
      .execute();
  });
