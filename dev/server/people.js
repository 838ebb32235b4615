import {authenticate, startSession} from '../../server/accounts/sessions.js';
import {createUser} from '../../server/accounts/users.js';
import {attachAccount, createClient} from '../../server/clients/records.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * Calls the API with a token, or with none. `call` gives `{status, body, …}`
 * whatever happens; `get`, `post` and the rest give the body, and throw on a refusal.
 */
export function callerOf(app, token) {
  async function call(method, url, payload, headers) {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
    });
    const isJson =
      response.headers['content-type']?.includes('json') && response.body;
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  const expectingSuccess = (method) => async (url, payload) => {
    const {status, body} = await call(method, url, payload);
    if (status >= 400)
      throw new Error(
        `${method} ${url} answered ${status}: ${JSON.stringify(body)}`,
      );
    return body;
  };
  return {
    call,
    ...Object.fromEntries(
      METHODS.map((method) => [method, expectingSuccess(method)]),
    ),
  };
}

/** A signed-in user: their fields, their token and a caller's methods. */
export async function actAs(app, userId) {
  const token = await startSession(app.services, userId);
  return {
    ...(await authenticate(app.services, token)),
    token,
    ...callerOf(app, token),
  };
}

export async function addPro(app, {name, email, tz}) {
  const user = await createUser(app.services, {name, email, tz, role: 'pro'});
  return actAs(app, user.id);
}

/** A client who has joined this professional. */
export async function addClient(app, pro, {name, email, tz}) {
  const client = await createClient(app.services, pro, {name, email});
  const user = await createUser(app.services, {
    name,
    email,
    tz,
    role: 'client',
  });
  await attachAccount(app.services, client.id, user);
  return actAs(app, user.id);
}
