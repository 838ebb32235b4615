import {execFile} from 'node:child_process';
import {mkdir} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';

export const PLATFORMS = ['ios', 'android'];

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = promisify(execFile);
const {resolve} = createRequire(import.meta.url);
const folderOf = (name) => path.dirname(resolve(`${name}/package.json`));

/** Runs one of Expo's commands, 'cli' or 'autolinking', with no network. */
export const runExpo = (command, args) =>
  run(
    process.execPath,
    [path.join(folderOf('expo'), 'bin', command), ...args],
    {
      cwd: path.dirname(import.meta.dirname),
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );

/** Bundles and compiles the app as a native release build would, with no SDK. */
export async function buildBundle(platform, folder) {
  const [script, sourceMap, bytecode] = ['js', 'js.map', 'hbc'].map((ending) =>
    path.resolve(folder, `main.${ending}`),
  );
  await mkdir(folder, {recursive: true});
  await runExpo('cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', script],
    ...['--sourcemap-output', sourceMap],
    ...['--assets-dest', path.resolve(folder)],
  ]);
  await run(
    path.join(
      folderOf('hermes-compiler'),
      'hermesc',
      HERMESC[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecode, script],
  );
  return {script, sourceMap, bytecode};
}
