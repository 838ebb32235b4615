// A child process of backend.js: the production server, with an empty database.
import {once} from 'node:events';
import {createServer} from 'node:net';
import {connect} from 'node:tls';
import {dateIn} from '../../../domain/dates.js';
import {picture, uploadPhoto} from '../../support/media.js';
import {deploy} from '../../support/production.js';
import {addExercise, addProgramme, logOf} from '../../support/records.js';
import {startServer} from '../../support/server.js';
import {connect as connectSocket, say} from '../../support/sockets.js';
import {serveCommands} from './ipcCommands.js';

// This server writes the test's records into the database that both share.
const server = await startServer();
server.clock.moveTo(new Date().toISOString());
const today = dateIn(server.clock.now(), 'UTC');
const release = await deploy();
const {DATABASE_URL, MEDIA_DIR} = server.env;
const {port} = await release.start({DATABASE_URL, MEDIA_DIR});

// A running Jest worker can't add a trusted certificate, so this tunnel adds TLS.
const tunnel = createServer((socket) => {
  const upstream = connect({
    host: '127.0.0.1',
    port,
    servername: 'localhost',
    ca: release.certificate,
  });
  socket.on('error', () => upstream.destroy());
  upstream.on('error', () => socket.destroy());
  socket.pipe(upstream).pipe(socket);
});
await once(tunnel.listen(0, '127.0.0.1'), 'listening');

let pro;
let client;

const getSession = async (account) => ({
  token: account.token,
  user: await account.get('/me'),
});

const commands = {
  async createSessions() {
    pro = await server.addPro();
    client = await server.addClient(pro);
    return {pro: await getSession(pro), client: await getSession(client)};
  },
  getEmailedCode: (email) => release.inbox.codeFor(email),
  getAsPro: (url) => pro.get(url),
  createJpegBytes: async () => [...(await picture().jpeg().toBuffer())],
  addExercise: (fields) => addExercise(pro, fields),
  sendMessageToClient: (text) => say(pro, client, text),
  sendPhotoToClient: async () =>
    say(pro, client, '', {imageUrl: await uploadPhoto(server, pro)}),
  async sendTypingToClient() {
    const {send, socket, next} = await connectSocket(server.url, pro);
    send({type: 'typing', threadId: client.threadId});
    send({type: 'ping'});
    await next('pong');
    socket.close();
  },
  publishProgramme: () =>
    addProgramme(pro, client, {
      startDate: today,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
    }),
  logWorkout: (programme, fields) =>
    client.post('/logs', logOf(programme, today, fields)),
};

serveCommands({
  url: `http://127.0.0.1:${tunnel.address().port}`,
  commands,
  async stop() {
    tunnel.close();
    await release.remove();
    await server.stop();
  },
});
