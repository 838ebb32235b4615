import {setTargets} from './weekly.js';

/** Workouts without what suits one client alone: loads, sides and notes. */
export const withoutPersonal = (workouts) =>
  workouts.map((workout) => ({
    ...workout,
    items: workout.items.map((item) => ({
      ...setTargets(item, {targetLoadKg: null}, {week: 1}),
      targetLoadKg: null,
      side: null,
      notes: '',
    })),
  }));
