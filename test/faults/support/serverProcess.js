import {createInterface} from 'node:readline';

const PINO_FATAL = '"level":60';

/** A production server that can be killed and restarted. Any other exit fails the test. */
export async function startServerProcess(site, env) {
  let current;

  async function start() {
    current = await site.start(env);
    const {child} = current;
    let fatalLine = '';
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes(PINO_FATAL)) fatalLine = line;
    });
    child.on('close', (exitCode) => {
      if (child.killed) return;
      throw new Error(`A server exited with code ${exitCode}: ${fatalLine}`);
    });
  }

  await start();
  return {
    getPort: () => current.port,
    kill: () => current.stop('SIGKILL'),
    terminate: () => current.stop('SIGTERM'),
    restart: start,
  };
}
