import {byName} from '../../domain/exercises/search.js';
import {prepared} from '../database/prepared.js';
import {requireUsableExercises} from './usable.js';

const findOwn = prepared(`
  select id, owner_pro_id, name, instructions, media_url, media_type, measure,
    equipment, default_dose, starter_key, deleted_at
  from exercises where owner_pro_id = $1 and deleted_at is null`);

// `current` is whether the exercise is still prescribed or drafted, rather than only in past versions.
const findProgrammes = prepared(`
  select p.id, p.status, p.client_id, c.name as client_name, latest.title,
    p.status <> 'archived' and exists (
      select from programme_versions v
      where v.programme_id = p.id and v.version in (p.version, p.published_version)
        and strpos(v.workouts::text, pe.exercise_id::text) > 0) as current
  from programme_exercises pe
  join programmes p on p.id = pe.programme_id
  join programme_versions latest on latest.programme_id = p.id and latest.version = p.version
  join clients c on c.id = p.client_id
  join care_team ct on ct.client_id = c.id and ct.pro_id = $2
  where pe.exercise_id = $1
  order by current desc, c.name, latest.saved_at desc`);

const findTemplates = prepared(`
  select t.id, t.title
  from template_exercises te
  join templates t on t.id = te.template_id
  join template_readers tr on tr.template_id = t.id and tr.pro_id = $2
  where te.exercise_id = $1
  order by t.title`);

export const listExercises = async ({db}, pro) =>
  (await findOwn(db, pro.id)).sort(byName);

/** Deleted ones too, and whoever owns them: the caller has checked access. */
export const findExercises = ({db}, ids) =>
  db
    .selectFrom('exercises')
    .selectAll()
    .where('id', '=', ({fn, val}) => fn.any(val(ids)))
    .execute();

export async function readExercise(services, pro, id) {
  await requireUsableExercises(services, pro, [id]);
  const [exercise] = await findExercises(services, [id]);
  return exercise;
}

export async function readUsage(services, pro, id) {
  await requireUsableExercises(services, pro, [id]);
  const [programmes, templates] = await Promise.all(
    [findProgrammes, findTemplates].map((find) =>
      find(services.db, id, pro.id),
    ),
  );
  return {programmes, templates};
}
