import {createSelector, createSlice} from '@reduxjs/toolkit';
import {isTemporary} from '../../services/http.js';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {online: true, slowCalls: 0, storageFailed: false},
  reducers: {
    onlineChanged(state, {payload}) {
      state.online = payload;
    },
    slowCallChanged(state, {payload: began}) {
      state.slowCalls += began ? 1 : -1;
    },
    storageFailureChanged(state, {payload}) {
      state.storageFailed = payload;
    },
  },
});

export const {onlineChanged, slowCallChanged, storageFailureChanged} =
  connectionSlice.actions;

export const selectConnection = (state) => state.connection;
export const selectOnline = (state) => state.connection.online;

export const selectLoadFailed = createSelector(
  (state) => state.api.queries,
  (queries) =>
    Object.values(queries).some(({error}) => error && isTemporary(error)),
);
