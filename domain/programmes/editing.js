// Edits to a plan, a group or a list. None changes what it is given, and each
// hands back untouched parts as they were, so that screens redraw only what changed.
import xor from 'lodash/xor.js';
import {addDays, latestOf} from '../dates.js';
import {TARGET_FIELDS} from '../doses.js';
import {LIMITS} from '../limits.js';
import {lastDayOf} from '../schedule.js';
import {measureOf} from './content.js';
import {withoutPersonal} from './personal.js';
import {freeKey, isInWeek, isSameList, planOf, withKey} from './plan.js';
import {holdFrom, targetsIn} from './weekly.js';

const USUAL_WEEKS = 4;
const NO_TARGETS = Object.fromEntries(
  TARGET_FIELDS.map((field) => [field, null]),
);
const USUAL_DOSES = {
  reps: {sets: 3, targetReps: 10},
  time: {sets: 3, targetSeconds: 30},
  distance: {sets: 1, targetMetres: 500},
};

const identity = (groupId) => ({key: freeKey([], groupId), groupId, ids: {}});

export const newGroup = (groupId, name) => ({
  ...identity(groupId),
  name,
  weekdays: [],
  timesADay: 1,
  weekNumbers: [],
  items: [],
});

export const newPlan = ({title, startDate, group}) => ({
  title,
  startDate,
  weeks: USUAL_WEEKS,
  groups: [group],
});

/** A plan of its own from a template or another programme. */
export function copiedPlan(source, {startDate, keepPersonal, newId}) {
  const {groups, ...details} = planOf({...source, startDate});
  return {
    ...details,
    groups: (keepPersonal ? groups : withoutPersonal(groups)).map((group) => ({
      ...group,
      ...identity(newId()),
    })),
  };
}

/**
 * The next phase of `source`: its last week's workouts and doses in every week,
 * starting the day after it ends, or `today` if that is later.
 */
export function createContinuationPlan(source, {today, newId}) {
  const startDate = latestOf(addDays(lastDayOf(source), 1), today);
  const plan = copiedPlan(source, {startDate, keepPersonal: true, newId});
  const lastWeek = source.weeks;
  const groups = plan.groups
    .filter((group) => isInWeek(group, lastWeek))
    .map((group) => ({
      ...group,
      weekNumbers: [],
      items: group.items.map((item) => ({
        ...item,
        ...targetsIn(item, lastWeek),
        steps: [],
      })),
    }));
  return {...plan, groups};
}

/** Starts from this client's last dose of the exercise, or else with no load. */
export function newItem(exercise, lastDose) {
  const dose = {
    ...NO_TARGETS,
    side: null,
    ...(lastDose ?? exercise.defaultDose ?? USUAL_DOSES[exercise.measure]),
  };
  return {
    ...dose,
    exerciseId: exercise.id,
    name: exercise.name,
    measure: measureOf(dose, exercise),
    notes: '',
    steps: [],
  };
}

export const toggled = (numbers, number) =>
  xor(numbers, [number]).sort((a, b) => a - b);

const inserted = (list, index, entry) => [
  ...list.slice(0, index),
  entry,
  ...list.slice(index),
];

const without = (list, key) => list.filter((entry) => entry.key !== key);

function duplicated(list, key, fieldsOf) {
  const original = withKey(list, key);
  return inserted(list, list.indexOf(original) + 1, {
    ...original,
    ...fieldsOf(original),
  });
}

function changeEach(owner, listName, change) {
  const list = owner[listName].map(change);
  return isSameList(list, owner[listName], Object.is)
    ? owner
    : {...owner, [listName]: list};
}

const changeOne = (listName) => (owner, key, change) =>
  changeEach(owner, listName, (entry) =>
    entry.key === key ? change(entry) : entry,
  );

export const changeGroup = changeOne('groups');

export const addGroup = (plan, group) => ({
  ...plan,
  groups: [...plan.groups, group],
});

export const removeGroup = (plan, key) => ({
  ...plan,
  groups: without(plan.groups, key),
});

export const copiedGroup = (group, groupId, name) => ({
  ...group,
  ...identity(groupId),
  name,
});

export const changeItem = changeOne('items');

export const roomIn = (group) => LIMITS.items - group.items.length;

export const addItems = (group, items) => ({
  ...group,
  items: items.reduce(
    (list, item) => [...list, {...item, key: freeKey(list, item.exerciseId)}],
    group.items,
  ),
});

export const removeItem = (group, key) => ({
  ...group,
  items: without(group.items, key),
});

export const duplicateItem = (group, key) => ({
  ...group,
  items: duplicated(group.items, key, ({exerciseId}) => ({
    key: freeKey(group.items, exerciseId),
  })),
});

export function moveItem(group, from, to) {
  const item = group.items[from];
  if (from === to || !item || !group.items[to]) return group;
  return {...group, items: inserted(without(group.items, item.key), to, item)};
}

export const holdGroup = (group, week) =>
  changeEach(group, 'items', (item) => holdFrom(item, week));
