/** The server half of a PushGateway that keeps each push, newest first. */
export function createPushRecorder() {
  const items = [];
  return {
    items,
    async send(userId, title, body) {
      items.unshift({userId, title, body});
    },
  };
}
