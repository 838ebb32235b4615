/** What a step sets, and so what may differ from week to week. */
export const TARGET_FIELDS = [
  'sets',
  'targetReps',
  'targetSeconds',
  'targetMetres',
  'targetLoadKg',
  'holdSeconds',
  'restSeconds',
  'resistance',
];

/** For each measure: the item's field that sets it, and the log entry's that records it. */
export const MEASURE_FIELDS = {
  reps: {target: 'targetReps', entry: 'reps'},
  time: {target: 'targetSeconds', entry: 'seconds'},
  distance: {target: 'targetMetres', entry: 'metres'},
};

const HARDER_WHEN_HIGHER = TARGET_FIELDS.filter(
  (field) => field !== 'restSeconds' && field !== 'resistance',
);

/** The item as prescribed for one programme week, without its steps. */
export function itemInWeek({steps, ...item}, week) {
  const step = steps.findLast(({fromWeek}) => fromWeek <= week);
  if (!step) return item;
  const {fromWeek, ...targets} = step;
  return {...item, ...targets};
}

export const isHarder = (before, after) =>
  HARDER_WHEN_HIGHER.some(
    (field) => (after[field] ?? 0) > (before[field] ?? 0),
  );

/** The weeks in which any of these items asks for more than the week before. */
export function risingWeeks(items) {
  const weeks = new Set();
  for (const item of items) {
    item.steps.forEach((step, index) => {
      const before = item.steps[index - 1] ?? item;
      if (step.fromWeek > 1 && isHarder(before, step)) weeks.add(step.fromWeek);
    });
  }
  return [...weeks].sort((a, b) => a - b);
}
