import {sql} from 'kysely';
import {z} from '../../domain/fields.js';
import {Refusal} from '../errors.js';
import {anyone} from '../policies.js';

async function checkHealth({db, log}) {
  try {
    await sql`select 1`.execute(db);
  } catch (err) {
    log.error({err}, 'The health check failed');
    throw new Refusal(503, 'database_down', 'The database can’t be reached.');
  }
  return {status: 'ok'};
}

export default async function healthRoutes(app) {
  app.get(
    '/health',
    {
      config: {access: anyone},
      schema: {
        tags: ['Server'],
        summary: 'Whether the server can do its work',
        response: {200: z.object({status: z.string()})},
      },
    },
    () => checkHealth(app.services),
  );
}
