import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {instant, z} from '../../domain/fields.js';
import {openPage} from '../../server/browserApp.js';
import {checked} from '../../server/plugins/schemas.js';
import {moveClock, resetDemo} from './demoDatabase.js';
import {runJobs} from './runJobs.js';

const newTime = z.object({now: instant});

/** The /dev page, and the calls behind it. */
export default async function devRoutes(app, {inbox}) {
  const {services} = app;
  const {clock, push} = services;
  const readClock = () => ({now: clock.now(), offsetMs: clock.offsetMs});

  await app.register(fastifyStatic, {
    root: path.join(import.meta.dirname, '../page'),
    serve: false,
  });
  app.get('/dev', openPage, (request, reply) => reply.sendFile('index.html'));
  app.get('/dev/page/:file', openPage, ({params}, reply) =>
    reply.sendFile(params.file),
  );

  app.get('/dev/mail', openPage, ({query}) => ({
    items: query.to ? inbox.mailTo(query.to) : inbox.items,
  }));
  app.get('/dev/pushes', openPage, () => ({items: push.items}));

  app.get('/dev/clock', openPage, readClock);
  app.post('/dev/clock', openPage, async ({body}) => {
    await moveClock(services, checked(newTime, body).now);
    return readClock();
  });

  app.post('/dev/jobs/run', openPage, async () => {
    await runJobs(services);
    return readClock();
  });

  app.post('/dev/reset', openPage, async () => {
    await resetDemo(app);
    inbox.items.length = 0;
    return readClock();
  });
}
