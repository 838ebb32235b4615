import {exerciseIdsOf, storedWorkout} from '../../domain/programmes/content.js';
import {shownName} from '../accounts/shownName.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';
import {findExercises} from '../exercises/queries.js';

const findReadable = prepared(`
  select t.*, ${shownName('t.owner_pro_id')} as owner_name
  from templates t join template_readers r on r.template_id = t.id
  where r.pro_id = $1 and ($2::uuid is null or t.id = $2)
  order by t.starter, lower(t.title)`);

const withCounts = (template) => ({
  ...template,
  daysAWeek: new Set(template.workouts.map(({weekday}) => weekday)).size,
  exerciseCount: exerciseIdsOf(template.workouts).length,
});

export const listTemplates = async ({db}, pro) =>
  (await findReadable(db, pro.id, null)).map(withCounts);

/** With its exercises as the library has them now. */
export async function readTemplate(services, pro, id) {
  const [template] = await findReadable(services.db, pro.id, id);
  if (!template) throw forbidden();
  const exercises = await findExercises(
    services,
    exerciseIdsOf(template.workouts),
  );
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const workouts = template.workouts.map((workout) =>
    storedWorkout(workout, byId),
  );
  return withCounts({...template, workouts, exercises});
}
