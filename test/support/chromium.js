import {existsSync} from 'node:fs';
import path from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];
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
