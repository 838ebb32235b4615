import {recordId, z} from '../../domain/fields.js';
import {LIMITS} from '../../domain/limits.js';
import {messageText} from '../../domain/messages/schema.js';
import {
  programmeSchema,
  versionNumber,
} from '../../domain/programmes/schema.js';
import {byId, listOf, noContent, wholeList} from '../answers.js';
import {careTeam, careTeamOrClient, clientAt, clientOf} from '../policies.js';
import {programmeAnswer, programmeSummaryAnswer} from './answers.js';
import {listProgrammes, readProgramme} from './queries.js';
import {deleteDraft, saveProgramme} from './saving.js';
import {cancelSchedule} from './scheduling.js';

const tags = ['Programmes'];
const programmeInPath = clientOf('programmes', 'params.id');

const saveSchema = programmeSchema.extend({
  publish: z
    .literal([true, false, 'onStart'])
    .default(false)
    .describe('"onStart" waits for the start date'),
  message: messageText
    .default('')
    .describe('Posted in the client’s thread on publishing'),
});

export default async function programmeRoutes(app) {
  const {services} = app;

  app.get(
    '/programmes',
    {
      config: {access: careTeamOrClient(clientAt('query.clientId'))},
      schema: {
        tags,
        summary: 'A client’s programmes, last saved first',
        querystring: z.object({clientId: recordId}),
        response: {200: listOf(programmeSummaryAnswer)},
      },
    },
    async ({user, client}) =>
      wholeList(await listProgrammes(services, user, client.id)),
  );

  app.get(
    '/programmes/:id',
    {
      config: {access: careTeamOrClient(programmeInPath)},
      schema: {
        tags,
        summary:
          'A programme at its latest version or an earlier one; for a client, only published ones',
        params: byId,
        querystring: z.object({
          version: z.coerce.number().pipe(versionNumber).optional(),
        }),
        response: {200: programmeAnswer},
      },
    },
    ({user, params, query}) =>
      readProgramme(services, user, params.id, query.version),
  );

  app.post(
    '/programmes',
    {
      config: {access: careTeam(clientAt('body.clientId'))},
      bodyLimit: LIMITS.programmeBytes,
      schema: {
        tags,
        summary: 'Start a programme',
        body: saveSchema.extend({
          clientId: recordId,
          id: recordId
            .optional()
            .describe('A UUID of your own makes the call safe to repeat'),
        }),
        response: {201: programmeAnswer},
      },
    },
    async ({user, client, body}, reply) =>
      reply.code(201).send(await saveProgramme(services, user, client, body)),
  );

  app.put(
    '/programmes/:id',
    {
      config: {access: careTeam(programmeInPath)},
      bodyLimit: LIMITS.programmeBytes,
      schema: {
        tags,
        summary:
          'Save the next version; 409 if someone saved since baseVersion',
        params: byId,
        body: saveSchema.extend({
          baseVersion: versionNumber,
          clientId: recordId.optional().describe('Must be the programme’s own'),
        }),
        response: {200: programmeAnswer},
      },
    },
    ({user, client, params, body}) =>
      saveProgramme(services, user, client, {...body, id: params.id}),
  );

  app.delete(
    '/programmes/:id',
    {
      config: {access: careTeam(programmeInPath)},
      schema: {
        tags,
        summary: 'Delete a programme that was never published',
        params: byId,
        response: noContent,
      },
    },
    async ({client, params}, reply) => {
      await deleteDraft(services, client, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/programmes/:id/schedule',
    {
      config: {access: careTeam(programmeInPath)},
      schema: {
        tags,
        summary: 'Stop a programme from publishing on its start date',
        params: byId,
        response: noContent,
      },
    },
    async ({client, params}, reply) => {
      await cancelSchedule(services, client, params.id);
      return reply.code(204).send();
    },
  );
}
