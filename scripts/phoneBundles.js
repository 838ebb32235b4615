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
const getPackageDirectory = (name) =>
  path.dirname(resolve(`${name}/package.json`));

/** Runs one of Expo's commands, 'cli' or 'autolinking', with no network. */
export const runExpo = (command, args) =>
  run(
    process.execPath,
    [
      // Both flags cut the CPU time of Babel's garbage collection.
      '--max-semi-space-size=128',
      '--single-threaded-gc',
      path.join(getPackageDirectory('expo'), 'bin', command),
      ...args,
    ],
    {
      cwd: path.dirname(import.meta.dirname),
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );

/** Bundles and compiles the app as a native release build would, with no SDK. */
export async function buildBundle(
  platform,
  outputDirectory,
  {optimize = true} = {},
) {
  const [script, sourceMap, bytecode] = ['js', 'js.map', 'hbc'].map(
    (extension) => path.resolve(outputDirectory, `main.${extension}`),
  );
  await mkdir(outputDirectory, {recursive: true});
  await runExpo('cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    // The platforms build in parallel, and each extra worker loads Babel again.
    ...['--max-workers', '1'],
    ...['--bundle-output', script],
    ...['--sourcemap-output', sourceMap],
    ...['--assets-dest', path.resolve(outputDirectory)],
  ]);
  await run(
    path.join(
      getPackageDirectory('hermes-compiler'),
      'hermesc',
      HERMESC[process.platform],
    ),
    [optimize ? '-O' : '-O0', '-w', '-emit-binary', '-out', bytecode, script],
  );
  return {script, sourceMap, bytecode};
}
