import {randomUUID} from 'node:crypto';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {buildAnnouncementSql} from '../live/announce.js';
import {notify} from '../notifications/notify.js';

const NEW_MESSAGE_EVENT = `json_build_object(
  'type', 'message.new', 'clientId', "clientId", 'messageId', numbered.id)`;

// Every thread exists already. The upsert is how one statement can lock them in
// a fixed order, so that two batches never deadlock.
const insertMessages = prepared(`
  with incoming as (
    select i.*,
      not automated and "senderId" is not distinct from c.user_id as by_client,
      not automated and not deferred and "senderId" is distinct from c.user_id as by_pro,
      row_number() over (partition by "clientId" order by place desc) - 1 as followers
    from json_to_recordset($1) as i(
        place integer, id uuid, "clientId" uuid, "senderId" uuid, "clientMsgId" text,
        text text, "imageUrl" text, "logId" text, automated boolean, deferred boolean),
      lateral (select user_id from clients where id = i."clientId" limit 1) c
  ), advanced as (
    insert into threads as t
      (client_id, last_seq, last_client_message_at, last_pro_message_at, awaiting_reply_since)
    select "clientId", count(*),
      case when bool_or(by_client) then $2::timestamptz end,
      case when bool_or(by_pro) then $2::timestamptz end,
      case when max(place) filter (where by_client) = max(place) filter (where by_client or by_pro)
        then $2::timestamptz end
    from incoming group by "clientId" order by "clientId"
    on conflict (client_id) do update set
      last_seq = t.last_seq + excluded.last_seq,
      last_client_message_at = coalesce(excluded.last_client_message_at, t.last_client_message_at),
      last_pro_message_at = coalesce(excluded.last_pro_message_at, t.last_pro_message_at),
      awaiting_reply_since = coalesce(
        case when excluded.last_pro_message_at is null then t.awaiting_reply_since end,
        excluded.awaiting_reply_since)
    returning id, client_id, last_seq
  ), numbered as (
    select i.*, t.id as thread_id, (t.last_seq - followers)::integer as seq
    from incoming i join advanced t on t.client_id = i."clientId"
  ), inserted as (
    insert into messages
      (id, thread_id, seq, sender_id, client_msg_id, text, image_url, log_id, automated, sent_at)
    select id, thread_id, seq, "senderId", "clientMsgId", text, "imageUrl", "logId", automated, $2
    from numbered
  )
  select id, thread_id, seq, "clientId", "senderId", automated,
    ${buildAnnouncementSql('"clientId"', NEW_MESSAGE_EVENT)}
  -- Sorted first, so that the events are announced in the messages' order.
  from (select * from numbered order by place) numbered`);

/**
 * Posts each `{clientId, senderId, text, automated?, deferred?, id?, imageUrl?,
 * logId?, clientMsgId?}` with its live event and its notifications, in three
 * statements however many there are. A `deferred` message was written earlier, so
 * it doesn't count as a reply. Returns each one's `{id, threadId, seq, clientId}`.
 */
export async function postMessages(outer, messages) {
  if (messages.length === 0) return [];
  const rows = messages.map((message, place) => ({
    ...message,
    place,
    id: message.id ?? randomUUID(),
    automated: message.automated ?? false,
    deferred: message.deferred ?? false,
  }));
  return inTransaction(outer, async (services) => {
    const {db, clock} = services;
    const posted = await insertMessages(db, JSON.stringify(rows), clock.now());
    await notify(
      services,
      posted.map(({automated, clientId, senderId, seq}) => ({
        kind: automated ? 'reminder' : 'message',
        clientId,
        senderId,
        seq,
      })),
    );
    return posted;
  });
}
