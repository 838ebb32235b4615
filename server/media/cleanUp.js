import {addTime, DAY} from '../../domain/dates.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {removeFolder} from './folder.js';

// Long enough for a message that lost its connection between the upload and the send.
const KEPT_UNATTACHED = 7 * DAY;
const BATCH = 200;

const deleteUnused = prepared(`
  delete from media where id in (
    select id from media
    where (touched_at < $1 or owner_id is null)
      and not exists (select from messages where image_url = media.url)
      and not exists (select from exercises where media_url = media.url)
    limit ${BATCH} for update skip locked)
  returning id`);

/**
 * Removes uploads that no message or exercise shows: after a week, or at once
 * if their owner has been erased. A row goes only when its files have gone.
 */
export async function removeUnusedMedia(services) {
  const before = addTime(services.clock.now(), -KEPT_UNATTACHED);
  let removed;
  do {
    removed = await inTransaction(services, async ({db}) => {
      const rows = await deleteUnused(db, before);
      for (const {id} of rows) await removeFolder(services, id);
      return rows.length;
    });
  } while (removed === BATCH);
}
