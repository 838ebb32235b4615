import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {forbidden} from '../errors.js';
import {announce} from '../live/announce.js';

const advanceMark = prepared(`
  insert into thread_reads (thread_id, user_id, up_to)
  select id, $2, least($3, last_seq) from threads where id = $1
  on conflict (thread_id, user_id)
    do update set up_to = excluded.up_to where thread_reads.up_to < excluded.up_to
  returning up_to`);

const findById = prepared(
  'select seq from messages where thread_id = $1 and id = $2',
);

const findByTime = prepared(
  'select coalesce(max(seq), 0) as seq from messages where thread_id = $1 and sent_at <= $2',
);

async function seqOf({db}, threadId, upTo) {
  if (typeof upTo === 'number') return upTo;
  const find = upTo.includes(':') ? findByTime : findById;
  const [message] = await find(db, threadId, upTo);
  if (!message) throw forbidden();
  return message.seq;
}

/** The mark only moves forward, and never past the last message. */
export const markRead = (outer, user, {id: clientId, threadId}, upTo) =>
  inTransaction(outer, async (services) => {
    const seq = await seqOf(services, threadId, upTo);
    const [moved] = await advanceMark(services.db, threadId, user.id, seq);
    if (!moved) return;
    await announce(services, [
      {type: 'read', clientId, threadId, userId: user.id, ...moved},
    ]);
  });
