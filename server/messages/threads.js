import memoize from 'lodash/memoize.js';
import {dateIn} from '../../domain/dates.js';
import {awayNoticeOn, PREVIEW_LENGTH} from '../../domain/messages/thread.js';
import {shownName} from '../accounts/shownName.js';
import {prepared} from '../database/prepared.js';
import {selectLastUnreadSeq, unreadCount} from './unread.js';

const selectMessagePreview = (seq) => `(
  select json_build_object(
    'seq', m.seq, 'senderId', m.sender_id, 'senderName', ${shownName('m.sender_id')},
    'text', left(m.text, ${PREVIEW_LENGTH}), 'imageUrl', m.image_url,
    'automated', m.automated, 'sentAt', iso(m.sent_at))
  from messages m where m.thread_id = t.id and m.seq = ${seq})`;

// $1 is the user.
const summaries = (role, condition) => `
  select t.id, c.id as client_id, c.name as client_name, c.status as client_status,
    array_remove(
      c.user_id || array(select pro_id from care_team where client_id = c.id), null
    ) as member_ids,
    ${unreadCount('t', '$1', role)} as unread_count,
    ${selectMessagePreview('t.last_seq')} as last_message,
    ${selectMessagePreview(selectLastUnreadSeq('t', '$1', role))} as last_unread_message
  from clients c
  join threads t on t.client_id = c.id
  where ${condition}
  order by greatest(t.last_client_message_at, t.last_pro_message_at) desc nulls last, c.name`;

const THEIRS = {
  client: 'c.user_id = $1',
  pro: 'c.id in (select client_id from care_team where pro_id = $1)',
};

const findThreadsAs = memoize((role) =>
  prepared(summaries(role, THEIRS[role])),
);
const findThreadAs = memoize((role) => prepared(summaries(role, 'c.id = $2')));

const findMembers = prepared(`
  select u.id, ${shownName('u.id')} as name, u.role, u.tz, u.away_notice, u.away_until,
    coalesce(r.up_to, 0) as read_up_to
  from unnest($3::uuid[]) member
  join users u on u.id = member
  left join thread_reads r on r.thread_id = $1 and r.user_id = u.id
  left join care_team team on team.client_id = $2 and team.pro_id = u.id
  order by team.added_at nulls first`);

export const listThreads = ({db}, user) =>
  findThreadsAs(user.role)(db, user.id);

function whyClosed(client, members) {
  if (client.deletionRequestedAt) return 'deletion';
  return members.some(({role}) => role === 'pro') ? null : 'no_care_team';
}

export async function readThread({db, clock}, user, client) {
  const [thread] = await findThreadAs(user.role)(db, user.id, client.id);
  const members = await findMembers(db, thread.id, client.id, thread.memberIds);
  return {
    ...thread,
    closed: whyClosed(client, members),
    members: members.map(
      ({awayNotice: text, awayUntil: until, tz, ...member}) => ({
        ...member,
        awayNotice: awayNoticeOn(dateIn(clock.now(), tz), {text, until}),
      }),
    ),
  };
}
