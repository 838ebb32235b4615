import {existsSync} from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {StartError} from './errors.js';
import {anyone} from './policies.js';

const root = path.join(import.meta.dirname, '../dist/app');

export const openPage = {config: {access: anyone}, schema: {hide: true}};

/** Serves the built browser app under /app. */
export default async function browserApp(app) {
  if (!existsSync(path.join(root, 'index.html'))) {
    throw new StartError(
      'The browser app isn’t built yet: run `npm run build`.',
    );
  }
  await app.register(fastifyStatic, {root, serve: false, preCompressed: true});

  app.get('/', openPage, (request, reply) => reply.redirect('/app/'));
  app.get('/app', openPage, (request, reply) => reply.redirect('/app/'));
  // Asset names hold a hash of their content.
  app.get('/app/assets/*', openPage, (request, reply) =>
    reply.sendFile(`assets/${request.params['*']}`, {
      maxAge: '1y',
      immutable: true,
    }),
  );
  // The worker's scope, /app, is wider than its own directory, /app/.
  app.get('/app/sw.js', openPage, (request, reply) =>
    reply.header('service-worker-allowed', '/app').sendFile('sw.js'),
  );
  app.get('/app/*', openPage, (request, reply) => {
    const address = request.params['*'];
    const isFile = /^[\w-]+\.\w+$/.test(address);
    return reply.sendFile(isFile ? address : 'index.html');
  });
}
