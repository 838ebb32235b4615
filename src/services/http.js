import texts from '../assets/texts/common.js';

const TIMEOUT_MS = 20_000;
const SLOW_MS = 5_000;

/** What every failed call throws. `status` is 0 when no answer came. */
export class HttpError extends Error {
  constructor(status, body) {
    super(body.message);
    Object.assign(this, body, {status});
  }
}

/** An error as plain data, fit for the store and for storage. */
export const plainError = (error) => ({...error, message: error.message});

/** Whether the same call may well succeed later. */
export const isTemporary = ({status}) =>
  status === 0 || status === 408 || status === 429 || status >= 500;

export const endsSignIn = ({status, code}) =>
  status === 401 || code === 'account_deleted';

/** For a background request that is retried: an outage or an ended session is expected. */
export function logUnexpectedError(error) {
  if (!isTemporary(error) && !endsSignIn(error)) console.error(error);
}

/** Whether the record is gone, or no longer this user's to see. */
export const isOutOfReach = ({status}) => status === 403 || status === 404;

const failure = (status, code) =>
  new HttpError(status, {code, message: texts.errors[code]});

function queryString(params = {}) {
  const given = Object.entries(params).filter(([, value]) => value != null);
  return given.length ? `?${new URLSearchParams(given)}` : '';
}

async function readAnswer(response) {
  if (response.ok) {
    const text = await response.text();
    return text ? JSON.parse(text) : null;
  }
  // A proxy answers for a stopped server with a page of its own.
  const body = await response.json().catch(() => null);
  throw body?.message
    ? new HttpError(response.status, body)
    : failure(response.status, 'server');
}

/**
 * The server, as one user. Each sign-in gets its own, so that work begun for
 * one person can never be finished with the next one's credentials.
 */
export function createHttp({serverUrl, token, userId, onSlow, onSignInEnded}) {
  const headers = {
    ...(token && {Authorization: `Bearer ${token}`}),
    ...(userId && {'X-Stepwell-User': userId}),
  };

  const slowLoads = new Set();

  async function request({
    url,
    method = 'GET',
    params,
    body,
    timeout = TIMEOUT_MS,
  }) {
    const controller = new AbortController();
    const giveUp = setTimeout(() => controller.abort(), timeout);
    const warn = setTimeout(() => {
      // A slow save shows on its own button, and must not be cut short.
      if (method !== 'GET') return;
      slowLoads.add(controller);
      onSlow?.(true);
    }, SLOW_MS);

    try {
      const response = await fetch(serverUrl + url + queryString(params), {
        method,
        headers: {
          ...headers,
          ...(body && {'Content-Type': 'application/json'}),
        },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      return await readAnswer(response);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw failure(0, controller.signal.aborted ? 'timeout' : 'network');
      }
      if (endsSignIn(error)) onSignInEnded?.(error);
      throw error;
    } finally {
      clearTimeout(giveUp);
      clearTimeout(warn);
      if (slowLoads.delete(controller)) onSlow?.(false);
    }
  }

  const abandonSlowLoads = () => slowLoads.forEach((load) => load.abort());

  return {request, headers, abandonSlowLoads};
}
