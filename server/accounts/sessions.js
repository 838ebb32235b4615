import {hash, randomBytes} from 'node:crypto';
import {DAY, HOUR, timeBetween} from '../../domain/dates.js';
import {prepared} from '../database/prepared.js';
import {Refusal} from '../errors.js';

export const SESSION_COOKIE = 'stepwell_session';

const IDLE_LIMITS = {client: 90 * DAY, pro: 14 * DAY};

export const hashOf = (secret) => hash('sha256', secret, 'buffer');

export const newToken = () => randomBytes(32).toString('base64url');

export const tokenOf = ({headers, cookies}) =>
  headers.authorization?.replace(/^Bearer +/i, '') ?? cookies[SESSION_COOKIE];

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

const findUserByToken = prepared(`
  select u.id, u.email, u.name, u.role, u.tz, u.units, u.team_id,
    s.id as session_id, s.last_used_at, c.id as client_id, t.id as thread_id
  from sessions s
  join users u on u.id = s.user_id
  left join clients c on c.user_id = u.id
  left join threads t on t.client_id = c.id
  where s.token_hash = $1 and u.deletion_requested_at is null`);

/**
 * The user whom a token signs in. Browser tabs share one cookie, so each says
 * whom it expects, and is refused once someone else has signed in.
 */
export async function authenticate({db, clock}, token, expectedUserId) {
  const [user] = token ? await findUserByToken(db, hashOf(token)) : [];
  const now = clock.now();
  const idle = user && timeBetween(user.lastUsedAt, now);
  if (
    !user ||
    idle > IDLE_LIMITS[user.role] ||
    (expectedUserId ?? user.id) !== user.id
  ) {
    throw new Refusal(401, 'signed_out', 'Please sign in again.');
  }
  if (idle > HOUR) {
    await db
      .updateTable('sessions')
      .set({lastUsedAt: now})
      .where('id', '=', user.sessionId)
      .execute();
  }
  return user;
}

/** The answer to any sign-in: a token or, where the browser app asks, a cookie. */
export async function answerSignIn(
  services,
  reply,
  userId,
  {session, deviceName},
) {
  const token = await startSession(services, userId, deviceName);
  const user = await authenticate(services, token);
  if (session !== 'cookie') return {token, user};
  reply.setCookie(SESSION_COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: services.settings.publicUrl.startsWith('https:'),
    // The longest that browsers allow; the server ends an idle session itself.
    maxAge: (400 * DAY) / 1000,
  });
  return {user};
}
