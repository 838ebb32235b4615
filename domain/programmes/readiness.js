// What a workout's latest logs say about its dose. A log here is
// {entries, effort, pain, targets}, with its own version's items for that week.
import {entriesFor} from '../logs/entries.js';
import {compareSet} from '../logs/targets.js';
import {isHighPain} from '../pain.js';

export const LOGS_CONSIDERED = 3;
const HIGHEST_LOW_PAIN = 3;
const HIGHEST_LOW_EFFORT = 6;

const metTargets = ({entries, targets}) =>
  targets.every(
    (item) =>
      entriesFor(item, entries).filter(
        (set) => compareSet(set, item) !== 'under',
      ).length >= item.sets,
  );

const wentWell = (log) =>
  log.pain <= HIGHEST_LOW_PAIN &&
  log.effort <= HIGHEST_LOW_EFFORT &&
  metTargets(log);

/** Takes logs newest first. `highPain` is the latest high score among them, or null. */
export function readinessOf(logs) {
  const latest = logs.slice(0, LOGS_CONSIDERED);
  return {
    ready: latest.length === LOGS_CONSIDERED && latest.every(wentWell),
    highPain: latest.find(({pain}) => isHighPain(pain))?.pain ?? null,
  };
}

/**
 * What the client last did of a group's item, from `lastLogged` (newest first):
 * in this workout if they have done it there, and otherwise in any.
 */
export function lastLoggedOf(item, group, lastLogged) {
  const isSameExercise = ({exerciseId}) => exerciseId === item.exerciseId;
  const isHeldTwice = group.items.filter(isSameExercise).length > 1;
  const preferences = [
    ({groupId}) => groupId === group.groupId,
    ({side}) => isHeldTwice && side === item.side,
    ({order}) => isHeldTwice && order === group.items.indexOf(item),
  ];
  return preferences.reduce(
    (found, fits) => (found.some(fits) ? found.filter(fits) : found),
    lastLogged.filter(isSameExercise),
  )[0];
}
