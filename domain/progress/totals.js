import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import sum from 'lodash/sum.js';
import {roundTo} from '../numbers.js';

const listRecorded = (sets, getValue) =>
  sets.map(getValue).filter((value) => value != null);

function sumRecorded(sets, getValue) {
  const values = listRecorded(sets, getValue);
  return values.length > 0 ? roundTo(sum(values), 4) : undefined;
}

const getVolumeKg = ({reps, loadKg}) =>
  reps == null || loadKg == null ? null : reps * loadKg;

// A set of 0 reps is a failed attempt, so its load was not lifted.
const getLiftedKg = ({reps, loadKg}) => (reps === 0 ? null : loadKg);

/**
 * One log's `entries`, summarised per exercise: the heaviest load, and the sums
 * of the rest. A total is undefined when no set recorded its value.
 */
export const getExerciseTotals = (entries) =>
  Object.entries(groupBy(entries, 'exerciseId')).map(([exerciseId, sets]) => ({
    exerciseId,
    loadKg: max(listRecorded(sets, getLiftedKg)),
    volumeKg: sumRecorded(sets, getVolumeKg),
    reps: sumRecorded(sets, ({reps}) => reps),
    seconds: sumRecorded(sets, ({seconds}) => seconds),
    metres: sumRecorded(sets, ({metres}) => metres),
  }));
