import {createSlice} from '@reduxjs/toolkit';
import {sessionEnded} from '../session/slice.js';

/** Mirrors the outbox service, which does the storing, for screens to show. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {outboxChanged: (_, {payload}) => payload},
  extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
});

export const {outboxChanged} = outboxSlice.actions;
export const selectOutbox = (state) => state.outbox;
