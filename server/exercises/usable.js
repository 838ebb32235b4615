import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';

/** SQL: the exercise `e` is this professional's own, or in a programme or template that they can open. */
export const usableBy = (proId) => `(
  e.owner_pro_id = ${proId}
  or exists (
    select from programme_exercises pe
    join programmes p on p.id = pe.programme_id
    join care_team ct on ct.client_id = p.client_id
    where pe.exercise_id = e.id and ct.pro_id = ${proId})
  or exists (
    select from template_exercises te
    join template_readers tr on tr.template_id = te.template_id
    where te.exercise_id = e.id and tr.pro_id = ${proId}))`;

// In a transaction, the lock keeps them from being deleted before they are referenced.
const findUsable = prepared(`
  select e.id, e.name, e.measure from exercises e
  where e.id = any($1) and ${usableBy('$2')}
  for key share`);

/** These exercises by id, provided that the professional can use each. */
export async function requireUsableExercises({db}, pro, ids) {
  const exercises = await findUsable(db, ids, pro.id);
  if (exercises.length < new Set(ids).size) throw forbidden();
  return new Map(exercises.map((exercise) => [exercise.id, exercise]));
}
