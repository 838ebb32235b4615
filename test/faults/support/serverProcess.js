import {createInterface} from 'node:readline';

const ERROR_LINE = /^{"level":[56]0,.*}$/;

/** A production server that can be killed and restarted. Any other exit fails the test. */
export async function startServerProcess(site, env) {
  const errors = [];
  let current;

  async function start() {
    current = await site.start(env);
    const {child} = current;
    createInterface(child.stdout).on('line', (line) => {
      if (!ERROR_LINE.test(line)) return;
      const {msg, err} = JSON.parse(line);
      errors.push(err?.code ?? err?.message ?? msg);
    });
    child.on('close', (exitCode) => {
      if (child.killed) return;
      throw new Error(
        `A server exited with code ${exitCode}: ${errors.at(-1)}`,
      );
    });
  }

  await start();
  return {
    /** The code or message of each error that it has logged. */
    errors,
    getPort: () => current.port,
    kill: () => current.stop('SIGKILL'),
    terminate: () => current.stop('SIGTERM'),
    restart: start,
  };
}
