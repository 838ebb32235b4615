import {setupListeners} from '@reduxjs/toolkit/query';
import {api} from '../api.js';
import {checkSession} from '../session/thunks.js';
import {onlineChanged, selectLoadFailed, selectOnline} from './slice.js';

const RETRY_EVERY_MS = 15_000;

/**
 * Catches up with the server when the app returns to the foreground, when the
 * connection returns, and now and then while loading fails. Returns its stop.
 */
export const watchConnection = () => (dispatch, getState, services) =>
  setupListeners(dispatch, (_, {onFocus}) => {
    const catchUp = () => {
      dispatch(onFocus());
      dispatch(checkSession());
      services.outbox?.flush();
    };
    services.catchUp = catchUp;

    const leaveForeground = services.device.foreground.subscribe(
      (active) => active && catchUp(),
    );
    const leaveNetwork = services.device.network.subscribe((online) => {
      if (online === selectOnline(getState())) return;
      dispatch(onlineChanged(online));
      if (online) catchUp();
    });
    const timer = setInterval(() => {
      if (selectLoadFailed(getState())) catchUp();
    }, RETRY_EVERY_MS);

    return () => {
      leaveForeground();
      leaveNetwork();
      clearInterval(timer);
    };
  });

/** The retry bar's action. A call that hangs would block its own retry. */
export const retryLoading = () => async (dispatch, _, services) => {
  services.http.abandonSlowLoads();
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  services.catchUp();
};
