import {original} from '@reduxjs/toolkit';
import {withLogs} from '../../../domain/today/plan.js';
import {api, clientChangeTags} from '../api.js';
import {getPlan} from '../today/api.js';

const OWN_PLAN = {};

/**
 * An outbox kind. Its answer joins the saved plan before the item leaves the
 * outbox, so the work stays on screen even if the connection then drops.
 */
const kindOf = (urlOf, withAnswer) => ({
  // A log waits with its targets so that it can be shown. The server has its own.
  send: ({payload: {targets, ...body}}, {http}) =>
    http.request({url: urlOf(body), method: 'POST', body}),

  async confirmed(_item, {dispatch}, answer) {
    // A load that began before the save would arrive without it.
    await dispatch(api.util.getRunningQueryThunk('getPlan', OWN_PLAN));
    dispatch(
      api.util.updateQueryData(
        'getPlan',
        OWN_PLAN,
        (plan) => plan && withAnswer(original(plan), answer),
      ),
    );
    dispatch(api.util.invalidateTags(clientChangeTags(answer.clientId)));
  },
});

const withLog = (plan, log) => withLogs(plan, [log]);

export default {
  outbox: {
    log: kindOf(() => '/logs', withLog),
    correction: kindOf(({logId}) => `/logs/${logId}/corrections`, withLog),
    soreReport: kindOf(
      () => '/sore-reports',
      (plan, soreReport) => ({...plan, soreReport}),
    ),
  },

  /** Keeps a client's plan and its media fresh, whichever screen is open. */
  start: ({dispatch, user}) =>
    user.role === 'client'
      ? dispatch(getPlan.initiate(OWN_PLAN)).unsubscribe
      : undefined,
};
