import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {freePort} from './production.js';
import {createSurroundings} from './server.js';

const DEV_ENTRY = path.join(import.meta.dirname, '../../dev/index.js');

function waitForAppUrl(child) {
  return new Promise((resolve, reject) => {
    child.stdout.setEncoding('utf8').on('data', (output) => {
      const match = output.match(/running at (\S+)/);
      if (match) resolve(match[1]);
    });
    child.once('exit', (exitCode) =>
      reject(new Error(`dev/index.js exited with code ${exitCode}`)),
    );
  });
}

/** Runs the `npm run dev` entry as a process, on a temporary database. */
export async function startDevServer() {
  const {env, remove} = await createSurroundings();
  const child = spawn(process.execPath, [DEV_ENTRY], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: env.DATABASE_URL,
      MEDIA_DIR: env.MEDIA_DIR,
      PORT: await freePort(),
      TZ: 'UTC',
    },
  });
  const exited = once(child, 'exit');
  const appUrl = await waitForAppUrl(child);
  const {origin} = new URL(appUrl);

  async function callApi(url, {body, token} = {}) {
    const response = await fetch(origin + url, {
      method: body ? 'POST' : 'GET',
      headers: {
        'content-type': 'application/json',
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${url} returned ${response.status}`);
    return response.json();
  }

  return {
    appUrl,
    origin,
    callApi,
    async signIn(email) {
      const {token, user} = await callApi('/dev/login', {body: {email}});
      return {...user, token, get: (url) => callApi(url, {token})};
    },
    async stop() {
      child.kill();
      await exited;
      await remove();
    },
  };
}
