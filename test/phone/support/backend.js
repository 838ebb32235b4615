import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/**
 * Starts the production server with `env`, in a child process because Jest can't
 * load its ES modules. `runCommand` names a command in backendProcess.js.
 */
export async function startBackend(env) {
  const child = fork(path.join(__dirname, 'backendProcess.js'), {
    env: {...process.env, ...env},
  });
  const exited = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (!child.connected)
      throw new Error(`backendProcess.js exited with code ${child.exitCode}`);
    return message;
  }

  const {url} = await receiveMessage();
  return {
    url,
    runCommand(command, ...args) {
      child.send({command, args});
      return receiveMessage();
    },
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
