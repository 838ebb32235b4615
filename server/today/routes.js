import {date, z} from '../../domain/fields.js';
import {byId} from '../answers.js';
import {anyClient, careTeam, clientAt} from '../policies.js';
import {planAnswer} from './answers.js';
import {readPlan} from './queries.js';

const schema = {
  tags: ['Programmes'],
  querystring: z.object({
    date: date
      .optional()
      .describe('An earlier day whose version is wanted too'),
  }),
  response: {200: planAnswer},
};

export default async function todayRoutes(app) {
  const {services} = app;

  app.get(
    '/today',
    {
      config: {access: anyClient},
      schema: {
        ...schema,
        summary: 'All that a client’s Today and week view need offline',
      },
    },
    ({user, query}) =>
      readPlan(services, {id: user.clientId, tz: user.tz}, query.date),
  );

  app.get(
    '/clients/:id/today',
    {
      config: {access: careTeam(clientAt('params.id'))},
      schema: {
        ...schema,
        summary: 'A client’s days, as their own device gets them',
        params: byId,
      },
    },
    ({client, query}) => readPlan(services, client, query.date),
  );
}
