import {isOutOfReach} from '../../services/http.js';
import {api} from '../api.js';
import {selectUser} from '../session/slice.js';
import {accessLost, answerSaved} from './slice.js';

const keptEndpoints = new Map();

/**
 * Keeps an endpoint's answers on the device, so that its hook has data at once
 * after a restart and offline.
 *
 * `essential` answers are the last to make room for others. `when(arg)` picks
 * the calls worth keeping, and `trim(data)` the part of an answer.
 */
export function keepOffline(endpoint, options) {
  keptEndpoints.set(endpoint.name, {
    essential: false,
    when: () => true,
    trim: (data) => data,
    ...options,
  });
}

// Unlike an upsert, a patch leaves the call that is under way to finish.
const setData = ({endpointName, originalArgs}, value) =>
  api.util.patchQueryData(endpointName, originalArgs, [
    {op: 'replace', path: [], value},
  ]);

const clientOf = (state, key) =>
  state.api.provided.keys[key]?.find(({type}) => type === 'Client')?.id ??
  state.saved.entries[key]?.clientId;

/** The actions that keep the saved slice and one changed query in step. */
function actionsFor(state, key, before) {
  const query = state.api.queries[key];
  const {data, error, status} = query;
  if (error && isOutOfReach(error)) {
    if (error === before?.error) return [];
    const lost = accessLost({key, clientId: clientOf(state, key)});
    return data === undefined ? [lost] : [lost, setData(query, undefined)];
  }

  const kept = keptEndpoints.get(query.endpointName);
  if (!kept?.when(query.originalArgs)) return [];
  const saved = state.saved.entries[key];
  if (data === undefined) {
    return saved && status === 'pending' ? [setData(query, saved.data)] : [];
  }
  if (data === before?.data || data === saved?.data) return [];

  const part = kept.trim(data);
  return [
    answerSaved({
      key,
      data: part,
      bytes: new TextEncoder().encode(JSON.stringify(part)).length,
      essential: kept.essential,
      ownerId: selectUser(state).id,
      clientId: clientOf(state, key),
    }),
  ];
}

export const savedMiddleware = (store) => (next) => (action) => {
  const before = store.getState().api.queries;
  const result = next(action);
  const state = store.getState();
  const {queries} = state.api;
  if (queries !== before && selectUser(state)) {
    Object.keys(queries)
      .filter((key) => queries[key] !== before[key])
      .flatMap((key) => actionsFor(state, key, before[key]))
      .forEach((followUp) => store.dispatch(followUp));
  }
  return result;
};
