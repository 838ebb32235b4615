import {createSlice} from '@reduxjs/toolkit';
import {sessionEnded} from '../session/slice.js';

const initialState = {
  // The thread that the user is looking at.
  openThreadId: null,
  // By thread, whoever typed there last: {userId, name}.
  typists: {},
  // By outbox item, its photo's progress from 0 to 1.
  uploads: {},
};

function setOrClear(map, key, value) {
  if (value == null) delete map[key];
  else map[key] = value;
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    threadOpened(state, {payload: id}) {
      state.openThreadId = id;
    },
    threadLeft(state, {payload: id}) {
      if (state.openThreadId === id) state.openThreadId = null;
    },
    typistChanged: ({typists}, {payload}) =>
      setOrClear(typists, payload.threadId, payload.typist),
    uploadChanged: ({uploads}, {payload}) =>
      setOrClear(uploads, payload.id, payload.progress),
  },
  selectors: {
    selectOpenThreadId: (state) => state.openThreadId,
    selectTypist: (state, threadId) => state.typists[threadId],
    selectUpload: (state, id) => state.uploads[id],
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const {threadOpened, threadLeft, typistChanged, uploadChanged} =
  chatSlice.actions;
export const {selectOpenThreadId, selectTypist, selectUpload} =
  chatSlice.selectors;
