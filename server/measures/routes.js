import {recordId} from '../../domain/fields.js';
import {
  measureSchema,
  measureValueSchema,
  newMeasureSchema,
} from '../../domain/measures/schema.js';
import {byId, listOf, noContent, wholeList} from '../answers.js';
import {careTeam, careTeamOrClient, clientAt, clientOf} from '../policies.js';
import {measureResponse} from './answers.js';
import {listMeasures} from './queries.js';
import {
  createMeasure,
  deleteMeasure,
  deleteValue,
  saveValue,
  updateMeasure,
} from './saving.js';

const tags = ['Measures'];
const clientInPath = clientAt('params.id');
const measureInPath = clientOf('measures', 'params.id');
const valueParams = byId.extend({valueId: recordId});

export default async function measureRoutes(app) {
  const {services} = app;

  app.get(
    '/clients/:id/measures',
    {
      config: {access: careTeamOrClient(clientInPath)},
      schema: {
        tags,
        summary: 'A client’s measures with their values',
        params: byId,
        response: {200: listOf(measureResponse)},
      },
    },
    async ({client}) => wholeList(await listMeasures(services, client.id)),
  );

  app.post(
    '/clients/:id/measures',
    {
      config: {access: careTeam(clientInPath)},
      schema: {
        tags,
        summary: 'Add a measure',
        params: byId,
        body: newMeasureSchema,
        response: {201: measureResponse},
      },
    },
    async ({user, client, body}, reply) =>
      reply
        .code(201)
        .send(await createMeasure(services, user, client.id, body)),
  );

  app.put(
    '/measures/:id',
    {
      config: {access: careTeam(measureInPath)},
      schema: {
        tags,
        summary: 'Change a measure’s name, unit or target',
        params: byId,
        body: measureSchema,
        response: {200: measureResponse},
      },
    },
    ({client, params, body}) =>
      updateMeasure(services, client.id, params.id, body),
  );

  app.delete(
    '/measures/:id',
    {
      config: {access: careTeam(measureInPath)},
      schema: {
        tags,
        summary: 'Delete a measure and its values',
        params: byId,
        response: noContent,
      },
    },
    async ({client, params}, reply) => {
      await deleteMeasure(services, client.id, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/measures/:id/values',
    {
      config: {access: careTeam(measureInPath)},
      schema: {
        tags,
        summary: 'Record a value',
        params: byId,
        body: measureValueSchema,
        response: {200: measureResponse},
      },
    },
    ({user, client, params, body}) =>
      saveValue(services, user, client, {...body, measureId: params.id}),
  );

  app.put(
    '/measures/:id/values/:valueId',
    {
      config: {access: careTeam(measureInPath)},
      schema: {
        tags,
        summary: 'Correct a value or its date',
        params: valueParams,
        body: measureValueSchema,
        response: {200: measureResponse},
      },
    },
    ({user, client, params: {id: measureId, valueId}, body}) =>
      saveValue(services, user, client, {...body, measureId, valueId}),
  );

  app.delete(
    '/measures/:id/values/:valueId',
    {
      config: {access: careTeam(measureInPath)},
      schema: {
        tags,
        summary: 'Delete a value',
        params: valueParams,
        response: {200: measureResponse},
      },
    },
    ({client, params: {id: measureId, valueId}}) =>
      deleteValue(services, client.id, {measureId, valueId}),
  );
}
