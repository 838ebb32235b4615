import {MOST_UNREAD} from '../../domain/messages/thread.js';

/**
 * SQL for how many messages the user has yet to read in the `threads` row named
 * `thread`. An automated message is unread for the client only.
 */
export const unreadCount = (thread, userId, role = 'pro') => `(
  select case when ${thread}.last_seq <= mark.up_to then 0 else (
    select count(*)::integer from (
      select from messages unread
      where unread.thread_id = ${thread}.id and unread.seq > mark.up_to
        and unread.sender_id is distinct from ${userId}
        ${role === 'pro' ? 'and not unread.automated' : ''}
      order by unread.seq limit ${MOST_UNREAD}) counted) end
  from (
    select coalesce(sum(up_to), 0)::integer as up_to from thread_reads
    where thread_id = ${thread}.id and user_id = ${userId}) mark)`;
