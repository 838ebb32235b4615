import multipart from '@fastify/multipart';
import {
  importedPersonSchema,
  ROW_LIMIT,
  ROW_RESULTS,
} from '../../domain/clients/importing.js';
import {z} from '../../domain/fields.js';
import {LIMITS} from '../../domain/limits.js';
import {anyPro} from '../policies.js';
import {importClients, previewImport} from './importing.js';

const tags = ['Imports'];

const rowAnswer = z.object({
  sheet: z.string().optional().describe('When several sheets hold clients'),
  row: z.number(),
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  goals: z.string(),
  result: z.enum(ROW_RESULTS),
  problem: z.string().optional(),
});

export default async function importRoutes(app) {
  const {services} = app;
  await app.register(multipart, {
    limits: {fileSize: LIMITS.importBytes, files: 1, fields: 10},
    throwFileSizeLimit: false,
  });

  app.post(
    '/imports/preview',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary:
          'What importing the CSV or xlsx in the multipart field `file` would do',
        consumes: ['multipart/form-data'],
        response: {200: z.object({rows: z.array(rowAnswer)})},
      },
    },
    (request) => previewImport(services, request),
  );

  app.post(
    '/imports',
    {
      config: {access: anyPro},
      bodyLimit: LIMITS.importBytes,
      schema: {
        tags,
        summary: 'Invite each of these people who isn’t your client yet',
        body: z.object({
          people: z
            .array(importedPersonSchema)
            .max(LIMITS.importRows, ROW_LIMIT),
          sendEmails: z.boolean().default(false),
        }),
        response: {200: z.object({added: z.number(), skipped: z.number()})},
      },
    },
    ({user, body}) => importClients(services, user, body),
  );
}
