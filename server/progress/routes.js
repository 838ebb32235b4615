import {wholeNumber, z} from '../../domain/fields.js';
import {WEEK_COUNTS} from '../../domain/progress/period.js';
import {byId} from '../answers.js';
import {describeAttachment, sendAttachment} from '../attachments.js';
import {careTeam, careTeamOrClient, clientAt} from '../policies.js';
import {progressAnswer} from './answers.js';
import {DECIMAL_SEPARATORS, streamLogsCsv} from './csv.js';
import {readProgress} from './queries.js';
import {createReport} from './report/report.js';

const tags = ['Progress'];
const clientInPath = clientAt('params.id');

const periodQuery = z.object({
  weeks: z.coerce
    .number()
    .pipe(wholeNumber(WEEK_COUNTS[0], WEEK_COUNTS.at(-1)))
    .default(52)
    .describe('Monday to Sunday, ending with the current week'),
});

export default async function progressRoutes(app) {
  const {services} = app;

  app.get(
    '/clients/:id/progress',
    {
      config: {access: careTeamOrClient(clientInPath)},
      schema: {
        tags,
        summary: 'Adherence per week, totals per exercise, and pain and effort',
        params: byId,
        querystring: periodQuery,
        response: {200: progressAnswer},
      },
    },
    ({client, query}) => readProgress(services, client, query.weeks),
  );

  app.get(
    '/clients/:id/progress/report',
    {
      config: {access: careTeam(clientInPath)},
      schema: {
        tags,
        summary: 'A one-page progress report',
        params: byId,
        querystring: periodQuery,
        response: describeAttachment('pdf'),
      },
    },
    async ({user, client, query}, reply) => {
      const bytes = await createReport(services, user, client, query.weeks);
      return sendAttachment(reply, 'progress.pdf', bytes);
    },
  );

  app.get(
    '/clients/:id/progress/export',
    {
      config: {access: careTeam(clientInPath)},
      schema: {
        tags,
        summary: 'All of a client’s logs as CSV, one row per set',
        params: byId,
        querystring: z.object({
          decimal: z
            .enum(DECIMAL_SEPARATORS)
            .default('point')
            .describe('With "comma", columns are separated by semicolons'),
        }),
        response: describeAttachment('csv'),
      },
    },
    async ({user, client, query}, reply) => {
      const stream = await streamLogsCsv(services, client, {
        units: user.units,
        decimal: query.decimal,
      });
      return sendAttachment(reply, 'logs.csv', stream);
    },
  );
}
