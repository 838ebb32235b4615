import {shownName} from '../accounts/shownName.js';

/** SQL for what it takes to word and to time each row of `source`, named n. */
export const factsOf = (source, ...moreColumns) => `
  select n.id, n.user_id, n.client_id, n.kind, n.log_id, t.id as thread_id,
    u.tz, u.notification_settings as settings,
    (select ${shownName('m.sender_id')} from messages m
      where m.thread_id = t.id and m.seq = n.message_seq) as sender_name,
    u.deletion_requested_at is null and (
      exists (select from clients where id = n.client_id and user_id = u.id) or
      exists (select from care_team where client_id = n.client_id and pro_id = u.id)
    ) as still_concerned,
    case n.kind
      when 'pain' then exists (
        select from pain_flags where client_id = n.client_id and opened_at is null
          and log_id = coalesce(n.log_id, log_id))
      else not exists (
        select from thread_reads
        where thread_id = t.id and user_id = u.id and up_to >= n.message_seq)
    end as unread
    ${moreColumns.map((column) => `, ${column}`).join('')}
  from ${source} n
  join users u on u.id = n.user_id
  join threads t on t.client_id = n.client_id
  order by n.id`;
