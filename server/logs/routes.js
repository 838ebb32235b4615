import {deviceId, recordId, wholeNumber, z} from '../../domain/fields.js';
import {
  correctionSchema,
  logSchema,
  soreReportSchema,
} from '../../domain/logs/schema.js';
import {listOf, noContent} from '../answers.js';
import {
  careTeam,
  careTeamOrClient,
  clientAt,
  clientOf,
  theClient,
} from '../policies.js';
import {logAnswer, logWithTargetsAnswer, soreReportAnswer} from './answers.js';
import {correctLog} from './corrections.js';
import {clearFlag} from './painFlags.js';
import {listLogs, readLog} from './queries.js';
import {saveLog} from './saving.js';
import {reportSoreness} from './soreness.js';

const tags = ['Logs'];
const logInPath = clientOf('logs', 'params.id');
const params = z.object({id: deviceId});
const savedOnce = (answer) => ({
  200: answer.describe('This id was saved before'),
  201: answer,
});

const sendSaved = (reply, {isNew, saved}) =>
  reply.code(isNew ? 201 : 200).send(saved);

export default async function logRoutes(app) {
  const {services} = app;

  app.post(
    '/logs',
    {
      config: {access: careTeamOrClient(clientAt('body.clientId'))},
      schema: {
        tags,
        summary: 'Log a workout; from a professional, as done in the clinic',
        body: logSchema,
        response: savedOnce(logAnswer),
      },
    },
    async ({user, client, body}, reply) =>
      sendSaved(reply, await saveLog(services, user, client, body)),
  );

  app.get(
    '/logs',
    {
      config: {access: careTeamOrClient(clientAt('query.clientId'))},
      schema: {
        tags,
        summary: 'A client’s logs, last completed first',
        querystring: z.object({
          clientId: recordId,
          cursor: deviceId.optional(),
          limit: z.coerce.number().pipe(wholeNumber(1, 200)).default(50),
        }),
        response: {200: listOf(logAnswer)},
      },
    },
    ({client, query}) => listLogs(services, client, query),
  );

  app.get(
    '/logs/:id',
    {
      config: {access: careTeamOrClient(logInPath)},
      schema: {
        tags,
        summary: 'A log with the targets that it was made against',
        params,
        response: {200: logWithTargetsAnswer},
      },
    },
    ({client, params}) => readLog(services, client, params.id),
  );

  app.post(
    '/logs/:id/open',
    {
      config: {access: careTeam(logInPath, {viewing: true})},
      schema: {
        tags,
        summary: 'Say that a log has been seen, which clears its pain flag',
        params,
        response: noContent,
      },
    },
    async ({user, client, params}, reply) => {
      await clearFlag(services, user, client, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/logs/:id/corrections',
    {
      config: {access: careTeamOrClient(logInPath)},
      schema: {
        tags,
        summary:
          'Correct a log: a client their own, a professional one made in the clinic',
        params,
        body: correctionSchema,
        response: savedOnce(logAnswer),
      },
    },
    async ({user, client, params, body}, reply) =>
      sendSaved(
        reply,
        await correctLog(services, user, client, params.id, body),
      ),
  );

  app.post(
    '/sore-reports',
    {
      config: {access: theClient(clientAt('body.clientId'))},
      schema: {
        tags,
        summary:
          'Tell the care team “Too sore today”, which completes no workout',
        body: soreReportSchema,
        response: savedOnce(soreReportAnswer),
      },
    },
    async ({client, body}, reply) =>
      sendSaved(reply, await reportSoreness(services, client, body)),
  );
}
