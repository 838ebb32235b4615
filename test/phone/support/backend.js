import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {network} from './network.js';

/**
 * Starts the server in a child process, because Jest can't load its ES modules.
 * `runCommand` names a command in `scriptName`.
 */
export async function startBackend(scriptName, env) {
  const child = fork(path.join(__dirname, scriptName), {
    env: {...process.env, ...env},
  });
  const exited = once(child, 'exit');

  async function receiveResult() {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (!child.connected)
      throw new Error(`${scriptName} exited with code ${child.exitCode}`);
    return message.result;
  }

  network.serverUrl = await receiveResult();
  return {
    runCommand(command, ...args) {
      child.send({command, args});
      return receiveResult();
    },
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
