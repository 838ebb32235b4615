// An in-memory implementation of the sign-in routes, for component tests.
import {randomInt, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {INVALID_INVITE} from '../../domain/clients/invites.js';

const createError = (status, code, message, fields) => ({
  status,
  body: {code, message, fields},
});

const createCodeFieldError = (code, message) =>
  createError(400, code, message, {code: message});

const ERRORS = {
  accountDeleted: createError(
    403,
    'account_deleted',
    'Its data will be erased.',
  ),
  invalidInvite: createCodeFieldError('invalid_invite', INVALID_INVITE),
  mailDown: createError(503, 'mail_down', 'We couldn’t send the email.'),
  notImplemented: createError(
    501,
    'not_implemented',
    'The stand-in does not implement this route.',
  ),
  wrongCode: createCodeFieldError('code_wrong', 'That code isn’t right.'),
};

const createSession = (user) =>
  user.deletionRequestedAt
    ? ERRORS.accountDeleted
    : {status: 200, body: {token: randomUUID(), user}};

function createAccount(state, {signupToken, name, role, tz, units}) {
  const email = state.emailsBySignupToken.get(signupToken);
  const user = {id: randomUUID(), email, name, role, tz, units};
  state.users.push(user);
  return createSession(user);
}

const findValidInvite = ({invites}, code) =>
  invites.find(
    (invite) =>
      invite.code === code &&
      !invite.usedAt &&
      invite.expiresAt > new Date().toISOString(),
  );

function requestCode(state, {email}) {
  if (state.isMailDown) return ERRORS.mailDown;
  state.codesByEmail.set(email, String(randomInt(100_000, 1_000_000)));
  return {status: 204};
}

function verifyCode(state, {email, code}) {
  if (state.codesByEmail.get(email) !== code) return ERRORS.wrongCode;
  state.codesByEmail.delete(email);
  const existingUser = state.users.find((user) => user.email === email);
  if (existingUser) return createSession(existingUser);

  const signupToken = randomUUID();
  state.emailsBySignupToken.set(signupToken, email);
  const invited = state.invites.some((invite) => invite.email === email);
  return {status: 200, body: {signupToken, invited, mayBePro: true}};
}

function checkInvite(state, {code}) {
  const invite = findValidInvite(state, code);
  if (!invite) return ERRORS.invalidInvite;
  return {status: 200, body: {proName: invite.proName}};
}

function redeemInvite(state, body) {
  const invite = findValidInvite(state, body.code);
  if (!invite) return ERRORS.invalidInvite;
  invite.usedAt = new Date().toISOString();
  return createAccount(state, {...body, name: invite.name, role: 'client'});
}

const HANDLERS = {
  '/auth/code/request': requestCode,
  '/auth/code/verify': verifyCode,
  '/auth/signup': (state, body) => createAccount(state, {...body, role: 'pro'}),
  '/invites/check': checkInvite,
  '/invites/redeem': redeemInvite,
  '/me/passkeys': () => ({status: 200, body: {items: []}}),
};

/** Listens on loopback. Each of `invites` is `{code, email, name, proName, expiresAt}`. */
export async function startAuthStandIn({
  users = [],
  invites = [],
  isMailDown = false,
} = {}) {
  const state = {
    users,
    invites,
    isMailDown,
    codesByEmail: new Map(),
    emailsBySignupToken: new Map(),
  };
  const server = createServer(async (request, response) => {
    const requestBody = JSON.parse((await text(request)) || '{}');
    const handler = HANDLERS[request.url];
    const {status, body} = handler
      ? handler(state, requestBody)
      : ERRORS.notImplemented;
    response.writeHead(status, {connection: 'close'}).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    users,
    getCode: (email) => state.codesByEmail.get(email),
    close: () => server.close(),
  };
}
