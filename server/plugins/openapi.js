import swagger from '@fastify/swagger';
import plugin from 'fastify-plugin';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from '../../domain/fields.js';
import {anyone} from '../policies.js';

const refusal = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .describe('A refusal or failure');

function describeRoute({schema = {}, route, ...rest}) {
  const {name, roles} = route.config.access;
  return jsonSchemaTransform({
    ...rest,
    route,
    schema: {
      ...schema,
      response: {...schema.response, default: refusal},
      security: roles ? [{token: []}] : [],
      'x-access': name,
    },
  });
}

export default plugin(async function openapi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Stepwell', version: '1.0.0'},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: describeRoute,
  });
  app.get(
    '/openapi.json',
    {
      config: {access: anyone},
      schema: {tags: ['Server'], summary: 'This document'},
    },
    () => app.swagger(),
  );
});
