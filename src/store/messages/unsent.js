import {selectOutbox} from '../outbox/slice.js';

const KEY_PREFIX = 'message/';

export const isThreadKey = (key) => key.startsWith(KEY_PREFIX);

/** Names a thread's lane in the outbox, and its draft: `{text, photo}`. */
export const keyOfThread = (threadId) => KEY_PREFIX + threadId;

export const selectUnsent = (state, threadId) =>
  selectOutbox(state).filter(({lane}) => lane === keyOfThread(threadId));
