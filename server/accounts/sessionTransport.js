// How a session's token travels: as a bearer token, or in the browser app's cookie.
import {DAY} from '../../domain/dates.js';
import {deletionNotice} from '../privacy/notices.js';
import {authenticate, endSessions, startSession} from './sessions.js';
import {hashToken} from './tokens.js';

export const SESSION_COOKIE = 'stepwell_session';

// The prefix stops a neighbouring subdomain from planting the cookie. It needs TLS.
const getCookieName = ({protocol}) =>
  protocol === 'https' ? `__Host-${SESSION_COOKIE}` : SESSION_COOKIE;

const getCookieOptions = ({protocol}) => ({
  path: '/',
  httpOnly: true,
  sameSite: 'strict',
  secure: protocol === 'https',
});

const getCookieToken = (request) => request.cookies[getCookieName(request)];

export const getRequestToken = (request) =>
  request.headers.authorization?.replace(/^Bearer +/i, '') ??
  getCookieToken(request);

/** Starts a session. Returns `{token, user}`, or sets a cookie and returns `{user}`. */
export async function completeSignIn(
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
  const previousToken = getCookieToken(request);
  if (previousToken)
    await endSessions(services, 'tokenHash', '=', hashToken(previousToken));
  reply.setCookie(getCookieName(request), token, {
    ...getCookieOptions(request),
    // The longest that browsers allow; the server ends an idle session itself.
    maxAge: (400 * DAY) / 1000,
  });
  return {user};
}

/** Responds to a request that has ended the caller's own session. */
export function completeSignOut(reply) {
  const {request} = reply;
  if (getCookieToken(request))
    reply.clearCookie(getCookieName(request), getCookieOptions(request));
  return reply.code(204).send();
}
