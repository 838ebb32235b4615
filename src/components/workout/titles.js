/** A due workout's name, numbered when its day holds several of that name. */
export function workoutTitle(t, workout, due) {
  const alike = due.filter(({name}) => name === workout.name);
  if (alike.length === 1) return workout.name;
  return t('today.numbered', {
    name: workout.name,
    number: alike.indexOf(workout) + 1,
    total: alike.length,
  });
}
