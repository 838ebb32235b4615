import {dateIn, earliestOf} from '../../domain/dates.js';
import {soreMessage} from '../../domain/logs/soreness.js';
import {inTransaction} from '../database/transaction.js';
import {forbidden} from '../errors.js';
import {announceChange} from '../live/announce.js';
import {postMessages} from '../messages/posting.js';
import {notify} from '../notifications/notify.js';

async function tellCareTeam(
  services,
  {id: clientId, userId: senderId, tz},
  report,
) {
  const text = soreMessage(
    report,
    dateIn(report.reportedAt, tz),
    dateIn(services.clock.now(), tz),
  );
  await postMessages(services, [{clientId, senderId, text}]);
  await notify(services, [{kind: 'sore', clientId, senderId}]);
  await announceChange(services, clientId);
}

/** Stores a report and passes it on, unless its id is stored already. */
export const reportSoreness = (outer, client, input) =>
  inTransaction(outer, async (services) => {
    const {db, clock} = services;
    const inserted = await db
      .insertInto('soreReports')
      .values({...input, reportedAt: earliestOf(input.reportedAt, clock.now())})
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (inserted) {
      await tellCareTeam(services, client, inserted);
      return {isNew: true, saved: inserted};
    }
    const saved = await db
      .selectFrom('soreReports')
      .selectAll()
      .where('id', '=', input.id)
      .where('clientId', '=', client.id)
      .executeTakeFirst();
    if (!saved) throw forbidden();
    return {isNew: false, saved};
  });
