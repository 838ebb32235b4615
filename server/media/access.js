import {mediaTypeOf} from '../../domain/media/urls.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';
import {usableBy} from '../exercises/usable.js';

// $1 is the URL and $2 the user.
const IN_THEIR_THREAD = `exists (
  select from messages
  join threads t on t.id = messages.thread_id
  join clients c on c.id = t.client_id
  where messages.image_url = $1 and (c.user_id = $2
    or exists (select from care_team where client_id = c.id and pro_id = $2)))`;

// Once a photo is sent it belongs to the thread, and leaving that ends the sender's access too.
const THEIR_UPLOAD = `(media.owner_id = $2
  and (not exists (select from messages where image_url = $1) or ${IN_THEIR_THREAD}))`;

const ON_USABLE_EXERCISE = `exists (
  select from exercises e where e.media_url = $1 and ${usableBy('$2')})`;

const PRESCRIBED_TO_THEM = `exists (
  select from clients c
  join publications pub on pub.client_id = c.id
  join exercises e on e.id = any(pub.exercise_ids)
  where c.user_id = $2 and e.media_url = $1)`;

const findVisible = prepared(`
  select from media where url = $1
    and (${THEIR_UPLOAD} or ${IN_THEIR_THREAD} or ${ON_USABLE_EXERCISE} or ${PRESCRIBED_TO_THEM})`);

// Touching the row keeps the clean-up off a file that is about to be attached.
const claimWhere = (condition) =>
  prepared(
    `update media set touched_at = $3 where url = $1 and (${condition}) returning id`,
  );

const claimUpload = claimWhere(THEIR_UPLOAD);
const claimDemo = claimWhere(`${THEIR_UPLOAD} or ${ON_USABLE_EXERCISE}`);

function requireAny(rows) {
  if (rows.length === 0) throw forbidden();
}

export const requireVisibleMedia = async ({db}, user, url) =>
  requireAny(await findVisible(db, url, user.id));

/** A message may carry a photo that its sender uploaded. */
export async function requireAttachablePhoto({db, clock}, user, url) {
  if (mediaTypeOf(url) !== 'image') throw forbidden();
  requireAny(await claimUpload(db, url, user.id, clock.now()));
}

/** An exercise may show its owner's upload, or the demo of another exercise that they can use. */
export const requireAttachableDemo = async ({db, clock}, pro, url) =>
  requireAny(await claimDemo(db, url, pro.id, clock.now()));
