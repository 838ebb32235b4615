import {changesTo, z} from '../../domain/fields.js';
import {LIMITS} from '../../domain/limits.js';
import {
  applySchema,
  templateDetails,
  templateSchema,
} from '../../domain/templates/schema.js';
import {byId, listOf, noContent, wholeList} from '../answers.js';
import {exerciseAnswer} from '../exercises/answers.js';
import {anyPro} from '../policies.js';
import {programmeSummaryAnswer, workoutAnswer} from '../programmes/answers.js';
import {applyTemplate} from './applying.js';
import {listTemplates, readTemplate} from './queries.js';
import {createTemplate, deleteTemplate, updateTemplate} from './saving.js';

const tags = ['Templates'];
const config = {access: anyPro};

const summaryAnswer = z.object({
  id: z.string(),
  ownerProId: z.string(),
  ownerName: z.string(),
  title: z.string(),
  weeks: z.number(),
  daysAWeek: z.number(),
  exerciseCount: z.number(),
  shared: z.boolean(),
  starter: z.boolean(),
});

const templateAnswer = summaryAnswer.extend({
  workouts: z.array(workoutAnswer),
  exercises: z.array(exerciseAnswer),
});

export default async function templateRoutes(app) {
  const {services} = app;

  app.get(
    '/templates',
    {
      config,
      schema: {
        tags,
        summary: 'Your templates, and those that your team shares',
        response: {200: listOf(summaryAnswer)},
      },
    },
    async ({user}) => wholeList(await listTemplates(services, user)),
  );

  app.post(
    '/templates',
    {
      config,
      bodyLimit: LIMITS.programmeBytes,
      schema: {
        tags,
        summary: 'Save workouts as a template',
        body: templateSchema,
        response: {201: templateAnswer},
      },
    },
    async ({user, body}, reply) =>
      reply.code(201).send(await createTemplate(services, user, body)),
  );

  app.get(
    '/templates/:id',
    {
      config,
      schema: {
        tags,
        summary: 'A template with its workouts',
        params: byId,
        response: {200: templateAnswer},
      },
    },
    ({user, params}) => readTemplate(services, user, params.id),
  );

  app.patch(
    '/templates/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Rename or share a template of your own',
        params: byId,
        body: changesTo(templateDetails),
        response: {200: templateAnswer},
      },
    },
    ({user, params, body}) => updateTemplate(services, user, params.id, body),
  );

  app.delete(
    '/templates/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Delete a template of your own',
        params: byId,
        response: noContent,
      },
    },
    async ({user, params}, reply) => {
      await deleteTemplate(services, user, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/templates/:id/apply',
    {
      config,
      schema: {
        tags,
        summary: 'Give each of these clients their own copy',
        params: byId,
        body: applySchema,
        response: {200: listOf(programmeSummaryAnswer)},
      },
    },
    async ({user, params, body}) =>
      wholeList(await applyTemplate(services, user, params.id, body)),
  );
}
