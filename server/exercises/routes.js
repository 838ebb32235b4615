import {exerciseSchema} from '../../domain/exercises/schema.js';
import {z} from '../../domain/fields.js';
import {listOf, wholeList} from '../answers.js';
import {anyPro} from '../policies.js';
import {createExercise, listExercises} from './queries.js';

const tags = ['Exercises'];

const exerciseAnswer = z.object({
  id: z.string(),
  ownerProId: z.string().nullable(),
  name: z.string(),
  instructions: z.string(),
  mediaUrl: z.string().nullable(),
  mediaType: z.enum(['image', 'video']).nullable(),
  measure: z.string(),
  equipment: z.array(z.string()),
  deletedAt: z.string().nullable(),
});

export default async function exerciseRoutes(app) {
  const {services} = app;

  app.get(
    '/exercises',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Your exercises, by name',
        response: {200: listOf(exerciseAnswer)},
      },
    },
    async ({user}) => wholeList(await listExercises(services, user)),
  );

  app.post(
    '/exercises',
    {
      config: {access: anyPro},
      schema: {
        tags,
        summary: 'Create an exercise',
        body: exerciseSchema,
        response: {201: exerciseAnswer},
      },
    },
    async ({user, body}, reply) =>
      reply.code(201).send(await createExercise(services, user, body)),
  );
}
