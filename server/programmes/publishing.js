import {dateIn, latestOf} from '../../domain/dates.js';
import {exerciseIdsOf, outlineOf} from '../../domain/programmes/content.js';
import {publishProblems} from '../../domain/programmes/schema.js';
import {prepared} from '../database/prepared.js';
import {invalid} from '../errors.js';
import {postMessages} from '../messages/posting.js';
import {notify} from '../notifications/notify.js';

const archiveOthers = prepared(`
  with archived as (
    update programmes set status = 'archived'
    where client_id = $1 and status = 'published' and id <> $2
  )
  select max(published_on) as last_published_on from publications where client_id = $1`);

const insertPublication = prepared(`
  with published as (
    update programmes set status = 'published', published_version = $3, scheduled = null
    where id = $2
  ), superseded as (
    update publications set superseded_on = $6 where client_id = $1 and superseded_on is null
  )
  insert into publications
    (client_id, programme_id, version, published_at, published_by, published_on, outline,
      exercise_ids)
  values ($1, $2, $3, $4, $5, $6, $7, $8)`);

export const setScheduled = ({db}, id, scheduled) =>
  db.updateTable('programmes').set({scheduled}).where('id', '=', id).execute();

/** `scheduledAt` is when `proId` scheduled the publication, if the job is making it. */
export async function publishNow(
  services,
  client,
  programme,
  {proId, message, scheduledAt},
) {
  const {db, clock} = services;
  const {id, version} = programme;
  const now = clock.now();
  const [{lastPublishedOn}] = await archiveOthers(db, client.id, id);
  // A client who moves west can't put a publication before the one it replaces.
  const publishedOn = latestOf(dateIn(now, client.tz), lastPublishedOn);
  const outline = JSON.stringify({
    ...outlineOf(programme, publishedOn),
    scheduledAt,
  });
  await insertPublication(
    db,
    client.id,
    id,
    version,
    now,
    proId,
    publishedOn,
    outline,
    exerciseIdsOf(programme.workouts),
  );
  const clientId = client.id;
  await notify(services, [{kind: 'programme', clientId}]);
  if (message) {
    const deferred = scheduledAt !== undefined;
    await postMessages(services, [
      {clientId, senderId: proId, text: message, deferred},
    ]);
  }
  return {
    ...programme,
    status: 'published',
    publishedVersion: version,
    scheduled: null,
  };
}

/** Throws 400 unless `content`, `{weeks, workouts}`, can be published. */
export function requirePublishable(content) {
  const problems = publishProblems(content);
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

/** Needs the client's lock. With `onStart`, a start date still to come is waited for. */
export async function publishOrSchedule(
  services,
  client,
  programme,
  {onStart, proId, message},
) {
  const {id, version, startDate, status, publishedVersion} = programme;
  requirePublishable(programme);
  if (status === 'published' && publishedVersion === version) return programme;
  const now = services.clock.now();
  if (!onStart || startDate <= dateIn(now, client.tz)) {
    return publishNow(services, client, programme, {proId, message});
  }
  const scheduled = {version, startDate, proId, message, scheduledAt: now};
  await setScheduled(services, id, scheduled);
  return {...programme, scheduled};
}
