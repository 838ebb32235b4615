import {realpath} from 'node:fs/promises';
import path from 'node:path';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import {text, z} from '../../domain/fields.js';
import {mediaTypeOf} from '../../domain/media/urls.js';
import {starterPicture} from '../exercises/starter/pictures.js';
import {signedIn} from '../policies.js';
import {requireVisibleMedia} from './access.js';
import {withStoredFile} from './folder.js';
import {saveUpload} from './uploads.js';

const tags = ['Media'];

export default async function mediaRoutes(app) {
  const {services} = app;
  // The size limit depends on what the file turns out to be, so uploads.js counts the bytes.
  await app.register(multipart, {
    limits: {fileSize: Infinity, files: 1, fields: 10, fieldSize: 1024},
  });
  await app.register(staticFiles, {serve: false, cacheControl: false});

  async function sendMedia({user, params, query}, reply) {
    const url = `/media/${params.name}`;
    const drawing = await starterPicture(url, query.size);
    if (drawing) {
      return reply
        .type('image/png')
        .header('cache-control', 'private, max-age=86400')
        .send(drawing);
    }
    await requireVisibleMedia(services, user, url);
    const size = mediaTypeOf(url) === 'image' ? query.size : 'full';
    const file = await withStoredFile(services, url, size, realpath);
    // No browser keeps a copy that would outlast a sign-out or a place on the care team.
    return reply
      .header('cache-control', 'private, no-store')
      .header('content-disposition', `inline; filename="${params.name}"`)
      .sendFile(path.basename(file), path.dirname(file));
  }

  app.post(
    '/uploads',
    {
      config: {access: signedIn},
      schema: {
        tags,
        summary:
          'Upload a photo, or a professional’s video, as the multipart field `file`',
        consumes: ['multipart/form-data'],
        response: {
          201: z.object({url: z.string(), type: z.enum(['image', 'video'])}),
        },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await saveUpload(services, request)),
  );

  app.get(
    '/media/:name',
    {
      config: {access: signedIn},
      schema: {
        tags,
        summary:
          'A photo, drawing or video that you may see; takes a Range header',
        params: z.object({name: text(80)}),
        querystring: z.object({
          size: z.enum(['full', 'thumb']).default('full'),
        }),
      },
    },
    sendMedia,
  );
}
