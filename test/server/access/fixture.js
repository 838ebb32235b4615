import path from 'node:path';
import {strFromU8, unzipSync} from 'fflate';
import {addTime, DAY} from '../../../domain/dates.js';
import {CLIENT_MARK, useEveryFeature} from '../../support/everyFeature.js';
import {
  addExercise,
  addProgramme,
  addTeam,
  addToCareTeam,
  joinTeam,
  logOf,
} from '../../support/records.js';
import {MONDAY, uniqueEmail} from '../../support/server.js';
import {say} from '../../support/sockets.js';

async function addTeammate(server, pro) {
  const teammate = await server.addPro({name: 'Lena Fox'});
  await joinTeam(pro, teammate);
  return teammate;
}

/** A teammate who worked on the client's record, and was then removed from the care team. */
async function addRemovedPro(server, {pro, client}) {
  const recordUrl = `/clients/${client.clientId}`;
  const removedPro = await addTeammate(server, pro);
  await addToCareTeam(pro, client, removedPro);
  await removedPro.post(`${recordUrl}/notes`, {text: CLIENT_MARK});
  await addProgramme(removedPro, client, {title: CLIENT_MARK, publish: false});
  await say(removedPro, client, CLIENT_MARK);
  await removedPro.post('/rules', {
    type: 'inactivity',
    thresholdDays: 2,
    clientIds: [client.clientId],
    messageTemplate: 'How are you?',
  });
  server.clock.moveTo(addTime(server.clock.now(), 2 * DAY));
  await server.runJobs();
  await pro.delete(`${recordUrl}/care-team/${removedPro.id}`);
  return removedPro;
}

/** Path parameter values, keyed by the path segment before the parameter. */
async function getPathIds(records) {
  const {pro, client, programme, otherTeamOwner} = records;
  const getFirstId = async (url) => (await client.get(url)).items[0].id;
  // Teammates may use a shared template and manage their own team's invites.
  const privateTemplate = await pro.post('/templates', programme);
  const {team: otherTeam} = await otherTeamOwner.post('/team/invites', {
    email: uniqueEmail(),
  });

  return {
    'care-team': pro.id,
    clients: client.clientId,
    exercises: records.unused.id,
    invites: otherTeam.invites[0].id,
    logs: records.log.id,
    measures: records.measure.id,
    media: path.basename(records.photos.client),
    members: otherTeamOwner.id,
    notes: records.note.id,
    passkeys: await getFirstId('/me/passkeys'),
    programmes: programme.id,
    rules: records.rule.id,
    sessions: await getFirstId('/me/sessions'),
    templates: privateTemplate.id,
    threads: client.threadId,
    values: records.value.id,
  };
}

/** `records` belong to one professional and their client. None of `callers` may access them. */
export async function createAccessFixture(server) {
  const otherTeamOwner = await server.addPro();
  await addTeam(otherTeamOwner);
  const records = {...(await useEveryFeature(server)), otherTeamOwner};
  const {pro, client} = records;
  return {
    records,
    pathIds: await getPathIds(records),
    /** Query and body values, keyed by field name. */
    fieldValues: {
      clientId: client.clientId,
      clientIds: [client.clientId],
      code: records.codeForClient,
      exerciseId: records.unused.id,
      toProId: records.colleague.id,
    },
    callers: {
      'a stranger': {...server.stranger, role: 'guest'},
      'another client': await server.addClient(pro, {name: 'Noor Haddad'}),
      'a teammate outside the care team': await addTeammate(server, pro),
      'a removed professional': await addRemovedPro(server, records),
    },
  };
}

/** Records that `pro` may use, for requests that are valid apart from one id. */
export async function createOwnRecords(server, pro, teammate) {
  const client = await server.addClient(pro, {name: 'Aiko Mori'});
  const programme = await addProgramme(pro, client);
  return {
    pro,
    teammate,
    client,
    programme,
    exercise: await addExercise(pro),
    template: await pro.post('/templates', programme),
    rule: (await pro.post('/rules/starter')).items[0],
    log: await client.post('/logs', logOf(programme, MONDAY)),
  };
}

function getResponseText({headers, body}) {
  if (headers['content-type'] === 'application/zip')
    return Object.values(unzipSync(body))
      .map((file) => strFromU8(file))
      .join('\n');
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

/** The identifiers of the fixture's client that `response` contains. */
export function findLeaks(response, {client, programme, log}) {
  const text = getResponseText(response).toLowerCase();
  return [
    CLIENT_MARK,
    client.id,
    client.clientId,
    client.threadId,
    programme.id,
    log.id,
  ].filter((identifier) => text.includes(identifier.toLowerCase()));
}
