import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it opens pages with a third less CPU time.
const PROGRAMS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MAC_APPS = ['Chromium', 'Google Chrome'];

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders = process.env.PATH.split(path.delimiter);
  const found = [
    ...PROGRAMS.flatMap((name) =>
      folders.map((folder) => path.join(folder, name)),
    ),
    ...MAC_APPS.map(
      (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
    ),
  ].find((file) => existsSync(file));
  if (found) return found;
  throw new Error(
    'Chromium wasn’t found: install it, or set CHROMIUM_PATH to where it is.',
  );
}

/** Playwright's launch options for the installed Chromium. */
export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
