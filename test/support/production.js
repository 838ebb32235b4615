// The production entry as a process of its own, as an operator would run it.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  cp,
  mkdir,
  mkdtemp,
  readFile,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {generate} from 'selfsigned';
import {createSurroundings} from './server.js';

const inProject = (...names) =>
  path.join(import.meta.dirname, '../..', ...names);

export async function freePort() {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const {port} = holder.address();
  await once(holder.close(), 'close');
  return port;
}

/** What `npm ci --omit=dev` leaves within reach, with dev/ and test/ deleted. */
async function install(folder) {
  for (const name of ['server', 'domain', 'package.json'])
    await cp(inProject(name), path.join(folder, name), {recursive: true});
  await symlink(inProject('dist'), path.join(folder, 'dist'));
  const {dependencies} = JSON.parse(await readFile(inProject('package.json')));
  for (const name of Object.keys(dependencies)) {
    const link = path.join(folder, 'node_modules', name);
    await mkdir(path.dirname(link), {recursive: true});
    await symlink(inProject('node_modules', name), link);
  }
}

/** An installed copy, with a certificate, a database and an inbox of its own. */
export async function deploy() {
  const folder = await mkdtemp(path.join(tmpdir(), 'stepwell-release-'));
  const [surroundings, certificate] = await Promise.all([
    createSurroundings(),
    generate([{name: 'commonName', value: 'localhost'}], {algorithm: 'sha256'}),
    install(folder),
  ]);
  await writeFile(path.join(folder, 'cert.pem'), certificate.cert);
  await writeFile(path.join(folder, 'key.pem'), certificate.private);
  const stops = [];

  /** Resolves once it is running; rejects with what it printed if it ends first. */
  async function start(env) {
    const port = await freePort();
    const child = spawn(process.execPath, ['server/index.js'], {
      cwd: folder,
      env: {
        ...process.env,
        ...surroundings.env,
        HOST: '127.0.0.1',
        PORT: port,
        PUBLIC_URL: `https://localhost:${port}`,
        TLS_CERT: 'cert.pem',
        TLS_KEY: 'key.pem',
        LOG_LEVEL: 'info',
        ...env,
      },
    });
    const ended = once(child, 'close').then(([exitCode]) => exitCode);
    const stop = (signal) => {
      child.kill(signal);
      return ended;
    };
    stops.push(stop);

    let complaint = '';
    child.stderr.setEncoding('utf8').on('data', (text) => (complaint += text));
    await new Promise((resolve, reject) => {
      child.stdout.on('data', (log) => log.includes('is running') && resolve());
      ended.then((exitCode) =>
        reject(Object.assign(new Error(complaint.trim()), {exitCode})),
      );
    });
    return {
      port,
      url: `https://localhost:${port}`,
      pid: child.pid,
      child,
      stop,
    };
  }

  return {
    ...surroundings,
    folder,
    certificate: certificate.cert,
    start,
    async remove() {
      await Promise.all(stops.map((stop) => stop()));
      await rm(folder, {recursive: true});
      await surroundings.remove();
    },
  };
}
