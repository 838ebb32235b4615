// A log's entries, one for each set done, against the items that prescribed them.

/**
 * Gives each entry its item's `order`, or null if it fits none. Where a workout
 * holds an exercise twice, entries without one move on to the next item when
 * the first has all its sets or a set number comes round again.
 */
export function withOrders(entries, items) {
  const setsTaken = new Map(items.map((item) => [item, new Set()]));
  return entries.map((entry) => {
    const candidates = items.filter(
      ({exerciseId, order}) =>
        exerciseId === entry.exerciseId && order === (entry.order ?? order),
    );
    const item =
      candidates.find((candidate, index) => {
        const taken = setsTaken.get(candidate);
        const isPassed = setsTaken.get(candidates[index + 1])?.size > 0;
        return (
          !isPassed && taken.size < candidate.sets && !taken.has(entry.setIndex)
        );
      }) ?? candidates.at(-1);
    setsTaken.get(item)?.add(entry.setIndex);
    return {...entry, order: item?.order ?? null};
  });
}

/** The sets done of one item, first to last. */
export const entriesFor = ({order}, entries) =>
  entries
    .filter((entry) => entry.order === order)
    .sort((a, b) => a.setIndex - b.setIndex);

/** Whether any prescribed set was left out. */
export const isPartial = (entries, items) =>
  items.some((item) => entriesFor(item, entries).length < item.sets);
