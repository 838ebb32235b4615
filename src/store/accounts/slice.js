import {createSlice} from '@reduxjs/toolkit';
import {sessionBegan, sessionEnded} from '../session/slice.js';

// It persists, as a phone may drop the app while its owner fetches the code.
export const accountsSlice = createSlice({
  name: 'accounts',
  initialState: {
    // The sign-in under way: {email, sentAt, asPro?, inviteCode?}.
    attempt: null,
    // Once its address has proved to be new: {signupToken, invited, mayBePro}.
    newcomer: null,
    // Why that address couldn't make its account, so that another code is needed.
    problem: null,
    offerPasskey: false,
    // By user id, the offers turned down on this device: {passkey, zone}.
    declined: {},
  },
  reducers: {
    codeSent(state, {payload: attempt}) {
      Object.assign(state, {attempt, newcomer: null, problem: null});
    },
    addressProven(state, {payload: newcomer}) {
      state.newcomer = newcomer;
    },
    addressDropped(state, {payload: problem}) {
      Object.assign(state, {newcomer: null, problem});
    },
    passkeyOfferChanged(state, {payload: open}) {
      state.offerPasskey = open;
    },
    offerDeclined(state, {payload: {userId, ...offer}}) {
      state.declined[userId] = {...state.declined[userId], ...offer};
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionBegan, (state) => {
        Object.assign(state, {attempt: null, newcomer: null, problem: null});
      })
      .addCase(sessionEnded, (state) => {
        state.offerPasskey = false;
      }),
});

export const {
  codeSent,
  addressProven,
  addressDropped,
  passkeyOfferChanged,
  offerDeclined,
} = accountsSlice.actions;

export const selectAccounts = (state) => state.accounts;
