import {shownName} from '../accounts/shownName.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';

const SUMMARY = `
  p.id, p.client_id, p.status, p.published_version, p.scheduled,
  v.version, v.title, v.start_date, v.weeks, v.saved_at as updated_at,
  v.saved_by as updated_by_pro_id, ${shownName('v.saved_by')} as updated_by_name`;

// A client sees the last published version, and a professional the last saved.
const SHOWN_VERSION = `case when $2 = 'client' then p.published_version else p.version end`;

const findVersion = prepared(`
  select ${SUMMARY}, v.workouts
  from programmes p
  join programme_versions v
    on v.programme_id = p.id and v.version = coalesce($3, ${SHOWN_VERSION})
  where p.id = $1 and ($2 = 'pro' or exists (
    select from publications where programme_id = p.id and version = v.version))`);

const findSummaries = prepared(`
  select ${SUMMARY}
  from programmes p
  join programme_versions v on v.programme_id = p.id and v.version = ${SHOWN_VERSION}
  where p.client_id = $1
  order by v.saved_at desc`);

const findPublished = prepared(
  `select id from programmes where client_id = $1 and status = 'published'`,
);

export const withProgrammeIds = (programme) => ({
  ...programme,
  workouts: programme.workouts.map((workout) => ({
    ...workout,
    programmeId: programme.id,
  })),
});

/** A programme at its latest version, or at the one named. Null if there is none. */
export async function findProgramme(
  {db},
  id,
  {version = null, role = 'pro'} = {},
) {
  const [programme] = await findVersion(db, id, role, version);
  return programme ? withProgrammeIds(programme) : null;
}

export async function readProgramme(services, {role}, id, version) {
  const programme = await findProgramme(services, id, {version, role});
  if (!programme) throw forbidden();
  return programme;
}

export const listProgrammes = ({db}, {role}, clientId) =>
  findSummaries(db, clientId, role);

export async function findPublishedProgrammeId({db}, clientId) {
  const [programme] = await findPublished(db, clientId);
  return programme?.id ?? null;
}
