import {addTime} from '../../domain/dates.js';
import {EMAIL_AFTER, KINDS} from '../../domain/messages/notifications.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {enqueue} from '../jobs/queue.js';

const insertNotifications = prepared(`
  insert into notifications (user_id, client_id, kind, message_seq, log_id, push_at, email_at)
  select told.user_id, n."clientId", n.kind, n.seq, n."logId", $2, $3
  from json_to_recordset($1)
      as n(kind text, roles text[], "clientId" uuid, "senderId" uuid, seq integer, "logId" text),
    lateral (
      select user_id from clients where id = n."clientId" and 'client' = any(n.roles)
      union all
      select pro_id from care_team where client_id = n."clientId" and 'pro' = any(n.roles)
    ) told
  where told.user_id is not null and told.user_id is distinct from n."senderId"`);

/**
 * Queues a push, or failing that an email, for each `{kind, clientId, senderId?,
 * logId?}`. The kind says who is told; the sender never is.
 */
export async function notify(outer, happenings) {
  if (happenings.length === 0) return;
  const now = outer.clock.now();
  const rows = happenings.map((each) => ({
    ...each,
    roles: KINDS[each.kind].roles,
  }));
  await inTransaction(outer, async (services) => {
    await insertNotifications(
      services.db,
      JSON.stringify(rows),
      services.push ? now : null,
      addTime(now, EMAIL_AFTER),
    );
    if (services.push) await enqueue(services, 'sendNewPushes');
  });
}
