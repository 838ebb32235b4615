import {isPartial, withOrders} from '../../domain/logs/entries.js';
import {getExerciseTotals} from '../../domain/progress/totals.js';
import {forbidden, invalid} from '../errors.js';

function requireMatchedEntries(entries, targets) {
  const index = entries.findIndex(({order}) => order === null);
  if (index < 0) return;
  const {exerciseId} = entries[index];
  if (!targets.some((item) => item.exerciseId === exerciseId))
    throw forbidden();
  throw invalid({
    [`entries.${index}.order`]:
      'The workout doesn’t have this exercise in that place.',
  });
}

function requireMatchedSkips(skips, targets) {
  const index = skips.findIndex(
    (skip) => !targets.some(({order}) => order === skip.order),
  );
  if (index < 0) return;
  throw invalid({
    [`skips.${index}.order`]: 'The workout has no exercise in that place.',
  });
}

/** Matches the entries and skips of `input` to `targets`. Returns `{entries, totals, partial}`. */
export function matchToTargets(input, targets) {
  const entries = withOrders(input.entries, targets);
  requireMatchedEntries(entries, targets);
  requireMatchedSkips(input.skips, targets);
  return {
    entries,
    totals: getExerciseTotals(entries),
    partial: isPartial(entries, targets),
  };
}
