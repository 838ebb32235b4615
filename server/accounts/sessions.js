import {hash, randomBytes} from 'node:crypto';
import {IDLE_LIMITS} from '../../domain/accounts/rules.js';
import {DAY, HOUR, timeBetween} from '../../domain/dates.js';
import {prepared} from '../database/prepared.js';
import {Refusal} from '../errors.js';
import {isErasedSession} from '../privacy/erasedSessions.js';
import {createErasureNotice, deletionNotice} from '../privacy/notices.js';

export const SESSION_COOKIE = 'stepwell_session';

export const hashOf = (secret) => hash('sha256', secret, 'buffer');

export const newToken = () => randomBytes(32).toString('base64url');

// The prefix stops a neighbouring subdomain from planting the cookie. It needs TLS.
const cookieName = ({protocol}) =>
  protocol === 'https' ? `__Host-${SESSION_COOKIE}` : SESSION_COOKIE;

const cookieOptions = ({protocol}) => ({
  path: '/',
  httpOnly: true,
  sameSite: 'strict',
  secure: protocol === 'https',
});

const cookieOf = (request) => request.cookies[cookieName(request)];

export const tokenOf = (request) =>
  request.headers.authorization?.replace(/^Bearer +/i, '') ?? cookieOf(request);

/** Returns the new session's token, of which only a hash is kept. */
export async function startSession({db, clock}, userId, deviceName = '') {
  const token = newToken();
  const now = clock.now();
  await db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: hashOf(token),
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
  const [user] = token ? await findUserByToken(db, hashOf(token)) : [];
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
  if (token) await assertNotDeleted(services, hashOf(token), expectedUserId);
  throw new Refusal(401, 'signed_out', 'Please sign in again.');
}

/** The answer to any sign-in: a token or, where the browser app asks, a cookie. */
export async function answerSignIn(
  services,
  reply,
  userId,
  {session, deviceName},
) {
  const account = await services.db
    .selectFrom('users')
    .select(['tz', 'deletionRequestedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (account.deletionRequestedAt) throw deletionNotice(account);

  const token = await startSession(services, userId, deviceName);
  const user = await authenticate(services, token);
  reply.log.info({userId}, 'Session started');
  if (session !== 'cookie') return {token, user};

  const {request} = reply;
  const replaced = cookieOf(request);
  if (replaced) await endSessions(services, 'tokenHash', '=', hashOf(replaced));
  reply.setCookie(cookieName(request), token, {
    ...cookieOptions(request),
    // The longest that browsers allow; the server ends an idle session itself.
    maxAge: (400 * DAY) / 1000,
  });
  return {user};
}

/** The answer to a call that has ended the caller's own session. */
export function answerSignOut(reply) {
  const {request} = reply;
  if (cookieOf(request))
    reply.clearCookie(cookieName(request), cookieOptions(request));
  return reply.code(204).send();
}
