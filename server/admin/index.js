// The operator's command line. It reads the same settings as the server.
import {openServices} from '../services.js';
import {readSettings} from '../settings.js';
import {systemClock} from '../systemClock.js';
import {COMMANDS} from './commands.js';

const USAGE = [
  'Usage: node server/admin <command>',
  ...COMMANDS.map(
    ({name, parameters}) => `  ${[name, ...parameters].join(' ')}`,
  ),
].join('\n');

async function runCommand([commandName, ...args]) {
  const command = COMMANDS.find(({name}) => name === commandName);
  if (!command || args.length !== command.parameters.length)
    throw new Error(USAGE);
  const settings = readSettings(process.env);
  const services = await openServices({settings, clock: systemClock});
  try {
    return await command.run(services, ...args);
  } finally {
    await services.close();
  }
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
