// A child process of backend.js: the real server, with the demo clinic.
import {DEMO_TIME, seedScreenData} from '../../screens/demoData.js';
import {resolvePath} from '../../screens/states.js';
import {startServer} from '../../support/server.js';
import {serveCommands} from './ipcCommands.js';

const server = await startServer();
const {users, pathParams} = await seedScreenData(server);

const commands = {
  async prepareState({user: userKey, path}) {
    const account = users[userKey];
    server.clock.moveTo(DEMO_TIME);
    return {
      now: DEMO_TIME,
      path: resolvePath(path, pathParams),
      session: account && {
        token: account.token,
        user: await account.get('/me'),
      },
    };
  },
  getEmailedCode: (email) => server.inbox.codeFor(email),
};

serveCommands({url: server.url, commands, stop: server.stop});
