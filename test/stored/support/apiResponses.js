import assert from 'node:assert/strict';
import {hash} from 'node:crypto';
import path from 'node:path';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import {callerOf} from '../../../dev/server/people.js';

/** The status of a GET, with its JSON or an image's hash. A generated download has neither. */
export async function fetchResponse(server, token, url) {
  const {status, headers, body} = await callerOf(server.app, token).call(
    'GET',
    url,
  );
  if (!Buffer.isBuffer(body)) return {status, json: JSON.stringify(body)};
  const isImage = headers['content-type'].startsWith('image/');
  return {status, sha256: isImage ? hash('sha256', body) : undefined};
}

function buildUrl(route, {parameters = []}, records) {
  const {client, exercise, log, photos, programme, rule, template} = records;
  const idsByResource = {
    clients: client.clientId,
    exercises: exercise.id,
    logs: log.id,
    media: path.basename(photos.client),
    programmes: programme.id,
    rules: rule.id,
    templates: template.id,
    threads: client.threadId,
  };
  const url = route.replace(/{\w+}/, idsByResource[route.split('/')[1]]);
  const takesClientId = parameters.some(({name}) => name === 'clientId');
  return takesClientId ? `${url}?clientId=${client.clientId}` : url;
}

/** Calls every signed-in GET route as the professional and the client of `records`. */
export async function recordResponses(server, records) {
  const {paths} = await server.stranger.get('/openapi.json');
  const responses = [];
  for (const [route, {get: operation}] of Object.entries(paths)) {
    if (!operation?.security.length) continue;
    const url = buildUrl(route, operation, records);
    for (const role of ['pro', 'client']) {
      const response = await fetchResponse(server, records[role].token, url);
      responses.push({role, url, ...response});
    }
    assert.ok(
      responses.some((each) => each.url === url && each.status === 200),
      `GET ${url} failed for both roles: add its id to buildUrl.`,
    );
  }
  return responses;
}

/** `actual` without the fields that `expected` lacks, as a later release may add fields. */
export function omitNewFields(actual, expected) {
  if (Array.isArray(actual) && Array.isArray(expected))
    return actual.map((value, index) => omitNewFields(value, expected[index]));
  if (isPlainObject(actual) && isPlainObject(expected))
    return mapValues(expected, (value, key) =>
      omitNewFields(actual[key], value),
    );
  return actual;
}
