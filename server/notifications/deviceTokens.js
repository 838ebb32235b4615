import {prepared} from '../database/prepared.js';

const upsertToken = prepared(`
  with replaced as (delete from device_tokens where session_id = $2 and token <> $1)
  insert into device_tokens (token, session_id, user_id, platform, updated_at)
  values ($1, $2, $3, $4, $5)
  on conflict (token) do update
    set session_id = $2, user_id = $3, platform = $4, updated_at = $5
  returning user_id, token, platform, updated_at`);

/** A token belongs to the last sign-in that registered it, and goes when that ends. */
export async function registerToken({db, clock}, user, {token, platform}) {
  const [saved] = await upsertToken(
    db,
    token,
    user.sessionId,
    user.id,
    platform,
    clock.now(),
  );
  return saved;
}

export const forgetTokens = ({db}, userId, tokens) =>
  db
    .deleteFrom('deviceTokens')
    .where('userId', '=', userId)
    .where('token', 'in', tokens)
    .execute();

export const withdrawToken = ({db}, {sessionId}) =>
  db.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
