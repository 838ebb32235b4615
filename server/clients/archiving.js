import {isSuperseded} from '../../domain/clients/schema.js';
import {addDays, dateIn} from '../../domain/dates.js';
import {conflict} from '../errors.js';
import {voidInvite} from '../invites/queries.js';
import {cancelClientSchedules} from '../programmes/scheduling.js';
import {requireWritable} from './access.js';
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
    requireWritable(client);
    if (isSuperseded(client)) {
      throw conflict(
        client.outcome,
        'Another record has replaced this one, so it can’t be restored.',
      );
    }
    const now = services.clock.now();
    const today = dateIn(now, client.tz);
    // Otherwise the next job would publish them, however old, over a newer programme.
    await cancelClientSchedules(services, clientId, today);
    await updateClient(services, clientId, {
      status: client.userId ? 'active' : 'invited',
      archivedAt: null,
      outcome: null,
    });
    await services.db
      .updateTable('clientBreaks')
      .set({toDate: addDays(today, -1), endedAt: now})
      .where('clientId', '=', clientId)
      .where('toDate', 'is', null)
      .execute();
  });
