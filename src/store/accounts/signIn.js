// Plain thunks, so that no token passes through RTK Query's cache.
import {flushPendingSignOut, signIn} from '../session/thunks.js';
import {askDevice} from './passkeyPrompt.js';
import {
  addressDropped,
  addressProven,
  codeSent,
  passkeyOfferChanged,
  selectAccounts,
} from './slice.js';

/** Whether the address that was proven can't make this account. */
export const needsNewCode = ({code}) =>
  ['signup_expired', 'account_exists', 'wrong_address'].includes(code);

const post =
  (url, body) =>
  (_dispatch, _getState, {guestHttp}) =>
    guestHttp.request({url, method: 'POST', body});

/** A POST that may start a session. */
const postFromDevice =
  (url, body) =>
  async (dispatch, _, {device}) => {
    // The new session's credentials replace those that a pending sign-out needs.
    await dispatch(flushPendingSignOut());
    return dispatch(
      post(url, {
        ...body,
        session: device.credentials.kind,
        deviceName: device.name,
      }),
    );
  };

const signInByEmail = (answer) => async (dispatch) => {
  await dispatch(signIn(answer));
  dispatch(passkeyOfferChanged(true));
};

/** `attempt` is the address, and what to do if it is new: `asPro` or `inviteCode`. */
export const requestCode =
  (attempt) =>
  async (dispatch, _, {device}) => {
    await dispatch(post('/auth/code/request', {email: attempt.email}));
    dispatch(codeSent({...attempt, sentAt: device.clock.now()}));
  };

/** Resolves to whether it signed someone in; if not, the address is new. */
export const verifyCode = (code) => async (dispatch, getState) => {
  const {attempt, newcomer} = selectAccounts(getState());
  // The code is spent, and it was the step after it that failed.
  if (newcomer) return false;
  const answer = await dispatch(
    postFromDevice('/auth/code/verify', {email: attempt.email, code}),
  );
  await dispatch(answer.user ? signInByEmail(answer) : addressProven(answer));
  return Boolean(answer.user);
};

const createAccount =
  (url, fields) =>
  async (dispatch, getState, {device: {locale}}) => {
    const body = {
      signupToken: selectAccounts(getState()).newcomer?.signupToken,
      tz: locale.timeZone(),
      units: locale.usesMetric ? 'kg' : 'lb',
      ...fields,
    };
    try {
      await dispatch(signInByEmail(await dispatch(postFromDevice(url, body))));
    } catch (error) {
      if (needsNewCode(error)) dispatch(addressDropped(error.message));
      throw error;
    }
  };

export const signUpAsPro = (profile) => createAccount('/auth/signup', profile);

export const joinByCode = (code) => createAccount('/invites/redeem', {code});

export const joinByLink = (token) =>
  createAccount('/invites/redeem', {token, signupToken: undefined});

export const checkInvite = (codeOrToken) => post('/invites/check', codeOrToken);

export const signInByPasskey =
  () =>
  async (dispatch, _, {device}) => {
    const options = await dispatch(post('/auth/passkey/options'));
    const assertion = await askDevice(() => device.passkeys.get(options));
    if (!assertion) return;
    await dispatch(
      signIn(await dispatch(postFromDevice('/auth/passkey', assertion))),
    );
  };
