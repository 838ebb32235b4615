import {STAGES} from '../clients/schema.js';

/** Compares the latest of `values`, which are sorted by date, with `target`. */
export function isTargetMet({direction, target, values}) {
  if (target === null || values.length === 0) return false;
  const {value} = values.at(-1);
  return direction === 'higher' ? value >= target : value <= target;
}

/** The stage after `stage`, or null for the last one. */
export const getNextStage = (stage) =>
  STAGES[STAGES.indexOf(stage) + 1] ?? null;

/** The entry criteria of the stage after `currentStage`, or null if it has none. */
export function getNextStageCriteria(measures, currentStage) {
  const stage = getNextStage(currentStage);
  if (stage === null) return null;
  const criteria = measures.filter(
    ({criterionStage}) => criterionStage === stage,
  );
  if (criteria.length === 0) return null;
  return {
    stage,
    measures: criteria,
    metCount: criteria.filter(isTargetMet).length,
  };
}
