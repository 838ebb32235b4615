import {messagesApi} from './api.js';
import {startLiveUpdates} from './live.js';
import {chatSlice, uploadChanged} from './slice.js';
import {messageArrived} from './thunks.js';

/** Resolves to the photo's URL, or to undefined if `signal` aborts the upload. */
async function uploadPhoto(id, photo, {device, http, dispatch}, signal) {
  try {
    const response = await device.files.upload('/uploads', photo, {
      headers: http.headers,
      onProgress: (progress) => dispatch(uploadChanged({id, progress})),
      signal,
    });
    return response?.url;
  } finally {
    dispatch(uploadChanged({id}));
  }
}

/** `payload` is `{threadId, text, photo?, quote?}`. */
async function sendMessage({id, payload}, context, signal) {
  const {threadId, text, photo, quote} = payload;
  // Otherwise each retry would upload the photo again while the socket is down.
  await context.socket.waitUntilReady();
  const imageUrl = photo && (await uploadPhoto(id, photo, context, signal));
  if (signal.aborted) throw new Error(`Message ${id} was discarded.`);

  const {message} = await context.socket.request({
    type: 'message.send',
    threadId,
    clientMsgId: id,
    text,
    imageUrl,
    logId: quote?.logId,
  });
  return message;
}

const releasePhoto = ({payload: {photo}}, {device}) =>
  photo && device.files.release(photo);

export default {
  slices: [chatSlice],
  outbox: {
    message: {
      send: sendMessage,
      confirmed(item, context, message) {
        context.dispatch(messageArrived(context.user, message));
        return releasePhoto(item, context);
      },
      discarded: releasePhoto,
    },
  },
  start(context) {
    const {dispatch, user} = context;
    const stop = startLiveUpdates(context);
    // Watching a client's one thread keeps it on the device, ready to open offline.
    const ownThread =
      user.threadId &&
      dispatch(messagesApi.endpoints.getThread.initiate(user.threadId));
    return () => {
      stop();
      ownThread?.unsubscribe();
    };
  },
};
