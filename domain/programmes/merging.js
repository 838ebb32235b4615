// Combines two people's edits of one plan.
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import {TARGET_FIELDS} from '../doses.js';
import {
  freeKey,
  GROUP_FIELDS,
  isSameGroup,
  isSameItem,
  originsOf,
  PLAN_FIELDS,
  withKey,
} from './plan.js';

// More sets from one person and more load from the other would be a dose that
// neither chose, so a dose is taken whole from one of them.
const ITEM_PARTS = {
  exercise: [...TARGET_FIELDS, 'steps', 'side'],
  notes: ['notes'],
};

const partEach = (fields) =>
  Object.fromEntries(fields.map((field) => [field, [field]]));
const keysOf = (list) => list.map(({key}) => key);

function choose([base, mine, theirs], clash, isSame = isEqual) {
  if (isSame(mine, base)) return theirs;
  if (!isSame(theirs, base) && !isSame(theirs, mine)) clash();
  return mine;
}

const mergeParts = (sides, parts, clash) =>
  Object.assign(
    {},
    ...Object.entries(parts).map(([subject, fields]) =>
      choose(
        sides.map((side) => pick(side, fields)),
        () => clash({subject}),
      ),
    ),
  );

// The order of whoever moved things, with the other's additions where they put them.
function mergedOrder(lists, clash) {
  const [base, mine, theirs] = lists.map(keysOf);
  const isInAll = (key) =>
    [base, mine, theirs].every((keys) => keys.includes(key));
  const orders = [base, mine, theirs].map((keys) => keys.filter(isInAll));
  const isMine = choose(orders, () => clash({subject: 'order'})) === orders[1];
  const [order, other] = isMine ? [[...mine], theirs] : [[...theirs], mine];
  other.forEach((key, index) => {
    if (order.includes(key)) return;
    const nextKey = other
      .slice(index)
      .find((candidate) => order.includes(candidate));
    order.splice(nextKey ? order.indexOf(nextKey) : order.length, 0, key);
  });
  return order;
}

function mergeLists(lists, {isSame, merge, describe}, clash) {
  return mergedOrder(lists, clash).flatMap((key) => {
    const sides = lists.map((list) => withKey(list, key));
    const clashHere = (what) =>
      clash({...describe(sides[1] ?? sides[2]), ...what});
    if (sides.every(Boolean)) return merge(sides, clashHere);
    return (
      choose(sides, clashHere, (a, b) => (a && b ? isSame(a, b) : a === b)) ??
      []
    );
  });
}

function keyedLike(baseItems, items) {
  const origins = originsOf(items, baseItems);
  return items.reduce((done, item, index) => {
    const key =
      origins[index]?.key ?? freeKey(union(baseItems, done), item.exerciseId);
    return [...done, {...item, key}];
  }, []);
}

const ITEMS = {
  isSame: isSameItem,
  describe: ({name}) => ({subject: 'exercise', name}),
  merge: (sides, clash) => ({
    ...sides[2],
    ...mergeParts(sides, ITEM_PARTS, clash),
  }),
};

const GROUPS = {
  isSame: isSameGroup,
  describe: ({name}) => ({subject: 'workout', workoutName: name}),
  merge: (sides, clash) => ({
    ...sides[2],
    ...mergeParts(sides, partEach(GROUP_FIELDS), clash),
    ids: {...sides[1].ids, ...sides[2].ids},
    items: mergeLists(
      sides.map(({items}) => keyedLike(sides[0].items, items)),
      ITEMS,
      clash,
    ),
  }),
};

/**
 * Both people's changes to `base` in one plan. Where both changed one thing it
 * keeps mine, and lists that among `clashes`: {subject, workoutName, name}.
 */
export function mergePlans(base, mine, theirs) {
  const sides = [base, mine, theirs];
  const clashes = [];
  const clash = (what) => clashes.push(what);
  const plan = {
    ...mergeParts(sides, partEach(PLAN_FIELDS), clash),
    groups: mergeLists(
      sides.map(({groups}) => groups),
      GROUPS,
      clash,
    ),
  };
  return {plan, clashes};
}
