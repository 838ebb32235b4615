import {randomUUID} from 'node:crypto';
import {targetsOn} from '../../domain/logs/targets.js';

/** The start of a log in which every set of a workout met its targets. */
export const asPrescribed = (programme, workout, dueDate) => ({
  id: randomUUID(),
  clientId: programme.clientId,
  workoutId: workout.id,
  programmeVersion: programme.version,
  dueDate,
  entries: targetsOn(programme, workout, dueDate).flatMap((item) =>
    Array.from({length: item.sets}, (_, setIndex) => ({
      exerciseId: item.exerciseId,
      order: item.order,
      setIndex,
      reps: item.targetReps,
      seconds: item.targetSeconds,
      metres: item.targetMetres,
      loadKg: item.targetLoadKg,
    })),
  ),
});
