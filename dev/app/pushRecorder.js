import uuid from 'react-native-uuid';

const RECONNECT_MS = 3_000;

/** The app's half of the recording PushGateway, which hears what the dev server records. */
export function createPushRecorder(serverUrl) {
  let registered = null;

  return {
    getToken: async () => registered ?? `recorder-${uuid.v4()}`,
    register(token) {
      registered = token;
    },
    onReceive(handler) {
      let socket;
      let timer;
      function connect() {
        socket = new WebSocket(
          `${serverUrl.replace('http', 'ws')}/dev/pushes/live`,
        );
        socket.onmessage = ({data}) => handler(JSON.parse(data));
        socket.onclose = () => {
          timer = setTimeout(connect, RECONNECT_MS);
        };
      }
      connect();
      return () => {
        clearTimeout(timer);
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
