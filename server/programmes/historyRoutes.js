import {z} from '../../domain/fields.js';
import {versionNumber} from '../../domain/programmes/schema.js';
import {byId, listOf} from '../answers.js';
import {careTeam, clientOf} from '../policies.js';
import {listVersions} from './history.js';

const versionAnswer = z.object({
  version: z.number(),
  savedAt: z.string(),
  savedByName: z.string(),
  publishedAt: z.string().nullable(),
  logCount: z.number(),
  changes: z.array(z.looseObject({type: z.string(), subject: z.string()})),
});

export default async function historyRoutes(app) {
  app.get(
    '/programmes/:id/versions',
    {
      config: {access: careTeam(clientOf('programmes', 'params.id'))},
      schema: {
        tags: ['Programmes'],
        summary: 'Who saved each version, when, and what it changed',
        params: byId,
        querystring: z.object({
          cursor: z.coerce.number().pipe(versionNumber).optional(),
        }),
        response: {200: listOf(versionAnswer)},
      },
    },
    ({client, params, query}) =>
      listVersions(app.services, client, params.id, query.cursor),
  );
}
