import {ruleFields, ruleSchema} from '../../domain/engagement/schema.js';
import {changesTo, recordId, wholeNumber, z} from '../../domain/fields.js';
import {byId, listOf, noContent, wholeList} from '../answers.js';
import {anyPro, careTeam, clientAt} from '../policies.js';
import {
  clientRulesAnswer,
  eventsAnswer,
  previewAnswer,
  ruleAnswer,
  rulesAnswer,
} from './answers.js';
import {listEvents} from './events.js';
import {listRules, previewRule, rulesOfClient} from './previews.js';
import {
  addStarterRules,
  createRule,
  deleteRule,
  readRule,
  setLeftOutOfRules,
  updateRule,
} from './rules.js';

const tags = ['Rules'];
const config = {access: anyPro};

export default async function engagementRoutes(app) {
  const {services} = app;

  app.get(
    '/rules',
    {
      config,
      schema: {
        tags,
        summary: 'Your rules, with their effect and what each sends next',
        response: {200: rulesAnswer},
      },
    },
    ({user}) => listRules(services, user),
  );

  app.post(
    '/rules',
    {
      config,
      schema: {
        tags,
        summary: 'Create a rule',
        body: ruleSchema,
        response: {201: ruleAnswer},
      },
    },
    async ({user, body}, reply) =>
      reply.code(201).send(await createRule(services, user, body)),
  );

  app.post(
    '/rules/starter',
    {
      config,
      schema: {
        tags,
        summary: 'Add a starter rule of each type that you lack',
        response: {200: listOf(ruleAnswer)},
      },
    },
    async ({user}) => wholeList(await addStarterRules(services, user)),
  );

  app.post(
    '/rules/preview',
    {
      config,
      schema: {
        tags,
        summary:
          'Whom a new or changed rule would message, and when; saves nothing',
        body: ruleFields.extend({id: recordId.optional()}),
        response: {200: previewAnswer},
      },
    },
    ({user, body}) => previewRule(services, user, body),
  );

  app.get(
    '/rules/events',
    {
      config,
      schema: {
        tags,
        summary: 'What your rules have sent, newest first',
        querystring: z.object({
          ruleId: recordId.optional(),
          cursor: z.coerce
            .number()
            .pipe(wholeNumber(1, Number.MAX_SAFE_INTEGER))
            .optional(),
        }),
        response: {200: eventsAnswer},
      },
    },
    ({user, query}) => listEvents(services, user, query),
  );

  app.get(
    '/rules/:id',
    {
      config,
      schema: {
        tags,
        summary: 'One of your rules',
        params: byId,
        response: {200: ruleAnswer},
      },
    },
    ({user, params}) => readRule(services, user, params.id),
  );

  app.patch(
    '/rules/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Change or switch a rule',
        params: byId,
        body: changesTo(ruleFields),
        response: {200: ruleAnswer},
      },
    },
    ({user, params, body}) => updateRule(services, user, params.id, body),
  );

  app.delete(
    '/rules/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Delete a rule, keeping what it sent',
        params: byId,
        response: noContent,
      },
    },
    async ({user, params}, reply) => {
      await deleteRule(services, user, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/clients/:id/rules',
    {
      config: {access: careTeam(clientAt('params.id'))},
      schema: {
        tags,
        summary: 'The rules that apply to a client, and what comes next',
        params: byId,
        response: {200: clientRulesAnswer},
      },
    },
    ({client}) => rulesOfClient(services, client.id),
  );

  app.patch(
    '/clients/:id/rules',
    {
      config: {access: careTeam(clientAt('params.id'))},
      schema: {
        tags,
        summary: 'Leave a client out of every rule, or bring them back',
        params: byId,
        body: z.object({leftOut: z.boolean()}),
        response: {200: clientRulesAnswer},
      },
    },
    async ({client, body}) => {
      await setLeftOutOfRules(services, client.id, body.leftOut);
      return rulesOfClient(services, client.id);
    },
  );
}
