import {selectOutbox} from '../outbox/slice.js';

/** Names a thread's lane in the outbox, and its draft: `{text, photo}`. */
export const keyOfThread = (threadId) => `message/${threadId}`;

export const selectUnsent = (state, threadId) =>
  selectOutbox(state).filter(({lane}) => lane === keyOfThread(threadId));
