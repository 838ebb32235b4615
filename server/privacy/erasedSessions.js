import {prepared} from '../database/prepared.js';

/** `(db, userId)`. Call it before the user's row is deleted. */
export const recordErasedSessions = prepared(`
  insert into erased_sessions (fingerprint)
  select sha256(token_hash || convert_to(id::text, 'UTF8'))
  from users, unnest(
    ended_token_hashes || array(select s.token_hash from sessions s where s.user_id = $1)
  ) as token_hash
  where id = $1
  on conflict do nothing`);

const findErasedSession = prepared(`
  select fingerprint from erased_sessions
  where fingerprint = sha256($1::bytea || convert_to($2, 'UTF8'))`);

export async function isErasedSession(db, tokenHash, userId) {
  const rows = await findErasedSession(db, tokenHash, userId);
  return rows.length > 0;
}
