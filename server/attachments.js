import {z} from '../domain/fields.js';

const MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

/** The `response` schema of a route that sends a file of `format`, a key of MEDIA_TYPES. */
export const describeAttachment = (format) => ({
  200: {
    description: `A ${format.toUpperCase()} file`,
    content: {
      [MEDIA_TYPES[format]]: {schema: z.string().meta({format: 'binary'})},
    },
  },
});

/** Sends `content`, a buffer or a stream, as a download. The extension of `fileName` sets its type. */
export const sendAttachment = (reply, fileName, content) =>
  reply
    .type(MEDIA_TYPES[fileName.split('.').at(-1)])
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
