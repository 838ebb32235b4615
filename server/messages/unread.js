// SQL fragments. `thread` is the alias of a `threads` row, and `userId` an SQL expression.
import {MOST_UNREAD} from '../../domain/messages/thread.js';

const selectReadMark = (thread, userId) => `(
  select coalesce(sum(up_to), 0)::integer as up_to from thread_reads
  where thread_id = ${thread}.id and user_id = ${userId})`;

// Requires the read mark as `mark`. An automated message is unread for the client only.
const selectUnreadSeqs = (thread, userId, role) => `
  select unread.seq from messages unread
  where unread.thread_id = ${thread}.id and unread.seq > mark.up_to
    and unread.sender_id is distinct from ${userId}
    ${role === 'pro' ? 'and not unread.automated' : ''}`;

/** How many messages the user has yet to read, up to MOST_UNREAD. */
export const unreadCount = (thread, userId, role = 'pro') => `(
  select case when ${thread}.last_seq <= mark.up_to then 0 else (
    select count(*)::integer from (
      ${selectUnreadSeqs(thread, userId, role)}
      order by unread.seq limit ${MOST_UNREAD}) counted) end
  from ${selectReadMark(thread, userId)} mark)`;

/** The `seq` of the user's newest unread message, or null. */
export const selectLastUnreadSeq = (thread, userId, role) => `(
  select (${selectUnreadSeqs(thread, userId, role)} order by unread.seq desc limit 1)
  from ${selectReadMark(thread, userId)} mark)`;
