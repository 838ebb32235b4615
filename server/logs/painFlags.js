import {prepared} from '../database/prepared.js';
import {announce, announceChange} from '../live/announce.js';
import {notify} from '../notifications/notify.js';

const insertFlag = prepared(`
  insert into pain_flags (client_id, log_id, pain, raised_at) values ($1, $2, $3, $4)
  on conflict (client_id, log_id) where opened_at is null
    do update set pain = excluded.pain, raised_at = excluded.raised_at
  returning pain, raised_at, opened_at, null as opened_by_name`);

/** Flags a log's pain to the care team. */
export async function raiseFlag(services, user, client, {id: logId, pain}) {
  const [flag] = await insertFlag(
    services.db,
    client.id,
    logId,
    pain,
    services.clock.now(),
  );
  await announce(services, [
    {type: 'flag.pain', clientId: client.id, logId, pain},
  ]);
  await notify(services, [
    {kind: 'pain', clientId: client.id, senderId: user.id, logId},
  ]);
  return flag;
}

export async function clearFlag(services, pro, client, logId) {
  const {numUpdatedRows} = await services.db
    .updateTable('painFlags')
    .set({openedAt: services.clock.now(), openedBy: pro.id})
    .where('logId', '=', logId)
    .where('openedAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows) await announceChange(services, client.id);
}
