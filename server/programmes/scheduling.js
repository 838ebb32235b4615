// Programmes that wait, in `programmes.scheduled`, to be published on their start date.
import {addDays, dateIn} from '../../domain/dates.js';
import {lockClient} from '../clients/access.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {announceChange} from '../live/announce.js';
import {publishNow, setScheduled} from './publishing.js';
import {findProgramme} from './queries.js';

const findScheduled = prepared(`
  select p.id as programme_id, c.id, c.user_id, c.tz
  from programmes p join clients c on c.id = p.client_id
  where p.scheduled is not null and p.scheduled->>'startDate' <= $1
    and c.status <> 'archived'
  order by p.scheduled->>'startDate'`);

const clearSchedules = prepared(`
  update programmes set scheduled = null
  where client_id = $1 and (scheduled->>'startDate')::date < $2`);

const clearAuthor = prepared(`
  update programmes set scheduled = scheduled || '{"proId": null, "message": ""}'
  where scheduled->>'proId' = $1 and client_id = any($2)`);

/** Cancels a client's schedules, or only those that start before `beforeDate`. */
export const cancelClientSchedules = (
  {db},
  clientId,
  beforeDate = 'infinity',
) => clearSchedules(db, clientId, beforeDate);

/** What `proId` scheduled for `clientIds` is still published, but without their message. */
export const removeScheduleAuthor = ({db}, proId, clientIds) =>
  clearAuthor(db, proId, clientIds);

export const cancelSchedule = (outer, client, id) =>
  inTransaction(outer, async (services) => {
    await lockClient(services.db, client.id);
    await setScheduled(services, id, null);
    await announceChange(services, client.id);
  });

const publishIfDue = (outer, client, id) =>
  inTransaction(outer, async (services) => {
    await lockClient(services.db, client.id);
    const scheduled = (await findProgramme(services, id))?.scheduled;
    if (
      !scheduled ||
      scheduled.startDate > dateIn(services.clock.now(), client.tz)
    )
      return;
    const programme = await findProgramme(services, id, {
      version: scheduled.version,
    });
    await publishNow(services, client, programme, scheduled);
    await announceChange(services, client.id);
  });

/** Publishes each waiting programme whose start date has come for its client. */
export async function publishScheduled(services) {
  const latestDateAnywhere = addDays(dateIn(services.clock.now(), 'UTC'), 1);
  for (const {programmeId, ...client} of await findScheduled(
    services.db,
    latestDateAnywhere,
  )) {
    try {
      await publishIfDue(services, client, programmeId);
    } catch (err) {
      services.log.error(
        {err, programmeId},
        'A programme waits for the next run to be published',
      );
    }
  }
}
