// A plan is a version as people see it: {title, startDate, weeks, groups}.
// A group is one workout on all its days:
//   {key, groupId, name, weekdays, timesADay, weekNumbers, items, ids}
// `ids` holds each weekday's workout ids, so that they last from version to
// version. Groups and items have a `key` that is unique in their list.
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import range from 'lodash/range.js';

export const WEEKDAYS = range(1, 8);
export const MOST_TIMES_A_DAY = 4;
export const PLAN_FIELDS = ['title', 'startDate', 'weeks'];
export const GROUP_FIELDS = ['name', 'weekdays', 'timesADay', 'weekNumbers'];

export const withKey = (list, key) => list.find((entry) => entry.key === key);

export function freeKey(list, id) {
  let repeat = 0;
  while (withKey(list, `${id}.${repeat}`)) repeat++;
  return `${id}.${repeat}`;
}

const keyed = (list, idField) =>
  list.reduce(
    (done, entry) => [...done, {...entry, key: freeKey(done, entry[idField])}],
    [],
  );

// Outside programs may give one groupId to workouts that differ, or that fall
// more often on some days than on others. Those become several groups.
function groupsOf(workouts) {
  const alike = [];
  for (const {id, groupId, name, weekday, weekNumbers, items} of workouts) {
    const shared = {groupId, name, weekNumbers, items};
    let match = alike.find(
      (other) =>
        other.shared.groupId === groupId && isEqual(other.shared, shared),
    );
    if (!match) alike.push((match = {shared, ids: {}}));
    (match.ids[weekday] ??= []).push(id);
  }
  return alike.flatMap(({shared, ids}) => {
    const days = WEEKDAYS.filter((weekday) => ids[weekday]);
    const items = shared.items.map(({order, ...item}) => item);
    return Object.values(groupBy(days, (weekday) => ids[weekday].length)).map(
      (weekdays) => ({
        ...shared,
        weekdays,
        timesADay: ids[weekdays[0]].length,
        items: keyed(items, 'exerciseId'),
        ids: pick(ids, weekdays),
      }),
    );
  });
}

export const planOf = ({title, startDate, weeks, workouts}) => ({
  title,
  startDate,
  weeks,
  groups: keyed(groupsOf(workouts), 'groupId'),
});

/** A plan as the API takes it. The same plan always gives the same workout ids. */
export function contentOf({groups, ...details}) {
  const taken = new Set(groups.flatMap(({ids}) => Object.values(ids).flat()));
  function newId(groupId, weekday) {
    let repeat = 0;
    const id = () => `${groupId.slice(0, 56)}-${weekday}-${repeat}`;
    while (taken.has(id())) repeat++;
    taken.add(id());
    return id();
  }
  const workouts = groups.flatMap((group) => {
    const {groupId, name, weekNumbers, ids} = group;
    const items = group.items.map(({key, ...item}, order) => ({
      ...item,
      order,
    }));
    return group.weekdays.flatMap((weekday) =>
      range(group.timesADay).map((turn) => ({
        id: ids[weekday]?.[turn] ?? newId(groupId, weekday),
        groupId,
        name,
        weekday,
        weekNumbers,
        items,
      })),
    );
  });
  return {...details, workouts};
}

const prescriptionOf = ({key, name, measure, ...item}) => item;

export const isSameItem = (a, b) =>
  a === b ||
  (a.exerciseId === b.exerciseId &&
    isEqual(prescriptionOf(a), prescriptionOf(b)));

export const isSameList = (a, b, isSame) =>
  a.length === b.length && a.every((entry, index) => isSame(entry, b[index]));

export const isSameGroup = (a, b) =>
  a.key === b.key &&
  GROUP_FIELDS.every((field) => isEqual(a[field], b[field])) &&
  isSameList(a.items, b.items, isSameItem);

export const isSamePlan = (a, b, isSame = isSameGroup) =>
  PLAN_FIELDS.every((field) => a[field] === b[field]) &&
  isSameList(a.groups, b.groups, isSame);

const isSameExercise = (a, b) => a.exerciseId === b.exerciseId;

const LIKENESSES = [
  isSameItem,
  (a, b) => isSameExercise(a, b) && a.side === b.side,
  isSameExercise,
];

/**
 * For each item, the earlier one that it came from, if any. Stored items have
 * no id, and a workout can hold one exercise twice.
 */
export function originsOf(items, earlierItems) {
  const origins = items.map(() => undefined);
  for (const isLike of LIKENESSES) {
    items.forEach((item, index) => {
      origins[index] ??= earlierItems.find(
        (earlier) => isLike(earlier, item) && !origins.includes(earlier),
      );
    });
  }
  return origins;
}

export const isInWeek = ({weekNumbers}, week) =>
  weekNumbers.length === 0 || weekNumbers.includes(week);
