import {createSlice} from '@reduxjs/toolkit';
import {sessionBegan, sessionEnded} from '../session/slice.js';

// Android gives the app 6 MB in all. Encryption adds a third, and the outbox
// and drafts must always find room.
const SAVED_BYTES = 2_000_000;
const SAVED_ENTRIES = 150;

const mostNeededFirst = ([, a], [, b]) =>
  b.essential - a.essential || b.turn - a.turn;

function drop({entries}, unwanted) {
  for (const [key, entry] of Object.entries(entries)) {
    if (unwanted(entry, key)) delete entries[key];
  }
}

function keepWithinBounds({entries}) {
  let bytes = 0;
  let count = 0;
  for (const [key, entry] of Object.entries(entries).sort(mostNeededFirst)) {
    if (count === SAVED_ENTRIES || bytes + entry.bytes > SAVED_BYTES) {
      delete entries[key];
    } else {
      bytes += entry.bytes;
      count += 1;
    }
  }
}

/** The server's last answers to the queries that are needed offline. */
export const savedSlice = createSlice({
  name: 'saved',
  initialState: {entries: {}},
  reducers: {
    answerSaved(state, {payload: {key, ...entry}}) {
      const turns = Object.values(state.entries).map(({turn}) => turn);
      state.entries[key] = {...entry, turn: Math.max(0, ...turns) + 1};
      keepWithinBounds(state);
    },
    accessLost(state, {payload: lost}) {
      drop(
        state,
        ({clientId}, key) =>
          key === lost.key || (clientId && clientId === lost.clientId),
      );
    },
    /** Takes the ids of all the clients whom the user may still see. */
    clientsListed(state, {payload: ids}) {
      drop(state, ({clientId}) => clientId && !ids.includes(clientId));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionBegan, (state, {payload: user}) => {
        drop(state, ({ownerId}) => ownerId !== user.id);
        keepWithinBounds(state);
      })
      .addCase(sessionEnded, (state) => {
        state.entries = {};
      }),
});

export const {answerSaved, accessLost, clientsListed} = savedSlice.actions;
