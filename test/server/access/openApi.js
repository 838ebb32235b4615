import assert from 'node:assert/strict';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import {exampleOf} from '../../support/badValues.js';

const ID_FIELD_NAME = /^id$|Ids?$|Url$/;

/** Every operation in the OpenAPI document, with a `key` such as 'GET /clients/{id}'. */
export async function listRoutes(server) {
  const {paths} = await server.stranger.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, {parameters = [], requestBody}]) => ({
        key: `${method.toUpperCase()} ${path}`,
        method,
        path,
        queryParameters: parameters.filter(
          (parameter) => parameter.in === 'query',
        ),
        bodySchema: requestBody?.content['application/json']?.schema,
      }),
    ),
  );
}

/** A request with only the required fields, which names the fixture's records. */
export function buildRequest(route, {pathIds, fieldValues}) {
  const {method, queryParameters, bodySchema} = route;
  const path = route.path.replace(/([\w-]+)\/\{\w+\}/g, (_, segment) => {
    assert.ok(
      pathIds[segment],
      `Add "${segment}" to getPathIds in fixture.js.`,
    );
    return `${segment}/${pathIds[segment]}`;
  });
  const query = queryParameters
    .filter(({required}) => required)
    .map(({name, schema}) => [
      name,
      fieldValues[name] ?? exampleOf(schema, {}),
    ]);
  return {
    method,
    url: `${path}?${new URLSearchParams(query)}`,
    body:
      bodySchema &&
      pick(exampleOf(bodySchema, fieldValues), bodySchema.required),
  };
}

/** The dotted paths of the fields in a JSON Schema that are named like ids or URLs. */
export function listIdFields(schema, path = []) {
  if (!schema) return [];
  if (ID_FIELD_NAME.test(path.at(-1))) return [path.join('.')];
  const {anyOf = [], oneOf = [], items, properties = {}} = schema;
  return uniq([
    ...[...anyOf, ...oneOf].flatMap((variant) => listIdFields(variant, path)),
    ...listIdFields(items, [...path, 0]),
    ...Object.entries(properties).flatMap(([name, field]) =>
      listIdFields(field, [...path, name]),
    ),
  ]);
}
