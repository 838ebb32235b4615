import {z} from '../../domain/fields.js';
import {rulesStalledSince} from '../engagement/runState.js';
import {Refusal} from '../errors.js';
import {anyone} from '../policies.js';

const healthAnswer = z.object({
  status: z.enum(['ok', 'rules_late']),
  message: z.string().optional(),
});

async function checkHealth(services) {
  try {
    const since = await rulesStalledSince(services);
    // Still a 200: a load balancer would otherwise drop every server at once.
    return since
      ? {
          status: 'rules_late',
          message: `The follow-up job hasn’t run since ${since}.`,
        }
      : {status: 'ok'};
  } catch (err) {
    services.log.error({err}, 'The health check failed');
    throw new Refusal(503, 'database_down', 'The database can’t be reached.');
  }
}

export default async function healthRoutes(app) {
  app.get(
    '/health',
    {
      config: {access: anyone},
      schema: {
        tags: ['Server'],
        summary: 'Whether the database answers and the follow-up job runs',
        response: {200: healthAnswer},
      },
    },
    () => checkHealth(app.services),
  );
}
