import {z} from '../../domain/fields.js';
import {versionNumber} from '../../domain/programmes/schema.js';
import {byId} from '../answers.js';
import {describeAttachment, sendAttachment} from '../attachments.js';
import {careTeamOrClient, clientOf} from '../policies.js';
import {loadHandoutFacts} from './facts.js';
import {renderHandout} from './handout.js';

export default async function handoutRoutes(app) {
  const {services} = app;

  app.get(
    '/programmes/:id/handout',
    {
      config: {access: careTeamOrClient(clientOf('programmes', 'params.id'))},
      schema: {
        tags: ['Programmes'],
        summary:
          'A handout to print: the published version, unless the care team names another',
        params: byId,
        querystring: z.object({
          version: z.coerce.number().pipe(versionNumber).optional(),
        }),
        response: describeAttachment('pdf'),
      },
    },
    async ({user, client, params, query}, reply) => {
      const facts = await loadHandoutFacts(
        services,
        {user, client},
        params.id,
        query.version,
      );
      const bytes = await renderHandout(facts, services.clock.now());
      return sendAttachment(reply, 'programme.pdf', bytes);
    },
  );
}
