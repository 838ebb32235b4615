import {selectOutbox} from '../outbox/slice.js';

/** A thread's lane in the outbox. */
export const getThreadLane = (threadId) => `message/${threadId}`;

export const selectUnsent = (state, threadId) =>
  selectOutbox(state).filter(({lane}) => lane === getThreadLane(threadId));
