import {PAGE_SIZE} from '../../domain/messages/thread.js';
import {shownName} from '../accounts/shownName.js';
import {pageOf} from '../answers.js';
import {prepared} from '../database/prepared.js';

const MESSAGE = `
  m.id, m.thread_id, m.seq, m.sender_id, ${shownName('m.sender_id')} as sender_name,
  m.client_msg_id, m.text, m.image_url, m.automated, iso(m.sent_at) as sent_at,
  case when m.log_id is not null then (
    select json_build_object('logId', id, 'workoutName', workout_name,
      'dueDate', due_date, 'effort', effort, 'pain', pain)
    from logs where id = m.log_id) end as quote`;

// The planner expects a short thread, so with LIMIT alone it can sort all of a long
// one. seq has no gaps, so a range selects the page and one more row for the cursor.
const PAGE_NEWEST_SEQ =
  '(select least($2::integer - 1, last_seq) from threads where id = $1)';
const findPage = prepared(`
  select ${MESSAGE} from messages m
  where m.thread_id = $1
    and m.seq between ${PAGE_NEWEST_SEQ} - ${PAGE_SIZE} and ${PAGE_NEWEST_SEQ}
  order by m.seq desc`);

export const listMessages = async ({db}, threadId, before = null) =>
  pageOf(await findPage(db, threadId, before), PAGE_SIZE, ({seq}) => seq);

export const findSentMessage = prepared(`
  select ${MESSAGE} from messages m
  where m.thread_id = $1 and m.sender_id = $2 and m.client_msg_id = $3`);

/** Each with `memberIds`: those who may read it at this moment. */
export const findMessagesWithMembers = prepared(`
  select ${MESSAGE}, (
      select array(select pro_id from care_team where client_id = c.id) || c.user_id
      from threads t join clients c on c.id = t.client_id where t.id = m.thread_id
    ) as member_ids
  from json_array_elements_text($1) wanted,
    lateral (select * from messages where id = wanted::uuid limit 1) m`);
