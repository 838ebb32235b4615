import {exerciseSchema} from '../../domain/exercises/schema.js';
import {changesTo} from '../../domain/fields.js';
import {byId, listOf, noContent, wholeList} from '../answers.js';
import {anyPro} from '../policies.js';
import {exerciseAnswer, starterAnswer, usageAnswer} from './answers.js';
import {listExercises, readExercise, readUsage} from './queries.js';
import {createExercise, deleteExercise, updateExercise} from './saving.js';
import {addStarterSet} from './starter/adding.js';

const forPros = (summary, schema) => ({
  config: {access: anyPro},
  schema: {tags: ['Exercises'], summary, ...schema},
});

export default async function exerciseRoutes(app) {
  const {services} = app;

  app.get(
    '/exercises',
    forPros('Your exercises, by name', {
      response: {200: listOf(exerciseAnswer)},
    }),
    async ({user}) => wholeList(await listExercises(services, user)),
  );

  app.post(
    '/exercises',
    forPros('Create an exercise', {
      body: exerciseSchema,
      response: {201: exerciseAnswer},
    }),
    async ({user, body}, reply) =>
      reply.code(201).send(await createExercise(services, user, body)),
  );

  app.post(
    '/exercises/starter',
    forPros('Add the starter exercises and templates that you don’t have', {
      response: {200: starterAnswer},
    }),
    ({user}) => addStarterSet(services, user),
  );

  app.get(
    '/exercises/:id',
    forPros(
      'An exercise of yours, or of a programme or template that you can open',
      {params: byId, response: {200: exerciseAnswer}},
    ),
    ({user, params}) => readExercise(services, user, params.id),
  );

  app.get(
    '/exercises/:id/usage',
    forPros(
      'The programmes and templates that hold an exercise, of those you can open',
      {params: byId, response: {200: usageAnswer}},
    ),
    ({user, params}) => readUsage(services, user, params.id),
  );

  app.patch(
    '/exercises/:id',
    forPros('Change an exercise of yours', {
      params: byId,
      body: changesTo(exerciseSchema),
      response: {200: exerciseAnswer},
    }),
    ({user, params, body}) => updateExercise(services, user, params.id, body),
  );

  app.delete(
    '/exercises/:id',
    forPros('Delete an exercise of yours; one that is in use is only hidden', {
      params: byId,
      response: noContent,
    }),
    async ({user, params}, reply) => {
      await deleteExercise(services, user, params.id);
      return reply.code(204).send();
    },
  );
}
