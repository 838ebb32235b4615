import {getRequestToken} from '../accounts/sessionTransport.js';
import {signedIn} from '../policies.js';
import {openConnection} from './connection.js';
import {startHub} from './hub.js';

export default async function liveRoutes(app) {
  const {services} = app;
  let hub;
  app.addHook('onReady', async () => {
    hub = await startHub(services);
  });
  app.addHook('onClose', async () => hub?.stop());

  app.get(
    '/ws',
    {config: {access: signedIn}, websocket: true},
    (socket, request) => {
      const connection = openConnection(
        services,
        socket,
        request.user,
        getRequestToken(request),
      );
      socket.on('close', hub.add(connection));
      // A sign-out during the handshake was announced before the hub knew this socket.
      connection.checkSignIn();
    },
  );
}
