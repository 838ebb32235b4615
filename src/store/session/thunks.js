import isEqual from 'lodash/isEqual.js';
import texts from '../../assets/texts/common.js';
import {createDrafts} from '../../services/drafts.js';
import {
  createHttp,
  endsSignIn,
  logUnexpectedError,
} from '../../services/http.js';
import {createOutbox} from '../../services/outbox.js';
import {api} from '../api.js';
import {slowCallChanged} from '../connection/slice.js';
import {deleteAllDrafts} from '../drafts/cleanup.js';
import {outboxChanged} from '../outbox/slice.js';
import {ENTRY_PREFIX} from '../saved/engine.js';
import {
  selectUser,
  sessionBegan,
  sessionEnded,
  signOutDelivered,
  userChanged,
} from './slice.js';

// Someone is looking at a splash screen or a busy button during these calls.
const BRIEF_TIMEOUT_MS = 4_000;

const expired = {reason: 'expired', message: texts.signInEnded};
const endingFor = ({code, message}) =>
  code === 'account_deleted' ? {reason: 'deleted', message} : expired;

/** Opens the user's own services, then lets their screens show. */
const begin = (user, token) => async (dispatch, getState, services) => {
  const {device, storage, background, onStorageError} = services;
  const ownerId = user.id;
  const http = createHttp({
    serverUrl: device.serverUrl,
    token,
    userId: ownerId,
    onSlow: (began) => dispatch(slowCallChanged(began)),
    async onSignInEnded(error) {
      if (services.http !== http) return;
      await dispatch(endSession(endingFor(error)));
      await dispatch(checkSession());
    },
  });
  const drafts = createDrafts({storage, ownerId, onError: onStorageError});
  const context = {dispatch, getState, device, http, drafts, user};
  const outbox = createOutbox({
    storage,
    clock: device.clock,
    ownerId,
    kinds: Object.assign({}, ...background.map((work) => work.outbox)),
    context,
    onChange: (items) => dispatch(outboxChanged(items)),
  });
  context.outbox = outbox;

  const stops = [outbox.stop];
  services.session?.stop();
  services.session = {context, stop: () => stops.forEach((stop) => stop?.())};
  await Promise.all([drafts.load(), outbox.load()]);
  if (services.session?.context !== context) return;

  Object.assign(services, {http, drafts, outbox});
  dispatch(sessionBegan(user));
  stops.push(...background.map((work) => work.start?.(context)));
  outbox.flush();
};

/**
 * Takes the user's records off the screen and off the device. What they may yet
 * come back for stays, under their id: the outbox, and drafts if they didn't
 * choose to go.
 */
export const endSession = (ending) => async (dispatch, _, services) => {
  const {device, storage, session} = services;
  if (!session) return;
  const {outbox} = session.context;
  session.stop();
  Object.assign(services, {session: null, http: services.guestHttp});
  dispatch(sessionEnded(ending));
  dispatch(api.util.resetApiState());
  await Promise.all([
    services.persistor.flush(),
    storage.removeAll(ENTRY_PREFIX),
    device.media.clear(),
    ending.reason !== 'expired' && deleteAllDrafts(session.context),
    ending.reason === 'deleted' && outbox.clear(),
    // A sign-out still needs them, to tell the server.
    ending.reason !== 'signedOut' && device.credentials.clear(),
  ]);
};

/** Takes the server's answer to any way of signing in. */
export const signIn =
  ({token, user}) =>
  async (dispatch, getState, {device, persistor}) => {
    if (selectUser(getState())) await dispatch(endSession(expired));
    await device.credentials.save(token);
    await dispatch(begin(user, token));
    await persistor.flush();
  };

/** Works offline too: the server is then told at the next contact. */
export const signOut = () => async (dispatch) => {
  await dispatch(endSession({reason: 'signedOut'}));
  await dispatch(checkSession());
};

async function deliverSignOut(dispatch, getState, {device}) {
  const {credentials, serverUrl} = device;
  const userId = getState().session.leavingUserId;
  const http = createHttp({serverUrl, userId, token: await credentials.load()});
  try {
    await http.request({
      url: '/auth/signout',
      method: 'POST',
      timeout: BRIEF_TIMEOUT_MS,
    });
  } catch (error) {
    if (!endsSignIn(error)) throw error;
  }
  // Someone may have signed in meanwhile, and the credentials are then theirs.
  if (getState().session.leavingUserId !== userId) return;
  dispatch(signOutDelivered());
  await credentials.clear();
}

/** Sends the sign-out that failed earlier, if there is one. */
export const flushPendingSignOut = () => async (dispatch, getState) => {
  if (getState().session.leavingUserId)
    await dispatch(deliverSignOut).catch(logUnexpectedError);
};

async function refreshUser(dispatch, getState, {http}) {
  const before = selectUser(getState());
  const user = await http.request({url: '/me'});
  const editedMeanwhile = selectUser(getState()) !== before;
  if (!editedMeanwhile && !isEqual(user, before)) dispatch(userChanged(user));
}

/** A browser may hold a cookie that another tab was given. */
async function adoptCookie(dispatch, _, services) {
  const {user} = await services.guestHttp.request({
    url: '/auth/session',
    timeout: BRIEF_TIMEOUT_MS,
  });
  if (user && !services.session) await dispatch(signIn({user}));
}

/** Brings the device and the server to agree on who is signed in. */
export const checkSession =
  () =>
  async (dispatch, getState, {device}) => {
    const {user, leavingUserId} = getState().session;
    try {
      if (user) await dispatch(refreshUser);
      else if (leavingUserId) await dispatch(deliverSignOut);
      else if (device.credentials.kind === 'cookie')
        await dispatch(adoptCookie);
    } catch (error) {
      logUnexpectedError(error);
    }
  };

/** At start: a stored user is let in without waiting for the network. */
export const restoreSession =
  () =>
  async (dispatch, getState, {device}) => {
    const user = selectUser(getState());
    if (user) await dispatch(begin(user, await device.credentials.load()));
    const checked = dispatch(checkSession());
    if (!user) await checked;
  };
