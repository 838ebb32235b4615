import closeWithGrace from 'close-with-grace';
import {StartError} from './errors.js';

export async function listen(app, {port, host}) {
  try {
    await app.listen({port, host});
  } catch (error) {
    if (error.code === 'EADDRINUSE') {
      throw new StartError(
        `Port ${port} is taken: stop what is using it, or set PORT to another.`,
      );
    }
    if (error.code === 'EACCES') {
      throw new StartError(
        `This user may not listen on port ${port}: set PORT to 1024 or higher.`,
      );
    }
    if (['EADDRNOTAVAIL', 'EAFNOSUPPORT'].includes(error.code)) {
      throw new StartError(
        `This machine has no address ${host}: correct HOST, or leave it unset.`,
      );
    }
    throw error;
  }
}

/**
 * Runs an entry. `start` resolves to `{log, stop}`; a signal or an uncaught
 * error then lets work under way finish before the process ends.
 */
export async function runServer(start) {
  try {
    const {log, stop} = await start();
    closeWithGrace({delay: 20_000, logger: log}, async ({err}) => {
      if (err) log.fatal({err}, 'Stopping after an uncaught error');
      await stop();
    });
  } catch (error) {
    console.error(error instanceof StartError ? error.message : error);
    process.exit(1);
  }
}
