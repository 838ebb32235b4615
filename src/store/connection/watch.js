import {setupListeners} from '@reduxjs/toolkit/query';
import {api} from '../api.js';
import {checkSession} from '../session/thunks.js';
import {onlineChanged, selectLoadFailed, selectOnline} from './slice.js';

const RETRY_EVERY_MS = 15_000;

/**
 * Catches up with the server when the app returns to the foreground, when the
 * connection returns, and now and then while loading fails. Returns a cleanup function.
 */
export const watchConnection = () => (dispatch, getState, services) =>
  setupListeners(dispatch, (_, {onFocus, onFocusLost}) => {
    const catchUp = () => {
      dispatch(onFocus());
      dispatch(checkSession());
      services.outbox?.flush();
      services.drafts?.refresh();
    };
    services.catchUp = catchUp;

    const unsubscribeForeground = services.device.foreground.subscribe(
      (isActive) => (isActive ? catchUp() : dispatch(onFocusLost())),
    );
    const unsubscribeNetwork = services.device.network.subscribe((online) => {
      if (online === selectOnline(getState())) return;
      dispatch(onlineChanged(online));
      if (online) catchUp();
    });
    const timer = setInterval(() => {
      if (selectLoadFailed(getState())) catchUp();
    }, RETRY_EVERY_MS);

    return () => {
      unsubscribeForeground();
      unsubscribeNetwork();
      clearInterval(timer);
    };
  });

/** The retry bar's action. A call that hangs would block its own retry. */
export const retryLoading = () => async (dispatch, _, services) => {
  services.http.abandonSlowLoads();
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  services.catchUp();
};
