import {IDLE_LIMITS} from '../../domain/accounts/rules.js';
import {HOUR, timeBetween} from '../../domain/dates.js';
import {prepared} from '../database/prepared.js';
import {Refusal} from '../errors.js';
import {isErasedSession} from '../privacy/erasedSessions.js';
import {createErasureNotice, deletionNotice} from '../privacy/notices.js';
import {createToken, hashToken} from './tokens.js';

/** Returns the new session's token, of which only a hash is kept. */
export async function startSession({db, clock}, userId, deviceName = '') {
  const token = createToken();
  const now = clock.now();
  await db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: hashToken(token),
      deviceName,
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  return token;
}

/** Ends the sessions that match a Kysely `where`. A trigger closes their sockets. */
export const endSessions = ({db}, ...where) =>
  db
    .deleteFrom('sessions')
    .where(...where)
    .returning('tokenHash')
    .execute();

const findUserByToken = prepared(`
  select u.id, u.email, u.name, u.role, u.tz, u.units, u.team_id,
    u.clinic_name, u.clinic_phone, u.created_at, u.deletion_requested_at,
    s.id as session_id, s.last_used_at, c.id as client_id, t.id as thread_id
  from sessions s
  join users u on u.id = s.user_id
  left join clients c on c.user_id = u.id
  left join threads t on t.client_id = c.id
  where s.token_hash = $1 and u.deletion_requested_at is null`);

const findDeletedUserByToken = prepared(`
  select id, tz, deletion_requested_at from users
  where deletion_requested_at is not null and $1 = any(ended_token_hashes)`);

// On `account_deleted`, a device deletes the local data of `expectedUserId`.
async function assertNotDeleted({db}, tokenHash, expectedUserId) {
  const [deletedUser] = await findDeletedUserByToken(db, tokenHash);
  if (deletedUser && (expectedUserId ?? deletedUser.id) === deletedUser.id)
    throw deletionNotice(deletedUser);
  if (expectedUserId && (await isErasedSession(db, tokenHash, expectedUserId)))
    throw createErasureNotice();
}

/** The user whom a token signs in, or null. */
export async function findSignedIn({db, clock}, token) {
  const [user] = token ? await findUserByToken(db, hashToken(token)) : [];
  if (!user) return null;
  const now = clock.now();
  const idle = timeBetween(user.lastUsedAt, now);
  if (idle > IDLE_LIMITS[user.role]) return null;
  if (idle > HOUR) {
    await db
      .updateTable('sessions')
      .set({lastUsedAt: now})
      .where('id', '=', user.sessionId)
      .execute();
  }
  return user;
}

/**
 * The same, or a refusal. Browser tabs share one cookie, so each says whom it
 * expects, and is refused once someone else has signed in.
 */
export async function authenticate(services, token, expectedUserId) {
  const user = await findSignedIn(services, token);
  if (user && (expectedUserId ?? user.id) === user.id) return user;
  if (token) await assertNotDeleted(services, hashToken(token), expectedUserId);
  throw new Refusal(401, 'signed_out', 'Please sign in again.');
}
