// What a professional needs to know of a client while writing their programme.
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';
import {dateIn} from '../../domain/dates.js';
import {entriesFor} from '../../domain/logs/entries.js';
import {targetsOn} from '../../domain/logs/targets.js';
import {doseIn} from '../../domain/programmes/changes.js';
import {
  LOGS_CONSIDERED,
  readinessOf,
} from '../../domain/programmes/readiness.js';
import {nearestWeek} from '../../domain/schedule.js';
import {prepared} from '../database/prepared.js';
import {findProgramme} from './queries.js';

const findClient = prepared(`
  select c.name, c.tz, c.precautions, p.id as live_programme_id,
    (select count(*)::int from logs where client_id = c.id and programme_id = p.id) as log_count
  from clients c left join programmes p on p.client_id = c.id and p.status = 'published'
  where c.id = $1`);

const findLatestLogs = prepared(`
  select programme_id, programme_version as version, workout_id, group_id, due_date,
    entries, effort, pain
  from (
    select id, row_number() over (
      partition by programme_id, group_id order by completed_at desc) as recency
    from logs where client_id = $1
  ) ranked join logs using (id)
  where recency <= $2
  order by completed_at desc`);

const findLastPublications = prepared(`
  select distinct on (exercise_id) exercise_id, programme_id, version, superseded_on
  from publications, unnest(exercise_ids) as exercise_id
  where client_id = $1
  order by exercise_id, id desc`);

async function latestLogs({db}, clientId, versionOf) {
  const logs = await findLatestLogs(db, clientId, LOGS_CONSIDERED);
  return Promise.all(
    logs.map(async (log) => {
      const version = await versionOf(log);
      const workout = version.workouts.find(({id}) => id === log.workoutId);
      return {...log, targets: targetsOn(version, workout, log.dueDate)};
    }),
  );
}

async function lastDoses({db, clock}, client, versionOf) {
  const today = dateIn(clock.now(), client.tz);
  const publications = await findLastPublications(db, client.id);
  return Promise.all(
    publications.map(async ({exerciseId, supersededOn, ...publication}) => {
      const version = await versionOf(publication);
      const item = version.workouts
        .flatMap(({items}) => items)
        .find((other) => other.exerciseId === exerciseId);
      return {
        exerciseId,
        dose: doseIn(item, nearestWeek(version, supersededOn ?? today)),
      };
    }),
  );
}

const itemsDone = ({targets, entries, groupId, dueDate, pain}) =>
  targets
    .map((item) => ({
      ...item,
      groupId,
      dueDate,
      pain,
      entries: entriesFor(item, entries),
    }))
    .filter((done) => done.entries.length > 0);

export async function readPrescribing(services, client) {
  const versionOf = memoize(
    ({programmeId, version}) => findProgramme(services, programmeId, {version}),
    ({programmeId, version}) => `${programmeId} ${version}`,
  );
  const [[record], logs, doses] = await Promise.all([
    findClient(services.db, client.id),
    latestLogs(services, client.id, versionOf),
    lastDoses(services, client, versionOf),
  ]);
  const liveLogs = logs.filter(
    ({programmeId}) => programmeId === record.liveProgrammeId,
  );
  return {
    ...record,
    readiness: Object.entries(groupBy(liveLogs, 'groupId')).map(
      ([groupId, ofWorkout]) => ({
        groupId,
        ...readinessOf(ofWorkout),
      }),
    ),
    lastLogged: uniqBy(
      logs.flatMap(itemsDone),
      ({groupId, exerciseId, order}) => `${groupId} ${exerciseId} ${order}`,
    ),
    lastDoses: doses,
  };
}
