import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  user: null,
  // Why the last sign-in ended: {reason: signedOut | expired | deleted, message}.
  ending: null,
  // The user whose sign-out the server has yet to hear of.
  leavingUserId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionBegan: (_, {payload: user}) => ({...initialState, user}),
    userChanged(state, {payload: user}) {
      if (state.user?.id === user.id) state.user = user;
    },
    sessionEnded(state, {payload: ending}) {
      if (ending.reason === 'signedOut') state.leavingUserId = state.user.id;
      state.user = null;
      state.ending = ending;
    },
    signOutDelivered(state) {
      state.leavingUserId = null;
    },
  },
});

export const {sessionBegan, userChanged, sessionEnded, signOutDelivered} =
  sessionSlice.actions;

export const selectUser = (state) => state.session.user;
export const selectEnding = (state) => state.session.ending;
