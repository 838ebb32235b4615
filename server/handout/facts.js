import {readFile} from 'node:fs/promises';
import {exerciseIdsOf} from '../../domain/programmes/content.js';
import {listCareTeam} from '../clients/careTeam.js';
import {findExercises} from '../exercises/queries.js';
import {starterPicture} from '../exercises/starter/pictures.js';
import {withStoredFile} from '../media/folder.js';
import {findProgramme, readProgramme} from '../programmes/queries.js';

async function pictureOf(services, {mediaUrl, mediaType}) {
  if (mediaType !== 'image') return null;
  return (
    (await starterPicture(mediaUrl, 'full')) ??
    withStoredFile(services, mediaUrl, 'thumb', readFile)
  );
}

/** The version asked for; or else the one the client has; or else, for the care team, the draft. */
async function chooseVersion(services, user, id, version) {
  const published = await findProgramme(services, id, {
    version,
    role: 'client',
  });
  return (
    published ?? {
      ...(await readProgramme(services, user, id, version)),
      isDraft: true,
    }
  );
}

export async function loadHandoutFacts(services, {user, client}, id, version) {
  const {db} = services;
  const programme = await chooseVersion(services, user, id, version);
  const [exercises, careTeam, pauses, account] = await Promise.all([
    findExercises(services, exerciseIdsOf(programme.workouts)),
    listCareTeam(services, client.id),
    db
      .selectFrom('clientBreaks')
      .select(['fromDate as from', 'toDate as to'])
      .where('clientId', '=', client.id)
      .where('kind', '=', 'pause')
      .execute(),
    db
      .selectFrom('users')
      .select('units')
      .where('id', '=', client.userId ?? user.id)
      .executeTakeFirstOrThrow(),
  ]);
  const pictured = await Promise.all(
    exercises.map(async (exercise) => ({
      ...exercise,
      picture: await pictureOf(services, exercise),
    })),
  );
  return {
    client,
    programme,
    exercises: pictured,
    careTeam,
    pauses,
    units: account.units,
  };
}
