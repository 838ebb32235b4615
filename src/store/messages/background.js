import {messagesApi} from './api.js';
import {goLive} from './live.js';
import {chatSlice, uploadChanged} from './slice.js';
import {messageArrived} from './thunks.js';

async function uploadPhoto(id, photo, {device, http, dispatch, socket}) {
  // Otherwise each retry would upload the photo again while the socket is down.
  await socket.waitUntilReady();
  try {
    const {url} = await device.files.upload('/uploads', photo, {
      headers: http.headers,
      onProgress: (progress) => dispatch(uploadChanged({id, progress})),
    });
    return url;
  } finally {
    dispatch(uploadChanged({id}));
  }
}

const releasePhoto = ({payload: {photo}}, {device}) =>
  photo && device.files.release(photo);

export default {
  slices: [chatSlice],
  outbox: {
    /** Its payload is `{threadId, text, photo?, quote?}`. */
    message: {
      async send({id, payload: {threadId, text, photo, quote}}, context) {
        const {message} = await context.socket.request({
          type: 'message.send',
          threadId,
          clientMsgId: id,
          text,
          imageUrl: photo && (await uploadPhoto(id, photo, context)),
          logId: quote?.logId,
        });
        return message;
      },
      confirmed(item, context, message) {
        context.dispatch(messageArrived(context.user, message));
        return releasePhoto(item, context);
      },
      discarded: releasePhoto,
    },
  },
  start(context) {
    const {dispatch, user} = context;
    const stop = goLive(context);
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
