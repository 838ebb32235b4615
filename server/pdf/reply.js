import {z} from '../../domain/fields.js';

/** The `response` of a route that answers with a PDF. */
export const pdfAnswer = {
  200: {
    description: 'A PDF',
    content: {'application/pdf': {schema: z.string().meta({format: 'binary'})}},
  },
};

export const sendPdf = (reply, bytes, fileName) =>
  reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .header('cache-control', 'no-store')
    .send(bytes);
